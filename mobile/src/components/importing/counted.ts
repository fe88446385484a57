import { formatQuantity } from "@pos/core/format";

/** The facts of a plural text: `count` picks its form, and `amount` is the number as it is shown. */
export const counted = (count: number): { count: number; amount: string } => ({
	count,
	amount: formatQuantity(count),
});
