import type { Token } from "./tokens";

/** How well a word of a name answers a typed one, from 0 to 100. */
export const Quality = {
	same: 100,
	plural: 97,
	compound: 94,
	soundAlike: 88,
	gender: 84,
	synonym: 76,
	/** The next three gain up to `completeness` as the shorter word nears the longer. */
	prefix: 58,
	abbreviation: 70,
	cutShort: 50,
	completeness: 24,
	typo: 64,
	twoTypos: 46,
	endOfCompound: 42,
} as const;

/** Spells a word as it sounds in Latin America: `válvula` and `balbula` come out the same. */
const soundOf = (word: string): string =>
	word
		.replace(/[cs]h/g, "C")
		.replace(/ph/g, "f")
		.replace(/h/g, "")
		.replace(/c(?=[ei])|z/g, "s")
		.replace(/qu?|c/g, "k")
		.replace(/(gu|j)(?=[ei])/g, "g")
		.replace(/ll(?=[aeiou])/g, "y")
		.replace(/y(?![aeiou])/g, "i")
		.replace(/v/g, "b")
		.replace(/n(?=[bp])/g, "m")
		.replace(/(.)\1+/g, "$1");

export interface Spelling {
	text: string;
	sound: string;
	dotted: boolean;
	/** One bit for each letter of `sound`, to rule out most words before counting edits. */
	letters: number;
}

export function spell(text: string, dotted = false): Spelling {
	// Short words are mostly initials, where every letter counts: PPR, CV, AAA.
	const sound = text.length < 3 || !/[aeiou]/.test(text) || /^(.)\1+$/.test(text) ? text : soundOf(text);
	let letters = 0;
	for (let at = 0; at < sound.length; at++) letters |= 1 << sound.charCodeAt(at);
	return { text, sound, dotted, letters };
}

const spellings = new WeakMap<Token, Spelling>();

/** Remembered, since the words of the synonyms are spelled in search after search. */
export function spellingOf(token: Token): Spelling {
	const spelling = spellings.get(token) ?? spell(token.text);
	spellings.set(token, spelling);
	return spelling;
}

function sharedStart(a: string, b: string): number {
	let length = 0;
	while (length < a.length && a.charCodeAt(length) === b.charCodeAt(length)) length++;
	return length;
}

const isPlural = (one: string, many: string): boolean => many === `${one}s` || many === `${one}es`;
const GENDER_ENDING = /^([ao]s?|es)?$/;

/** The same word, in another number, gender or spelling of its sound. */
export function sameWord(typed: Spelling, word: Spelling): number {
	if (typed.text === word.text) return Quality.same;
	const shared = sharedStart(typed.sound, word.sound);
	if (shared < 3 || typed.sound.length - shared > 2 || word.sound.length - shared > 2) return 0;
	if (isPlural(typed.text, word.text) || isPlural(word.text, typed.text)) return Quality.plural;
	if (typed.sound === word.sound) return Quality.soundAlike;
	if (isPlural(typed.sound, word.sound) || isPlural(word.sound, typed.sound)) return Quality.soundAlike - 2;
	const endings = [typed.sound.slice(shared), word.sound.slice(shared)];
	const bare = endings.some((ending) => ending === "" || ending === "es");
	const gendered = endings.every((ending) => GENDER_ENDING.test(ending));
	return gendered && (!bare || /(or|on|es)$/.test(typed.sound.slice(0, shared))) ? Quality.gender : 0;
}

const completeness = (part: string, whole: string): number =>
	Math.round((Quality.completeness * part.length) / whole.length);

/** The typed letters start the word. */
export function startOfWord(typed: Spelling, word: Spelling): number {
	if (word.text.startsWith(typed.text)) return Quality.prefix + completeness(typed.text, word.text);
	if (typed.sound.length < 4 || !word.sound.startsWith(typed.sound)) return 0;
	return Quality.prefix - 12 + completeness(typed.sound, word.sound);
}

