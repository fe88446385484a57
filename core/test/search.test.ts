import { expect, test } from "vitest";
import { catalogItem, catalogOf } from "./catalog-item";

const names = [
	"Martillo de uña 16 oz con mango de fibra de vidrio",
	"Martillo de bola 24 oz con mango de madera pulida",
	"Mango para martillo",
	"Juego de martillos",
	'Codo PVC 1/2" liso',
	'Codo PVC 1-1/2" liso',
	'Codo PVC 1" liso',
	'Codo PVC 90 3/4" roscado',
	'Válvula de esfera 3/4"',
	'Tornillo 10x1"',
	'Tornillo 1 x 10"',
	'Tornillo 10 x 1/2"',
	"Cuerda de polipropileno 11 mm",
	"Cuerda de polipropileno 11 m",
	"Cable dúplex 2.5 mm",
	"Cable dúplex 25 mm",
	"Desarmador Phillips",
	"Perico cromado 10'",
	"Llave ajustable 12'",
	"Llave de cruz 18'",
	"Carretilla honda",
	"Hacha labor",
	"Pala cuadrada",
	"Pila roja",
	'Disco de corte 4½"',
	'Disco de corte 4"',
	"Lima media caña",
	"Lima plana",
	"Portarrollo cromado",
	"Saca clavos",
	"Electrobomba 1/2 HP",
	"ESM.SINT.BCO.BRILL.X4L.",
	"ESM.SINT.NEGRO MATE X1/2L.",
	"ESM.SINT.NEGRO MATE X 1 L.",
	"ESMALTE ORO X50CC",
	"AMOL.ANG.115MM.",
	"CUBREDISCO P/AMOLADORA",
	"Thinner 1 gal",
	"Thinner 1 L",
	"Alcohol 70%",
	"Guante con puño",
	"Guante sin puño",
];
const catalog = catalogOf(names.map((name, at) => catalogItem(`p${at}`, name)));
const found = (q) => catalog.search({ q, limit: 50 }).items.map((item) => item.name);

test.each([
	["any order", "16 oz martillo", names[0]],
	["prefixes", "mart bol", names[1]],
	["accents and capitals", "VALVULA ESFÉRA", 'Válvula de esfera 3/4"'],
	["plurals", "cables duplex 25", "Cable dúplex 25 mm"],
	["gender", "pala cuadrado", "Pala cuadrada"],
	["stop words", "ocupo una llave de cruz del 18", "Llave de cruz 18'"],
	["una, a claw", "martillo una", names[0]],
	["a fraction", "codo ½", 'Codo PVC 1/2" liso'],
	["a mixed number", "codo 1 1/2", 'Codo PVC 1-1/2" liso'],
	["a mixed number with no space", "codo 11/2", 'Codo PVC 1-1/2" liso'],
	["an angle before a fraction", "codo 3/4", 'Codo PVC 90 3/4" roscado'],
	["a gauge before a fraction", "tornillo 10 1/2", 'Tornillo 10 x 1/2"'],
	["a size in words", "codo de media", 'Codo PVC 1/2" liso'],
	["a size in words", "codo pulgada y media", 'Codo PVC 1-1/2" liso'],
	["a size in words", "codo de una pulgada", 'Codo PVC 1" liso'],
	["a size in words", "valvula tres cuartos", 'Válvula de esfera 3/4"'],
	["a size in words", "disco cuatro y medio", 'Disco de corte 4½"'],
	["a number word meant as a word", "lima media caña", "Lima media caña"],
	["the order of sizes", "tornillo 10 x 1", 'Tornillo 10x1"'],
	["the order of sizes", "tornillo 1x10", 'Tornillo 1 x 10"'],
	["units", "cuerda 11mm", "Cuerda de polipropileno 11 mm"],
	["units", "cuerda once metros", "Cuerda de polipropileno 11 m"],
	["a unit alone", "thinner galón", "Thinner 1 gal"],
	["a sister unit", "esmalte negro 500 ml", "ESM.SINT.NEGRO MATE X1/2L."],
	["a decimal comma", "cable 2,5", "Cable dúplex 2.5 mm"],
	["sound-alikes", "martiyo vola", names[1]],
	["sound-alikes", "acha", "Hacha labor"],
	["swapped letters", "carertilla", "Carretilla honda"],
	["a lost letter", "desarmdor", "Desarmador Phillips"],
	["the list's abbreviations", "esmalte sintético blanco 4 litros", "ESM.SINT.BCO.BRILL.X4L."],
	["an abbreviated thing above its accessory", "amoladora", "AMOL.ANG.115MM."],
	["a split compound", "porta rollo", "Portarrollo cromado"],
	["a joined compound", "sacaclavos", "Saca clavos"],
	["the end of a compound", "bomba medio caballo", "Electrobomba 1/2 HP"],
	["trade words", "desatornillador", "Desarmador Phillips"],
	["a mistyped trade word", "desatornilador", "Desarmador Phillips"],
	["an abbreviated trade word", "esmeriladora", "AMOL.ANG.115MM."],
	["two words for one", "llave francesa 10", "Perico cromado 10'"],
	["one word for two", "perico 12", "Llave ajustable 12'"],
	["with and without", "guante sin puño", "Guante sin puño"],
	["with and without", "guante puño", "Guante con puño"],
	["a word that matches nothing", "carretilla baratísima", "Carretilla honda"],
	["the thing, when the rest fits another", "pala roja", "Pala cuadrada"],
])("%s: %s", (_kind, query, first) => {
	expect(found(query)[0]).toBe(first);
});

test("the thing ranks above its sets and accessories", () => {
	expect(found("martillo").slice(2)).toEqual(["Juego de martillos", "Mango para martillo"]);
});

test("1/2 is neither 1-1/2 nor 1", () => {
	expect(found("codo 1/2")).toEqual(['Codo PVC 1/2" liso']);
	expect(found("codo 1")).toEqual(['Codo PVC 1" liso']);
});

test("nothing is offered for an unknown thing, even in a known size", () => {
	expect(found("xilófono")).toEqual([]);
	expect(found("xilófono 1/2")).toEqual([]);
});

test("a trade word is not taken for a slip", () => {
	expect(found("pada")).toEqual(["Pala cuadrada"]);
	expect(found("pita")).toEqual([]);
});

test("case 24: signs are plain text", () => {
	expect(found("%")).toEqual(["Alcohol 70%"]);
	expect(found("'")).toEqual(["Llave ajustable 12'", "Llave de cruz 18'", "Perico cromado 10'"]);
	expect(found('"').toSorted()).toEqual(names.filter((name) => name.includes('"')).toSorted());
	for (const signs of ["\\", "_", ".*", "(["]) expect(found(signs)).toEqual([]);
	expect(found("disco 4½")).toEqual(['Disco de corte 4½"']);
	expect(found("disco 4 1/2")).toEqual(['Disco de corte 4½"']);
});

test("the owner's synonyms add to the starter list and can be taken back", () => {
	const shop = catalogOf([catalogItem("a", "Carretilla honda"), catalogItem("b", "Lubricante en aerosol")]);
	const ids = (q) => shop.search({ q, limit: 5 }).items.map((item) => item.id);
	shop.setSynonyms([
		["Chunche de rueda", "carretilla"],
		["WD-40", "lubricante"],
	]);
	expect(["chunches de rueda", "wd40", "buggy"].map(ids)).toEqual([["a"], ["b"], ["a"]]);
	shop.setSynonyms([]);
	expect(ids("wd40")).toEqual([]);
});
