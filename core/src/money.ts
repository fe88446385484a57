import Big from "big.js";

export const currencies = ["CRC", "USD"] as const;
export type Currency = (typeof currencies)[number];

/** With 5 decimals this is 15 digits, the most that a JSON number holds exactly. */
export const MAX_AMOUNT = 9_999_999_999;
export const MAX_QUANTITY = 9_999_999;

export type Decimal = Big;
type Numeric = Big | number | string;

export const decimal = (value: Numeric): Decimal => new Big(value);

const roundTo =
	(places: number) =>
	(value: Numeric): number =>
		Number(decimal(value).round(places, Big.roundHalfUp).toFixed()) + 0;

/** Amounts are kept with 5 decimals, quantities with 3, and amounts are shown with 2. All round half up. */
export const r5 = roundTo(5);
export const r3 = roundTo(3);
export const r2 = roundTo(2);

export const sum = (values: readonly Numeric[]): number =>
	values.reduce<Decimal>((total, value) => total.plus(value), decimal(0)).toNumber();

export const difference = (from: Numeric, amount: Numeric): number =>
	decimal(from).minus(amount).toNumber() + 0;

export const percentOf = (amount: Numeric, percent: Numeric): Decimal =>
	decimal(amount).times(percent).times("0.01");

export const priceWithTax = (price: number, taxRatePct: number): number =>
	sum([price, r5(percentOf(price, taxRatePct))]);

export const priceWithoutTax = (shelfPrice: number, taxRatePct: number): number =>
	r5(
		decimal(shelfPrice)
			.times(100)
			.div(sum([100, taxRatePct])),
	);

export function convertAmount(amount: number, from: Currency, to: Currency, usdToCrc: number): number {
	if (from === to) return amount;
	return r5(to === "CRC" ? decimal(amount).times(usdToCrc) : decimal(amount).div(usdToCrc));
}
