import { readQuery } from "./query";
import { Quality, type Spelling, sameWord, spellingOf, startOfWord } from "./spelling";
import type { Token } from "./tokens";
import { tradeWords } from "./trade-words";
import { Vocabulary, type Word } from "./vocabulary";

type Phrase = readonly Token[];

interface Entry {
	phrase: Phrase;
	group: readonly Phrase[];
}

/** Other ways to say `length` words of a query. */
interface Rewording {
	length: number;
	phrases: Phrase[];
	quality: number;
}

/** Groups of words and phrases that mean the same, filed under the first word of each. */
export type Thesaurus = Vocabulary<Entry>;

export function thesaurusOf(groups: readonly (readonly string[])[]): Thesaurus {
	const thesaurus: Thesaurus = new Vocabulary();
	for (const written of groups) {
		const group = written.map(readQuery);
		for (const phrase of group) {
			if (phrase[0]) thesaurus.wordFor(phrase[0]).postings.push({ phrase, group });
		}
	}
	return thesaurus;
}

let starter: Thesaurus | undefined;

export function starterThesaurus(): Thesaurus {
	starter ??= thesaurusOf(tradeWords);
	return starter;
}

/** Another gender is often another thing (caño, caña), so it leads to no synonym. */
function asTyped(typed: Spelling, word: Spelling, guess: boolean): number {
	const same = sameWord(typed, word);
	if (same > Quality.gender) return same;
	return guess && typed.text.length > 3 ? Math.max(same, startOfWord(typed, word)) : 0;
}

/** The rewordings of the first words of `terms`. With `guess`, the first may be unfinished or mistyped. */
export function rewordings(thesaurus: Thesaurus, terms: readonly Token[], guess: boolean): Rewording[] {
	const first = terms[0] as Token;
	const typed = spellingOf(first);
	const alike = first.value === null ? thesaurus.startingLike(typed) : thesaurus.withValue(first.value);
	const all = alike
		.map((word): [Word<Entry>, number] => [word, asTyped(typed, word, guess)])
		.filter(([, quality]) => quality > 0);
	const known = all.filter(([, quality]) => quality > Quality.gender);
	const guessed = all.length === 0 && guess ? thesaurus.mistyped(typed) : all;
	const found: Rewording[] = [];
	for (const [word, firstQuality] of known.length > 0 ? known : guessed) {
		for (const { phrase, group } of word.postings) {
			if (phrase.length > terms.length) continue;
			const qualities = phrase
				.slice(1)
				.map((token, at) => asTyped(spellingOf(terms[at + 1] as Token), spellingOf(token), true));
			const quality = Math.round((Math.min(firstQuality, ...qualities) * Quality.synonym) / Quality.same);
			if (quality)
				found.push({ length: phrase.length, phrases: group.filter((other) => other !== phrase), quality });
		}
	}
	return found;
}
