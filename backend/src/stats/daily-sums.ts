import type { Company } from "@pos/core/api/company";
import { convertAmount } from "@pos/core/money";
import { lineTotalWithTax } from "@pos/core/selling/pricing";
import { shopDay } from "@pos/core/time";
import { sql } from "kysely";
import type { Tx } from "../db/database";
import { storeAmount, storeQuantity } from "../db/stored";
import type { Draft } from "../documents/draft";

/** PostgreSQL refuses to touch a row twice in one statement, so entries with one key are added up first. */
function addUp(entries: [key: string, first: number, second: number][]): [string, number, number][] {
	const sums = new Map<string, [string, number, number]>();
	for (const [key, first, second] of entries) {
		const [, firstSoFar = 0, secondSoFar = 0] = sums.get(key) ?? [];
		sums.set(key, [key, firstSoFar + first, secondSoFar + second]);
	}
	return [...sums.values()];
}

/** Adds a sale or note to its day's sums, or with `direction` −1 takes it out again. A credit note subtracts. */
export async function addToDailySums(
	tx: Tx,
	company: Company,
	{ content, usdToCrc }: Pick<Draft, "content" | "usdToCrc">,
	direction: 1 | -1,
): Promise<void> {
	const { type, userId, currency, payments, total, lines } = content;
	const sign = type === "creditNote" ? -direction : direction;
	const counted = type === "ticket" || type === "invoice" ? direction : 0;
	const stored = (amount: number): number =>
		sign * storeAmount(convertAmount(amount, currency, company.currency, usdToCrc ?? 1));
	const { env } = company;
	const day = shopDay(content.createdAt);

	const paid = payments.length > 0 ? payments : [{ method: "credit", amount: total }];
	const byMethod = addUp(
		paid.map(({ method, amount }, place) => [method, stored(amount), place === 0 ? counted : 0]),
	);
	await sql`insert into "dailySales" (env, day, "userId", method, amount, sales)
		values ${sql.join(byMethod.map(([method, amount, sales]) => sql`(${env}, ${day}, ${userId}, ${method}, ${amount}, ${sales})`))}
		on conflict (env, day, "userId", method)
		do update set amount = "dailySales".amount + excluded.amount, sales = "dailySales".sales + excluded.sales`.execute(
		tx.db,
	);

	const byProduct = addUp(
		lines.map((line) => [line.productId, sign * storeQuantity(line.baseQty), stored(lineTotalWithTax(line))]),
	);
	await sql`insert into "dailyProducts" (env, day, "productId", qty, amount)
		values ${sql.join(byProduct.map(([productId, qty, amount]) => sql`(${env}, ${day}, ${productId}, ${qty}, ${amount})`))}
		on conflict (env, day, "productId")
		do update set qty = "dailyProducts".qty + excluded.qty, amount = "dailyProducts".amount + excluded.amount`.execute(
		tx.db,
	);
}
