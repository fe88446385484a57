import { mistypedAbbreviation, mistypedWord, type Spelling, spell } from "./spelling";
import type { Token } from "./tokens";

const SHORTEST_MISTYPED = 4;

export interface Word<Posting> extends Spelling {
	value: number | null;
	unit: string;
	/** Where the word is used. */
	postings: Posting[];
}

const keyOf = ({ text, unit, dotted }: Pick<Token, "text" | "unit" | "dotted">): string =>
	unit ? `${text} ${unit}` : dotted ? `${text}.` : text;

/** The shelves that hold a word, so that a look-up reads only a few of the words. */
function shelvesOf({ text, sound, value, unit }: Word<unknown>): string[] {
	const start = `start ${text.slice(0, 2)}`;
	if (value !== null) return [start, `value ${value}`, ...(unit ? [`unit ${unit}`] : [])];
	return [
		start,
		`initial ${text[0]}`,
		`sound ${sound.slice(0, 2)}`,
		`length ${sound.length}`,
		`end ${text.slice(-4)}`,
	];
}

/** The different words and sizes of a set of texts. */
export class Vocabulary<Posting> {
	private readonly words = new Map<string, Word<Posting>>();
	private readonly shelves = new Map<string, Word<Posting>[]>();

	/** The token's word, added if it is new. */
	wordFor(token: Token): Word<Posting> {
		const key = keyOf(token);
		const known = this.words.get(key);
		if (known) return known;
		const { text, sound, dotted, letters } = spell(token.text, token.dotted);
		const word = { text, sound, dotted, letters, value: token.value, unit: token.unit, postings: [] };
		this.words.set(key, word);
		for (const name of shelvesOf(word)) {
			const shelf = this.shelves.get(name);
			if (shelf) shelf.push(word);
			else this.shelves.set(name, [word]);
		}
		return word;
	}

	delete(word: Word<Posting>): void {
		this.words.delete(keyOf(word));
		for (const name of shelvesOf(word)) {
			const shelf = this.shelf(name);
			shelf.splice(shelf.indexOf(word), 1);
			if (shelf.length === 0) this.shelves.delete(name);
		}
	}

	withValue(value: number): readonly Word<Posting>[] {
		return this.shelf(`value ${value}`);
	}

	withUnit(unit: string): readonly Word<Posting>[] {
		return this.shelf(`unit ${unit}`);
	}

	/** The words that begin as this one does, in writing or in sound. */
	startingLike({ text, sound }: Spelling): readonly Word<Posting>[] {
		if (text.length === 1) return this.shelf(`initial ${text}`);
		const start = text.slice(0, 2);
		const written = this.shelf(`start ${start}`);
		if (text.length === 2) return written;
		return written.concat(
			this.shelf(`sound ${sound.slice(0, 2)}`).filter((word) => !word.text.startsWith(start)),
		);
	}

	/** The compounds that end in this word: `electrobomba` for `bomba`. */
	endingIn(text: string): Word<Posting>[] {
		if (text.length < 5) return [];
		return this.shelf(`end ${text.slice(-4)}`).filter(
			(word) => word.text.length > text.length + 2 && word.text.endsWith(text),
		);
	}

	/** The words that the typed one may be a slip for, each with its quality. */
	mistyped(typed: Spelling): [Word<Posting>, number][] {
		const found: [Word<Posting>, number][] = [];
		if (typed.text.length < SHORTEST_MISTYPED) return found;
		const consider = (shelf: string, judge: typeof mistypedWord): void => {
			for (const word of this.shelf(shelf)) {
				const quality = judge(typed, word);
				if (quality) found.push([word, quality]);
			}
		};
		for (let extra = -2; extra <= 2; extra++) consider(`length ${typed.sound.length + extra}`, mistypedWord);
		consider(`initial ${typed.text[0]}`, mistypedAbbreviation);
		return found;
	}

	private shelf(name: string): Word<Posting>[] {
		return this.shelves.get(name) ?? [];
	}
}
