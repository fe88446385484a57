import type { Generated } from "kysely";

export interface ExpensesTables {
	expenses: {
		seq: Generated<number>;
		id: string;
		date: string;
		category: string;
		amount: number;
		note: string | null;
		userId: string;
		createdAt: number;
	};
}
