import type { RefusalBody } from "@pos/core/refusal";
import { eq, inArray, sql } from "drizzle-orm";
import type { LocalDatabase } from "./database";
import { queue } from "./schema";

export type QueueRow = Omit<typeof queue.$inferSelect, "seq">;

export const readQueue = (db: LocalDatabase): Promise<QueueRow[]> =>
	db.select().from(queue).orderBy(queue.seq);

export async function addToQueue(db: LocalDatabase, row: QueueRow): Promise<void> {
	await db.insert(queue).values(row).onConflictDoUpdate({ target: queue.id, set: row });
}

export async function removeFromQueue(db: LocalDatabase, ids: string[]): Promise<void> {
	await db.delete(queue).where(inArray(queue.id, ids));
}

export async function saveRefusal(db: LocalDatabase, id: string, refusal: RefusalBody | null): Promise<void> {
	await db.update(queue).set({ refusal }).where(eq(queue.id, id));
}

/** One statement for any number of rows, so that a long queue costs one write. */
export async function saveAsTried(db: LocalDatabase, rows: readonly QueueRow[]): Promise<void> {
	const effectsById = JSON.stringify(Object.fromEntries(rows.map((row) => [row.id, row.effects])));
	await db.run(
		sql`update queue set tried = 1, effects = given.value from json_each(${effectsById}) as given where queue.id = given.key`,
	);
}
