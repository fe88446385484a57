import type { tax as spanish } from "../es/tax";

export const tax: typeof spanish = {};
