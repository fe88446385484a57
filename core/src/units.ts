/** Hacienda's unit codes that a hardware store needs. They are case-sensitive: `Cm` means commissions. */
// biome-ignore format: a table reads best in rows
export const units = [
	"Unid", "M", "cm", "Mm", "Ln", "m²", "m³", "Kg", "G", "Oz", "Qq", "T", "L", "mL", "Gal",
	"h", "D", "Sp", "Spe", "St", "Os", "Al", "Alc", "Otros",
] as const;
export type Unit = (typeof units)[number];

export const taxRates = [0, 1, 2, 4, 13] as const;
export type TaxRate = (typeof taxRates)[number];
