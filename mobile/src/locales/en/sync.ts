import type { sync as spanish } from "../es/sync";

export const sync: typeof spanish = {};
