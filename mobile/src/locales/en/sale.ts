import type { sale as spanish } from "../es/sale";

export const sale: typeof spanish = {};
