import FileText from "lucide-react-native/icons/file-text";
import Plus from "lucide-react-native/icons/plus";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, ListRow, QueryView, Screen, Stack } from "@/components/ui";
import type { ScreenProps } from "@/navigation/types";
import { useTemplates } from "@/services/printing/stationery";

export function TemplatesScreen({ navigation }: ScreenProps<"Templates">): ReactNode {
	const { t } = useTranslation(["printing", "common"]);
	return (
		<Screen
			mainAction={{ icon: Plus, label: t("templates.add"), onPress: () => navigation.navigate("Template") }}
			subtitle={t("templates.subtitle")}
			title={t("common:screens.Templates")}
			width="form"
		>
			<QueryView query={useTemplates()}>
				{(templates) => (
					<Stack gap="xs">
						{templates.map(({ id, name, paper, showLogo, isDefault }) => (
							<ListRow
								icon={paper === "A4" ? FileText : ReceiptText}
								key={id}
								onPress={() => navigation.navigate("Template", { templateId: id })}
								subtitle={`${t(`papers.${paper}`)} · ${t(showLogo ? "templates.withLogo" : "templates.withoutLogo")}`}
								title={name}
								trailing={isDefault ? <Badge label={t("templates.default")} tone="good" /> : undefined}
							/>
						))}
					</Stack>
				)}
			</QueryView>
		</Screen>
	);
}
