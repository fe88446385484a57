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

const withoutSymbols = (typed: string): string => typed.replace(/[\s₡¢$]/g, "");

/**
 * Reads a number that a person types. A single comma or point is the decimal mark;
 * with both, or one repeated, the leading ones group thousands. Returns null for anything else.
 */
export function parseTypedNumber(typed: string): number | null {
	const text = withoutSymbols(typed);
	if (/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return Number(text.replace(",", "."));
	const grouped = /^(-?\d{1,3}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/.exec(text);
	return grouped ? Number(`${grouped[1]?.replace(/[.,]/g, "")}.${grouped[3] ?? ""}`) : null;
}

/**
 * `12.500` is twelve thousand five hundred to some and twelve and a half to others, so a money field takes it as
 * neither. Gives a plain way to type each, or null when the text is not in doubt.
 */
export function ambiguousAmount(typed: string): { thousands: string; decimals: string } | null {
	const [, whole, digits] = /^(-?[1-9]\d{0,2})[.,](\d{3})$/.exec(withoutSymbols(typed)) ?? [];
	if (!whole || !digits) return null;
	return {
		thousands: whole + digits,
		decimals: `${whole},${digits.endsWith("0") ? digits.slice(0, 2) : `${digits}0`}`,
	};
}

/** An amount as the text of a money field, never in a form that is in doubt. */
export function toTypedAmount(value: number): string {
	const text = toTypedNumber(value);
	return ambiguousAmount(text)?.decimals ?? text;
}

export const parseTypedAmount = (typed: string): number | null =>
	ambiguousAmount(typed) ? null : parseTypedNumber(typed);