/** In a list that has `ESMALTE` and no `ESMERILADORA`, `ESM.` is the first. */
function standsForAnother(typed: Spelling, stub: Spelling, neighbours: readonly Spelling[]): boolean {
	if (stub.text.length / typed.text.length > 0.6) return false;
	const spelledOut = neighbours.filter((word) => !word.dotted && word.text.startsWith(stub.text));
	return (
		spelledOut.length > 0 &&
		!spelledOut.some((word) => sameWord(typed, word) || word.text.startsWith(typed.text))
	);
}

/** The list has the start of the typed word: `GALV.` or `INOX`. */
export function shortenedWord(typed: Spelling, word: Spelling, neighbours: readonly Spelling[]): number {
	const starts =
		typed.text.startsWith(word.text) || (word.sound.length > 3 && typed.sound.startsWith(word.sound));
	if (!starts) return 0;
	const gain = completeness(word.text, typed.text);
	if (word.dotted) {
		const unclear = word.text.length < 3 || standsForAnother(typed, word, neighbours);
		return (unclear ? Quality.cutShort : Quality.abbreviation) + gain;
	}
	const looksCut = word.text.length > 3 && !/[aeo]$/.test(word.text);
	return looksCut ? Quality.cutShort + gain : 0;
}

/** Whether `edits` letters added, dropped, changed or swapped turn one word into the other. */
function withinEdits(a: string, b: string, edits: number, fromA = 0, fromB = 0): boolean {
	let i = fromA;
	let j = fromB;
	while (i < a.length && a[i] === b[j]) {
		i++;
		j++;
	}
	if (i >= a.length || j >= b.length) return Math.max(a.length - i, b.length - j) <= edits;
	if (edits === 0) return false;
	return (
		withinEdits(a, b, edits - 1, i + 1, j + 1) ||
		withinEdits(a, b, edits - 1, i + 1, j) ||
		withinEdits(a, b, edits - 1, i, j + 1) ||
		(a[i] === b[j + 1] && a[i + 1] === b[j] && withinEdits(a, b, edits - 1, i + 2, j + 2))
	);
}

function hasAtMostBits(bits: number, most: number): boolean {
	let rest = bits;
	for (let count = 0; count < most; count++) rest &= rest - 1;
	return rest === 0;
}

const singular = (word: string): string => (word.endsWith("s") ? word.slice(0, -1) : word);

/** The typed word is a slip for this one, or for its singular or plural. */
export function mistypedWord(typed: Spelling, word: Spelling): number {
	const allowed = typed.text.length < 8 ? 1 : 2;
	if (!hasAtMostBits(typed.letters & ~word.letters, allowed + 1)) return 0;
	if (!hasAtMostBits(word.letters & ~typed.letters, allowed + 1)) return 0;
	// A slip is likelier to keep the first letter, and to swap or drop letters than to bring in new ones.
	const likelihood = (typed.sound[0] === word.sound[0] ? 0 : -8) + (typed.letters & ~word.letters ? 0 : 4);
	if (withinEdits(typed.text, word.text, 1)) return Quality.typo + likelihood;
	if (withinEdits(typed.sound, word.sound, 1)) return Quality.typo + likelihood - 4;
	if (typed.text.length > 5 && withinEdits(singular(typed.text), singular(word.text), 1))
		return Quality.typo + likelihood - 6;
	const near =
		allowed > 1 && (withinEdits(typed.sound, word.sound, 2) || withinEdits(typed.text, word.text, 2));
	return near ? Quality.twoTypos + likelihood : 0;
}

/** The typed word is a slip for one that the list cuts short: `pulverisdor` for `PULVERIZ.` */
export function mistypedAbbreviation(typed: Spelling, word: Spelling): number {
	const { length } = word.text;
	if (!word.dotted || length < 5 || length >= typed.text.length) return 0;
	if (!hasAtMostBits(word.letters & ~typed.letters, 1)) return 0;
	const near = [length - 1, length, length + 1].some((end) =>
		withinEdits(typed.text.slice(0, end), word.text, 1),
	);
	return near ? Quality.twoTypos + length : 0;
}
