import { type Cell, MAX_SHEET_MB, MAX_SHEET_ROWS, type Sheet } from "@pos/core/importing/sheet";
import { Refusal } from "@pos/core/refusal";
import { unzipSync, zipSync } from "fflate";
import readWorkbook from "read-excel-file/node";

/**
 * The workbook's XML parts, stored again without compression. Their sizes are checked before anything is unpacked,
 * and fflate never writes past a declared size, so a file that lies about it cannot fill the memory either.
 */
function withinUnpackedLimit(bytes: Buffer): Buffer {
	let unpackedBytes = 0;
	const parts = unzipSync(bytes, {
		filter: ({ name, originalSize }) => {
			unpackedBytes += originalSize;
			if (unpackedBytes > MAX_SHEET_MB * 2 ** 20) throw new Refusal("unpacked_too_large");
			return /\.(xml|rels)$/.test(name);
		},
	});
	const stored = zipSync(parts, { level: 0 });
	return Buffer.from(stored.buffer, stored.byteOffset, stored.length);
}

const toCell = (value: unknown): Cell =>
	typeof value === "number" || value instanceof Date ? value : String(value ?? "");

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
	const sheets = await readWorkbook(withinUnpackedLimit(bytes));
	return sheets.map(({ sheet, data }) => {
		const written = data.filter((row) => row.some((value) => value !== null));
		if (written.length > MAX_SHEET_ROWS + 1) throw new Refusal("too_many_rows");
		return { name: sheet, rows: data.map((row) => row.map(toCell)) };
	});
}
