import { languages } from "@pos/core/locales/language";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen, Section, Segmented } from "@/components/ui";
import { useSettings } from "@/store/settings";

export function LanguageScreen(): ReactNode {
	const { t } = useTranslation(["settings", "common"]);
	return (
		<Screen title={t("common:screens.Language")} width="form">
			<Section hint={t("languageHint")} title={t("appLanguage")}>
				<Segmented
					label={t("appLanguage")}
					onChange={(language) => useSettings.setState({ language })}
					options={languages.map((value) => ({ value, label: t(`languages.${value}`) }))}
					value={useSettings((settings) => settings.language)}
				/>
			</Section>
		</Screen>
	);
}
