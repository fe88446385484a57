import { conversions, PIECES, unitNamed } from "./measures";
import { followedBy } from "./postings";
import { type Term, wordsForNumber } from "./query";
import { Quality, sameWord, shortenedWord, spell, startOfWord } from "./spelling";
import { rewordings, type Thesaurus } from "./thesaurus";
import { numberToken, type Token, wordToken } from "./tokens";
import type { Vocabulary } from "./vocabulary";

/** Texts that answer a term, and how well. */
export interface Match {
	postings: readonly number[];
	quality: number;
	/** The term goes with the one before it, and the pair matched as a whole: `porta rollo` for `portarrollo`. */
	carried?: boolean;
}

export interface MatchedTerm {
	term: Term;
	matches: Match[];
}

const SizeQuality = { converted: 88, unitUnsaid: 82, otherNotation: 72, count: 70, split: 60, doubtful: 40 };
/** How many rewordings one search follows, whatever the owner's synonyms hold. */
const MAX_REWORDINGS = 80;

/** Finds, for each term of a query, the words of an index that may be meant. `loose` guesses more freely. */
export class Matcher {
	private rewordingsLeft = MAX_REWORDINGS;

	constructor(
		private readonly vocabulary: Vocabulary<number>,
		private readonly thesauri: readonly Thesaurus[],
		private readonly loose: boolean,
	) {}

	match(terms: readonly Term[]): MatchedTerm[] {
		const matched = terms.map((term): MatchedTerm => ({ term, matches: [] }));
		const cover = (at: number, length: number, matches: Match[]): void => {
			for (const [step, each] of matched.slice(at, at + length).entries()) {
				each.matches = each.matches.concat(
					step === 0 ? matches : matches.map((match) => ({ ...match, carried: true })),
				);
			}
		};
		for (const [at, term] of terms.entries()) {
			const next = terms[at + 1];
			const word = term.value === null ? term.text : term.spoken;
			// A lone letter before something else is a letter, as in `llave T 10`, and no start of a word.
			const direct = word ? this.word(word, word.length > 1 || !next) : [];
			const known = direct.some((match) => match.quality >= Quality.soundAlike);
			cover(at, 1, direct);
			if (term.value !== null) cover(at, 1, this.size(term, term.value));
			else {
				cover(at, 1, this.split(term.text));
				if (next?.value === null) cover(at, 2, this.joined(term.text, next.text));
			}
			const guess = term.value === null && (this.loose || !known);
			if (guess) cover(at, 1, this.mistyped(term.text));
			for (const thesaurus of this.thesauri) {
				for (const { length, phrases, quality } of rewordings(thesaurus, terms.slice(at), guess)) {
					for (const phrase of phrases) {
						if (this.rewordingsLeft-- > 0) cover(at, length, this.phrase(phrase, quality, 2));
					}
				}
			}
		}
		return matched;
	}

	private word(text: string, unfinished: boolean): Match[] {
		const typed = spell(text);
		const matches: Match[] = [];
		for (const word of this.vocabulary.startingLike(typed)) {
			const quality =
				sameWord(typed, word) ||
				(unfinished && startOfWord(typed, word)) ||
				shortenedWord(typed, word, this.loose);
			if (quality) matches.push({ postings: word.postings, quality });
		}
		// `pintura galón` asks for any number of gallons, and above all for one.
		const unit = text.length > 2 && unitNamed(text);
		for (const { postings, value } of unit ? this.vocabulary.withUnit(unit) : []) {
			matches.push({ postings, quality: value === 1 ? Quality.compound : Quality.prefix });
		}
		return matches;
	}

	private mistyped(text: string): Match[] {
		const typed = spell(text);
		// What starts a word of the list is more likely unfinished than wrong.
		const unfinished =
			!this.loose && this.vocabulary.startingLike(typed).some((word) => word.text.startsWith(text));
		return unfinished
			? []
			: this.vocabulary.mistyped(typed).map(([{ postings }, quality]) => ({ postings, quality }));
	}

