import { z } from "zod";
import type { Document } from "../api/documents";
import type { Inquiry } from "../api/inquiries";
import { linesToServe } from "../inquiries/lines-to-serve";
import { currencies, MAX_QUANTITY, sum } from "../money";
import type { Day } from "../time";
import { sequenceOf } from "./numbering";
import type { SellableItem } from "./pricing";

export const cartTypes = ["ticket", "invoice", "quote"] as const;

const cartLineSchema = z.object({
	key: z.number(),
	productId: z.string(),
	/** Names the line if its product is deleted. */
	name: z.string(),
	packId: z.string().nullable(),
	qty: z.number(),
	discountPct: z.number().optional(),
	/** Typed or quoted, before tax. Left out, the line follows the price list. */
	price: z.object({ amount: z.number(), currency: z.enum(currencies) }).optional(),
	description: z.string().optional(),
	quoted: z.object({ qty: z.number(), unitPrice: z.number(), discountPct: z.number() }).optional(),
});
export type CartLine = z.output<typeof cartLineSchema>;

/** A sale or quote being built. It holds only what the cashier chose, so it is priced afresh each time. */
export const cartSchema = z.object({
	/** The document's id. An approval is tied to it. */
	id: z.string(),
	type: z.enum(cartTypes),
	/** The one added last is at the end. */
	lines: z.array(cartLineSchema),
	discountPct: z.number(),
	customerId: z.string().nullable(),
	useExemption: z.boolean(),
	/** Null for the company's own. */
	currency: z.enum(currencies).nullable(),
	typedRate: z.number().nullable(),
	quote: z
		.object({
			id: z.string(),
			number: z.number(),
			expired: z.boolean(),
			sold: z.boolean(),
			customerId: z.string().nullable(),
		})
		.nullable(),
	/** The inquiry that this sale serves, and what is held for it by product. */
	hold: z
		.object({ id: z.string(), reference: z.string(), held: z.record(z.string(), z.number()) })
		.nullable(),
	approval: z
		.object({ upTo: z.number(), givenAway: z.number(), approvedBy: z.string(), userId: z.string() })
		.nullable(),
});
export type Cart = z.output<typeof cartSchema>;

export const emptyCart = (id: string): Cart => ({
	id,
	type: "ticket",
	lines: [],
	discountPct: 0,
	customerId: null,
	useExemption: false,
	currency: null,
	typedRate: null,
	quote: null,
	hold: null,
	approval: null,
});

/** One more of a product, on a line that goes last. A line with its own price or words is never added to. */
export function withOneMore(cart: Cart, item: SellableItem, packId: string | null): Cart {
	const isPlain = (line: CartLine): boolean => !line.price && !line.description && !item.openPrice;
	const same = cart.lines.find(
		(line) => line.productId === item.id && line.packId === packId && isPlain(line),
	);
	const key = Math.max(0, ...cart.lines.map((line) => line.key)) + 1;
	const added: CartLine = same
		? { ...same, qty: Math.min(MAX_QUANTITY, sum([same.qty, 1])) }
		: { key, productId: item.id, name: item.name, packId, qty: 1 };
	return { ...cart, lines: [...cart.lines.filter((line) => line !== same), added] };
}

export const withLine = (cart: Cart, key: number, changes: Partial<CartLine>): Cart => ({
	...cart,
	lines: cart.lines.map((line) => (line.key === key ? { ...line, ...changes } : line)),
});

/** A price or description was for the other pack, so the line drops them. */
export const withPack = (cart: Cart, key: number, packId: string | null): Cart =>
	withLine(cart, key, { packId, price: undefined, description: undefined, quoted: undefined });

/** The whole sale's discount goes with its last line, so that it cannot reach the next customer. */
export function withoutLine(cart: Cart, key: number): Cart {
	const lines = cart.lines.filter((line) => line.key !== key);
	return lines.length > 0 ? { ...cart, lines } : { ...cart, lines, discountPct: 0, quote: null, hold: null };
}

type ItemOf = (productId: string) => SellableItem | undefined;

/** Lets go of a quote's prices and discounts. An open price has no list to go back to. */
export const atTodaysPrices = (cart: Cart, itemOf: ItemOf): Cart => ({
	...cart,
	quote: cart.quote?.expired ? cart.quote : null,
	lines: cart.lines.map(({ quoted, ...line }) =>
		quoted
			? { ...line, discountPct: undefined, price: itemOf(line.productId)?.openPrice ? line.price : undefined }
			: line,
	),
});

export function cartFromQuote(id: string, quote: Document, today: Day, itemOf: ItemOf): Cart {
	const expired = quote.validUntil !== null && quote.validUntil < today;
	const cart: Cart = {
		...emptyCart(id),
		type: quote.customer?.idNumber ? "invoice" : "ticket",
		customerId: quote.customerId,
		useExemption: quote.exemption !== null,
		currency: quote.currency,
		quote: {
			id: quote.id,
			number: sequenceOf(quote.consecutive),
			expired,
			sold: quote.resolution !== null,
			customerId: quote.customerId,
		},
		lines: quote.lines.map(({ productId, packId, description, qty, unitPrice, discountPct }, key) => ({
			key,
			productId,
			name: description,
			packId,
			qty,
			discountPct,
			description,
			price: { amount: unitPrice, currency: quote.currency },
			quoted: { qty, unitPrice, discountPct },
		})),
	};
	return expired ? atTodaysPrices(cart, itemOf) : cart;
}

export function cartFromInquiry(id: string, inquiry: Inquiry): Cart {
	const heldLines = inquiry.status === "held" ? inquiry.lines : [];
	return {
		...emptyCart(id),
		customerId: inquiry.customer?.id ?? null,
		hold: {
			id: inquiry.id,
			reference: inquiry.reference,
			held: Object.fromEntries(heldLines.map((line) => [line.productId, line.qty])),
		},
		lines: linesToServe(inquiry).map(({ productId, name, qty }, key) => ({
			key,
			productId,
			name,
			packId: null,
			qty,
		})),
	};
}

/** The quote whose prices hold for this cart. */
export const bindingQuoteId = ({ quote, type }: Cart): string | undefined =>
	quote && !quote.expired && type !== "quote" ? quote.id : undefined;
