import { advanceCounter, readCounter } from "../db/counters";
import type { Db, Tx } from "../db/database";

const COUNTER = "contacts";

/** Every write to a contact stores one, so that devices fetch only what changed. */
export function nextContactVersion(tx: Tx): Promise<number> {
	tx.announce("contacts");
	return advanceCounter(tx, COUNTER);
}

export const latestContactVersion = (db: Db): Promise<number> => readCounter(db, COUNTER);
