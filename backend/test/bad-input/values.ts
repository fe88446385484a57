import { MAX_AMOUNT, MAX_QUANTITY } from "@pos/core/money";
import { CABYS } from "../support/shop";

export const oddTexts = [
	"",
	" ",
	"a\0b",
	"\ud800 suelto \udfff",
	"línea\r\nBcc: otra@example.com\u2028\u0085",
	'Broca 1/4" Negro & Rojo <nueva> ]]>',
	"' OR 1=1; -- % _ \\",
	"=SUM(A1:A9)",
	"{name} {{summary}} $& $'",
	"__proto__",
	"constructor",
	"İß ǅ ﷽ ４½ \u202eالعربية 漢字",
	"\u0301\u0301\u0301\u200b\ufeff",
	"👩‍👩‍👧‍👦🔩🔩",
	"1/0 0/0 1e999 9999999999999999999999",
	"../../secret.key",
	"\x1b@\x1dV\x00",
];

/** One for each format that a schema knows, so that some value fits every text field. */
export const formattedTexts = [
	"Tornillo de prueba",
	CABYS,
	"0000000000000",
	"cliente@example.com",
	`${"a".repeat(64)}@${"b".repeat(60)}.example.com`,
	"88880000",
	"+999999999999999",
	"3101777777",
	"1-0987-0654",
	"20301",
	"79999",
	"4752.1",
	"1",
	"99999",
	"2027-01",
	"2999-12",
	"0123456789abcdef0123456789abcdef",
	"internalCode:0,name:999999",
	"price:comma",
	"127.0.0.1",
];

export const dates = [
	"0000-01-01",
	"0001-01-01",
	"1969-12-31",
	"2028-02-29",
	"2999-12-31",
	"9999-12-31",
].flatMap((day) => [day, `${day}T00:00:00+23:59`, `${day}T23:59:59.999999999-23:59`]);

export const plainNumbers = [1, 1, 2, 3, 10, 1000];

// biome-ignore format: one row
export const extremeNumbers = [
	0, -1, 5e-324, 0.00001, 0.001, 0.1 + 0.2, 99.99999, 100, MAX_QUANTITY, -MAX_QUANTITY, MAX_QUANTITY - 0.001,
	MAX_AMOUNT, MAX_AMOUNT - 0.00001, 2 ** 31, Number.MAX_SAFE_INTEGER, -Number.MAX_SAFE_INTEGER, 1e308,
];

/** JSON text, since some of these have no JavaScript value that would be written so. */
export const wrongJson = [
	"null",
	"true",
	"[]",
	"{}",
	"[null]",
	"-0",
	"1e999",
	"-1e999",
	"1e-999",
	"9".repeat(400),
	'"12"',
	'"NaN"',
	'{"__proto__":{"role":"owner"}}',
	'{"toString":null,"valueOf":null,"length":1e9}',
	`${"[".repeat(20_000)}${"]".repeat(20_000)}`,
	`${'{"a":'.repeat(20_000)}1${"}".repeat(20_000)}`,
	`[${"{},".repeat(20_000)}{}]`,
	`"${"a@".repeat(100_000)}"`,
	...oddTexts.map((text) => JSON.stringify(text)),
];

// biome-ignore format: one row
const cursorKeys = [
	0, -1, 1e308, 2 ** 31, Number.MAX_SAFE_INTEGER, "", "a\0", "\ud800", null, [], {},
	[2 ** 31, 2 ** 31], [Number.MAX_SAFE_INTEGER, "a"], ["a\0", "\ud800"], ["9999-99-99", Number.MAX_SAFE_INTEGER],
];
export const cursors = cursorKeys.map((key) => Buffer.from(JSON.stringify(key)).toString("base64url"));
