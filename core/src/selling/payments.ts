import type { Payment } from "../api/documents";
import { formatAmount } from "../format";
import { type Currency, decimal, difference, r2, sum } from "../money";
import { Refusal } from "../refusal";

/**
 * The amounts that a document states. People pay whole céntimos, so the payments must match the total as it is
 * shown, and the last one takes the fraction.
 */
export function settlePayments(payments: readonly Payment[], total: number): Payment[] {
	const made = payments.filter((payment, place) => payment.amount > 0 || (total === 0 && place === 0));
	const paid = sum(made.map((payment) => payment.amount));
	const last = made.at(-1);
	const lastAmount = last && sum([last.amount, total, -paid]);
	if (!last || lastAmount === undefined || lastAmount < 0 || r2(paid) !== r2(total)) {
		throw new Refusal("payments_do_not_add_up", {
			field: "payments",
			paid: formatAmount(paid),
			total: formatAmount(total),
		});
	}
	return [...made.slice(0, -1), { method: last.method, amount: lastAmount }];
}

export interface CashTerms {
	currency: Currency;
	/** The smallest coin in colones; 0 for none. */
	cashRounding: number;
}

/** The cash to hand over for an amount. The document stays exact. */
export function cashDue(amount: number, { currency, cashRounding }: CashTerms): number {
	if (currency !== "CRC" || !cashRounding) return r2(amount);
	return decimal(r2(amount)).div(cashRounding).round(0).times(cashRounding).toNumber();
}

/** The change for the cash part of a sale, or null if too little was handed over. The exact amount is always enough. */
export function changeFor(tendered: number, amount: number, terms: CashTerms): number | null {
	const due = cashDue(amount, terms);
	if (tendered < Math.min(due, r2(amount))) return null;
	return tendered === r2(amount) ? 0 : Math.max(0, difference(tendered, due));
}
