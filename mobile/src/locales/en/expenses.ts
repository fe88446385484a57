import type { expenses as spanish } from "../es/expenses";

export const expenses: typeof spanish = {
	add: "Record expense",
	edit: "Correct expense",
	total: "Total for the month",
	emptyTitle: "No expenses in this month",
	emptyMessage: "Note what you pay apart from goods: rent, power, freight, wages.",
	date: "Date",
	category: "Category",
	usualCategories: "Usual categories",
	categories: "Rent|Utilities|Wages|Transport|Maintenance|Taxes",
	amount: "Amount",
	note: "Note",
	optional: "Optional",
	saved: "Expense saved",
	removeTitle: "Delete this expense?",
	removeMessage: "{{category}} for {{amount}} leaves the month's total.",
	removed: "Expense deleted",
};
