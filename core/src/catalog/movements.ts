// biome-ignore format: a list reads best in rows
export const movementKinds = [
	"opening", "sale", "refund", "saleReversal", "damage", "purchase", "purchaseReversal", "adjustment", "count",
] as const;
export type MovementKind = (typeof movementKinds)[number];

/** These also change the quantity sold, by the opposite of what they do to stock. */
export const sellingKinds: readonly MovementKind[] = ["sale", "refund", "saleReversal"];
