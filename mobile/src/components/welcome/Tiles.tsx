import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card, Icon, Section, Text, useWide } from "@/components/ui";
import { useModules } from "@/navigation/modules";
import { useAppNavigation } from "@/navigation/types";

export function Tiles(): ReactNode {
	const { t } = useTranslation("welcome");
	const navigation = useAppNavigation();
	const perRow = useWide() ? 6 : 3;
	const modules = useModules().filter(({ screen }) => screen !== "Welcome");
	return (
		<Section plain title={t("tiles")}>
			<View style={styles.grid}>
				{modules.map(({ screen, icon, label }) => (
					<View key={screen} style={styles.cell(perRow)}>
						<Card
							align="center"
							gap="xs"
							justify="center"
							onPress={() => navigation.navigate(screen)}
							padding="xs"
							style={styles.tile}
						>
							<Icon color="brand" shape={icon} size={26} />
							<Text align="center" variant="label">
								{label}
							</Text>
						</Card>
					</View>
				))}
			</View>
		</Section>
	);
}

const styles = StyleSheet.create((theme) => ({
	grid: { flexDirection: "row", flexWrap: "wrap", margin: -theme.space.sm / 2 },
	cell: (perRow: number) => ({ width: `${Math.floor(10_000 / perRow) / 100}%`, padding: theme.space.sm / 2 }),
	tile: { flexGrow: 1, minHeight: 92 },
}));
