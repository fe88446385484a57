import type { Demand, Waiting } from "@pos/core/api/inquiries";
import { addDays } from "@pos/core/calendar";
import { foldText } from "@pos/core/text";
import { shopDay, startOfShopDay } from "@pos/core/time";
import { sql } from "kysely";
import type { Db, Tx } from "../db/database";
import { readQuantity } from "../db/stored";

const ROWS_SHOWN = 50;
/** New words past this many in a day are not counted, so that nobody can fill the disk with them. */
const MAX_TERMS_PER_DAY = 1000;

export const NOBODY_WAITING: Waiting = { customers: 0, qty: 0 };

const totalQty = sql<number>`cast(sum(qty) as bigint)`.as("qty");

/** Who waits for each product. Products that nobody waits for are left out. */
export async function waitingDemand(db: Db, productIds?: readonly string[]): Promise<Map<string, Waiting>> {
	if (productIds?.length === 0) return new Map();
	const waiting = db
		.selectFrom("inquiryLines")
		.innerJoin("inquiries", "inquiries.id", "inquiryId")
		.select(["productId", sql<number>`count(distinct contact)`.as("customers"), totalQty])
		.where("waiting", "=", 1)
		.groupBy("productId");
	const rows = await (productIds ? waiting.where("productId", "in", productIds) : waiting).execute();
	return new Map(
		rows.map(({ productId, customers, qty }) => [productId, { customers, qty: readQuantity(qty) }]),
	);
}

export async function readDemand(db: Db, now: number, days: number): Promise<Demand> {
	const firstDay = addDays(shopDay(now), 1 - days);
	const asked = await db
		.selectFrom("inquiries")
		// A cross join fixes SQLite's order: from the period's inquiries, never from all the lines.
		.crossJoin("inquiryLines")
		.whereRef("inquiryId", "=", "inquiries.id")
		.select([
			"productId",
			sql<string>`max("inquiryLines".name)`.as("name"),
			sql<number>`count(*)`.as("requests"),
			totalQty,
		])
		.where("createdAt", ">=", startOfShopDay(firstDay))
		.where("wasShort", "=", 1)
		.where("status", "!=", "cancelled")
		.groupBy("productId")
		.orderBy("requests", "desc")
		.orderBy("productId")
		.limit(ROWS_SHOWN)
		.execute();
	const waiting = await waitingDemand(
		db,
		asked.map((row) => row.productId),
	);
	const searches = await db
		.selectFrom("missedSearches")
		.select([
			"term",
			sql<number>`cast(sum(count) as bigint)`.as("count"),
			sql<string>`max(day)`.as("lastDay"),
		])
		.where("day", ">=", firstDay)
		.groupBy("term")
		.orderBy("count", "desc")
		.orderBy("lastDay", "desc")
		.limit(ROWS_SHOWN)
		.execute();
	const products = asked.map((row) => ({
		...row,
		qty: readQuantity(row.qty),
		waiting: waiting.get(row.productId) ?? NOBODY_WAITING,
	}));
	return { products, searches };
}

export async function countMissedSearch({ db, now }: Tx, typed: string): Promise<void> {
	const day = shopDay(now);
	const term = foldText(typed).replace(/\s+/g, " ");
	await sql`insert into "missedSearches" (day, term, count)
		select ${day}, ${term}, 1 where (select count(*) from "missedSearches" where day = ${day} and term <> ${term}) < ${MAX_TERMS_PER_DAY}
		on conflict (day, term) do update set count = "missedSearches".count + 1`.execute(db);
}
