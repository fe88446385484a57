import type { ImportLayout, ImportOptions } from "../api/importing";
import { Refusal } from "../refusal";
import { clip, foldText } from "../text";
import {
	countKnownHeadings,
	findHeadingRow,
	headingIncludesTax,
	type ImportField,
	matchColumns,
} from "./columns";
import { type DecimalMark, findNumberStyle, readAs } from "./numbers";
import type { Finding } from "./problems";
import { type Cell, cellText, columnLetter, type Sheet } from "./sheet";

const NUMBER_FIELDS = ["price", "cost", "stock", "minStock"] as const;
const [TOP_ROWS, EXAMPLES, EXAMPLE_ROWS, MAX_COLUMNS, SHOWN_LENGTH] = [20, 3, 200, 200, 80];

export interface Table {
	layout: ImportLayout;
	headingCells: Cell[];
	/** The rows below the headings. */
	body: Cell[][];
	marks: Partial<Record<ImportField, DecimalMark>>;
	/** What concerns the file as a whole. */
	findings: Finding[];
}

export const shownText = (cell: Cell | undefined): string => clip(cellText(cell), SHOWN_LENGTH);

export const mappedColumns = (layout: ImportLayout): [ImportField, number][] =>
	Object.entries(layout.columns) as [ImportField, number][];

/** A field's column as a report names it. */
export function columnName(layout: ImportLayout, field: ImportField): string {
	const column = layout.headings[layout.columns[field] ?? -1];
	return column ? column.heading || column.letter : "";
}

const isProductList = ({ rows }: Sheet): boolean =>
	countKnownHeadings(rows[findHeadingRow(rows) - 1] ?? []) >= 2;

function chooseSheet(sheets: readonly [Sheet, ...Sheet[]], name: string | undefined): Sheet {
	if (name === undefined) return sheets.find(isProductList) ?? sheets[0];
	const sheet = sheets.find((candidate) => candidate.name.trim() === name);
	if (!sheet) throw new Refusal("unknown_sheet", { field: "sheet", sheet: name });
	return sheet;
}

function describeColumns(headingCells: Cell[], body: Cell[][]): ImportLayout["headings"] {
	const rows = body.slice(0, EXAMPLE_ROWS);
	const width = Math.min(MAX_COLUMNS, Math.max(headingCells.length, ...rows.map((row) => row.length)));
	// Section titles fill one cell, and would make poor examples.
	const fullRows = rows.filter((row) => row.filter((cell) => cell !== "").length > 1);
	return Array.from({ length: width }, (_, index) => ({
		letter: columnLetter(index),
		heading: shownText(headingCells[index]),
		examples: fullRows
			.map((row) => shownText(row[index]))
			.filter(Boolean)
			.slice(0, EXAMPLES),
	}));
}

function checkHeadings({ layout, body, findings }: Table, options: ImportOptions): void {
	const block = (code: Finding["code"], column: string, details: Finding["details"]): void => {
		findings.push({ row: layout.headingRow, column, outcome: "blocked", code, details });
	};
	const headings = layout.headings.map(({ heading }) => heading).filter(Boolean);
	if (layout.columns.internalCode === undefined)
		block("no_code_column", "", { headings: clip(headings.join(", "), 300) });
	else if (body.every((row) => row.every((cell) => cell === ""))) block("no_product_rows", "", {});
	for (const [field, index] of mappedColumns(layout)) {
		if (index >= layout.headings.length)
			throw new Refusal("no_such_column", { field: "columns", column: columnLetter(index) });
		const value = columnName(layout, field);
		const twins = headings.filter((heading) => foldText(heading) === foldText(value));
		if (!options.columns && twins.length > 1) block("repeated_heading", value, { value });
	}
}

/** Each column of numbers is judged by its own values. Where they prove nothing, the person is asked. */
function settleDecimalMarks({ layout, body, marks, findings }: Table, options: ImportOptions): void {
	for (const field of NUMBER_FIELDS) {
		const index = layout.columns[field];
		if (index === undefined) continue;
		const style = findNumberStyle(body.map((row) => row[index]));
		const mark = options.decimalMarks?.[field] ?? style.mark;
		if (mark) marks[field] = mark;
		if (style.mark || style.firstAmbiguous < 0) continue;
		const example = cellText(body[style.firstAmbiguous]?.[index]);
		const [comma, point] = [readAs(example, "comma") ?? 0, readAs(example, "point") ?? 0];
		layout.ambiguous.push({ field, example, comma, point });
		if (mark) continue;
		findings.push({
			row: layout.headingRow + style.firstAmbiguous + 1,
			column: columnName(layout, field),
			outcome: "blocked",
			code: "ambiguous_number",
			details: { value: example, asThousands: Math.max(comma, point), asDecimal: Math.min(comma, point) },
		});
	}
}

/** Finds the sheet, the heading row, the columns and their number styles, except where the options give them. */
export function findTable(sheets: readonly [Sheet, ...Sheet[]], options: ImportOptions): Table {
	const sheet = chooseSheet(sheets, options.sheet);
	const headingRow = options.headingRow ?? findHeadingRow(sheet.rows);
	const headingCells = (sheet.rows[headingRow - 1] ?? []).slice(0, MAX_COLUMNS);
	const body = sheet.rows.slice(headingRow);
	const columns = options.columns ?? matchColumns(headingCells);
	const layout: ImportLayout = {
		sheets: sheets.map(({ name }) => name),
		sheet: sheet.name,
		headingRow,
		topRows: sheet.rows
			.slice(0, Math.max(TOP_ROWS, Math.min(headingRow, EXAMPLE_ROWS)))
			.map((row) => shownText(row.map(cellText).filter(Boolean).join(" · "))),
		headings: describeColumns(headingCells, body),
		columns,
		pricesIncludeTax:
			options.pricesIncludeTax ?? headingIncludesTax(cellText(headingCells[columns.price ?? -1])) ?? false,
		ambiguous: [],
	};
	const table: Table = { layout, headingCells, body, marks: {}, findings: [] };
	checkHeadings(table, options);
	settleDecimalMarks(table, options);
	const others = sheets.filter((other) => other !== sheet && isProductList(other));
	if (options.sheet === undefined && others.length > 0) {
		const details = { sheet: sheet.name, others: others.map(({ name }) => name).join(", ") };
		table.findings.push({ row: headingRow, column: "", outcome: "notice", code: "other_sheets", details });
	}
	return table;
}
