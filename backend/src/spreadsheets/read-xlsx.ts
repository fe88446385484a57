import { type Cell, MAX_SHEET_MB, MAX_SHEET_ROWS, type Sheet } from "@pos/core/importing/sheet";
import { Refusal } from "@pos/core/refusal";
import { unzipSync, zipSync } from "fflate";
import readWorkbook from "read-excel-file/node";

/** The reader fills in the whole rectangle up to the farthest value, however empty it is. */
const MAX_GRID_CELLS = 20_000_000;
const FILLED_CELL = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;

const asBuffer = (bytes: Uint8Array): Buffer => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

function refuseOversizedSheets(parts: Uint8Array[]): void {
	let gridCells = 0;
	for (const part of parts) {
		let [rows, lastRow, lastColumn] = [0, "0", ""];
		for (const [, column = "", row = ""] of asBuffer(part).toString("latin1").matchAll(FILLED_CELL)) {
			if (row !== lastRow) rows++;
			lastRow = row;
			if (column.padStart(3) > lastColumn.padStart(3)) lastColumn = column;
		}
		if (rows > MAX_SHEET_ROWS + 1) throw new Refusal("too_many_rows");
		const width = [...lastColumn].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 64, 0);
		gridCells += width * Number(lastRow);
		if (gridCells > MAX_GRID_CELLS) throw new Refusal("sheet_too_spread", { corner: lastColumn + lastRow });
	}
}

/**
 * The workbook's XML parts, stored again without compression. Their sizes are checked before anything is unpacked,
 * and fflate never writes past a declared size, so a file that lies about it cannot fill the memory either.
 */
function withinLimits(bytes: Buffer): Buffer {
	let unpackedBytes = 0;
	const parts = unzipSync(bytes, {
		filter: ({ name, originalSize }) => {
			unpackedBytes += originalSize;
			if (unpackedBytes > MAX_SHEET_MB * 2 ** 20) throw new Refusal("unpacked_too_large");
			return /\.(xml|rels)$/.test(name);
		},
	});
	refuseOversizedSheets(Object.values(parts));
	return asBuffer(zipSync(parts, { level: 0 }));
}

const toCell = (value: unknown): Cell =>
	typeof value === "number" || value instanceof Date ? value : String(value ?? "");

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
	const sheets = await readWorkbook(withinLimits(bytes));
	return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(toCell)) }));
}
