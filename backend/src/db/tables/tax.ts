export type TaxTables = Record<never, never>;
