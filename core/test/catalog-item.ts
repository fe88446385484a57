import { Catalog } from "../src/catalog/catalog";

export const catalogItem = (id, name, fields = {}) => ({
	id,
	name,
	internalCode: `#${id}`,
	barcode: null,
	extraBarcodes: [],
	packs: [],
	category: null,
	stock: 10,
	minStock: 0,
	isService: false,
	archived: false,
	...fields,
});

export function catalogOf(items) {
	const catalog = new Catalog();
	catalog.apply(items);
	return catalog;
}
