import type { documents as spanish } from "../es/documents";

export const documents: typeof spanish = {};
