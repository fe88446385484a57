import { foldText } from "../text";
import { unitNamed } from "./measures";

/** What a word does in its name: `Broca con guía para taladro` is a broca, and neither a guía nor a taladro. */
export const Role = { plain: 0, head: 1, setMember: 2, with: 3, for: 4, without: 5 } as const;
export type Role = (typeof Role)[keyof typeof Role];

export interface Token {
	/** A word, or a number written one way: `2.5`, `1/2`, `1-1/2`. */
	text: string;
	/** Null for a word. */
	value: number | null;
	/** Empty for a word or a bare number. */
	unit: string;
	/** Ends in a dot, so it may be cut short: `ESM.` */
	dotted: boolean;
	role: Role;
}

export const wordToken = (text: string, dotted = false, role: Role = Role.plain): Token => ({
	text,
	value: null,
	unit: "",
	dotted,
	role,
});

export const numberToken = (value: number, unit = "", text = String(value)): Token => ({
	text,
	value,
	unit,
	dotted: false,
	role: Role.plain,
});

export const fractionToken = (whole: number, top: number, bottom: number, unit = ""): Token =>
	numberToken(whole + top / bottom, unit, `${whole ? `${whole}-` : ""}${top}/${bottom}`);

/** Lower case, no accents, and plain signs. `4½` is split first, or folding would make it `41⁄2`. */
export function plainText(text: string): string {
	if (/^[ -~]*$/.test(text)) return text.toLowerCase();
	if (/^[ -~À-ÿ]*$/.test(text)) return foldText(text);
	const signs = text
		.replace(
			/(\d?)([¼-¾⅐-⅞])/g,
			(_all, digit: string, fraction: string) => `${digit}${digit ? "-" : " "}${fraction} `,
		)
		.replace(/[º˚]/g, "°")
		.replace(/[“”″¨]/g, '"')
		.replace(/[‘’′´]/g, "'")
		.replace(/[‐-―]/g, "-")
		.replace(/×/g, "x");
	return foldText(signs.normalize("NFKD")).replace(/⁄/g, "/").replace(/\s+/g, " ");
}

const PIECE =
	/(?:(\d{1,2})(?:-| y | +|\.))?(\d{1,2})\/(64|32|16|[2348])(?!\d)|(\d+(?:[.,]\d+)?)|(\p{L}+)|[,;()]| - /gu;
const UNIT = / ?(''|["'°%]|[a-z]+)/y;
const LARGEST_MIXED = 24;
const slashed = new Map([
	["p", "para"],
	["c", "con"],
	["s", "sin"],
]);

const isDigit = (char: string): boolean => char >= "0" && char <= "9";
const isLetter = (char: string): boolean => char >= "a" && char <= "z";

/** Reads the unit that follows a number, if one does, and moves past it. */
function readUnit(text: string): string {
	UNIT.lastIndex = PIECE.lastIndex;
	const found = UNIT.exec(text);
	if (!found) return "";
	const written = found[1] as string;
	const glued = found[0] === written;
	const next = text.charAt(UNIT.lastIndex);
	// The M of `8 M6` starts a model; that of `8mx50` is metres.
	if (!glued && written.length === 1 && isLetter(written) && isDigit(next)) return "";
	const unit =
		unitNamed(written) ??
		(written.endsWith("x") ? unitNamed(written.slice(0, -1)) : undefined) ??
		(glued && written === "a" && !isDigit(next) ? "amp" : undefined);
	if (unit) PIECE.lastIndex = UNIT.lastIndex;
	return unit ?? "";
}

function readFraction(text: string, found: RegExpExecArray, tokens: Token[]): void {
	let whole = Number(found[1] ?? 0);
	let top = Number(found[2]);
	const bottom = Number(found[3]);
	const before = text.charAt(found.index - 1);
	// Neither `codo 90 1/2` nor `K4 1/2` is a mixed number.
	if (whole > LARGEST_MIXED || (whole && (top >= bottom || (isLetter(before) && before !== "x")))) {
		tokens.push(numberToken(whole));
		whole = 0;
	}
	// `11/2` is one and a half with its space lost.
	if (top > 10 && top > bottom && top % 2 === 1 && top % 10 < bottom)
		[whole, top] = [Math.floor(top / 10), top % 10];
	if (top < bottom) tokens.push(fractionToken(whole, top, bottom, readUnit(text)));
	else tokens.push(numberToken(top), numberToken(bottom, readUnit(text)));
}

function decimalValue(written: string): number {
	const whole = Number(written);
	if (written.length < 5 && !Number.isNaN(whole)) return whole;
	return Number(written.replace(/[.,]/, /^[1-9]\d{0,2}[.,]\d00$/.test(written) ? "" : "."));
}

/** Cuts plain text into words, numbers with their units, and `,` where a clause ends. */
export function readPieces(text: string): Token[] {
	const tokens: Token[] = [];
	PIECE.lastIndex = 0;
	for (let found = PIECE.exec(text); found; found = PIECE.exec(text)) {
		const word = found[5];
		if (word !== undefined) {
			const next = text.charAt(PIECE.lastIndex);
			const unglued = word[0] === "x" && unitNamed(word.slice(1)) ? word.slice(1) : word;
			if (word === "n" && next === "°") continue;
			tokens.push(wordToken((next === "/" && slashed.get(word)) || unglued, next === "."));
		} else if (found[4] !== undefined) tokens.push(numberToken(decimalValue(found[4]), readUnit(text)));
		else if (found[2] !== undefined) readFraction(text, found, tokens);
		else tokens.push(wordToken(","));
	}
	return tokens;
}

const wordsIn = (list: string): Set<string> => new Set(list.split(" "));
// Not `una`: without its tilde, that is the claw of a hammer.
const stopWords = wordsIn("de del el la los las un unos al en por x y o que tipo marca nro numero num no");
const setWords = wordsIn("juego juegos jgo set kit combo");
const clauseRoles = new Map<string, Role>([
	[",", Role.plain],
	["con", Role.with],
	["para", Role.for],
	["sin", Role.without],
]);

/** Drops the words that carry nothing, and gives the others their role. */
export function withRoles(pieces: readonly Token[]): Token[] {
	const tokens: Token[] = [];
	let clause: Role = Role.plain;
	let nextNoun: Role | null = Role.head;
	for (const token of pieces) {
		if (token.value !== null) {
			tokens.push(token);
			continue;
		}
		if (stopWords.has(token.text)) continue;
		const opened = clauseRoles.get(token.text);
		if (opened !== undefined) {
			clause = opened;
			// `sin cable` asks for something else than `cable`, so that word stays.
			if (opened === Role.without) tokens.push(token);
			continue;
		}
		token.role = clause === Role.plain ? (nextNoun ?? clause) : clause;
		nextNoun = token.role === Role.head && setWords.has(token.text) ? Role.setMember : null;
		if (clause === Role.without) clause = Role.plain;
		tokens.push(token);
	}
	// On its own, `con` is the start of `conector`.
	return tokens.length > 0 ? tokens : pieces.filter((piece) => piece.text !== ",").slice(-1);
}
