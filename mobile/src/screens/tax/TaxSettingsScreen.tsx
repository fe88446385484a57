import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/ui";

export function TaxSettingsScreen(): ReactNode {
	const { t } = useTranslation();
	return <Screen title={t("screens.TaxSettings")} />;
}
