import type { SupplierInvoice, SupplierLine } from "../api/supplier-invoices";
import { type Currency, decimal, r3, r5 } from "../money";

type Priced = Pick<SupplierInvoice, "currency" | "exchangeRate">;

/** Notes adjust an invoice whose goods have already come in. */
export const bringsGoods = ({ type, status }: Pick<SupplierInvoice, "type" | "status">): boolean =>
	type === "invoice" && status !== "rejected";

export const isReadyForStock = (line: SupplierLine): boolean =>
	line.match !== null && line.purchaseId === null && line.qty > 0;

/** How many of the product's own units `qty` of the supplier's make. */
export const unitsOf = (qty: number, packSize: number): number => r3(decimal(qty).times(packSize));

/** Some suppliers' software writes a rate of 1 whatever the currency. */
const statedRate = ({ currency, exchangeRate }: Priced): number | null =>
	currency === "CRC" ? 1 : exchangeRate > 1 ? exchangeRate : null;

/** Whether the XML alone cannot bring its amounts into the shop's currency. */
export const needsDayRate = (invoice: Priced, shopCurrency: Currency): boolean =>
	invoice.currency !== shopCurrency && (shopCurrency === "USD" || statedRate(invoice) === null);

/** What one of the product's units cost, in the shop's currency. Null without a rate that it needs. */
export function unitCostOf(
	line: { qty: number; netTotal: number; packSize: number },
	invoice: Priced,
	shop: { currency: Currency; usdToCrc: number | null },
): number | null {
	const units = decimal(line.qty).times(line.packSize);
	if (invoice.currency === shop.currency) return r5(decimal(line.netTotal).div(units));
	const toColones = statedRate(invoice) ?? (invoice.currency === "USD" ? shop.usdToCrc : null);
	const fromColones = shop.currency === "CRC" ? 1 : shop.usdToCrc;
	if (toColones === null || fromColones === null) return null;
	return r5(decimal(line.netTotal).times(toColones).div(units.times(fromColones)));
}
