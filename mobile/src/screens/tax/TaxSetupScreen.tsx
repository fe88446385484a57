import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Screen } from "@/components/ui";
import type { ScreenProps } from "@/navigation/types";

export function TaxSetupScreen({ navigation }: ScreenProps<"TaxSetup">): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen back={false} title={t("screens.TaxSettings")} width="form">
			<Button label={t("skip")} onPress={() => navigation.popTo("Welcome")} variant="secondary" />
		</Screen>
	);
}
