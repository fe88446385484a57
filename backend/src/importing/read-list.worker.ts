import { createHash } from "node:crypto";
import type { ImportLayout, ImportOptions } from "@pos/core/api/importing";
import { findTable } from "@pos/core/importing/layout";
import { addProblem, noProblems } from "@pos/core/importing/problems";
import { type ProductRow, type RowTally, readProductRows } from "@pos/core/importing/rows";
import type { Currency } from "@pos/core/money";
import { readSpreadsheet } from "../spreadsheets/read";
import { serveInWorker } from "../workers/serve";
import { packRows, type RowPage } from "./row-pages";

const ROWS_PER_PAGE = 500;

export interface ReadList {
	layout: ImportLayout;
	tally: RowTally;
	pages: RowPage[];
	/** The same for the same sheet of the same file. */
	fingerprint: string;
}

export async function readList(input: {
	file: Uint8Array;
	options: ImportOptions;
	currency: Currency;
}): Promise<ReadList> {
	const table = findTable(await readSpreadsheet(input.file), input.options);
	const tally: RowTally = { skipped: 0, notProducts: 0, problems: noProblems() };
	for (const finding of table.findings) addProblem(tally.problems, finding);
	const pages: RowPage[] = [];
	if (table.findings.every(({ outcome }) => outcome !== "blocked")) {
		const page: ProductRow[] = [];
		for (const row of readProductRows(table, input.currency, tally)) {
			if (page.push(row) === ROWS_PER_PAGE) pages.push(packRows(page.splice(0)));
		}
		pages.push(packRows(page));
	}
	const fingerprint = createHash("sha256").update(input.file).update(table.layout.sheet).digest("hex");
	return { layout: table.layout, tally, pages, fingerprint };
}

serveInWorker(readList);
