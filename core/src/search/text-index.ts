import { Matcher } from "./matching";
import { addPosting, deletePosting, LAST_POSITION, postingOf } from "./postings";
import { readQuery, type Term } from "./query";
import { type Scored, scoreFullMatches, scoreNearest } from "./scoring";
import { SortedList } from "./sorted-list";
import { starterThesaurus, type Thesaurus } from "./thesaurus";
import { plainText, readPieces, withRoles } from "./tokens";
import { Vocabulary } from "./vocabulary";

export interface SearchOptions<Value> {
	accept?: (value: Value) => boolean;
	/** Whether to offer the nearest texts when none has every word. True by default. */
	nearest?: boolean;
	/** Synonyms on top of the starter list. */
	thesaurus?: Thesaurus;
}

interface Ranks {
	rankOfSlot: Int32Array;
	slotOfRank: Int32Array;
}

/** Each number is led by its length, so that 8 sorts before 10. */
const sortKey = (plain: string): string =>
	plain.replace(/\d+/g, (digits) => Math.min(digits.length, 9) + digits);

/** More than there are slots, so that a score and a rank share one number. */
const RANKS = 2 ** 22;

/** Alphabetical order jumps about in memory. Once a filter has refused this many, reading all by slot is quicker. */
const MAX_REFUSALS_IN_ORDER = 2000;

/**
 * Finds short texts, such as product names, by their words. The results depend on the texts and their ids only,
 * never on the order in which they were set.
 */
export class TextIndex<Value> {
	private readonly slots = new Map<string, number>();
	private readonly freeSlots: number[] = [];
	// By slot. A free slot has an empty text.
	private readonly ids: string[] = [];
	private readonly texts: string[] = [];
	private readonly values: (Value | undefined)[] = [];
	private readonly wordCounts: number[] = [];
	private readonly alphabetical = new SortedList<number>((slot) => this.ids[slot] as string);
	private readonly vocabulary = new Vocabulary<number>();
	/** Alphabetical order as numbers, which break ties. Numbered again by the first search after a text changes. */
	private numbered: Ranks | null = null;

	/** Adds or replaces. If the text is the same as before, only the value changes. */
	set(id: string, text: string, value: Value): void {
		const known = this.slots.get(id);
		if (known !== undefined && this.texts[known] === text) {
			this.values[known] = value;
			return;
		}
		if (known !== undefined) this.delete(id);
		const plain = plainText(text);
		const tokens = withRoles(readPieces(plain));
		const slot = this.freeSlots.pop() ?? this.texts.length;
		this.slots.set(id, slot);
		this.ids[slot] = id;
		this.texts[slot] = text;
		this.values[slot] = value;
		this.wordCounts[slot] = Math.min(tokens.length, LAST_POSITION);
		this.alphabetical.add(sortKey(plain), slot);
		tokens.forEach((token, position) => {
			addPosting(this.vocabulary.wordFor(token).postings, postingOf(slot, token.role, position));
		});
		this.numbered = null;
	}

	delete(id: string): void {
		const slot = this.slots.get(id);
		if (slot === undefined) return;
		const plain = plainText(this.texts[slot] as string);
		withRoles(readPieces(plain)).forEach((token, position) => {
			const word = this.vocabulary.wordFor(token);
			deletePosting(word.postings, postingOf(slot, token.role, position));
			if (word.postings.length === 0) this.vocabulary.delete(word);
		});
		this.alphabetical.delete(sortKey(plain), id);
		this.slots.delete(id);
		this.texts[slot] = "";
		this.values[slot] = undefined;
		this.freeSlots.push(slot);
		this.numbered = null;
	}

	/** The values of the best `limit` texts, best first. An empty query lists them alphabetically. */
	search(
		query: string,
		limit: number,
		{ accept, nearest = true, thesaurus }: SearchOptions<Value> = {},
	): Value[] {
		const typed = query.trim();
		const plain = plainText(typed);
		// One letter says too little to rank by, so it opens the list at that letter.
		if (typed === "" || (/^[a-z]$/.test(plain) && this.list(plain, 1).length > 0)) {
			return this.list(plain, limit, accept);
		}
		const terms = readQuery(typed);
		const thesauri = thesaurus ? [thesaurus, starterThesaurus()] : [starterThesaurus()];
		// A query of signs alone, such as `%`, is looked for as it is.
		return this.best(
			terms.length > 0 ? this.score(terms, thesauri, nearest) : this.containing(typed),
			limit,
			accept,
		);
	}

	private list(prefix: string, limit: number, accept?: (value: Value) => boolean): Value[] {
		const found: Value[] = [];
		let refusalsLeft = prefix === "" ? MAX_REFUSALS_IN_ORDER : Number.POSITIVE_INFINITY;
		this.alphabetical.walk(prefix, (slot) => {
			const value = this.values[slot] as Value;
			if (accept && !accept(value)) refusalsLeft--;
			else if (found.length < limit) found.push(value);
			return found.length < limit && refusalsLeft > 0;
		});
		return refusalsLeft > 0 ? found : this.best(this.containing(""), limit, accept);
	}

	/** The texts that hold these very characters, all with one score. */
	private containing(characters: string): Scored {
		const slots = new Int32Array(this.texts.length);
		let count = 0;
		this.texts.forEach((text, slot) => {
			if (this.values[slot] !== undefined && (characters === "" || text.includes(characters)))
				slots[count++] = slot;
		});
		return { count, slots, scores: new Int32Array(count) };
	}

	private score(terms: readonly Term[], thesauri: readonly Thesaurus[], nearest: boolean): Scored {
		const matched = new Matcher(this.vocabulary, thesauri).match(terms);
		const scored = scoreFullMatches(matched, this.wordCounts);
		return scored.count > 0 || !nearest ? scored : scoreNearest(matched, this.wordCounts);
	}

	private best({ count, slots, scores }: Scored, limit: number, accept?: (value: Value) => boolean): Value[] {
		if (count === 0) return [];
		const { rankOfSlot, slotOfRank } = this.ranks();
		// Lower is better. The buffer is cut to `limit` each time it fills, and then only what beats the last gets in.
		const kept = new Float64Array(Math.min(count, limit * 2) + 1);
		let size = 0;
		let worst = Number.POSITIVE_INFINITY;
		for (let at = 0; at < count; at++) {
			const slot = slots[at] as number;
			const key = (RANKS - (scores[at] as number)) * RANKS + (rankOfSlot[slot] as number);
			if (key > worst || (accept && !accept(this.values[slot] as Value))) continue;
			kept[size++] = key;
			if (size < kept.length) continue;
			size = limit;
			worst = kept.sort()[limit] as number;
		}
		const keys = kept.subarray(0, size).sort().subarray(0, limit);
		return Array.from(keys, (key) => this.values[slotOfRank[key % RANKS] as number] as Value);
	}

	private ranks(): Ranks {
		if (this.numbered) return this.numbered;
		const rankOfSlot = new Int32Array(this.texts.length);
		const slotOfRank = new Int32Array(this.slots.size);
		let rank = 0;
		this.alphabetical.walk("", (slot) => {
			rankOfSlot[slot] = rank;
			slotOfRank[rank++] = slot;
			return true;
		});
		this.numbered = { rankOfSlot, slotOfRank };
		return this.numbered;
	}
}
