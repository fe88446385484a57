import type { expenses as spanish } from "../es/expenses";

export const expenses: typeof spanish = {};
