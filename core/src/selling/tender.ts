import type { Payment, PaymentMethod } from "../api/documents";
import { type Currency, difference, r2, sum } from "../money";

/** Four sizes, so that their buttons fit a phone. */
const banknotes: Record<Currency, number[]> = {
	CRC: [1000, 5000, 10_000, 20_000],
	USD: [5, 20, 50, 100],
};

/** What a customer is likely to hand over: the amount due, rounded up to each size of note. */
export function likelyTenders(due: number, currency: Currency): number[] {
	const amounts = banknotes[currency].map((note) => Math.ceil(due / note) * note);
	return [...new Set(amounts)].filter((amount) => amount > due).sort((a, b) => a - b);
}

export const cashlessMethods = ["card", "transfer", "sinpe"] as const satisfies PaymentMethod[];

export type CashlessParts = Partial<Record<(typeof cashlessMethods)[number], number | null>>;

/** What the other methods leave of the total as it is shown. Negative when they come to more. */
export const leftToPay = (parts: CashlessParts, total: number): number =>
	difference(r2(total), sum(cashlessMethods.map((method) => r2(parts[method] || 0))));

/** A split sale's payments: the parts given, and the rest in cash. */
export function splitPayments(parts: CashlessParts, total: number): Payment[] {
	const cashless = cashlessMethods.map((method) => ({ method, amount: r2(parts[method] || 0) }));
	return [
		...cashless.filter(({ amount }) => amount > 0),
		{ method: "cash", amount: Math.max(0, leftToPay(parts, total)) },
	];
}
