import type { Audience } from "@pos/core/api/campaigns";
import { sql } from "kysely";
import type { Db } from "../db/database";

const subscribers = (db: Db) =>
	db
		.selectFrom("contacts")
		.where("kind", "=", "customer")
		.where("marketingOptIn", "=", 1)
		.where("email", "is not", null);

export async function countAddresses(db: Db): Promise<number> {
	const { count } = await subscribers(db)
		.select(sql<number>`count(distinct email)`.as("count"))
		.executeTakeFirstOrThrow();
	return count;
}

export async function addressesAfter(db: Db, after: string, limit: number): Promise<string[]> {
	const rows = await subscribers(db)
		.select("email")
		.distinct()
		.where("email", ">", after)
		.orderBy("email")
		.limit(limit)
		.$castTo<{ email: string }>()
		.execute();
	return rows.map(({ email }) => email);
}

/** Null once nobody with this address is opted in. */
export async function subscriberAt(db: Db, email: string): Promise<Audience["sample"]> {
	const row = await subscribers(db)
		.select("name")
		.where("email", "=", email)
		.orderBy("name")
		.executeTakeFirst();
	return row ? { name: row.name, email } : null;
}
