import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const catalogRefusals = {
	duplicate_internal_code: { status: 409, es: "El código {{internalCode}} ya es de «{{name}}».", en: "The code {{internalCode}} already belongs to “{{name}}”." },
	duplicate_barcode: { status: 409, es: "El código de barras {{barcode}} ya es de «{{name}}».", en: "The barcode {{barcode}} already belongs to “{{name}}”." },
	unknown_product: { status: 422, es: "Uno de los productos ya no existe. Quítelo e intente de nuevo.", en: "One of the products no longer exists. Remove it and try again." },
} satisfies RefusalTable;
