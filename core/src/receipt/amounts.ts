import type { Document, Line } from "../api/documents";
import { formatAmount, formatMoney, formatQuantity } from "../format";
import type { Language } from "../locales/language";
import { receiptWording, type Say } from "../locales/receipt";
import { unitSuffix } from "../locales/units";
import { r2, sum } from "../money";
import { lineTotalWithTax } from "../selling/pricing";
import { type Fact, knownFacts, type ReceiptItem } from "./receipt";

const writePercent = (percent: number): string => `${formatQuantity(r2(percent))}\u00a0%`;

export function itemsOf(lines: readonly Line[], language: Language): ReceiptItem[] {
	const say = receiptWording(language);
	return lines.map((line) => ({
		description: line.description,
		codes: line.cabys ? `${line.internalCode} · CABYS\u00a0${line.cabys}` : line.internalCode,
		quantity: `${formatQuantity(line.qty)} ${unitSuffix(line, language)}`,
		unitPrice: formatAmount(line.unitPrice),
		gross: formatAmount(line.gross),
		discount: line.discount
			? { label: writePercent(line.discountPct), value: formatAmount(-line.discount) }
			: null,
		tax: {
			label: line.taxRatePct ? writePercent(line.taxRatePct) : say("taxFree"),
			value: formatAmount(line.tax),
		},
		exemption: line.exempt
			? {
					label: say("exemptPoints", { points: formatQuantity(line.exemptPoints) }),
					value: formatAmount(line.exempt),
				}
			: null,
		total: formatAmount(lineTotalWithTax(line)),
	}));
}

export function sumsOf(document: Document, say: Say): Fact[] {
	const money = (amount: number): string => formatMoney(amount, document.currency);
	const rates = [...new Set(document.lines.map((line) => line.taxRatePct))]
		.filter((rate) => rate > 0)
		.sort((a, b) => b - a);
	const taxAt = (rate: number): number =>
		sum(document.lines.filter((line) => line.taxRatePct === rate).map((line) => line.tax));
	return knownFacts(
		[say("subtotal"), money(document.subtotal)],
		[say("discount"), document.discountTotal > 0 && money(-document.discountTotal)],
		...rates.map((rate): [string, string] => [`${say("tax")} ${writePercent(rate)}`, money(taxAt(rate))]),
		[say("taxTotal"), rates.length !== 1 && money(document.taxTotal)],
	);
}

export function settlementOf(document: Document, say: Say): Fact[] {
	const money = (amount: number): string => formatMoney(amount, document.currency);
	const { payments, cashTendered, change } = document;
	const cash = r2(sum(payments.filter(({ method }) => method === "cash").map(({ amount }) => amount)));
	const rounding = cashTendered === null ? 0 : sum([cashTendered, -(change ?? 0), -cash]);
	return knownFacts(
		[say("exemptTotal"), document.exemptTotal > 0 && money(document.exemptTotal)],
		...payments.map(({ method, amount }): [string, string] => [say(method), money(amount)]),
		[say("rounding"), rounding !== 0 && money(rounding)],
		[say("tendered"), cashTendered !== null && money(cashTendered)],
		[say("change"), change !== null && money(change)],
	);
}
