import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const companyRefusals = {
	not_an_image: { status: 400, es: "El logo debe ser una imagen PNG o JPEG.", en: "The logo must be a PNG or JPEG picture." },
} satisfies RefusalTable;
