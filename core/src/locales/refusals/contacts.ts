import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const contactsRefusals = {
	exemption_share_or_points: { status: 400, es: "Indique la exoneración como porcentaje del impuesto o como puntos de la tarifa, solo una de las dos.", en: "Give the exemption as a share of the tax or as points of the rate, not both." },
} satisfies RefusalTable;
