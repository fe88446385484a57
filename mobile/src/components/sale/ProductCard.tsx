import type { CatalogItem } from "@pos/core/api/products";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { shelfPriceOf, whereaboutsOf } from "@/components/catalog/productFacts";
import { StockBadge } from "@/components/catalog/StockBadge";
import { Badge, Card, Row, Stack, Text } from "@/components/ui";
import { useCart } from "@/store/cart";
import { useCompany } from "@/store/session";
import { addProduct } from "./tillActions";

export const ProductCard = memo(function ProductCard({ item }: { item: CatalogItem }): ReactNode {
	const { t } = useTranslation("sale");
	const { currency } = useCompany();
	const inCart = useCart(({ cart }) => cart.lines.some((line) => line.productId === item.id));
	return (
		<Card
			justify="between"
			onPress={() => addProduct(item)}
			style={styles.card}
			surface={inCart ? "selected" : "card"}
			testID="product"
		>
			<Stack gap="xxs">
				<Text numberOfLines={3} variant="subheading">
					{item.name}
				</Text>
				<Text color="muted" numberOfLines={1} variant="caption">
					{whereaboutsOf(item)}
				</Text>
			</Stack>
			<Row gap="xxs" justify="between" wrap>
				<Text color="brand" variant="subheading">
					{shelfPriceOf(item, currency)}
				</Text>
				{item.cabys ? <StockBadge item={item} /> : <Badge label={t("product.noCabys")} tone="warning" />}
			</Row>
		</Card>
	);
});

const styles = StyleSheet.create({ card: { flexGrow: 1, minHeight: 132 } });
