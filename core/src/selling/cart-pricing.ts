import type { Company } from "../api/company";
import type { Contact, Exemption } from "../api/contacts";
import type { Line, Totals } from "../api/documents";
import type { Rate } from "../api/lookups";
import type { CatalogItem } from "../api/products";
import { formatDay } from "../calendar";
import { type Currency, convertAmount, difference, sum } from "../money";
import { Refusal } from "../refusal";
import { shopDay } from "../time";
import { attempt } from "./attempt";
import { bindingQuoteId, type Cart, type CartLine } from "./cart";
import { type Cut, noCut } from "./cuts";
import { type Basket, listPriceOf, priceBasket, saleObstacle, totalsOf } from "./pricing";
import { isCoveredByQuote, quoteVouchesFor } from "./quoted-terms";
import { exemptionFor } from "./terms";

/** What a till knows when it prices a cart. */
export interface TillFacts {
	company: Company;
	customer: Contact | null;
	rate: Rate | null;
	now: number;
	itemOf: (productId: string) => CatalogItem | undefined;
}

export interface CartRow {
	line: CartLine;
	item: CatalogItem | undefined;
	/** Null when its product or pack is gone. */
	priced: Line | null;
	/** Before tax, in the sale's currency. */
	listPrice: number;
	/** The cut that counts against the cashier's limit. */
	cut: Cut;
	/** Why the line cannot be sold as it is. */
	obstacle: Refusal | null;
}

export interface PricedCart extends Totals {
	rows: CartRow[];
	lines: Line[];
	/** The cart's, or the company's while a rate is missing. */
	currency: Currency;
	/** Whether dollars are involved, and then at what rate. */
	needsRate: boolean;
	usdToCrc: number | null;
	exemption: Exemption | null;
	cuts: Cut[];
}

interface RowTerms extends Omit<Basket, "lines"> {
	currency: Currency;
	type: Cart["type"];
	honoursQuote: boolean;
}

/** Why a product cannot go on a document of this type. A quote can wait for the CABYS code. */
export function itemObstacle(item: CatalogItem, type: Cart["type"]): Refusal | null {
	const code = saleObstacle(type === "quote" ? { ...item, cabys: item.cabys ?? "pending" } : item);
	return code && new Refusal(code, { name: item.name });
}

function priceRow(line: CartLine, item: CatalogItem | undefined, terms: RowTerms): CartRow {
	const unpriced = { line, item, priced: null, listPrice: 0, cut: noCut };
	if (!item) return { ...unpriced, obstacle: new Refusal("unknown_product") };
	const { price } = line;
	const rate = terms.conversion?.usdToCrc;
	// A price typed in the other currency means nothing until there is a rate.
	const known = price && (rate || price.currency === terms.currency);
	const unitPrice = known
		? convertAmount(price.amount, price.currency, terms.currency, rate ?? 1)
		: undefined;
	const basketLine = { ...line, item, unitPrice };
	const basket = attempt(() => priceBasket({ ...terms, lines: [basketLine] }));
	if (basket instanceof Refusal) return { ...unpriced, obstacle: basket };

	const priced = basket.lines[0] as Line;
	const free = priced.unitPrice === 0 ? new Refusal("product_without_price", { name: item.name }) : null;
	return {
		line,
		item,
		priced,
		listPrice: listPriceOf(basketLine, terms.conversion),
		cut: terms.honoursQuote && isCoveredByQuote(priced, line.quoted) ? noCut : (basket.cuts[0] as Cut),
		obstacle: itemObstacle(item, terms.type) ?? free,
	};
}

/** Lines and products are never edited in place, so a change to one line of a thousand prices only that one. */
const lastPriced = new WeakMap<CartLine, { termsKey: string; exemption: Exemption | null; row: CartRow }>();

/** The exemption that the cart asks for, or why it cannot have it. */
export const exemptionOn = (cart: Cart, { customer, now }: TillFacts): Exemption | Refusal | null =>
	cart.useExemption && cart.type !== "ticket"
		? attempt(() => exemptionFor(cart.type, customer, shopDay(now)))
		: null;

export function priceCart(cart: Cart, facts: TillFacts): PricedCart {
	const from = facts.company.currency;
	const needsRate = from === "USD" || cart.currency === "USD";
	const usdToCrc = facts.rate?.usdToCrc ?? cart.typedRate;
	const currency = usdToCrc ? (cart.currency ?? from) : from;
	const asked = exemptionOn(cart, facts);
	const exemption = asked instanceof Refusal ? null : asked;
	const terms = {
		currency,
		type: cart.type,
		discountPct: cart.discountPct,
		honoursQuote:
			bindingQuoteId(cart) !== undefined && !!cart.quote && quoteVouchesFor(cart.quote, cart.customerId),
		conversion: usdToCrc ? { from, to: currency, usdToCrc } : undefined,
	};
	const termsKey = JSON.stringify(terms);

	const rows = cart.lines.map((line) => {
		const item = facts.itemOf(line.productId);
		const last = lastPriced.get(line);
		if (last?.termsKey === termsKey && last.exemption === exemption && last.row.item === item)
			return last.row;
		const row = priceRow(line, item, { ...terms, exemption });
		lastPriced.set(line, { termsKey, exemption, row });
		return row;
	});
	const lines = rows.flatMap((row) => row.priced ?? []);
	return {
		rows,
		lines,
		currency,
		needsRate,
		usdToCrc: needsRate ? usdToCrc : null,
		exemption,
		cuts: rows.map((row) => row.cut),
		...totalsOf(lines),
	};
}

/** Without a key in force, only quotes can be issued. */
export function signingObstacle({ signingKeyExpiresAt }: Company, now: number): Refusal | null {
	if (signingKeyExpiresAt === null) return new Refusal("signing_key_missing");
	const expiry = Date.parse(signingKeyExpiresAt);
	return expiry <= now ? new Refusal("signing_key_expired", { date: formatDay(shopDay(expiry)) }) : null;
}

export interface Shortage {
	code: "negative_stock" | "held_stock";
	/** What is in stock, or what is not held for someone else. */
	available: number;
}

/** The products, by id, that the sale would take below zero or out of another customer's hold. */
export function shortagesOf(cart: Cart, rows: readonly CartRow[]): Map<string, Shortage> {
	const wanted = new Map<CatalogItem, number>();
	for (const { item, priced } of cart.type === "quote" ? [] : rows) {
		if (!item || !priced || item.isService) continue;
		const before = wanted.get(item);
		wanted.set(item, before ? sum([before, priced.baseQty]) : priced.baseQty);
	}
	const shortages = new Map<string, Shortage>();
	for (const [{ id, stock, held }, qty] of wanted) {
		const free = held ? difference(stock, Math.max(0, difference(held, cart.hold?.held[id] ?? 0))) : stock;
		if (qty > stock) shortages.set(id, { code: "negative_stock", available: stock });
		else if (qty > free) shortages.set(id, { code: "held_stock", available: Math.max(0, free) });
	}
	return shortages;
}
