import type { Numbering } from "@pos/core/api/operations";
import { officialSeries } from "@pos/core/api/tax";
import { Refusal } from "@pos/core/refusal";
import { readCompany } from "../company/company";
import { readCounter, setCounter } from "../db/counters";
import type { Db, Tx } from "../db/database";
import { numbersUnknownSetting, seriesCounter } from "../db/series";
import { setting } from "../db/settings";

/** Numbers of one series that were passed over on purpose, both ends included. */
export interface SkippedNumbers {
	counter: string;
	first: number;
	last: number;
}

export const skippedSetting = setting<SkippedNumbers[]>("skippedNumbers");

/** Set by a restore, and cleared when the owner has confirmed the numbering. */
export const restoredAtSetting = setting<string>("restoredAt");

/** Never moves a series back. Gives what it skipped. */
export async function movePast(tx: Tx, counter: string, last: number): Promise<SkippedNumbers | null> {
	const skipped = { counter, first: (await readCounter(tx.db, counter)) + 1, last };
	if (last < skipped.first) return null;
	await setCounter(tx, counter, last);
	await skippedSetting.write(tx, [...((await skippedSetting.read(tx.db)) ?? []), skipped]);
	return skipped;
}

export async function readNumbering(db: Db): Promise<Numbering> {
	const { env } = await readCompany(db);
	const lastNumbers = {} as Numbering["lastNumbers"];
	for (const series of officialSeries)
		lastNumbers[series] = await readCounter(db, seriesCounter(env, series));
	return { lastNumbers };
}

export async function confirmNumbering(tx: Tx, { lastNumbers }: Numbering): Promise<Numbering> {
	const { env } = await readCompany(tx.db);
	if (!(await restoredAtSetting.read(tx.db))) throw new Refusal("not_restored");
	for (const series of officialSeries) await movePast(tx, seriesCounter(env, series), lastNumbers[series]);
	await restoredAtSetting.write(tx, null);
	await numbersUnknownSetting.write(tx, false);
	tx.announce("backups");
	return readNumbering(tx.db);
}
