import type { ScreenTable } from "@/navigation/screenTable";
import { ExpensesScreen } from "./ExpensesScreen";

export type ExpensesParams = {
	Expenses: undefined;
};

export const expensesScreens: ScreenTable<ExpensesParams> = {
	Expenses: { path: "expenses", component: ExpensesScreen, permission: "keepStock" },
};
