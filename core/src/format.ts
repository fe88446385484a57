import { type Currency, r2, r3 } from "./money";

// Written out because Hermes formats numbers differently on each system.
const NO_BREAK_SPACE = "\u00a0";
const symbols: Record<Currency, string> = { CRC: "₡", USD: "$" };

function writeDigits(plain: string): string {
	const [whole = "", fraction] = plain.split(".");
	const grouped = whole.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
	return fraction ? `${grouped},${fraction}` : grouped;
}

const sign = (value: number): string => (value < 0 ? "-" : "");

/** `16 554,50` */
export function formatAmount(amount: number): string {
	const shown = r2(amount);
	return sign(shown) + writeDigits(Math.abs(shown).toFixed(2));
}

/** `₡16 554,50` */
export const formatMoney = (amount: number, currency: Currency): string =>
	sign(r2(amount)) + symbols[currency] + formatAmount(Math.abs(amount));

export const currencySymbol = (currency: Currency): string => symbols[currency];

/** `1 250` or `2,5` */
export function formatQuantity(quantity: number): string {
	const shown = r3(quantity);
	return sign(shown) + writeDigits(String(Math.abs(shown)));
}

/** A number as the text of a field, which `parseTypedNumber` reads back. */
export const toTypedNumber = (value: number): string => String(value).replace(".", ",");

/**
 * Reads what a person types in an amount or quantity field. A single comma or point is the decimal mark;
 * with both, or one repeated, the leading ones group thousands. Returns null for anything else.
 */
export function parseTypedNumber(typed: string): number | null {
	const text = typed.replace(/[\s₡¢$]/g, "");
	if (/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return Number(text.replace(",", "."));
	const grouped = /^(-?\d{1,3}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/.exec(text);
	return grouped ? Number(`${grouped[1]?.replace(/[.,]/g, "")}.${grouped[3] ?? ""}`) : null;
}
