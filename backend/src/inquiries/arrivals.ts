import { type RawBuilder, type SqlBool, sql } from "kysely";
import type { Context } from "../context";
import { cachedUntil } from "../db/cached";
import type { Db, Tx } from "../db/database";
import { mailNews, toldByHand } from "./news";
import { type InquiryRecord, type InquiryRow, withLines } from "./records";
import { moveTo } from "./transitions";

/** Keeps each transaction short when one delivery answers many customers. */
const NOTICES_PER_WRITE = 10;

/** True for a row of `inquiries` when the shop can supply every line in full. */
const everyLineAvailable: RawBuilder<SqlBool> = sql`not exists (
	select 1 from "inquiryLines" line left join products on products.id = line."productId"
	where line."inquiryId" = inquiries.id and (products.id is null or products.archived = 1
		or (products."isService" = 0 and products.stock - products.held < line.qty)))`;

export async function canSupplyInquiry(db: Db, id: string): Promise<boolean> {
	const row = await db
		.selectFrom("inquiries")
		.select("id")
		.where("id", "=", id)
		.where(everyLineAvailable)
		.executeTakeFirst();
	return row !== undefined;
}

async function findArrived(db: Db, productIds?: string[]): Promise<InquiryRow[]> {
	const ofProducts = productIds ? sql`and wanted."productId" in (${sql.join(productIds)})` : sql``;
	// The cross joins fix SQLite's order: from the few waiting lines, never from all the inquiries.
	const { rows } = await sql<InquiryRow>`
		select distinct inquiries.* from "inquiryLines" wanted cross join products stocked cross join inquiries
		where wanted.waiting = 1 ${ofProducts} and stocked.id = wanted."productId"
			and (stocked."isService" = 1 or wanted.qty <= stocked.stock - stocked.held)
			and inquiries.id = wanted."inquiryId" and ${everyLineAvailable}
		limit ${NOTICES_PER_WRITE}`.execute(db);
	return rows;
}

/** Marks and mails in one transaction: that is what makes the notice go out once. */
export async function markArrived(context: Context, tx: Tx, inquiry: InquiryRecord): Promise<InquiryRecord> {
	const arrived = await moveTo(tx, inquiry, "arrived", { mustTell: toldByHand(inquiry) });
	await mailNews(context, tx, arrived);
	return arrived;
}

/** Goes by what is in stock now rather than by what happened, so it covers every way that stock can come in. */
export async function noticeArrivals(context: Context, productIds?: string[]): Promise<void> {
	const { database } = context;
	while ((await findArrived(database.read, productIds)).length > 0) {
		await database.write(async (tx) => {
			for (const inquiry of await withLines(tx.db, await findArrived(tx.db, productIds)))
				await markArrived(context, tx, inquiry);
		});
	}
}

export function watchArrivals(context: Context): void {
	const { database } = context;
	// Nearly every change is a sale of something that nobody waits for, and must cost no query.
	const awaitedProducts = cachedUntil(database, "inquiries", async () => {
		const { rows } = await sql<{ productId: string }>`
			select distinct "productId" from "inquiryLines" where waiting = 1`.execute(database.read);
		return new Set(rows.map((row) => row.productId));
	});
	let checking = Promise.resolve();
	context.catalog.onChange(({ products }) => {
		checking = checking
			.then(async () => {
				const awaited = await awaitedProducts();
				const ids = products.map(({ id }) => id).filter((id) => awaited.has(id));
				if (ids.length > 0) await noticeArrivals(context, ids);
			})
			.catch((err: unknown) => context.log.error({ err }, "arrival notices wait for the next sweep"));
	});
	context.onClose(() => checking);
}
