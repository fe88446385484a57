import { formatMoney } from "@pos/core/format";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Row, Text, Touchable } from "@/components/ui";
import { useCompany } from "@/store/session";

interface ShareRowProps {
	label: string;
	note?: string;
	amount: number;
	/** The amounts of the whole list. The largest fills the bar. */
	among: readonly number[];
	onPress?: () => void;
}

/** An amount, with a bar that compares it with its neighbours. */
export function ShareRow({ label, note, amount, among, onPress }: ShareRowProps): ReactNode {
	const { currency } = useCompany();
	const percent = amount > 0 ? Math.ceil((100 * amount) / Math.max(...among)) : 0;
	const Frame = onPress ? Touchable : View;
	return (
		<Frame {...(onPress && { onPress })} style={styles.row}>
			<Row align="baseline">
				<Text grow numberOfLines={1} variant="small">
					{label}
				</Text>
				<Text variant="small" weight="semibold">
					{formatMoney(amount, currency)}
				</Text>
			</Row>
			<Row style={styles.measure}>
				<View style={styles.track}>
					<View style={styles.bar(percent)} />
				</View>
				{note !== undefined && (
					<Text align="right" color="muted" numberOfLines={1} style={styles.note} variant="caption">
						{note}
					</Text>
				)}
			</Row>
		</Frame>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: { minHeight: theme.sizes.touch, gap: 2, justifyContent: "center" },
	measure: { minHeight: theme.space.md },
	track: { flex: 1, borderRadius: 3, overflow: "hidden", backgroundColor: theme.colors.brandTint },
	bar: (percent: number) => ({ width: `${percent}%`, height: 6, backgroundColor: theme.colors.brandMuted }),
	note: { minWidth: 72, maxWidth: "50%" },
}));
