import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const marketingRefusals = {
	campaign_needs_public_url: { status: 409, es: "Para enviar promociones, el servidor necesita una dirección pública (PUBLIC_URL): cada correo debe llevar un enlace para darse de baja.", en: "To send offers, the server needs a public address (PUBLIC_URL): every mail must carry an unsubscribe link." },
} satisfies RefusalTable;
