import { formatMoney } from "@pos/core/format";
import { receiptWording } from "@pos/core/locales/receipt";
import type { PricedCart } from "@pos/core/selling/cart-pricing";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card, KeyValue, Row, useWide } from "@/components/ui";
import { currentLanguage } from "@/lib/i18n";

const NOTCH = 16;

/** The sums, on a notched cream ticket. */
export function OrderTotals({ priced }: { priced: PricedCart }): ReactNode {
	const { t } = useTranslation("sale");
	const say = receiptWording(currentLanguage());
	const onPanel = useWide();
	const money = (amount: number): string => formatMoney(amount, priced.currency);
	const [rate, otherRate] = new Set(priced.lines.map((line) => line.taxRatePct));
	const oneRate = rate && otherRate === undefined && priced.exemptTotal === 0;
	return (
		<Card gap="xxs" padding="sm" style={styles.ticket} surface="cream">
			<KeyValue label={say("subtotal")} testID="order-subtotal" value={money(priced.subtotal)} />
			{priced.discountTotal > 0 && (
				<KeyValue label={say("discount")} testID="order-discount" value={money(-priced.discountTotal)} />
			)}
			<KeyValue
				label={oneRate ? t("order.taxAt", { rate }) : say("tax")}
				testID="order-tax"
				value={money(priced.taxTotal)}
			/>
			{priced.exemptTotal > 0 && (
				<KeyValue label={say("exemptTotal")} testID="order-exempt" value={money(priced.exemptTotal)} />
			)}
			<Row gap="xxs" style={styles.tear}>
				<View style={styles.notch(onPanel)} />
				<View style={styles.dashesWindow}>
					<View style={styles.dashes} />
				</View>
				<View style={styles.notch(onPanel)} />
			</Row>
			<KeyValue label={say("total")} strong testID="order-total" value={money(priced.total)} />
		</Card>
	);
}

const styles = StyleSheet.create((theme) => ({
	ticket: { borderWidth: 0 },
	tear: { marginHorizontal: -theme.space.sm - NOTCH / 2, marginVertical: -theme.space.xxs },
	notch: (onPanel: boolean) => ({
		width: NOTCH,
		height: NOTCH,
		borderRadius: NOTCH / 2,
		backgroundColor: onPanel ? theme.colors.card : theme.colors.page,
	}),
	// iOS dashes a border only when all four sides have one, so the top of a box shows through a slit.
	dashesWindow: { flex: 1, height: 1, overflow: "hidden" },
	dashes: { height: 4, borderWidth: 1, borderStyle: "dashed", borderColor: theme.colors.accent },
}));
