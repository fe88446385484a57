import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const companyRefusals = {
	fixed_once_live: { status: 409, es: "Este dato no se puede cambiar después de pasar a producción.", en: "This cannot be changed after going live." },
	not_an_image: { status: 400, es: "El logo debe ser una imagen PNG o JPEG.", en: "The logo must be a PNG or JPEG picture." },
	unreadable_image: { status: 400, es: "La imagen está dañada o incompleta. Guárdela de nuevo como PNG o JPEG.", en: "The picture is damaged or cut short. Save it again as a PNG or JPEG." },
	image_too_large: { status: 400, es: "La imagen supera los {{megapixels}} megapíxeles. Use una más pequeña.", en: "The picture has more than {{megapixels}} megapixels. Use a smaller one." },
} satisfies RefusalTable;
