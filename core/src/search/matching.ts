import { conversions, PIECES, unitNamed } from "./measures";
import { followedBy } from "./postings";
import { type Term, wordsForNumber } from "./query";
import { Quality, type Spelling, sameWord, shortenedWord, spell, spellingOf, startOfWord } from "./spelling";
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
	/** Far-fetched matches, which count only when no text has every term. */
	guesses: () => Match[];
}

const SizeQuality = { converted: 88, unitUnsaid: 82, otherNotation: 72, count: 70, split: 60, doubtful: 40 };

/** How many rewordings one search follows, whatever the owner's synonyms hold. */
const MAX_REWORDINGS = 60;

/** Finds, for each term of one query, the words of an index that may be meant. */
export class Matcher {
	private rewordingsLeft = MAX_REWORDINGS;

	constructor(
		private readonly vocabulary: Vocabulary<number>,
		private readonly thesauri: readonly Thesaurus[],
	) {}

	match(terms: readonly Term[]): MatchedTerm[] {
		const matched = terms.map(
			(term): MatchedTerm => ({ term, matches: [], guesses: () => this.guesses(term) }),
		);
		const cover = (at: number, length: number, matches: Match[]): void => {
			if (matches.length === 0) return;
			for (const [step, each] of matched.slice(at, at + length).entries()) {
				each.matches = each.matches.concat(
					step === 0 ? matches : matches.map((match) => ({ ...match, carried: true })),
				);
			}
		};
		for (const [at, term] of terms.entries()) {
			const next = terms[at + 1];
			let known = true;
			if (term.value === null) {
				const typed = spellingOf(term);
				// A lone letter before something else is a letter, as in `llave T 10`, and no start of a word.
				const direct = this.word(typed, typed.text.length > 1 || !next);
				known = direct.some((match) => match.quality >= Quality.soundAlike);
				cover(at, 1, direct);
				cover(at, 1, this.split(typed));
				if (next?.value === null) cover(at, 2, this.joined(term.text, next.text));
			} else {
				cover(at, 1, this.size(term, term.value));
				if (term.spoken) cover(at, 1, this.word(spell(term.spoken), !next));
			}
			const reworded = this.thesauri.flatMap((thesaurus) => rewordings(thesaurus, terms.slice(at), !known));
			for (const { length, phrases, quality } of reworded) {
				for (const phrase of phrases) {
					if (this.rewordingsLeft-- > 0) cover(at, length, this.phrase(phrase, quality, 2));
				}
			}
			// A trade word is no slip (flete, filete), and what starts a word of the list is more likely unfinished.
			known ||= reworded.some(({ quality }) => quality === Quality.synonym);
			if (!known && !this.startsWord(spellingOf(term))) cover(at, 1, this.mistyped(spellingOf(term)));
		}
		return matched;
	}

	private word(typed: Spelling, unfinished: boolean): Match[] {
		const matches: Match[] = [];
		const alike = this.vocabulary.startingLike(typed);
		for (const word of alike) {
			const quality =
				sameWord(typed, word) ||
				(unfinished && startOfWord(typed, word)) ||
				shortenedWord(typed, word, alike);
			if (quality) matches.push({ postings: word.postings, quality });
		}
		for (const { postings } of this.vocabulary.endingIn(typed.text)) {
			matches.push({ postings, quality: Quality.endOfCompound });
		}
		// `pintura galón` asks for any number of gallons, and above all for one.
		const unit = typed.text.length > 2 && unitNamed(typed.text);
		for (const { postings, value } of unit ? this.vocabulary.withUnit(unit) : []) {
			matches.push({ postings, quality: value === 1 ? Quality.compound : Quality.prefix });
		}
		return matches;
	}

	private startsWord(typed: Spelling): boolean {
		return this.vocabulary.startingLike(typed).some((word) => word.text.startsWith(typed.text));
	}

	private mistyped(typed: Spelling): Match[] {
		return this.vocabulary.mistyped(typed).map(([{ postings }, quality]) => ({ postings, quality }));
	}

