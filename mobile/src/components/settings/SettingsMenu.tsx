import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ListRow, Text } from "@/components/ui";
import { useSettingsSections } from "@/navigation/modules";
import { type ScreenName, useAppNavigation } from "@/navigation/types";

/** The side menu beside a settings section on a wide screen. */
export function SettingsMenu({ current }: { current: ScreenName }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const sections = useSettingsSections();
	return (
		<View aria-label={t("screens.Settings")} role="navigation" style={styles.menu}>
			<ScrollView contentContainerStyle={styles.items}>
				<Text style={styles.title} variant="heading">
					{t("screens.Settings")}
				</Text>
				{sections.map(({ screen, icon, label }) => (
					<ListRow
						flat
						icon={icon}
						key={screen}
						onPress={() => screen !== current && navigation.replace(screen)}
						selected={screen === current}
						title={label}
						trailing={null}
					/>
				))}
			</ScrollView>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	menu: {
		width: 256,
		borderRightWidth: 1,
		borderColor: theme.colors.border,
		backgroundColor: theme.colors.card,
	},
	items: { gap: theme.space.xxs, padding: theme.space.sm },
	title: { padding: theme.space.sm },
}));
