import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CompanyEditor } from "@/components/company/CompanyEditor";

export function CompanySetupScreen({
	actions,
	onDone,
}: {
	actions: ReactNode;
	onDone: () => void;
}): ReactNode {
	const { t } = useTranslation(["company", "common"]);
	return (
		<CompanyEditor
			actions={actions}
			company={null}
			onSaved={onDone}
			saveLabel={t("saveAndContinue")}
			subtitle={t("setupStep")}
			title={t("setupTitle")}
		/>
	);
}
