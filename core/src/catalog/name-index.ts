import { type SearchOptions, TextIndex } from "../search/text-index";
import { plainText } from "../search/tokens";

interface Named {
	id: string;
	name: string;
}

/** Where a name falls in the alphabetical list. Numbers are ordered by their length there, so all digits are one. */
function initialOf(name: string): string {
	const first = name.charAt(0);
	const initial = plainText(first < "\x7f" ? first : name).charAt(0);
	return initial >= "0" && initial <= "9" ? "0" : initial;
}

/**
 * A `TextIndex` that can put off reading names, which is most of the cost of loading a catalogue. A search first
 * reads those that it needs, so its results are the same however many are waiting.
 */
export class NameIndex<Item extends Named> {
	private readonly index = new TextIndex<Item>();
	private readonly waiting = new Map<string, Item[]>();
	private readonly isCurrent: (item: Item) => boolean;

	/** `isCurrent` is false for an item that has been replaced or removed since it was set. */
	constructor(isCurrent: (item: Item) => boolean) {
		this.isCurrent = isCurrent;
	}

	set(item: Item): void {
		this.index.set(item.id, item.name, item);
	}

	/** For an item that the index does not hold. */
	setLater(item: Item): void {
		const initial = initialOf(item.name);
		const items = this.waiting.get(initial);
		if (items) items.push(item);
		else this.waiting.set(initial, [item]);
	}

	delete(id: string): void {
		this.index.delete(id);
	}

	/** Reads up to `count` waiting names. False when none are left. */
	readSome(count: number): boolean {
		const [initial] = this.waiting.keys();
		if (initial !== undefined) this.read(initial, count);
		return this.waiting.size > 0;
	}

	search(query: string, limit: number, options: SearchOptions<Item>): Item[] {
		const blank = query.trim() === "";
		for (const initial of [...this.waiting.keys()].sort()) {
			// The top of the alphabetical list needs only the first letters.
			const top = blank ? this.index.search(query, limit, options) : [];
			const last = top[limit - 1];
			if (last && initialOf(last.name) < initial) return top;
			this.read(initial, Number.POSITIVE_INFINITY);
		}
		return this.index.search(query, limit, options);
	}

	private read(initial: string, count: number): void {
		const items = this.waiting.get(initial) ?? [];
		for (const item of items.splice(0, count)) if (this.isCurrent(item)) this.set(item);
		if (items.length === 0) this.waiting.delete(initial);
	}
}
