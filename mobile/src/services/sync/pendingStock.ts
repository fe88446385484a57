import type { Document } from "@pos/core/api/documents";
import type { CatalogItem } from "@pos/core/api/products";
import { difference, sum } from "@pos/core/money";

type Quantities = Pick<CatalogItem, "stock" | "quantitySold">;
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

export type EffectsByProduct = ReadonlyMap<string, readonly StockEffect[]>;

export function byProduct(effects: readonly StockEffect[]): EffectsByProduct {
	const groups = new Map<string, StockEffect[]>();
	for (const effect of effects) {
		const group = groups.get(effect.productId);
		if (group) group.push(effect);
		else groups.set(effect.productId, [effect]);
	}
	return groups;
}

/** One product's quantities after its effects, which are in the order of sale. */
export function quantitiesAfter(onServer: Quantities, effects: readonly StockEffect[]): Quantities {
	const counted = effects.slice(
		Math.max(
			0,
			effects.findLastIndex((effect) => effect.before),
		),
	);
	const from = counted[0]?.before ?? onServer;
	const qty = sum(counted.map((effect) => effect.qty));
	return { stock: difference(from.stock, qty), quantitySold: sum([from.quantitySold, qty]) };
}

/** Gives each effect in `toPin` its `before`. `all` holds those and every other pending effect, in order. */
export function pinEffects(toPin: readonly StockEffect[], all: readonly StockEffect[], find: FindItem): void {
	const wanted = new Set(toPin);
	const groups = byProduct(all);
	for (const productId of byProduct(toPin).keys()) {
		const item = find(productId);
		if (!item) continue;
		let current: Quantities = { stock: item.stock, quantitySold: item.quantitySold };
		for (const effect of groups.get(productId) ?? []) {
			if (wanted.has(effect)) effect.before = current;
			current = quantitiesAfter(current, [effect]);
		}
	}
}
