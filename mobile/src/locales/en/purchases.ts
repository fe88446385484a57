import type { purchases as spanish } from "../es/purchases";

export const purchases: typeof spanish = {};
