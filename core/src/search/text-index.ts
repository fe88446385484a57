import { Matcher } from "./matching";
import { addPosting, deletePosting, LAST_POSITION, postingOf } from "./postings";
import { readQuery, type Term } from "./query";
import { type Scored, scoreTexts } from "./scoring";
import { type Sortable, SortedList } from "./sorted-list";
import { starterThesaurus, type Thesaurus } from "./thesaurus";
import { plainText, readPieces, withRoles } from "./tokens";
import { Vocabulary } from "./vocabulary";

interface Entry<Value> extends Sortable {
	text: string;
	value: Value;
	slot: number;
}

export interface SearchOptions<Value> {
	accept?: (value: Value) => boolean;
	/** Whether to offer the nearest texts when none has every word. True by default. */
	nearest?: boolean;
	/** Synonyms on top of the starter list. */
	thesaurus?: Thesaurus;
}

/** Each number is led by its length, so that 8 sorts before 10. */
const sortKey = (plain: string): string =>
	plain.replace(/\d+/g, (digits) => Math.min(digits.length, 9) + digits);

/** More than there are slots, so that a score and a rank share one number. */
const RANKS = 2 ** 22;

/**
 * Finds short texts, such as product names, by their words. The results depend on the texts and their ids only,
 * never on the order in which they were set.
 */
export class TextIndex<Value> {
	private readonly entries = new Map<string, Entry<Value>>();
	private readonly alphabetical = new SortedList<Entry<Value>>();
	private readonly vocabulary = new Vocabulary<number>();
	private readonly freeSlots: number[] = [];
	/** The number of words in each slot. */
	private readonly lengths: number[] = [];
	/** Alphabetical order as numbers, which break ties. Counted again by the first search after a text changes. */
	private order: { rankOfSlot: Int32Array; byRank: Entry<Value>[] } | null = null;

	/** Adds or replaces. If the text is the same as before, only the value changes. */
	set(id: string, text: string, value: Value): void {
		const known = this.entries.get(id);
		if (known?.text === text) {
			known.value = value;
			return;
		}
		if (known) this.delete(id);
		const plain = plainText(text);
		const tokens = withRoles(readPieces(plain));
		const slot = this.freeSlots.pop() ?? this.lengths.length;
		const entry = { key: sortKey(plain), id, text, value, slot };
		this.entries.set(id, entry);
		this.alphabetical.add(entry);
		this.lengths[slot] = Math.min(tokens.length, LAST_POSITION);
		tokens.forEach((token, position) => {
			addPosting(this.vocabulary.wordFor(token).postings, postingOf(slot, token.role, position));
		});
		this.order = null;
	}

	delete(id: string): void {
		const entry = this.entries.get(id);
		if (!entry) return;
		withRoles(readPieces(plainText(entry.text))).forEach((token, position) => {
			const word = this.vocabulary.wordFor(token);
			deletePosting(word.postings, postingOf(entry.slot, token.role, position));
			if (word.postings.length === 0) this.vocabulary.delete(word);
		});
		this.entries.delete(id);
		this.alphabetical.delete(entry);
		this.freeSlots.push(entry.slot);
		this.order = null;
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
		if (typed === "" || (/^[a-z]$/.test(plain) && this.list(plain, 1, () => true).length > 0)) {
			return this.list(plain, limit, ({ value }) => !accept || accept(value));
		}
		const terms = readQuery(typed);
		if (terms.length === 0) {
			return this.list("", limit, ({ text, value }) => text.includes(typed) && (!accept || accept(value)));
		}
		const thesauri = thesaurus ? [thesaurus, starterThesaurus()] : [starterThesaurus()];
		return this.best(this.score(terms, thesauri, nearest), limit, accept);
	}

	private list(prefix: string, limit: number, accept: (entry: Entry<Value>) => boolean): Value[] {
		const values: Value[] = [];
		this.alphabetical.walk(prefix, (entry) => {
			if (values.length < limit && accept(entry)) values.push(entry.value);
			return values.length < limit;
		});
		return values;
	}

	/** The texts with every term; failing that, with freer guesses, the ones with the most terms and at least half. */
	private score(terms: readonly Term[], thesauri: readonly Thesaurus[], nearest: boolean): Scored {
		let scored = scoreTexts(new Matcher(this.vocabulary, thesauri, false).match(terms), 0, this.lengths);
		if (scored.count > 0 || !nearest) return scored;
		const guessed = new Matcher(this.vocabulary, thesauri, true).match(terms);
		const matched = guessed.filter(({ matches }) => matches.length > 0);
		const hasWord = ({ term }: { term: Term }): boolean => term.value === null;
		const spare = matched.length - Math.ceil(terms.length / 2);
		if (spare < 0 || (guessed.some(hasWord) && !matched.some(hasWord))) return scored;
		for (const misses of new Set([0, Math.min(1, spare), spare])) {
			scored = scoreTexts(matched, misses, this.lengths);
			if (scored.count > 0) break;
		}
		return scored;
	}

	private best({ count, slots, scores }: Scored, limit: number, accept?: (value: Value) => boolean): Value[] {
		if (count === 0) return [];
		const { rankOfSlot, byRank } = this.ranks();
		// Lower is better. The buffer is cut to `limit` each time it fills, and then only what beats the last gets in.
		const kept = new Float64Array(Math.min(count, limit * 2) + 1);
		let size = 0;
		let worst = Number.POSITIVE_INFINITY;
		for (let at = 0; at < count; at++) {
			const rank = rankOfSlot[slots[at] as number] as number;
			const key = (RANKS - (scores[at] as number)) * RANKS + rank;
			if (key > worst || (accept && !accept((byRank[rank] as Entry<Value>).value))) continue;
			kept[size++] = key;
			if (size < kept.length) continue;
			size = limit;
			worst = kept.sort()[limit] as number;
		}
		return Array.from(
			kept.subarray(0, size).sort().subarray(0, limit),
			(key) => (byRank[key % RANKS] as Entry<Value>).value,
		);
	}

	private ranks(): { rankOfSlot: Int32Array; byRank: Entry<Value>[] } {
		if (this.order) return this.order;
		const rankOfSlot = new Int32Array(this.lengths.length);
		const byRank: Entry<Value>[] = [];
		this.alphabetical.walk("", (entry) => {
			rankOfSlot[entry.slot] = byRank.push(entry) - 1;
			return true;
		});
		this.order = { rankOfSlot, byRank };
		return this.order;
	}
}
