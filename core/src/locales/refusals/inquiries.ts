import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const inquiriesRefusals = {
	invalid_contact: { status: 400, es: "Escriba un teléfono como 8888-0000 o un correo como nombre@ejemplo.com.", en: "Enter a phone number like 8888-0000 or an email address like name@example.com." },
	inquiry_says_nothing: { status: 400, es: "Escriba qué producto se busca.", en: "Write which product is wanted." },
	inquiry_needs_product: { status: 400, es: "Agregue al menos un producto.", en: "Add at least one product." },
	inquiry_needs_contact: { status: 400, es: "Para avisar hace falta un teléfono o un correo.", en: "A notice needs a phone number or an email address." },
	inquiry_product_twice: { status: 400, es: "Ponga cada producto una sola vez.", en: "List each product only once." },
	arrival_in_the_past: { status: 400, es: "Elija hoy o una fecha posterior.", en: "Choose today or a later date." },
	storefront_off: { status: 404, es: "La tienda en línea no está disponible. Llame o visite el local.", en: "The online shop is not available. Call or visit the shop." },
	product_not_listed: { status: 404, es: "Ese producto ya no está en el catálogo. Busque otro o pregunte por él.", en: "That product is no longer listed. Search for another or ask about it." },
	request_not_found: { status: 404, es: "Este enlace no corresponde a ninguna solicitud. Revise que esté completo.", en: "This link matches no request. Check that it is complete." },
	inquiry_handled: { status: 409, es: "{{by}} acaba de atender esta consulta. Revise lo que hizo antes de seguir.", en: "{{by}} has just handled this inquiry. Check what they did before you go on." },
	inquiry_changed: { status: 409, es: "La consulta cambió mientras la veía. Revísela antes de seguir.", en: "The inquiry changed while you were looking. Check it before you go on." },
	inquiry_past_that: { status: 409, es: "El estado de la consulta ya no permite esa acción.", en: "The inquiry's state no longer allows that." },
	hold_short: { status: 409, es: "No alcanza para apartar {{name}}: hay {{available}} disponibles. Aparte menos o responda con una fecha.", en: "Not enough {{name}} to hold: {{available}} available. Hold fewer or answer with a date." },
	too_many_inquiries: { status: 429, es: "Ya hay {{max}} solicitudes recientes con este contacto. Espere la respuesta o llame a la tienda.", en: "There are already {{max}} recent requests with this contact. Wait for the answer or call the shop." },
} satisfies RefusalTable;
