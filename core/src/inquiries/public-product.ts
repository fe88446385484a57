import type { CatalogItem } from "../api/products";
import type { PublicProduct } from "../api/storefront";
import { availableStock } from "../catalog/stock-level";
import { priceWithTax, r2 } from "../money";

/** "Low" is this fixed count rather than the product's minimum, which is private. */
const EXACT_COUNT_UP_TO = 10;

export const isPublic = (item: CatalogItem): boolean => !item.hidden && !item.archived;

export const canSupply = (item: Pick<CatalogItem, "stock" | "held" | "isService">, qty: number): boolean =>
	item.isService || availableStock(item) >= qty;

function publicAvailability(item: CatalogItem): Pick<PublicProduct, "availability" | "quantity"> {
	const available = availableStock(item);
	if (item.isService || available > EXACT_COUNT_UP_TO) return { availability: "in" };
	return available > 0 ? { availability: "low", quantity: available } : { availability: "out", quantity: 0 };
}

/** The one place that decides what leaves the shop. Fields are named one by one, so a new one stays private. */
export const toPublicProduct = (item: CatalogItem): PublicProduct => ({
	id: item.id,
	name: item.name,
	internalCode: item.internalCode,
	unit: item.unit,
	...(item.unitLabel && { unitLabel: item.unitLabel }),
	priceWithTax: item.openPrice ? 0 : r2(priceWithTax(item.price, item.taxRatePct)),
	...publicAvailability(item),
});
