import type { CartRow } from "@pos/core/selling/cart-pricing";
import { checkoutObstacle } from "@pos/core/selling/checkout";
import { FlashList } from "@shopify/flash-list";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useListFromTop } from "@/components/sale/useListFromTop";
import type { Sale } from "@/components/sale/useSale";
import { EmptyState, Skeleton, Stack } from "@/components/ui";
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
	const list = useListFromTop<CartRow>(refusedField ?? cart.lines.at(-1));

	if (loading && rows.length > 0) return <Skeleton rows={5} />;
	return (
		<Stack gap="xs" grow testID="order">
			<Stack grow>
				<FlashList
					{...list}
					data={rows}
					keyExtractor={(row) => String(row.line.key)}
					ListEmptyComponent={
						<EmptyState icon={ScanBarcode} message={t("order.emptyHint")} title={t("order.empty")} />
					}
					ListHeaderComponent={
						<View style={styles.spaced}>
							<OrderTerms
								customerError={refusedField === "customerId" ? errorMessage(obstacle) : undefined}
								sale={sale}
							/>
						</View>
					}
					renderItem={({ item: row }) => (
						<View style={styles.spaced}>
							<OrderLine
								currency={priced.currency}
								row={row}
								warning={wordShortage(shortages.get(row.line.productId))}
							/>
						</View>
					)}
				/>
			</Stack>
			<OrderFooter obstacle={obstacle} sale={sale} />
		</Stack>
	);
}

const styles = StyleSheet.create((theme) => ({ spaced: { paddingBottom: theme.space.xs } }));
