import { sql } from "kysely";
import type { Db, Tx } from "./database";

/** Takes the next `count` numbers and returns the last. They roll back with the transaction, so there are no gaps. */
export async function advanceCounter(tx: Tx, name: string, count = 1): Promise<number> {
	const { rows } = await sql<{ value: number }>`insert into counters (name, value) values (${name}, ${count})
		on conflict (name) do update set value = counters.value + excluded.value returning value`.execute(tx.db);
	return rows[0]?.value ?? count;
}

export async function readCounter(db: Db, name: string): Promise<number> {
	const { rows } = await sql<{ value: number }>`select value from counters where name = ${name}`.execute(db);
	return rows[0]?.value ?? 0;
}

export async function setCounter(tx: Tx, name: string, value: number): Promise<void> {
	await advanceCounter(tx, name, value - (await readCounter(tx.db, name)));
}
