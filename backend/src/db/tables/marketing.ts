export type MarketingTables = Record<never, never>;
