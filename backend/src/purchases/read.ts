import type { Page } from "@pos/core/api/fields";
import type { Purchase, PurchaseSummary, purchaseRoutes } from "@pos/core/api/purchases";
import type { CheckedInput } from "@pos/core/api/route";
import { monthBounds } from "@pos/core/calendar";
import { valueAtCost } from "@pos/core/stock/cost";
import { toIso } from "@pos/core/time";
import { type InferResult, sql } from "kysely";
import { z } from "zod";
import type { Db } from "../db/database";
import { numberKey, readCursor, textKey, toPage } from "../db/paging";
import { readAmount, readQuantity } from "../db/stored";
import { userNameOf } from "../staff/user-name";
import { countedSince } from "../stock/already-counted";

const selectPurchases = (db: Db) =>
	db
		.selectFrom("purchases")
		.innerJoin("contacts", "contacts.id", "supplierId")
		.selectAll("purchases")
		.select([
			"contacts.name as supplierName",
			userNameOf("userId").as("userName"),
			userNameOf("reversedBy").as("reverserName"),
		]);

const toSummary = (row: InferResult<ReturnType<typeof selectPurchases>>[number]): PurchaseSummary => ({
	id: row.id,
	supplierId: row.supplierId,
	supplierName: row.supplierName,
	date: row.date,
	reference: row.reference,
	lineCount: row.lineCount,
	total: readAmount(row.total),
	userName: row.userName,
	createdAt: toIso(row.createdAt),
	reversal:
		row.reversedAt === null
			? null
			: { at: toIso(row.reversedAt), userName: row.reverserName, reason: row.reversalReason ?? "" },
});

export async function findPurchase(db: Db, id: string): Promise<Purchase | undefined> {
	const row = await selectPurchases(db).where("purchases.id", "=", id).executeTakeFirst();
	if (!row) return undefined;
	const lines = await db
		.selectFrom("purchaseLines")
		.innerJoin("products", "products.id", "productId")
		.select(["productId", "name", "internalCode", "unit", "unitLabel", "qty", "unitCost"])
		.where("purchaseId", "=", id)
		.orderBy("purchaseLines.id")
		.execute();
	const counted = await countedSince(
		db,
		lines.map((line) => line.productId),
		row.createdAt,
	);
	return {
		...toSummary(row),
		lines: lines.map((line) => {
			const goods = { qty: readQuantity(line.qty), unitCost: readAmount(line.unitCost) };
			return { ...line, ...goods, lineTotal: valueAtCost(goods), countedSince: counted.has(line.productId) };
		}),
	};
}

export async function listPurchases(
	db: Db,
	{ supplierId, cursor, limit }: CheckedInput<typeof purchaseRoutes.list>["query"],
): Promise<Page<PurchaseSummary>> {
	const after = readCursor(cursor, z.tuple([textKey, numberKey]));
	let select = selectPurchases(db);
	if (supplierId) select = select.where("supplierId", "=", supplierId);
	if (after) select = select.where(sql<boolean>`(date, seq) < (${after[0]}, cast(${after[1]} as bigint))`);
	const rows = await select
		.orderBy("date", "desc")
		.orderBy("seq", "desc")
		.limit(limit + 1)
		.execute();
	return toPage(rows, limit, (row) => [row.date, row.seq], toSummary);
}

/** The purchases of a month given as `YYYY-MM`, before tax and without the reversed ones. */
export async function purchasesTotal(db: Db, month: string): Promise<number> {
	const { first, next } = monthBounds(month);
	const { total } = await db
		.selectFrom("purchases")
		.select(sql<number>`cast(coalesce(sum(total), 0) as bigint)`.as("total"))
		.where("date", ">=", first)
		.where("date", "<", next)
		.where("reversedAt", "is", null)
		.executeTakeFirstOrThrow();
	return readAmount(total);
}
