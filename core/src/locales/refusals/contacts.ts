import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const contactsRefusals = {
	exemption_share_or_points: { status: 400, es: "Indique la exoneración como porcentaje del impuesto o como puntos de la tarifa, solo una de las dos.", en: "Give the exemption as a share of the tax or as points of the rate, not both." },
	contact_opted_out: { status: 409, es: "Este cliente se dio de baja de las promociones. Desmarque la casilla para guardar. Si vuelve a aceptarlas, actívelas en su ficha de Contactos.", en: "This customer opted out of offers. Clear the box to save. If they agree again, turn offers on from their page in Contacts." },
} satisfies RefusalTable;
