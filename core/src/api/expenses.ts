import { z } from "zod";
import { amount, because, blankable, byId, day, done, id, month, pageOf, pageQuery, text } from "./fields";
import { route } from "./route";

const expenseSchema = z.object({
	id: z.string(),
	date: z.string(),
	category: z.string(),
	/** In the company's currency. */
	amount: z.number(),
	note: z.string().nullable(),
});
export type Expense = z.output<typeof expenseSchema>;

const expenseFields = z.object({
	// A mistyped year would put it in a month that no list can show.
	date: day.refine((value) => month.safeParse(value.slice(0, 7)).success, because("invalid_date")),
	category: text(60),
	amount: amount.positive(),
	note: blankable(text(300)).optional(),
});

export const newExpenseSchema = expenseFields.extend({ id: id.optional() });

export const expenseRoutes = {
	list: route({
		method: "GET",
		path: "/expenses",
		summary: "Expenses, the latest date first",
		access: "keepStock",
		query: pageQuery.extend({ month: month.optional() }),
		reply: pageOf(expenseSchema),
	}),
	total: route({
		method: "GET",
		path: "/expenses/total",
		summary: "The sum of a month's expenses",
		access: "keepStock",
		query: z.object({ month }),
		reply: z.object({ total: z.number() }),
	}),
	create: route({
		method: "POST",
		path: "/expenses",
		summary: "Record an expense. Sending the same `id` again returns the first result",
		access: "keepStock",
		body: newExpenseSchema,
		reply: expenseSchema,
	}),
	update: route({
		method: "PATCH",
		path: "/expenses/:id",
		summary: "Correct an expense",
		access: "keepStock",
		params: byId,
		body: expenseFields.partial(),
		reply: expenseSchema,
	}),
	remove: route({
		method: "DELETE",
		path: "/expenses/:id",
		summary: "Remove an expense",
		access: "keepStock",
		params: byId,
		reply: done,
	}),
};
