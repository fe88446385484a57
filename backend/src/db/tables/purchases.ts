export type PurchasesTables = Record<never, never>;
