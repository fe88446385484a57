import { checkoutObstacle } from "@pos/core/selling/checkout";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Sale } from "@/components/sale/useSale";
import { List, Skeleton, Stack } from "@/components/ui";
import { errorMessage } from "@/lib/errors";
import { useCatalogLoading } from "@/services/sync/catalog";
import { useTill } from "@/store/till";
import { OrderFooter } from "./OrderFooter";
import { OrderLine } from "./OrderLine";
import { OrderTerms } from "./OrderTerms";
import { wordShortage } from "./shortageWords";

/** The sale being built, with the newest line on top. It fills its parent. */
export function Order({ sale }: { sale: Sale }): ReactNode {
	const { t } = useTranslation("sale");
	const { cart, priced, facts, shortages } = sale;
	const loading = useCatalogLoading();
	const obstacle = useTill((till) => till.blocked) ? checkoutObstacle(cart, priced, facts) : null;
	const rows = useMemo(() => [...priced.rows].reverse(), [priced]);

	const refusedField = obstacle?.details?.field;

	if (loading && rows.length > 0) return <Skeleton rows={5} />;
	return (
		<Stack gap="xs" grow testID="order">
			<List
				empty={{ icon: ScanBarcode, title: t("order.empty"), message: t("order.emptyHint") }}
				header={
					<View style={styles.terms}>
						<OrderTerms
							customerError={refusedField === "customerId" ? errorMessage(obstacle) : undefined}
							sale={sale}
						/>
					</View>
				}
				items={rows}
				keyOf={(row) => String(row.line.key)}
				renderItem={(row) => (
					<OrderLine
						currency={priced.currency}
						row={row}
						warning={wordShortage(shortages.get(row.line.productId))}
					/>
				)}
				toTopOn={refusedField ?? cart.lines.at(-1)}
			/>
			<OrderFooter obstacle={obstacle} sale={sale} />
		</Stack>
	);
}

const styles = StyleSheet.create((theme) => ({ terms: { paddingBottom: theme.space.xs } }));