	private size(term: Token, value: number): Match[] {
		const matches: Match[] = [];
		for (const { postings, text, unit } of this.vocabulary.withValue(value)) {
			let quality: number = Quality.same;
			if (term.unit && unit !== term.unit) quality = unit ? SizeQuality.doubtful : SizeQuality.unitUnsaid;
			else if (!term.unit && unit === PIECES) quality = SizeQuality.count;
			// 2.5 is 2-1/2 for sure only when the unit agrees.
			if (text !== term.text)
				quality -=
					Quality.same - (unit && unit === term.unit ? SizeQuality.converted : SizeQuality.otherNotation);
			if (this.loose || quality > SizeQuality.doubtful) matches.push({ postings, quality });
		}
		for (const other of conversions(value, term.unit)) {
			for (const { postings, unit } of this.vocabulary.withValue(other.value)) {
				if (unit === other.unit) matches.push({ postings, quality: SizeQuality.converted });
			}
		}
		return this.loose ? [...matches, ...this.doubtfulSize(term, value)] : matches;
	}

	/** `10 1/2` as 10 x 1/2, `2` as `dos`, and the first digits of a model number. */
	private doubtfulSize({ text, unit }: Token, value: number): Match[] {
		const fraction = text.split("-")[1];
		const whole = Math.floor(value);
		const split = fraction
			? this.phrase([numberToken(whole), numberToken(value - whole, unit, fraction)], SizeQuality.split, 1)
			: [];
		const spoken = wordsForNumber(value).flatMap((word) =>
			this.phrase([wordToken(word)], SizeQuality.split, 1),
		);
		const longer = (/^\d{3,}$/.test(text) && !unit ? this.vocabulary.startingLike(spell(text)) : [])
			.filter((word) => word.text.startsWith(text))
			.map(({ postings }) => ({ postings, quality: SizeQuality.doubtful }));
		return [...split, ...spoken, ...longer];
	}

	/** Two typed words that the list writes as one. */
	private joined(first: string, second: string): Match[] {
		const typed = spell(first + second);
		return this.vocabulary.startingLike(typed).flatMap((word) => {
			const quality =
				sameWord(typed, word) || (first.length > 2 && second.length > 2 && startOfWord(typed, word));
			return quality ? { postings: word.postings, quality: Math.min(quality + 6, Quality.same) } : [];
		});
	}

	/** One typed word that the list writes as two. */
	private split(text: string): Match[] {
		if (text.length < 5) return [];
		const starts = this.vocabulary
			.startingLike(spell(text))
			.filter((word) => text.length - word.text.length > 2 && text.startsWith(word.text));
		return [...new Set(starts.map((word) => word.text))].flatMap((start) =>
			this.phrase([wordToken(start), wordToken(text.slice(start.length))], Quality.compound, 1),
		);
	}

	/** The texts that have these words in order, each at most `reach` after the one before. */
	private phrase([token, ...rest]: readonly Token[], quality: number, reach: number): Match[] {
		if (!token) return [];
		const tails = this.phrase(rest, Quality.same, reach);
		if (rest.length > 0 && tails.length === 0) return [];
		const heads = (
			token.value === null ? this.word(token.text, false) : this.size(token, token.value)
		).filter(
			// Guessing twice over, a synonym and then its gender or a stub of it, finds other things.
			(match) =>
				match.quality > Quality.abbreviation + 6 &&
				(rest.length > 0 || reach === 1 || match.quality !== Quality.gender || token.text.length > 5),
		);
		const scaled = (...parts: number[]): number => Math.round((quality * Math.min(...parts)) / Quality.same);
		if (rest.length === 0)
			return heads.map((head) => ({ postings: head.postings, quality: scaled(head.quality) }));
		return heads
			.flatMap((head) =>
				tails.map((tail) => ({
					postings: followedBy(head.postings, tail.postings, reach).sort((a, b) => a - b),
					quality: scaled(head.quality, tail.quality),
				})),
			)
			.filter((match) => match.postings.length > 0);
	}
}
