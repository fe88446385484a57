import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const lookupsRefusals = {
	lookup_unavailable: { status: 424, es: "La consulta de Hacienda no responde. Escriba el dato a mano o intente más tarde.", en: "Hacienda's look-up is not answering. Type it in, or try again later." },
	rate_unavailable: { status: 424, es: "No se pudo obtener el tipo de cambio. Escríbalo a mano.", en: "The exchange rate could not be fetched. Type it in." },
	taxpayer_not_found: { status: 404, es: "Hacienda no conoce esa identificación. Revise el número.", en: "Hacienda does not know that ID. Check the number." },
	exemption_not_found: { status: 404, es: "Hacienda no conoce esa exoneración. El número tiene la forma AL-00000000-00.", en: "Hacienda does not know that exemption. Its number looks like AL-00000000-00." },
	not_a_cabys_catalogue: { status: 422, es: "El archivo no trae códigos CABYS de 13 dígitos seguidos de su descripción. Use el catálogo del Banco Central, en XLSX o CSV.", en: "The file has no 13-digit CABYS codes followed by their description. Use the Central Bank's catalogue, as XLSX or CSV." },
} satisfies RefusalTable;
