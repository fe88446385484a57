import type { suppliers as spanish } from "../es/suppliers";

export const suppliers: typeof spanish = {};