	private size(term: Token, value: number): Match[] {
		const matches: Match[] = [];
		for (const { postings, text, unit } of this.vocabulary.withValue(value)) {
			if (term.unit && unit && unit !== term.unit) continue;
			let quality: number = Quality.same;
			if (term.unit && !unit) quality = SizeQuality.unitUnsaid;
			else if (!term.unit && unit === PIECES) quality = SizeQuality.count;
			// 2.5 is 2-1/2 for sure only when the unit agrees.
			const renotated = unit && unit === term.unit ? SizeQuality.converted : SizeQuality.otherNotation;
			matches.push({ postings, quality: text === term.text ? quality : quality - Quality.same + renotated });
		}
		for (const other of conversions(value, term.unit)) {
			for (const { postings, unit } of this.vocabulary.withValue(other.value)) {
				if (unit === other.unit) matches.push({ postings, quality: SizeQuality.converted });
			}
		}
		return matches;
	}

	private guesses(term: Term): Match[] {
		const { text, value, unit } = term;
		const typed = spellingOf(term);
		const alike = this.vocabulary.startingLike(typed);
		const doubtful = ({ postings }: { postings: number[] }): Match => ({
			postings,
			quality: SizeQuality.doubtful,
		});
		if (value === null) {
			// A word that the list has is no slip: nobody who asks for a pala wants a pila.
			const slips =
				alike.some((word) => sameWord(typed, word)) || !this.startsWord(typed) ? [] : this.mistyped(typed);
			return slips.concat(
				alike.filter((word) => word.text.length > 2 && text.startsWith(word.text)).map(doubtful),
			);
		}
		const whole = Math.floor(value);
		const fraction = text.split("-")[1];
		// `10 1/2` as 10 x 1/2, and `2` as `dos`.
		const readings = wordsForNumber(value).map((word) => [wordToken(word)]);
		if (fraction) readings.push([numberToken(whole), numberToken(value - whole, unit, fraction)]);
		const inOtherUnits = unit ? this.vocabulary.withValue(value) : [];
		const longerModels =
			!unit && /^\d{3,}$/.test(text) ? alike.filter((word) => word.text.startsWith(text)) : [];
		return [
			...readings.flatMap((reading) => this.phrase(reading, SizeQuality.split, 1)),
			...[...inOtherUnits, ...longerModels].map(doubtful),
		];
	}

	/** Two typed words that the list writes as one. */
	private joined(first: string, second: string): Match[] {
		const typed = spell(first + second);
		const matches: Match[] = [];
		for (const word of this.vocabulary.startingLike(typed)) {
			const quality = sameWord(typed, word) || (first.length > 2 && startOfWord(typed, word));
			if (quality) matches.push({ postings: word.postings, quality: Math.min(quality + 6, Quality.same) });
		}
		return matches;
	}

	/** One typed word that the list writes as two. */
	private split(typed: Spelling): Match[] {
		const { text } = typed;
		if (text.length < 5) return [];
		const starts = this.vocabulary
			.startingLike(typed)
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
		const heads = token.value === null ? this.surely(spellingOf(token)) : this.size(token, token.value);
		const scaled = (part: number): number => Math.round((quality * part) / Quality.same);
		if (rest.length === 0) return heads.map((head) => ({ ...head, quality: scaled(head.quality) }));
		return heads
			.flatMap((head) =>
				tails.map((tail) => ({
					postings: followedBy(head.postings, tail.postings, reach),
					quality: scaled(Math.min(head.quality, tail.quality)),
				})),
			)
			.filter((match) => match.postings.length > 0);
	}

	/** A rewording is a guess already. A second one, by the gender or the stub of a short word, finds other things. */
	private surely(typed: Spelling): Match[] {
		const matches: Match[] = [];
		const alike = this.vocabulary.startingLike(typed);
		for (const word of alike) {
			const same = sameWord(typed, word);
			const quality = same || (word.dotted && word.text.length > 2 && shortenedWord(typed, word, alike));
			if (quality && (same !== Quality.gender || typed.text.length > 5))
				matches.push({ postings: word.postings, quality });
		}
		return matches;
	}
}
