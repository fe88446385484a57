import type { operations as spanish } from "../es/operations";

export const operations: typeof spanish = {};
