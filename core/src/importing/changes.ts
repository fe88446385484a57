import type { Product, ProductChanges } from "../api/products";
import { barcodeKey, barcodesOf } from "../catalog/codes";
import { priceWithoutTax } from "../money";
import type { TaxRate } from "../units";
import { type RowValues, writePacks } from "./cells";

export const DEFAULT_TAX_RATE: TaxRate = 13;

/** A barcode that the product already has in a place that the row leaves alone stays there. */
function keepBarcodesApart(changes: ProductChanges, product: Product): void {
	const untouched = barcodesOf({
		barcode: changes.barcode ? null : product.barcode,
		extraBarcodes: changes.extraBarcodes ? [] : product.extraBarcodes,
		packs: changes.packs ? [] : product.packs,
	}).map(barcodeKey);
	const isFree = (barcode: string): boolean => !untouched.includes(barcodeKey(barcode));
	if (changes.barcode && !isFree(changes.barcode)) delete changes.barcode;
	if (changes.extraBarcodes) changes.extraBarcodes = changes.extraBarcodes.filter(isFree);
}

/** What a row sets on a product: only what differs from it. A price or cost of 0 overwrites nothing. */
export function changesOf(
	values: RowValues,
	product: Product | undefined,
	pricesIncludeTax: boolean,
): ProductChanges {
	const { internalCode: _code, stock: _stock, price, cost, packs, ...stated } = values;
	const changes: ProductChanges = stated;
	const rate = values.taxRatePct ?? product?.taxRatePct ?? DEFAULT_TAX_RATE;
	if (price) changes.price = pricesIncludeTax ? priceWithoutTax(price, rate) : price;
	if (cost) changes.cost = cost;
	// A pack keeps its id, which parked sales and quotes refer to.
	if (packs)
		changes.packs = packs.map((pack) => ({
			id: product?.packs.find(({ name }) => name === pack.name)?.id,
			...pack,
		}));
	if (!product) return changes;
	if (values.unit && values.unit !== product.unit) changes.unitLabel ??= null;
	keepBarcodesApart(changes, product);
	const differs = (field: keyof ProductChanges): boolean => {
		if (field === "packs") return writePacks(packs ?? []) !== writePacks(product.packs);
		const [after, before] = [changes[field], product[field]];
		return after !== before && JSON.stringify(after) !== JSON.stringify(before);
	};
	// A new object: one with fields deleted takes several times the memory, and a plan holds one for every row.
	return Object.fromEntries(
		Object.entries(changes).filter(([field]) => differs(field as keyof ProductChanges)),
	);
}

/** The row without the barcodes that `refuse` turns down. It is asked once for each, in the row's order. */
export function withoutBarcodes<Values extends RowValues>(
	values: Values,
	refuse: (barcode: string) => boolean,
): Values {
	const kept = { ...values };
	if (kept.barcode && refuse(kept.barcode)) delete kept.barcode;
	if (kept.extraBarcodes) kept.extraBarcodes = kept.extraBarcodes.filter((code) => !refuse(code));
	if (kept.extraBarcodes?.length === 0) delete kept.extraBarcodes;
	if (kept.packs)
		kept.packs = kept.packs.map((pack) =>
			pack.barcode && refuse(pack.barcode) ? { ...pack, barcode: null } : pack,
		);
	return kept;
}
