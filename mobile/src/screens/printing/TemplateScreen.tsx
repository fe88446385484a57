import { Refusal } from "@pos/core/refusal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TemplateEditor } from "@/components/printing/TemplateEditor";
import { ErrorState, QueryView, Screen } from "@/components/ui";
import type { ScreenProps } from "@/navigation/types";
import { useTemplates } from "@/services/printing/stationery";

export function TemplateScreen({ route, navigation }: ScreenProps<"Template">): ReactNode {
	const { t } = useTranslation("printing");
	const templates = useTemplates();
	const templateId = route.params?.templateId;
	const template = templates.data?.find(({ id }) => id === templateId);
	if (template || !templateId)
		return <TemplateEditor onDone={() => navigation.popTo("Templates")} template={template} />;
	return (
		<Screen title={t("templates.edit")}>
			<QueryView query={templates}>{() => <ErrorState error={new Refusal("not_found")} />}</QueryView>
		</Screen>
	);
}
