import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const stockRefusals = {
	nothing_to_adjust: { status: 400, es: "Escriba una cantidad distinta de 0.", en: "Enter a quantity other than 0." },
	stock_too_large: { status: 422, es: "Las existencias llegarían a más de 12 cifras. Revise las cantidades y los empaques.", en: "The stock would have more than 12 digits. Check the quantities and the packs." },
	service_keeps_no_stock: { status: 422, es: "«{{name}}» es un servicio y no lleva existencias.", en: "“{{name}}” is a service and keeps no stock." },
	count_line_changed: { status: 409, es: "El conteo de este producto acaba de cambiar. Revíselo antes de sumar.", en: "This product's count has just changed. Check it before adding." },
	unknown_supplier: { status: 422, es: "Ese proveedor no existe. Elija otro o regístrelo.", en: "That supplier does not exist. Choose another or add it." },
	purchase_in_future: { status: 400, es: "La fecha de la compra no puede ser posterior a hoy.", en: "A purchase cannot be dated after today." },
	purchase_too_large: { status: 400, es: "El total de la compra pasa del máximo de {{max}}. Revise cantidades y costos.", en: "The purchase's total is over the limit of {{max}}. Check the quantities and costs." },
} satisfies RefusalTable;
