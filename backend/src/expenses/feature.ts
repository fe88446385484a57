import { randomUUID } from "node:crypto";
import { type Expense, expenseRoutes } from "@pos/core/api/expenses";
import { type Selectable, sql } from "kysely";
import { z } from "zod";
import type { Db } from "../db/database";
import { numberKey, readCursor, textKey, toPage } from "../db/paging";
import { readAmount, storeAmount } from "../db/stored";
import type { Tables } from "../db/tables/all";
import { found } from "../http/errors";
import type { Feature } from "../http/feature";
import { expenseTotal, inMonth } from "./totals";

const toExpense = ({ id, date, category, amount, note }: Selectable<Tables["expenses"]>): Expense => ({
	id,
	date,
	category,
	amount: readAmount(amount),
	note,
});

const readExpense = async (db: Db, id: string): Promise<Expense> =>
	toExpense(found(await db.selectFrom("expenses").selectAll().where("id", "=", id).executeTakeFirst()));

export const expenses: Feature = ({ context: { database }, handle }) => {
	handle(expenseRoutes.list, async ({ query: { month, cursor, limit } }) => {
		const after = readCursor(cursor, z.tuple([textKey, numberKey]));
		let select = database.read
			.selectFrom("expenses")
			.selectAll()
			.orderBy("date", "desc")
			.orderBy("seq", "desc");
		if (month) select = select.where(inMonth(month));
		if (after) select = select.where(sql<boolean>`(date, seq) < (${after[0]}, cast(${after[1]} as bigint))`);
		return toPage(await select.limit(limit + 1).execute(), limit, (row) => [row.date, row.seq], toExpense);
	});
	handle(expenseRoutes.total, async ({ query }) => ({
		total: await expenseTotal(database.read, query.month),
	}));

	handle(expenseRoutes.create, ({ body: { id = randomUUID(), amount, ...fields }, user }) =>
		database.write(async (tx) => {
			await tx.db
				.insertInto("expenses")
				.values({ ...fields, id, amount: storeAmount(amount), userId: user.id, createdAt: tx.now })
				.onConflict((conflict) => conflict.column("id").doNothing())
				.execute();
			tx.announce("expenses");
			return readExpense(tx.db, id);
		}),
	);
	handle(expenseRoutes.update, ({ params: { id }, body }) =>
		database.write(async (tx) => {
			const expense = { ...(await readExpense(tx.db, id)), ...body };
			const row = { ...expense, amount: storeAmount(expense.amount) };
			await tx.db.updateTable("expenses").set(row).where("id", "=", id).execute();
			tx.announce("expenses");
			return expense;
		}),
	);
	handle(expenseRoutes.remove, ({ params: { id } }) =>
		database.write(async (tx) => {
			await tx.db.deleteFrom("expenses").where("id", "=", id).execute();
			tx.announce("expenses");
			return { ok: true };
		}),
	);
};
