/** Each unit, then the other ways that lists and people write it. */
const spellings = [
	`in " ' '' pulgada pulgadas pulg pul plg plgs pg inch`,
	"mm milimetro milimetros mms",
	"cm centimetro centimetros cms",
	"m metro metros mt mts mtr mtrs",
	"ft pie pies",
	"vara varas vrs",
	"yd yarda yardas",
	"ml cc mililitro mililitros",
	"l litro litros lt lts ltr ltrs",
	"gal galon galones gl gln gls",
	"g gramo gramos gr grs",
	"kg kilo kilos kilogramo kilogramos kgs k",
	"ton tonelada toneladas tn tons",
	"lb libra libras lbs",
	"oz onza onzas",
	"w watt watts wats vatio vatios",
	"v volt volts voltio voltios",
	"amp ampere amperes amperio amperios amps amper",
	"hp caballo caballos",
	"° grado grados",
	"%",
	"pzs pieza piezas pza pzas pz unidad unidades unid unids uds ud und un u",
];

const unitsBySpelling = new Map(
	spellings.flatMap((line) => {
		const names = line.split(" ");
		return names.map((name) => [name, names[0] as string] as const);
	}),
);

export const unitNamed = (word: string): string | undefined => unitsBySpelling.get(word);

/** How many come in the package, which is seldom the size that someone asks for. */
export const PIECES = "pzs";

const scales: Record<string, number>[] = [
	{ mm: 1, cm: 10, m: 1000 },
	{ ml: 1, l: 1000 },
	{ g: 1, kg: 1000 },
];

/** The same measure in its sister units: half a litre is 500 ml. */
export function conversions(value: number, unit: string): { value: number; unit: string }[] {
	const scale = scales.find((each) => unit in each) ?? {};
	return Object.entries(scale)
		.filter(([other]) => other !== unit)
		.map(([other, size]) => ({
			unit: other,
			value: Number(((value * (scale[unit] ?? 1)) / size).toFixed(6)),
		}));
}
