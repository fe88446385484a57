import { z } from "zod";
import { blankable, done, id, pageOf, pageQuery, quantity } from "./fields";
import { route } from "./route";
import { byProduct, reason } from "./stock";

const countLineSchema = z.object({
	/** Rises with every entry, so it also tells a line that was counted again. */
	seq: z.number(),
	productId: z.string(),
	name: z.string(),
	internalCode: z.string(),
	counted: z.number(),
	countedAt: z.string(),
	userName: z.string(),
	/** What the ledger says was there at `countedAt`. */
	expected: z.number(),
	/** What applying adds to the stock: `counted` less `expected`, or 0 when superseded. */
	difference: z.number(),
	/** The difference at cost. */
	value: z.number(),
	/** A later count of this product has already been applied. */
	superseded: z.boolean(),
});
export type CountLine = z.output<typeof countLineSchema>;

export const MAX_DIFFERENCES_SHOWN = 500;

const reviewSchema = z.object({
	/** The last `seq` reviewed. */
	through: z.number(),
	lineCount: z.number(),
	differenceCount: z.number(),
	missingValue: z.number(),
	surplusValue: z.number(),
	/** The most valuable first. */
	differences: z.array(countLineSchema),
});
export type CountReview = z.output<typeof reviewSchema>;

const seq = z.int().min(0);

export const countEntrySchema = z.object({
	counted: quantity,
	/** Adds to the line with this `seq`, for a product that is kept in two places. */
	addTo: seq.optional(),
});
export type CountEntry = z.output<typeof countEntrySchema>;

const applySchema = z.object({ id, through: seq, reason: blankable(reason).default(null) });
export type CountApproval = z.output<typeof applySchema>;

/** The shop has one open count, which every device shares. */
export const countRoutes = {
	lines: route({
		method: "GET",
		path: "/count/lines",
		summary: "What has been counted and not yet applied, newest first",
		access: "keepStock",
		query: pageQuery.extend({ productId: id.optional() }),
		reply: pageOf(countLineSchema),
	}),
	enter: route({
		method: "PUT",
		path: "/count/lines/:productId",
		summary: "Note how many are on the shelf now. The stock does not change yet",
		access: "keepStock",
		params: byProduct,
		body: countEntrySchema,
		reply: done,
	}),
	remove: route({
		method: "DELETE",
		path: "/count/lines/:productId",
		summary: "Take a product out of the count",
		access: "keepStock",
		params: byProduct,
		reply: done,
	}),
	review: route({
		method: "GET",
		path: "/count/review",
		summary: "The count's differences and their value",
		access: "keepStock",
		reply: reviewSchema,
	}),
	apply: route({
		method: "POST",
		path: "/count/apply",
		summary: "Correct the stock by the reviewed lines, each once. Lines entered later stay open",
		access: "keepStock",
		body: applySchema,
		reply: done,
	}),
	discard: route({
		method: "POST",
		path: "/count/discard",
		summary: "Drop the reviewed lines and leave the stock as it is",
		access: "keepStock",
		body: z.object({ through: seq }),
		reply: done,
	}),
};
