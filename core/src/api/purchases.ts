import { z } from "zod";
import { units } from "../units";
import { amount, blankable, byId, day, id, month, pageOf, pageQuery, positiveQuantity, text } from "./fields";
import { route } from "./route";
import { reason } from "./stock";

export const MAX_PURCHASE_LINES = 1000;

export const newPurchaseSchema = z.object({
	id,
	supplierId: id,
	/** Today when left out. */
	date: day.optional(),
	/** The number on the supplier's invoice or delivery note. */
	reference: blankable(text(60)).optional(),
	/** In the product's own unit, at a cost before tax in the company's currency. */
	lines: z
		.array(z.object({ productId: id, qty: positiveQuantity, unitCost: amount }))
		.min(1)
		.max(MAX_PURCHASE_LINES),
});
export type NewPurchase = z.output<typeof newPurchaseSchema>;

const purchaseSummarySchema = z.object({
	id: z.string(),
	supplierId: z.string(),
	supplierName: z.string(),
	date: z.string(),
	reference: z.string().nullable(),
	lineCount: z.number(),
	/** Before tax. */
	total: z.number(),
	userName: z.string(),
	createdAt: z.string(),
	reversal: z.object({ at: z.string(), userName: z.string(), reason: z.string() }).nullable(),
});
export type PurchaseSummary = z.output<typeof purchaseSummarySchema>;

const purchaseSchema = purchaseSummarySchema.extend({
	lines: z.array(
		z.object({
			productId: z.string(),
			name: z.string(),
			internalCode: z.string(),
			unit: z.enum(units),
			unitLabel: z.string().nullable(),
			qty: z.number(),
			unitCost: z.number(),
			lineTotal: z.number(),
			/** The product was counted after this purchase was recorded. */
			countedSince: z.boolean(),
		}),
	),
});
export type Purchase = z.output<typeof purchaseSchema>;

export const reversalSchema = z.object({
	reason,
	/** Leaves alone the stock of the products that were counted since the purchase. */
	keepCounted: z.boolean().optional(),
});
export type Reversal = z.output<typeof reversalSchema>;

export const purchaseRoutes = {
	list: route({
		method: "GET",
		path: "/purchases",
		summary: "Purchases, the latest date first",
		access: "keepStock",
		query: pageQuery.extend({ supplierId: id.optional() }),
		reply: pageOf(purchaseSummarySchema),
	}),
	total: route({
		method: "GET",
		path: "/purchases/total",
		summary: "A month's purchases before tax, without the reversed ones",
		access: "keepStock",
		query: z.object({ month }),
		reply: z.object({ total: z.number() }),
	}),
	get: route({
		method: "GET",
		path: "/purchases/:id",
		summary: "One purchase with its lines",
		access: "keepStock",
		params: byId,
		reply: purchaseSchema,
	}),
	create: route({
		method: "POST",
		path: "/purchases",
		summary:
			"Take goods into stock and update their cost. Sending the same `id` again returns the first result",
		access: "keepStock",
		body: newPurchaseSchema,
		reply: purchaseSchema,
	}),
	reverse: route({
		method: "POST",
		path: "/purchases/:id/reverse",
		summary: "Undo a mistaken purchase, once: its goods leave the stock and its cost leaves the average",
		access: "keepStock",
		params: byId,
		body: reversalSchema,
		reply: purchaseSchema,
	}),
};
