import { type Sortable, SortedList } from "../search/sorted-list";
import { barcodeKey, codeKey } from "./codes";

/** Product ids by code, whatever its letter case. Several products may share a code, as an archived one does. */
export class CodeIndex {
	private readonly entries = new SortedList<Sortable>();

	replace(id: string, before: readonly string[], after: readonly string[]): void {
		if (before.length === after.length && before.every((code, at) => code === after[at])) return;
		for (const code of before) this.entries.delete({ key: codeKey(code), id });
		for (const code of after) this.entries.add({ key: codeKey(code), id });
	}

	exact(code: string): string[] {
		const key = codeKey(code);
		const ids: string[] = [];
		this.entries.walk(key, (entry) => entry.key === key && ids.push(entry.id) > 0);
		return ids;
	}

	/** Visits the ids in order of code, for as long as `visit` returns true. */
	startingWith(start: string, visit: (id: string) => boolean): void {
		this.entries.walk(codeKey(start), (entry) => visit(entry.id));
	}
}

/** A barcode with each number of leading zeros that names the same product. */
export function barcodeForms(barcode: string): string[] {
	const key = barcodeKey(barcode);
	return [key, key.slice(1), key.slice(2)].filter((form) => barcodeKey(form) === key);
}
