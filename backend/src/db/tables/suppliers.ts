export type SuppliersTables = Record<never, never>;
