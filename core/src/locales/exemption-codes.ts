import type { Exemption } from "../api/contacts";
import type { Wording } from "./language";

// biome-ignore format: a table reads best in rows
export const exemptionTypeNames: Record<Exemption["docType"], Wording> = {
	"02": { es: "Ventas exentas a diplomáticos", en: "Sales to diplomats" },
	"03": { es: "Autorizado por ley especial", en: "Authorised by a special law" },
	"04": { es: "Autorización local genérica", en: "Generic local authorisation" },
	"08": { es: "Zona franca", en: "Free zone" },
	"09": { es: "Servicios complementarios para la exportación", en: "Export-related services" },
	"10": { es: "Órgano de las corporaciones municipales", en: "Municipal body" },
	"11": { es: "Autorización local concreta", en: "Specific local authorisation" },
	"99": { es: "Otro", en: "Other" },
};

// biome-ignore format: a table reads best in rows
export const institutionNames: Record<Exemption["institution"], Wording> = {
	"01": { es: "Ministerio de Hacienda", en: "Ministry of Finance" },
	"02": { es: "Ministerio de Relaciones Exteriores y Culto", en: "Ministry of Foreign Affairs" },
	"03": { es: "Ministerio de Agricultura y Ganadería", en: "Ministry of Agriculture" },
	"04": { es: "Ministerio de Economía, Industria y Comercio", en: "Ministry of Economy" },
	"05": { es: "Cruz Roja Costarricense", en: "Costa Rican Red Cross" },
	"06": { es: "Benemérito Cuerpo de Bomberos", en: "Fire Service" },
	"07": { es: "Asociación Obras del Espíritu Santo", en: "Asociación Obras del Espíritu Santo" },
	"08": { es: "Fecrunapa", en: "Fecrunapa" },
	"09": { es: "EARTH", en: "EARTH" },
	"10": { es: "INCAE", en: "INCAE" },
	"11": { es: "Junta de Protección Social", en: "Junta de Protección Social" },
	"12": { es: "Aresep", en: "Aresep" },
	"99": { es: "Otra", en: "Other" },
};
