import { MAX_SHEET_ROWS } from "@pos/core/importing/sheet";
import { Refusal } from "@pos/core/refusal";
import chardet from "chardet";
import { CsvError, type Options, parse } from "csv-parse/sync";
import { decode, type Encoding } from "iconv-lite";
import { unguardFormula } from "./formula-guard";

// The comma comes last and loses ties: it is also a decimal mark, and common in names.
const SEPARATORS = ["\t", ";", "|", ","];
const SAMPLE_CHARACTERS = 20_000;
const [LINE_FEED, CARRIAGE_RETURN, LETTER_A, DIGIT_0, DIGIT_9] = [10, 13, 65, 48, 57];

const dialect: Options = {
	record_delimiter: ["\r\n", "\n", "\r"],
	// An inch mark is a quote in the middle of a name.
	relax_quotes: true,
	ltrim: true,
};

/** Counted on the bytes, so that a file past the limit is refused before any decoding. */
function countWrittenLines(bytes: Uint8Array): number {
	let lines = 0;
	let counted = false;
	for (let at = 0; at < bytes.length; at++) {
		const byte = bytes[at] ?? 0;
		if (byte === LINE_FEED || byte === CARRIAGE_RETURN) counted = false;
		else if (!counted && (byte >= LETTER_A || (byte >= DIGIT_0 && byte <= DIGIT_9))) {
			counted = true;
			lines++;
		}
	}
	return lines;
}

/** The separator that splits the longest run of lines. A wrong one fails on the heading line, at least. */
function findSeparator(text: string): string {
	const lines = text
		.slice(0, SAMPLE_CHARACTERS)
		.replace(/(?<=^|[\t;|,] ?)"(?:[^"]|"")*"/gm, "x")
		.split(/[\r\n]+/)
		.filter((line) => line.trim() !== "");
	const longestRun = (separator: string): number => {
		let [run, longest] = [0, 0];
		for (const line of lines) {
			run = line.includes(separator) ? run + 1 : 0;
			longest = Math.max(longest, run);
		}
		return longest;
	};
	return SEPARATORS.reduce((best, next) => (longestRun(next) > longestRun(best) ? next : best));
}

/** A quote left open runs on to the next one, and takes whole rows into one cell. */
function swallowsRows(cell: string, separator: string, width: number): boolean {
	return /[\r\n]/.test(cell) && width > 2 && cell.split(separator).length >= width;
}

export function readCsv(bytes: Buffer): string[][] {
	if (countWrittenLines(bytes) > MAX_SHEET_ROWS + 1) throw new Refusal("too_many_rows");
	const text = decode(bytes, chardet.detect(bytes) as Encoding);
	const delimiter = findSeparator(text);
	let rows: string[][];
	try {
		rows = parse(text, { ...dialect, delimiter, relax_column_count: true });
	} catch (error) {
		if (error instanceof CsvError) throw new Refusal("unclosed_quote", { row: Number(error.records) + 1 });
		throw error;
	}
	rows.forEach((row, index) => {
		row.forEach((cell, column) => {
			if (swallowsRows(cell, delimiter, row.length)) throw new Refusal("unclosed_quote", { row: index + 1 });
			row[column] = unguardFormula(cell.trim());
		});
	});
	return rows;
}
