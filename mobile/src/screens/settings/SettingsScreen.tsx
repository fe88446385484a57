import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ModuleList } from "@/components/settings/ModuleList";
import { Screen, useWide } from "@/components/ui";
import { useSettingsSections } from "@/navigation/modules";
import type { ScreenProps } from "@/navigation/types";

/** A list on a phone. A wide screen has the list as a side menu, so it goes straight to the first section. */
export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
	const { t } = useTranslation();
	const sections = useSettingsSections();
	const wide = useWide();
	const skipTo = useIsFocused() && wide ? sections[0]?.screen : undefined;
	useEffect(() => {
		if (skipTo) navigation.replace(skipTo);
	}, [navigation, skipTo]);
	if (wide) return null;
	return (
		<Screen title={t("screens.Settings")}>
			<ModuleList modules={sections} />
		</Screen>
	);
}
