import { Readable } from "node:stream";
import { writeNumber } from "@pos/core/importing/numbers";
import { sheetMediaTypes } from "@pos/core/importing/sheet";
import { stringify } from "csv-stringify/sync";
import { guardFormula } from "./formula-guard";

export type WrittenRow = readonly (string | number | null)[];

/** Rows a few hundred at a time, the heading row first. */
export type RowPages = AsyncIterable<WrittenRow[]> | Iterable<WrittenRow[]>;

export const CSV_TYPE = `${sheetMediaTypes.csv}; charset=utf-8`;

async function* csvChunks(pages: RowPages): AsyncGenerator<string> {
	// Without the byte-order mark, Excel reads UTF-8 as Windows-1252.
	yield "\ufeff";
	for await (const rows of pages) {
		yield stringify(rows as unknown[], {
			delimiter: ";",
			record_delimiter: "windows",
			// Also quoted for a spreadsheet that splits on another separator, where a formula could start mid-cell.
			quoted_match: /[\r\n\t]|,\s*[=+\-@]/,
			cast: { string: guardFormula, number: writeNumber },
		});
	}
}

/** CSV as a spreadsheet set to Costa Rica opens it: semicolons, decimal commas, and no cell that runs as a formula. */
export const writeCsv = (pages: RowPages): Readable => Readable.from(csvChunks(pages), { objectMode: false });
