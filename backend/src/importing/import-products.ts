import { setImmediate as nextTurn } from "node:timers/promises";
import type { ImportOptions, ImportProgress, ImportReport } from "@pos/core/api/importing";
import { ImportPlan } from "@pos/core/importing/plan";
import { mergeProblems } from "@pos/core/importing/problems";
import { Refusal } from "@pos/core/refusal";
import { currentCompany } from "../company/company";
import type { Context } from "../context";
import { inChunks } from "../db/stored";
import { Workers } from "../workers/workers";
import { applyPlan } from "./apply-plan";
import type { ReadList, readList } from "./read-list.worker";
import { unpackRows } from "./row-pages";

const READER = new URL("./read-list.worker.ts", import.meta.url);
const LONG_LIST_BYTES = 1_000_000;
const PRODUCTS_PER_TURN = 5000;

interface ImportRequest {
	file: Uint8Array;
	options: ImportOptions;
	userId: string;
	progress: ImportProgress;
}

/** A long list moves to a thread of its own, which ends and gives its memory back before the writing starts. */
async function readInWorker(context: Context, input: Parameters<typeof readList>[0]): Promise<ReadList> {
	if (input.file.length < LONG_LIST_BYTES) return context.workers.run<typeof readList>(READER, input);
	const workers = new Workers();
	return workers
		.run<typeof readList>(READER, input, [input.file.buffer as ArrayBuffer])
		.finally(() => workers.close());
}

async function makePlan(context: Context, list: ReadList, stockIsCount: boolean): Promise<ImportPlan> {
	const plan = new ImportPlan(list.layout, stockIsCount);
	for (const products of inChunks([...context.catalog.products.values()], PRODUCTS_PER_TURN)) {
		for (const product of products) plan.know(product);
		await nextTurn();
	}
	for (let page = list.pages.shift(); page; page = list.pages.shift()) {
		for (const row of unpackRows(page)) plan.add(row);
		await nextTurn();
	}
	plan.finish();
	return plan;
}

/** Reads the file in a worker, checks all of it against the catalogue, and only then writes, in short batches. */
export async function importProducts(
	context: Context,
	{ file, options, userId, progress }: ImportRequest,
): Promise<ImportReport> {
	const { dryRun, stockIsCount } = options;
	const currency = (await currentCompany(context))?.currency ?? "CRC";
	const list = await readInWorker(context, { file, options, currency });
	const { layout, tally, fingerprint } = list;
	// A preview answers with the headings that it found, so that the person can choose among them.
	const notAList = tally.problems.listed.find(({ code }) => code === "no_code_column");
	if (notAList && !dryRun) throw new Refusal(notAList.code, notAList.details);

	const plan = await makePlan(context, list, stockIsCount);
	if (!dryRun && plan.steps.length > 0)
		await applyPlan(context.database, plan, { userId, fingerprint, stockIsCount, progress });
	const problems = mergeProblems(tally.problems, plan.problems);
	return {
		...plan.counts,
		skipped: plan.counts.skipped + tally.skipped,
		notProducts: tally.notProducts,
		problems: problems.listed,
		problemCount: problems.count,
		sample: plan.sample,
		layout,
	};
}
