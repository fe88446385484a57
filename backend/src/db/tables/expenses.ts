export type ExpensesTables = Record<never, never>;
