import { SortedList } from "../search/sorted-list";
import { barcodeKey, codeKey } from "./codes";

/** Product ids by code, whatever its letter case. Several products may share a code, as an archived one does. */
export class CodeIndex {
	private readonly ids = new SortedList<string>((id) => id);

	replace(id: string, before: readonly string[], after: readonly string[]): void {
		if (before.length === after.length && before.every((code, at) => code === after[at])) return;
		for (const code of before) this.ids.delete(codeKey(code), id);
		for (const code of after) this.ids.add(codeKey(code), id);
	}

	exact(code: string): string[] {
		const ids: string[] = [];
		const wanted = codeKey(code);
		this.ids.walk(wanted, (id, key) => key === wanted && ids.push(id) > 0);
		return ids;
	}

	/** Visits the ids in order of code, for as long as `visit` returns true. */
	startingWith(start: string, visit: (id: string) => boolean): void {
		this.ids.walk(codeKey(start), visit);
	}
}

/** A barcode with each number of leading zeros that names the same product. */
export function barcodeForms(barcode: string): string[] {
	const key = barcodeKey(barcode);
	return [key, key.slice(1), key.slice(2)].filter((form) => barcodeKey(form) === key);
}
