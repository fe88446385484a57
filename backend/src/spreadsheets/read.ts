import type { Sheet } from "@pos/core/importing/sheet";
import { Refusal } from "@pos/core/refusal";
import { readCsv } from "./read-csv";
import { readXlsx } from "./read-xlsx";

const ZIP = "504b0304";
/** What people pick by mistake: XLS or a workbook with a password, PDF, PNG, JPEG and gzip. */
const OTHER_FORMATS = ["d0cf11e0", "25504446", "89504e47", "ffd8ff", "1f8b"];
/** As many as Excel has. */
const MAX_COLUMNS = 16_384;

/** Reads a CSV or XLSX file into sheets that are not empty. It takes seconds on a long list: call it in a worker. */
export async function readSpreadsheet(file: Uint8Array): Promise<[Sheet, ...Sheet[]]> {
	const bytes = Buffer.from(file.buffer, file.byteOffset, file.length);
	const signature = bytes.toString("hex", 0, 4);
	if (bytes.length === 0) throw new Refusal("empty_spreadsheet");
	if (OTHER_FORMATS.some((start) => signature.startsWith(start))) throw new Refusal("not_a_spreadsheet");
	let sheets: Sheet[];
	try {
		sheets = signature === ZIP ? await readXlsx(bytes) : [{ name: "", rows: await readCsv(bytes) }];
	} catch (error) {
		throw error instanceof Refusal ? error : new Refusal("not_a_spreadsheet", { cause: String(error) });
	}
	if (sheets.some(({ rows }) => rows.some((row) => row.length > MAX_COLUMNS)))
		throw new Refusal("too_many_columns");
	const [first, ...others] = sheets.filter(({ rows }) => rows.some((row) => row.some((cell) => cell !== "")));
	if (!first) throw new Refusal("empty_spreadsheet");
	return [first, ...others];
}
