import type { CatalogItem } from "@pos/core/api/products";
import { formatQuantity } from "@pos/core/format";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ProductRow } from "@/components/catalog/ProductRow";
import { useCart } from "@/store/cart";
import { addProduct } from "./tillActions";

/** On a phone the order is out of sight, so the row says what its taps have added. Packs are left to the order. */
export const SaleRow = memo(function SaleRow({ item }: { item: CatalogItem }): ReactNode {
	const { t } = useTranslation("sale");
	const qty = useCart(({ cart }) =>
		cart.lines.reduce(
			(total, line) => total + (line.productId === item.id && !line.packId ? line.qty : 0),
			0,
		),
	);
	const chosen = qty > 0 ? t("stock.inSale", { quantity: formatQuantity(qty) }) : undefined;
	return <ProductRow chosen={chosen} item={item} onPress={addProduct} />;
});
