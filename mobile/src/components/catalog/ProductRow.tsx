import type { CatalogItem } from "@pos/core/api/products";
import { memo, type ReactNode } from "react";
import { ListRow } from "@/components/ui";
import { useCompany } from "@/store/session";
import { shelfPriceOf, whereaboutsOf } from "./productFacts";
import { StockBadge } from "./StockBadge";

interface ProductRowProps {
	item: CatalogItem;
	onPress: (item: CatalogItem) => void;
	/** Marks the row as chosen, and says how. */
	chosen?: string;
}

export const ProductRow = memo(function ProductRow({ item, onPress, chosen }: ProductRowProps): ReactNode {
	const { currency } = useCompany();
	return (
		<ListRow
			onPress={() => onPress(item)}
			selected={!!chosen}
			subtitle={chosen ?? whereaboutsOf(item)}
			testID="product"
			title={item.name}
			trailing={<StockBadge item={item} />}
			value={shelfPriceOf(item, currency)}
		/>
	);
});
