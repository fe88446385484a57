import { codeKey } from "../catalog/codes";
import type { Currency } from "../money";
import { foldText } from "../text";
import { CellFault, type RowValues, readCell } from "./cells";
import type { ImportField } from "./columns";
import { columnName, mappedColumns, shownText, type Table } from "./layout";
import { addProblem, type Finding, type ProblemList } from "./problems";
import { type Cell, cellText, columnLetter } from "./sheet";

export interface ProductRow {
	row: number;
	values: RowValues & { internalCode: string };
}

export interface RowTally {
	skipped: number;
	notProducts: number;
	problems: ProblemList;
}

/** A product is still right without these. Any other bad cell keeps its row out. */
const DISPENSABLE = new Set<ImportField>(["barcode", "extraBarcodes", "cabys", "category", "location"]);

const TOTAL = /^(gran |grand |sub ?)?(total(es|s)?|suma|sum)( general)?:?$/i;
const WIDTH_SAMPLE = 1001;

/** Section titles, totals and the headings that a printed list repeats on each page. */
function isNotProduct(cells: Cell[], { layout, headingCells }: Table): boolean {
	const { internalCode = 0, name = -1 } = layout.columns;
	const [code, title] = [cellText(cells[internalCode]), cellText(cells[name])];
	const heading = cellText(headingCells[internalCode]);
	if (code !== "" && code.length === heading.length && foldText(code) === foldText(heading)) return true;
	if (TOTAL.test(code)) return !/\p{L}/u.test(title);
	if (code !== "") return false;
	const filled = cells.filter((cell) => cell !== "");
	if (filled.some((cell) => TOTAL.test(cellText(cell)))) return title === "" || TOTAL.test(title);
	return filled.length === 1 && title !== "" && Object.keys(layout.columns).length > 2;
}

/** A row wider than both the headings and the usual row has had a value split in two. */
function widthCheck({ body, headingCells }: Table): (cells: Cell[]) => boolean {
	const widths = body
		.slice(0, WIDTH_SAMPLE)
		.map((cells) => cells.length)
		.sort((a, b) => a - b);
	const usual = widths[Math.floor((widths.length - 1) / 2)] ?? 0;
	const headed = headingCells.length;
	return (cells) =>
		cells.length > (headed || usual) &&
		(cells.length > usual || cells.slice(headed).some((cell) => cell !== ""));
}

/** Reads the products of a table, first to last. What is left out, and why, goes in the tally. */
export function* readProductRows(table: Table, currency: Currency, tally: RowTally): Generator<ProductRow> {
	const { layout, body, marks } = table;
	const columns = mappedColumns(layout).map(([field, index]) => ({
		field,
		index,
		name: columnName(layout, field),
		context: { mark: marks[field] ?? "point", currency },
	}));
	const codeColumn = columnName(layout, "internalCode");
	const isTooWide = widthCheck(table);
	const rowOfCode = new Map<string, number>();

	function read(cells: Cell[], row: number): ProductRow | null {
		let usable = true;
		const note = (outcome: Finding["outcome"], column: string, { code, details }: CellFault): null => {
			if (outcome === "rowSkipped") usable = false;
			addProblem(tally.problems, { row, column, outcome, code, details });
			return null;
		};
		if (isTooWide(cells))
			return note("rowSkipped", columnLetter(cells.length - 1), new CellFault("row_too_wide"));
		const values: RowValues = {};
		for (const { field, index, name, context } of columns) {
			const cell = cells[index] ?? "";
			if (cell === "") {
				if (field === "internalCode") note("rowSkipped", name, new CellFault("row_without_code"));
				continue;
			}
			const result = readCell(field, cell, context);
			if (result instanceof CellFault) {
				const outcome = DISPENSABLE.has(field) || result.code === "no_number" ? "cellSkipped" : "rowSkipped";
				note(outcome, name, new CellFault(result.code, { ...result.details, value: shownText(cell) }));
			} else Object.assign(values, result);
		}
		const { internalCode } = values;
		if (!usable || internalCode === undefined) return null;
		const firstRow = rowOfCode.get(codeKey(internalCode));
		if (firstRow)
			return note(
				"rowSkipped",
				codeColumn,
				new CellFault("repeated_code", { value: internalCode, firstRow }),
			);
		rowOfCode.set(codeKey(internalCode), row);
		return { row, values: { ...values, internalCode } };
	}

	for (const [index, cells] of body.entries()) {
		if (cells.every((cell) => cell === "")) continue;
		if (isNotProduct(cells, table)) {
			tally.notProducts++;
			continue;
		}
		const product = read(cells, layout.headingRow + index + 1);
		if (product) yield product;
		else tally.skipped++;
	}
}
