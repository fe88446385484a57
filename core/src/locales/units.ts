import type { Unit } from "../units";
import type { Language, Wording } from "./language";

const unitWords: Record<Unit, Wording & { short: string | Wording }> = {
	Unid: { es: "Unidad", en: "Unit", short: { es: "unid.", en: "pc" } },
	M: { es: "Metro", en: "Metre", short: "m" },
	cm: { es: "Centímetro", en: "Centimetre", short: "cm" },
	Mm: { es: "Milímetro", en: "Millimetre", short: "mm" },
	Ln: { es: "Pulgada", en: "Inch", short: { es: "pulg.", en: "in" } },
	"m²": { es: "Metro cuadrado", en: "Square metre", short: "m²" },
	"m³": { es: "Metro cúbico", en: "Cubic metre", short: "m³" },
	Kg: { es: "Kilogramo", en: "Kilogram", short: "kg" },
	G: { es: "Gramo", en: "Gram", short: "g" },
	Oz: { es: "Onza", en: "Ounce", short: "oz" },
	Qq: { es: "Quintal", en: "Quintal", short: "qq" },
	T: { es: "Tonelada", en: "Tonne", short: "t" },
	L: { es: "Litro", en: "Litre", short: "L" },
	mL: { es: "Mililitro", en: "Millilitre", short: "mL" },
	Gal: { es: "Galón", en: "Gallon", short: "gal" },
	h: { es: "Hora", en: "Hour", short: "h" },
	D: { es: "Día", en: "Day", short: { es: "días", en: "days" } },
	Sp: { es: "Servicio profesional", en: "Professional service", short: "serv." },
	Spe: { es: "Servicio personal", en: "Personal service", short: "serv." },
	St: { es: "Servicio técnico", en: "Technical service", short: "serv." },
	Os: { es: "Otro servicio", en: "Other service", short: "serv." },
	Al: { es: "Alquiler habitacional", en: "Housing rent", short: { es: "alq.", en: "rent" } },
	Alc: { es: "Alquiler comercial", en: "Commercial rent", short: { es: "alq.", en: "rent" } },
	Otros: { es: "Otra unidad", en: "Other unit", short: { es: "unid.", en: "units" } },
};

export const unitName = (unit: Unit, language: Language): string => unitWords[unit][language];

/** What follows a quantity: the shop's own word (`saco`, `vara`) when there is one, else `m`, `kg`, `unid.` */
export function unitSuffix(of: { unit: Unit; unitLabel?: string | null }, language: Language): string {
	const { short } = unitWords[of.unit];
	return of.unitLabel ?? (typeof short === "string" ? short : short[language]);
}
