import { monthBounds } from "@pos/core/calendar";
import { type Expression, type SqlBool, sql } from "kysely";
import type { Db } from "../db/database";
import { readAmount } from "../db/stored";

export function inMonth(month: string): Expression<SqlBool> {
	const { first, next } = monthBounds(month);
	return sql`date >= ${first} and date < ${next}`;
}

/** The expenses of a month given as `YYYY-MM`, in the company's currency. */
export async function expenseTotal(db: Db, month: string): Promise<number> {
	const { total } = await db
		.selectFrom("expenses")
		.select(sql<number>`cast(coalesce(sum(amount), 0) as bigint)`.as("total"))
		.where(inMonth(month))
		.executeTakeFirstOrThrow();
	return readAmount(total);
}
