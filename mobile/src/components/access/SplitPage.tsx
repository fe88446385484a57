import Hammer from "lucide-react-native/icons/hammer";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button, Icon, Stack, Text, useWide } from "@/components/ui";
import { touch } from "@/devices/touch";
import { useSettings } from "@/store/settings";

const RULER_TICKS = Array.from({ length: 41 }, (_unused, tick) => tick);

/** A tape measure along the foot of the cream half. */
function Ruler(): ReactNode {
	return (
		<View aria-hidden style={styles.ruler}>
			{RULER_TICKS.map((tick) => (
				<View key={tick} style={styles.tick(tick % 10 === 0 ? 22 : tick % 5 === 0 ? 15 : 8)} />
			))}
		</View>
	);
}

/** The pages before sign-in: the product on cream, the task beside or under it. */
export function SplitPage({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
	const { t } = useTranslation(["access", "common"]);
	const wide = useWide();
	const other = useSettings((settings) => settings.language) === "es" ? "en" : "es";
	return (
		<touch.FormScroll>
			<View role="main" style={styles.page(wide)}>
				<View style={styles.intro(wide)}>
					<Stack align="center" justify="center" padding="lg" style={styles.fill}>
						<Icon color="brand" shape={Hammer} size={wide ? 88 : 44} />
						<Text align="center" color="brand" variant={wide ? "display" : "title"}>
							{t("common:appName")}
						</Text>
						<Text align="center" color="soft" style={styles.column} variant={wide ? "body" : "small"}>
							{t("tagline")}
						</Text>
					</Stack>
					<Ruler />
				</View>
				<Stack align="center" justify={wide ? "center" : "start"} padding="lg" style={styles.task(wide)}>
					<Stack gap="md" style={styles.column}>
						<Text role="heading" variant="title">
							{title}
						</Text>
						{children}
					</Stack>
					<Button
						label={t("otherLanguage")}
						onPress={() => useSettings.setState({ language: other })}
						size="small"
						variant="ghost"
					/>
				</Stack>
			</View>
		</touch.FormScroll>
	);
}

const styles = StyleSheet.create((theme, runtime) => ({
	page: (wide: boolean) => ({
		flexGrow: 1,
		flexDirection: wide ? "row" : "column",
		backgroundColor: theme.colors.card,
	}),
	intro: (wide: boolean) => ({ width: wide ? "50%" : "100%", backgroundColor: theme.colors.cream }),
	task: (wide: boolean) => ({ width: wide ? "50%" : "100%", marginBottom: runtime.insets.bottom }),
	fill: { flexGrow: 1 },
	column: { width: "100%", maxWidth: 400 },
	ruler: {
		flexDirection: "row",
		alignItems: "flex-end",
		justifyContent: "space-between",
		paddingHorizontal: theme.space.sm,
	},
	tick: (height: number) => ({ width: 2, height, backgroundColor: theme.colors.brandSoft }),
}));
