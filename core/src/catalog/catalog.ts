import type { CatalogItem, Pack, SearchMode } from "../api/products";
import { TextIndex } from "../search/text-index";
import { barcodeKey, barcodesOf, codeKey } from "./codes";
import { isBelowMinimum, stockLevel } from "./stock-level";

export interface CatalogSearch<Item> {
	q: string;
	mode?: SearchMode;
	limit: number;
	offset?: number;
	/** Lists archived products in place of the active ones. */
	archived?: boolean;
	filter?: (item: Item) => boolean;
}

/** Every product in memory, searched the same way on the server and on a device. */
export class Catalog<Item extends CatalogItem = CatalogItem> {
	private readonly items = new Map<string, Item>();
	private readonly names = new TextIndex();

	get size(): number {
		return this.items.size;
	}

	get(id: string): Item | undefined {
		return this.items.get(id);
	}

	values(): IterableIterator<Item> {
		return this.items.values();
	}

	apply(items: readonly Item[], removedIds: readonly string[] = []): void {
		for (const item of items) {
			this.items.set(item.id, item);
			this.names.set(item.id, item.name);
		}
		for (const id of removedIds) {
			this.items.delete(id);
			this.names.delete(id);
		}
	}

	clear(): void {
		this.items.clear();
		this.names.clear();
	}

	setSynonyms(groups: readonly (readonly string[])[]): void {
		this.names.setSynonyms(groups);
	}

	search({ q, mode = "name", limit, offset = 0, archived = false, filter }: CatalogSearch<Item>): {
		items: Item[];
		more: boolean;
	} {
		const all = [...this.values()];
		const keysOf = (item: Item): string[] =>
			mode === "code" ? [codeKey(item.internalCode)] : barcodesOf(item).map(barcodeKey);
		const exact = all.filter(
			(item) =>
				(mode !== "barcode" && codeKey(item.internalCode) === codeKey(q)) ||
				(mode !== "code" && barcodesOf(item).map(barcodeKey).includes(barcodeKey(q))),
		);
		const rest =
			mode === "name" || !q.trim()
				? this.names.search(q, this.size).flatMap((id) => this.items.get(id) ?? [])
				: all.filter((item) => keysOf(item).some((key) => key.startsWith(codeKey(q))));
		const found = [...new Set([...exact, ...rest])].filter(
			(item) => item.archived === archived && (!filter || filter(item)),
		);
		return { items: found.slice(offset, offset + limit), more: found.length > offset + limit };
	}

	findByScan(text: string): { item: Item; pack: Pack | null } | null {
		const key = barcodeKey(text);
		const active = [...this.values()].filter((item) => !item.archived);
		const item =
			active.find((each) => barcodesOf(each).map(barcodeKey).includes(key)) ??
			active.find((each) => codeKey(each.internalCode) === codeKey(text));
		if (!item) return null;
		return {
			item,
			pack: item.packs.find((pack) => pack.barcode !== null && barcodeKey(pack.barcode) === key) ?? null,
		};
	}

	categories(): string[] {
		return [
			...new Set([...this.values()].flatMap((item) => (item.archived ? [] : (item.category ?? [])))),
		].sort();
	}

	counts(): { belowMinimum: number; out: number } {
		const active = [...this.values()].filter((item) => !item.archived);
		return {
			belowMinimum: active.filter(isBelowMinimum).length,
			out: active.filter((item) => stockLevel(item) === "out").length,
		};
	}
}
