import type { Document } from "@pos/core/api/documents";
import type { CatalogItem } from "@pos/core/api/products";
import { difference, sum } from "@pos/core/money";

export type Quantities = Pick<CatalogItem, "stock" | "quantitySold">;
type FindItem = (id: string) => CatalogItem | undefined;

/** What a queued sale takes from one product. */
export interface StockEffect {
	productId: string;
	qty: number;
	/**
	 * The quantities just before the sale was first sent. From then on the server's may or may not include it,
	 * so the device counts from these until it knows.
	 */
	before?: Quantities;
}

export function stockEffectsOf(document: Document, find: FindItem): StockEffect[] {
	if (document.type === "quote") return [];
	return document.lines
		.filter((line) => !find(line.productId)?.isService)
		.map((line) => ({ productId: line.productId, qty: line.baseQty }));
}

/** The quantities of each product after these effects, in order. `visit` sees what each one started from. */
export function quantitiesAfter(
	effects: readonly StockEffect[],
	find: FindItem,
	visit?: (effect: StockEffect, before: Quantities) => void,
): Map<string, Quantities> {
	const quantities = new Map<string, Quantities>();
	for (const effect of effects) {
		const from = effect.before ?? quantities.get(effect.productId) ?? find(effect.productId);
		if (!from) continue;
		visit?.(effect, { stock: from.stock, quantitySold: from.quantitySold });
		quantities.set(effect.productId, {
			stock: difference(from.stock, effect.qty),
			quantitySold: sum([from.quantitySold, effect.qty]),
		});
	}
	return quantities;
}
