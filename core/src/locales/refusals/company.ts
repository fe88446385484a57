import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const companyRefusals = {
	fixed_once_live: { status: 409, es: "Este dato no se puede cambiar después de pasar a producción.", en: "This cannot be changed after going live." },
	not_an_image: { status: 400, es: "El logo debe ser una imagen PNG o JPEG.", en: "The logo must be a PNG or JPEG picture." },
} satisfies RefusalTable;
