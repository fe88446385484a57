import type { company as spanish } from "../es/company";

export const company: typeof spanish = {};
