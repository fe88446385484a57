import { sql } from "kysely";
import type { Tx } from "../db/database";
import { tooManyRequests } from "../http/rate-limiter";

/** A count kept in the database, so that it holds across processes and restarts. */
export interface TryLimit {
	key: string;
	max: number;
	windowMs: number;
}

/** Refuses while any of the limits is used up. */
export async function requireTriesLeft(tx: Tx, limits: TryLimit[]): Promise<void> {
	for (const { key, max } of limits) {
		const row = await tx.db.selectFrom("tries").selectAll().where("key", "=", key).executeTakeFirst();
		if (row && row.count >= max && row.resetsAt > tx.now) throw tooManyRequests(row.resetsAt - tx.now);
	}
}

/** A throw would roll the count back: after counting a wrong try, return, and refuse outside the transaction. */
export async function countTry(tx: Tx, limits: TryLimit[]): Promise<void> {
	await tx.db.deleteFrom("tries").where("resetsAt", "<=", tx.now).execute();
	await tx.db
		.insertInto("tries")
		.values(limits.map(({ key, windowMs }) => ({ key, count: 1, resetsAt: tx.now + windowMs })))
		.onConflict((conflict) => conflict.column("key").doUpdateSet({ count: sql`tries.count + 1` }))
		.execute();
}

export async function forgetTries(tx: Tx, { key }: Pick<TryLimit, "key">): Promise<void> {
	await tx.db.deleteFrom("tries").where("key", "=", key).execute();
}
