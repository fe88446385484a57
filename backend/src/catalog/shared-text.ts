import type { StoredProduct } from "./product-rows";

/**
 * The database gives a new string for every cell that it reads. Held for 100,000 products, the equal ones would
 * take tens of megabytes, so products that stay in memory share them.
 */
export class SharedText {
	private readonly known = new Map<string, string>();

	/** Edits a product that was just read. The indexes still hold the texts of `before`, its earlier version. */
	share(product: StoredProduct, before: StoredProduct | undefined): void {
		product.cabys = this.once(product.cabys);
		product.unit = this.once(product.unit);
		product.unitLabel = this.once(product.unitLabel);
		product.category = this.once(product.category);
		product.location = this.once(product.location);
		product.supplierId = this.once(product.supplierId);
		if (!before) return;
		product.id = before.id;
		if (product.name === before.name) product.name = before.name;
		if (product.internalCode === before.internalCode) product.internalCode = before.internalCode;
		if (product.barcode === before.barcode) product.barcode = before.barcode;
	}

	private once<Text extends string | null>(text: Text): Text {
		if (text === null) return text;
		if (!this.known.has(text)) this.known.set(text, text);
		return this.known.get(text) as Text;
	}
}
