import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const documentsRefusals = {
	product_archived: { status: 422, es: "«{{name}}» está archivado. Restáurelo en Inventario para venderlo.", en: "“{{name}}” is archived. Restore it in Inventory to sell it." },
	product_without_cabys: { status: 422, es: "«{{name}}» no tiene código CABYS. Asígnele uno en Inventario para venderlo.", en: "“{{name}}” has no CABYS code. Give it one in Inventory to sell it." },
	product_without_price: { status: 422, es: "«{{name}}» no tiene precio. Póngale uno para venderlo.", en: "“{{name}}” has no price. Give it one to sell it." },
	unknown_pack: { status: 422, es: "«{{name}}» ya no se vende en ese empaque. Quite la línea y agréguela de nuevo.", en: "“{{name}}” is no longer sold in that pack. Remove the line and add it again." },
	payments_do_not_add_up: { status: 422, es: "Los pagos suman {{paid}} y el total es {{total}}.", en: "The payments add up to {{paid}} and the total is {{total}}." },
} satisfies RefusalTable;
