import { decimal, r2, sum } from "../money";
import { coversDiscount, type Limits } from "../permissions";

/** big.js's code for rounding away from zero. */
const ROUND_UP = 3;

/** What one line takes off its list price, by discount and by a lowered price together. */
export interface Cut {
	pct: number;
	/** Before tax, in the price list's currency. */
	amount: number;
}

export const noCut: Cut = { pct: 0, amount: 0 };

/** What a limit or an approval must cover. */
export interface DiscountAsked {
	/** The deepest cut, rounded up to 2 decimals. */
	upTo: number;
	/** The cuts of the lines that are past the user's limit, added up. */
	givenAway: number;
}

export const discountAsked = (cuts: readonly Cut[], user: Limits): DiscountAsked => ({
	upTo: decimal(Math.max(0, ...cuts.map(({ pct }) => pct)))
		.round(2, ROUND_UP)
		.toNumber(),
	givenAway: r2(sum(cuts.filter(({ pct }) => !coversDiscount(user, pct)).map(({ amount }) => amount))),
});

export const isNoMoreThan = (asked: DiscountAsked, allowed: DiscountAsked): boolean =>
	asked.upTo <= allowed.upTo && asked.givenAway <= allowed.givenAway;
