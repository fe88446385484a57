import { MAX_SHEET_ROWS } from "@pos/core/importing/sheet";
import { Refusal } from "@pos/core/refusal";
import chardet from "chardet";
import { CsvError, type Options, parse } from "csv-parse/sync";
import { decode, type Encoding } from "iconv-lite";
import { unguardFormula } from "./formula-guard";

// The comma comes last and loses ties: it is also a decimal mark, and common in names.
const SEPARATORS = ["\t", ";", "|", ","];
const SAMPLE_CHARACTERS = 20_000;
/** Excel can save all of its empty rows, each ending in CR and LF. */
const MAX_LINE_BREAKS = 2 * 1_048_576;
const [LINE_FEED, CARRIAGE_RETURN, LETTER_A, DIGIT_0, DIGIT_9] = [10, 13, 65, 48, 57];

const dialect: Options = {
	record_delimiter: ["\r\n", "\n", "\r"],
	// An inch mark is a quote in the middle of a name.
	relax_quotes: true,
	relax_column_count: true,
	ltrim: true,
};

/** Counted on the bytes, so that a file past the limit is refused before any decoding. */
function hasTooManyLines(bytes: Uint8Array): boolean {
	let [written, breaks, counted] = [0, 0, false];
	for (let at = 0; at < bytes.length; at++) {
		const byte = bytes[at] ?? 0;
		if (byte === LINE_FEED || byte === CARRIAGE_RETURN) {
			counted = false;
			breaks++;
		} else if (!counted && (byte >= LETTER_A || (byte >= DIGIT_0 && byte <= DIGIT_9))) {
			counted = true;
			written++;
		}
	}
	return written > MAX_SHEET_ROWS + 1 || breaks > MAX_LINE_BREAKS;
}

/** The first lines that hold something, with each quoted cell made plain. */
const sampleLines = (text: string): string[] =>
	text
		.slice(0, SAMPLE_CHARACTERS)
		.replace(/(?<=^|[\t;|,] ?)"(?:[^"]|"")*"/gm, "x")
		.split(/[\r\n]+/)
		.filter((line) => line.trim() !== "");

/** The separator that splits the longest run of lines. A wrong one fails on the heading line, at least. */
function findSeparator(lines: string[]): string {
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
	if (hasTooManyLines(bytes)) throw new Refusal("too_many_rows");
	const text = decode(bytes, chardet.detect(bytes) as Encoding);
	const lines = sampleLines(text);
	const delimiter = findSeparator(lines);
	// csv-parse builds an error for each row that is not as wide as the first, which under a title doubles its time.
	const usualRow = delimiter.repeat((lines[lines.length >> 1] ?? "").split(delimiter).length - 1);
	let rows: string[][];
	try {
		rows = parse(`${usualRow}\n${text}`, { ...dialect, delimiter }).slice(1);
	} catch (error) {
		if (error instanceof CsvError) throw new Refusal("unclosed_quote", { row: error.records });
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
