export type PrintingTables = Record<never, never>;
