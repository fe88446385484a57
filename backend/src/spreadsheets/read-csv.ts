import { pipeline } from "node:stream/promises";
import { MAX_SHEET_ROWS } from "@pos/core/importing/sheet";
import { Refusal } from "@pos/core/refusal";
import chardet from "chardet";
import { CsvError, type Options, parse } from "csv-parse";
import { decode, type Encoding, getDecoder } from "iconv-lite";
import { unguardFormula } from "./formula-guard";

// The comma comes last and loses ties: it is also a decimal mark, and common in names.
const SEPARATORS = ["\t", ";", "|", ","];
const SAMPLE_CHARACTERS = 20_000;
const DETECTED_BYTES = 100_000;
const PIECE_BYTES = 2 ** 16;
const MAX_SHARED_CELLS = 30_000;
/** Excel can save all of its empty rows, each ending in CR and LF. */
const MAX_LINE_BREAKS = 2 * 1_048_576;
const [LINE_FEED, CARRIAGE_RETURN, LETTER_A, DIGIT_0, DIGIT_9, LAST_ASCII] = [10, 13, 65, 48, 57, 127];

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

/** Judged around the first byte past ASCII, since detection takes a second for each 7 MB. */
function encodingOf(bytes: Buffer): Encoding {
	const first = bytes.findIndex((byte) => byte > LAST_ASCII);
	const name = chardet.detect(bytes.subarray(Math.max(0, first - DETECTED_BYTES), first + DETECTED_BYTES));
	// The two differ only in signs, such as a curly inch mark, that may first appear further on.
	return (name === "ISO-8859-1" ? "windows-1252" : name) as Encoding;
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

/** In pieces, since a long file's whole text would be in memory three times over. */
function* decoded(bytes: Buffer, encoding: Encoding, firstLine: string): Generator<string> {
	yield `${firstLine}\n`;
	const decoder = getDecoder(encoding);
	for (let at = 0; at < bytes.length; at += PIECE_BYTES)
		yield decoder.write(bytes.subarray(at, at + PIECE_BYTES));
	yield decoder.end() ?? "";
}

export async function readCsv(bytes: Buffer): Promise<string[][]> {
	if (hasTooManyLines(bytes)) throw new Refusal("too_many_rows");
	const encoding = encodingOf(bytes);
	const lines = sampleLines(decode(bytes.subarray(0, PIECE_BYTES), encoding));
	const delimiter = findSeparator(lines);
	// csv-parse builds an error for each row that is not as wide as the first, which under a title doubles its time.
	const usualRow = delimiter.repeat((lines[lines.length >> 1] ?? "").split(delimiter).length - 1);

	// Most cells repeat a unit, a category or a price. Sharing them saves a long list tens of megabytes.
	const known = new Map<string, string>();
	const rows: string[][] = [];
	function readCell(cell: string, width: number): string {
		if (swallowsRows(cell, delimiter, width)) throw new Refusal("unclosed_quote", { row: rows.length });
		const text = known.get(cell) ?? unguardFormula(cell.trim());
		if (known.size < MAX_SHARED_CELLS) known.set(cell, text);
		return text;
	}
	async function keep(records: AsyncIterable<string[]>): Promise<void> {
		for await (const row of records) rows.push(row.map((cell) => readCell(cell, row.length)));
	}

	try {
		await pipeline(decoded(bytes, encoding, usualRow), parse({ ...dialect, delimiter }), keep);
	} catch (error) {
		if (error instanceof CsvError) throw new Refusal("unclosed_quote", { row: error.records });
		throw error;
	}
	return rows.slice(1);
}
