import type { Figures } from "@pos/core/api/welcome";
import { formatMoney, formatQuantity } from "@pos/core/format";
import { sum } from "@pos/core/money";
import { colors } from "@pos/core/tokens";
import type { TFunction } from "i18next";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { StyleSheet } from "react-native-unistyles";
import { Row, Section, Stack, Text } from "@/components/ui";
import { useCompany } from "@/store/session";
import { shortDay } from "./words";

const HEIGHT = 120;
const MAX_BAR_WIDTH = 44;

/** Short enough to fit under a bar on a phone: `840`, `12,5 k`, `1,2 M`. */
function inShort(t: TFunction<"welcome">, amount: number): string {
	const rounded = Number(amount.toPrecision(3));
	if (Math.abs(rounded) >= 1e6) return t("week.millions", { amount: formatQuantity(rounded / 1e6) });
	if (Math.abs(rounded) >= 1e3) return t("week.thousands", { amount: formatQuantity(rounded / 1e3) });
	return formatQuantity(Math.round(amount));
}

export function WeekChart({ week }: Pick<Figures, "week">): ReactNode {
	const { t } = useTranslation("welcome");
	const { currency } = useCompany();
	const [width, setWidth] = useState(0);
	const totals = week.map(({ total }) => total);
	const highest = Math.max(...totals);
	const slot = width / week.length;
	const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.7);
	const isLast = (place: number): boolean => place === week.length - 1;
	const spoken = week.map(({ day, total }) => `${shortDay(day)}: ${formatMoney(total, currency)}`).join(", ");

	return (
		<Section
			action={<Text variant="label">{formatMoney(sum(totals), currency)}</Text>}
			title={t("week.title")}
		>
			<View
				accessible
				aria-label={spoken}
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
				role="img"
			>
				<View style={styles.plot((slot - barWidth) / 2)}>
					{highest <= 0 && (
						<Text align="center" color="muted" style={styles.empty} variant="small">
							{t("week.empty")}
						</Text>
					)}
					{highest > 0 && width > 0 && (
						<BarChart
							barBorderTopLeftRadius={4}
							barBorderTopRightRadius={4}
							barWidth={barWidth}
							data={totals.map((total, place) => ({
								// A day of more refunds than sales has no bar. Its label says the amount.
								value: Math.max(total, 0),
								frontColor: isLast(place) ? colors.brand : colors.brandSoft,
							}))}
							disablePress
							disableScroll
							endSpacing={0}
							height={HEIGHT}
							hideAxesAndRules
							hideYAxisText
							initialSpacing={0}
							maxValue={highest}
							spacing={slot - barWidth}
							width={width}
							yAxisExtraHeight={0}
							yAxisLabelWidth={0}
							yAxisThickness={0}
						/>
					)}
				</View>
				<Row align="start" gap="none" style={styles.axis}>
					{week.map(({ day, total }, place) => (
						<Stack align="center" gap="none" grow key={day}>
							<Text color={isLast(place) ? "brand" : "text"} variant="caption" weight="semibold">
								{inShort(t, total)}
							</Text>
							<Text color="muted" variant="caption">
								{shortDay(day)}
							</Text>
						</Stack>
					))}
				</Row>
			</View>
		</Section>
	);
}

const styles = StyleSheet.create((theme) => ({
	// The chart applies its own `initialSpacing` twice, which would put the bars beside their labels.
	plot: (indent: number) => ({ height: HEIGHT, paddingLeft: indent, overflow: "hidden" }),
	empty: { marginVertical: "auto" },
	axis: { paddingTop: theme.space.xs, borderTopWidth: 1, borderColor: theme.colors.border },
}));
