import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const marketingRefusals = {
} satisfies RefusalTable;
