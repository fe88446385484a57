import type { CatalogItem } from "@pos/core/api/products";

// Stored as arrays, a catalogue is a third of the size and loads twice as fast. A change to this order
// needs a migration that empties `catalog_log`. Naming each field also keeps cost off the device.

// biome-ignore format: a list reads best in rows
export const packItem = (item: CatalogItem) => [
	item.id, item.name, item.internalCode, item.barcode, item.extraBarcodes, item.cabys, item.unit,
	item.unitLabel, item.price, +item.openPrice, item.taxRatePct, item.packs, item.category, item.location,
	item.supplierId, item.stock, item.held, item.quantitySold, item.minStock, +item.isService, +item.hidden,
	+item.archived,
] as const;

export type PackedItem = ReturnType<typeof packItem>;

// biome-ignore format: a list reads best in rows
export const unpackItem = (row: PackedItem): CatalogItem => ({
	id: row[0], name: row[1], internalCode: row[2], barcode: row[3], extraBarcodes: row[4], cabys: row[5],
	unit: row[6], unitLabel: row[7], price: row[8], openPrice: row[9] === 1, taxRatePct: row[10],
	packs: row[11], category: row[12], location: row[13], supplierId: row[14], stock: row[15], held: row[16],
	quantitySold: row[17], minStock: row[18], isService: row[19] === 1, hidden: row[20] === 1,
	archived: row[21] === 1,
});
