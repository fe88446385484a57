import type { Contact } from "@pos/core/api/contacts";
import { eq } from "drizzle-orm";
import type { LocalDatabase } from "./database";
import { catalogLog, rateCache, savedValues } from "./schema";

interface SavedValues {
	/** The company and environment that everything cached came from. */
	source: string;
	/** When the stock was last known to be current, and how far the server's clock is ahead of the device's. */
	lastContact: { asOf: number; clockOffset: number };
	listedCustomers: { items: Contact[]; cursor: string | undefined };
	/** Those saved on this device that the list may lack. */
	customers: Contact[];
	synonyms: string[][];
}

export async function readValue<Key extends keyof SavedValues>(
	db: LocalDatabase,
	key: Key,
): Promise<SavedValues[Key] | undefined> {
	const [row] = await db.select().from(savedValues).where(eq(savedValues.key, key));
	return row?.value as SavedValues[Key] | undefined;
}

/** A value that cannot be stored is only fetched again at the next start, so a failure is not the caller's. */
export async function saveValue<Key extends keyof SavedValues>(
	db: LocalDatabase,
	key: Key,
	value: SavedValues[Key],
): Promise<void> {
	await db
		.insert(savedValues)
		.values({ key, value })
		.onConflictDoUpdate({ target: savedValues.key, set: { value } })
		.catch(console.warn);
}

/** Empties the caches if they came from somewhere else. The queue is never touched. */
export async function claimCaches(db: LocalDatabase, source: string): Promise<void> {
	if ((await readValue(db, "source")) === source) return;
	await db.batch([
		db.delete(catalogLog),
		db.delete(rateCache),
		db.delete(savedValues),
		db.insert(savedValues).values({ key: "source", value: source }),
	]);
}
