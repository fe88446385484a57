import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Company } from "@pos/core/api/company";
import { DAY_MS, type Day, shopDay, startOfShopDay } from "@pos/core/time";
import { sql } from "kysely";
import { type Db, openDatabase, type Tx } from "../../db/database";
import { migrate } from "../../db/migrate";
import { selectRecords, toRecord } from "../../documents/store";
import { addToDailySums } from "../../stats/daily-sums";
import { PAGE_SIZE, type Subject } from "./subject";

async function daysWithActivity(db: Db, { env }: Company): Promise<Day[]> {
	const { rows } = await sql<{ at: number }>`select min("createdAt") as at from documents
		group by ("createdAt" - ${sql.lit(startOfShopDay("1970-01-01"))}) / ${sql.lit(DAY_MS)}`.execute(db);
	const summed = await db.selectFrom("dailySales").select("day").distinct().where("env", "=", env).execute();
	return [...new Set([...rows.map(({ at }) => shopDay(at)), ...summed.map(({ day }) => day)])].sort();
}

/** The first document of each chain that ended cancelled. It was counted, and then taken out. */
async function cancelledIds(db: Db): Promise<Set<string>> {
	const { rows } = await sql<{ id: string }>`select coalesce("rootId", id) as id from documents
		where status <> 'accepted' and resolution = 'cancelled'`.execute(db);
	return new Set(rows.map((row) => row.id));
}

async function replayDay(
	db: Db,
	scratch: Tx,
	company: Company,
	day: Day,
	cancelled: Set<string>,
): Promise<void> {
	const start = startOfShopDay(day);
	for (let after: { createdAt: number; seq: number } | undefined = { createdAt: start, seq: 0 }; after; ) {
		const page: Parameters<typeof toRecord>[0][] = await selectRecords(db)
			.where(sql<boolean>`("createdAt", documents.seq) > (${after.createdAt}, ${after.seq})`)
			.where("createdAt", "<", start + DAY_MS)
			.orderBy("createdAt")
			.orderBy("documents.seq")
			.limit(PAGE_SIZE)
			.execute();
		for (const row of page) {
			if (row.env !== company.env || row.type === "quote" || row.rootId || cancelled.has(row.id)) continue;
			const { document, usdToCrc } = toRecord(row);
			await addToDailySums(scratch, company, { content: document, usdToCrc }, 1);
		}
		after = page.at(-1);
	}
}

async function sumsOf(db: Db, { env }: Company, day: Day): Promise<string> {
	const { rows } = await sql<{ line: string }>`
		select "userId" || ' ' || method || ' ' || amount || ' ' || sales as line from "dailySales"
		where env = ${env} and day = ${day} and (amount <> 0 or sales <> 0)
		union all select "productId" || ' ' || amount || ' ' || qty from "dailyProducts"
		where env = ${env} and day = ${day} and (amount <> 0 or qty <> 0)`.execute(db);
	return rows
		.map((row) => row.line)
		.sort()
		.join("\n");
}

/** Adds each day's documents up again in a scratch database, with the code that kept the sums, and compares. */
export async function* dailySums({ db, company, clock, log }: Subject): AsyncGenerator<string> {
	if (!company) return;
	const cancelled = await cancelledIds(db);
	const dataDir = await mkdtemp(join(tmpdir(), "hardware-pos-check-"));
	const scratch = await openDatabase({ dataDir, clock, log });
	try {
		await migrate(scratch);
		for (const day of await daysWithActivity(db, company)) {
			const expected = await scratch.write(async (tx) => {
				await tx.db.deleteFrom("dailySales").execute();
				await tx.db.deleteFrom("dailyProducts").execute();
				await replayDay(db, tx, company, day, cancelled);
				return sumsOf(tx.db, company, day);
			});
			if (expected !== (await sumsOf(db, company, day))) yield `the sums of ${day} differ from its documents`;
		}
	} finally {
		await scratch.close();
		await rm(dataDir, { recursive: true });
	}
}
