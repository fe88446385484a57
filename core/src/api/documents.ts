import { z } from "zod";
import { currencies } from "../money";
import { MAX_SEQUENCE } from "../selling/numbering";
import { taxRates, units } from "../units";
import { environments, issuerSchema } from "./company";
import { contactSchema, exemptionSchema } from "./contacts";
import {
	amount,
	byId,
	day,
	done,
	email,
	id,
	instant,
	month,
	pageOf,
	pageQuery,
	percent,
	positiveQuantity,
	text,
} from "./fields";
import { route } from "./route";

export const documentTypes = ["ticket", "invoice", "creditNote", "debitNote", "quote"] as const;
export type DocumentType = (typeof documentTypes)[number];
export type OfficialType = Exclude<DocumentType, "quote">;

/** A quote stays `draft`. */
export const documentStatuses = [
	"draft",
	"pending",
	"sent",
	"accepted",
	"rejected",
	"contingency",
	"error",
] as const;
export type DocumentStatus = (typeof documentStatuses)[number];

export const paymentMethods = ["cash", "card", "transfer", "sinpe"] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

/** Hacienda's limit. */
export const MAX_LINES = 1000;

/** The last number used in a series; 0 for none. */
export const lastNumber = z
	.number()
	.int()
	.min(0)
	.max(MAX_SEQUENCE - 1);

export const lineSchema = z.object({
	productId: z.string(),
	packId: z.string().nullable(),
	internalCode: z.string(),
	description: z.string(),
	cabys: z.string(),
	unit: z.enum(units),
	unitLabel: z.string().nullable(),
	qty: z.number(),
	/** `qty` in the product's own units, which differs for a pack. */
	baseQty: z.number(),
	unitPrice: z.number(),
	/** The line's and the ticket's discounts together. */
	discountPct: z.number(),
	taxRatePct: z.literal(taxRates),
	/** The exemption as a share of the tax, and as points of the rate. */
	exemptPct: z.number(),
	exemptPoints: z.number(),
	gross: z.number(),
	discount: z.number(),
	/** After discount, before tax. */
	lineTotal: z.number(),
	/** What is charged, after the exemption. */
	tax: z.number(),
	exempt: z.number(),
	/** On a credit note: the place of the returned line in the sale, followed by its debit notes' lines. */
	refLine: z.number().optional(),
	damaged: z.boolean().optional(),
});
export type Line = z.output<typeof lineSchema>;

const totalsSchema = z.object({
	subtotal: z.number(),
	discountTotal: z.number(),
	taxTotal: z.number(),
	exemptTotal: z.number(),
	total: z.number(),
});
export type Totals = z.output<typeof totalsSchema>;

const paymentSchema = z.object({ method: z.enum(paymentMethods), amount });
export type Payment = z.output<typeof paymentSchema>;

const paymentMethodOrCredit = z.enum([...paymentMethods, "credit"]);

const customerSchema = contactSchema.pick({
	name: true,
	idType: true,
	idNumber: true,
	email: true,
	phone: true,
	activityCode: true,
});
export type DocumentCustomer = z.output<typeof customerSchema>;

export const documentSchema = totalsSchema.extend({
	id: z.string(),
	type: z.enum(documentTypes),
	env: z.enum(environments),
	/** 20 digits. A quote has its own series, with type code 00. */
	consecutive: z.string(),
	/** 50 characters; null on a quote. */
	key: z.string().nullable(),
	issuer: issuerSchema,
	customerId: z.string().nullable(),
	customer: customerSchema.nullable(),
	/** The exemption as it was applied, without its list of CABYS codes. */
	exemption: exemptionSchema.nullable(),
	userId: z.string(),
	userName: z.string(),
	/** The name of who sent an offline sale, when that was not its seller. */
	sentBy: z.string().optional(),
	/** The name of who approved a discount or refund past the user's limit. */
	approvedBy: z.string().nullable(),
	lines: z.array(lineSchema),
	currency: z.enum(currencies),
	/** Colones to one unit of `currency`: 1 for CRC. */
	exchangeRate: z.number(),
	/** The first payment's method; null on a quote. */
	paymentMethod: paymentMethodOrCredit.nullable(),
	/** The amounts applied, which add up to the total. Empty on credit and on a quote. */
	payments: z.array(paymentSchema),
	creditDays: z.number().nullable(),
	cashTendered: z.number().nullable(),
	change: z.number().nullable(),
	refDocId: z.string().nullable(),
	/** What a note adjusts or a reissue replaces. */
	reference: z
		.object({
			type: z.enum(["ticket", "invoice", "creditNote", "debitNote"]),
			key: z.string(),
			consecutive: z.string(),
			createdAt: z.string(),
			purpose: z.enum(["cancels", "returnsGoods", "addsCharges", "replacesRejected"]),
			reason: z.string(),
			/** On a reissued note, which also cites its sale: the rejected note. */
			replaces: z.object({ key: z.string(), consecutive: z.string(), createdAt: z.string() }).optional(),
		})
		.nullable(),
	status: z.enum(documentStatuses),
	authorityMessage: z.string().nullable(),
	/** What became of a rejected document, or that a quote was sold. */
	resolution: z.enum(["reissued", "cancelled", "converted"]).nullable(),
	/** Sold with no connection: situation 3 in the key. */
	offline: z.boolean(),
	createdAt: z.string(),
	validUntil: z.string().nullable(),
});
export type Document = z.output<typeof documentSchema>;

const documentSummarySchema = documentSchema
	.omit({ issuer: true, customer: true, exemption: true, lines: true, payments: true, reference: true })
	.extend({ customerName: z.string().nullable() });
export type DocumentSummary = z.output<typeof documentSummarySchema>;

const lineRequestSchema = z.object({
	productId: id,
	packId: id.nullish(),
	qty: positiveQuantity,
	discountPct: percent.optional(),
	/** Before tax, in the document's currency. Below the list price it counts as a discount. */
	unitPrice: amount.optional(),
	description: text(1000, 0).optional(),
	/** Credit note: which line is returned. Left out, the product's lines are taken in order. */
	refLine: z.number().int().min(0).optional(),
	/** Credit note: the goods do not go back into stock. */
	damaged: z.boolean().optional(),
});
export type LineRequest = z.output<typeof lineRequestSchema>;

export const documentRequestSchema = z.object({
	/** Chosen by the device. Sending it again returns the first result. */
	id,
	type: z.enum(documentTypes),
	lines: z.array(lineRequestSchema).min(1).max(MAX_LINES),
	discountPct: percent.optional(),
	customerId: id.nullish(),
	useExemption: z.boolean().optional(),
	currency: z.enum(currencies).optional(),
	/** The rate that the till showed or the cashier typed. Online it counts only when the server has none. */
	usdToCrc: amount.min(1).max(100_000).optional(),
	paymentMethod: paymentMethodOrCredit.optional(),
	payments: z.array(paymentSchema).min(1).max(4).optional(),
	creditDays: z.number().int().min(1).max(365).optional(),
	cashTendered: amount.optional(),
	/** The total that the till showed. If the server's differs, an online sale is refused. */
	shownTotal: amount.optional(),
	/** On a note, the sale that it adjusts. On a sale, the quote that it converts, whose prices and customer are the defaults. */
	refDocId: id.nullish(),
	reason: text(180, 3).optional(),
	validUntil: day.optional(),
	/** The customer's hold that this sale collects. */
	holdId: id.optional(),
	offline: z.boolean().optional(),
	soldAt: instant.optional(),
	/** With `offline`: the cashier, the environment and the catalogue version of the device at the time of sale. */
	soldBy: id.optional(),
	env: z.enum(environments).optional(),
	catalogVersion: z.number().int().min(0).optional(),
});
export type DocumentRequest = z.output<typeof documentRequestSchema>;

const warningSchema = z.object({
	code: z.enum(["negative_stock", "held_stock", "stale_rate"]),
	message: z.string(),
	productId: z.string().optional(),
});
export type DocumentWarning = z.output<typeof warningSchema>;

const issuedDocumentSchema = documentSchema.extend({ warnings: z.array(warningSchema) });
export type IssuedDocument = z.output<typeof issuedDocumentSchema>;

const returnableLineSchema = z.object({
	line: lineSchema,
	/** What earlier credit notes took of it. */
	returned: lineSchema.pick({
		qty: true,
		baseQty: true,
		gross: true,
		discount: true,
		tax: true,
		exempt: true,
	}),
});
export type ReturnableLine = z.output<typeof returnableLineSchema>;

const adjustmentsSchema = z.object({
	/** The notes on this document, and any document that replaced or converted it. */
	related: z.array(documentSummarySchema),
	/** The sale's lines, then its debit notes'. A credit note's `refLine` is a place in this list. */
	returnable: z.array(returnableLineSchema),
	refunded: z.number(),
	refundable: z.number(),
});
export type Adjustments = z.output<typeof adjustmentsSchema>;

export const documentRoutes = {
	issue: route({
		method: "POST",
		path: "/documents",
		summary: "Issue a ticket, invoice, note or quote",
		access: "sell",
		body: documentRequestSchema,
		reply: issuedDocumentSchema,
	}),
	list: route({
		method: "GET",
		path: "/documents",
		summary: "Documents, newest first. `q` matches the customer or the number",
		access: "sell",
		query: pageQuery.extend({
			type: z.enum(documentTypes).optional(),
			status: z.enum(documentStatuses).optional(),
			from: day.optional(),
			to: day.optional(),
			customerId: id.optional(),
			q: text(100, 0).optional(),
		}),
		reply: pageOf(documentSummarySchema),
	}),
	get: route({
		method: "GET",
		path: "/documents/:id",
		summary: "One document",
		access: "sell",
		params: byId,
		reply: documentSchema,
	}),
	xml: route({
		method: "GET",
		path: "/documents/:id/xml",
		summary: "The signed XML",
		access: "sell",
		params: byId,
		reply: "application/xml",
	}),
	pdf: route({
		method: "GET",
		path: "/documents/:id/pdf",
		summary: "The document as a PDF",
		access: "sell",
		params: byId,
		reply: "application/pdf",
	}),
	resend: route({
		method: "POST",
		path: "/documents/:id/resend",
		summary: "Try Hacienda again now",
		access: "sell",
		params: byId,
		reply: documentSchema,
	}),
	giveUp: route({
		method: "POST",
		path: "/documents/:id/give-up",
		summary: "Mark a document in error as rejected, if Hacienda says that it does not hold it",
		access: "manage",
		params: byId,
		reply: documentSchema,
	}),
	email: route({
		method: "POST",
		path: "/documents/:id/email",
		summary: "Mail the PDF, the signed XML and Hacienda's reply. The same `requestId` is mailed once",
		access: "sell",
		params: byId,
		body: z.object({ to: email, requestId: id.optional() }),
		reply: done,
	}),
	adjustments: route({
		method: "GET",
		path: "/documents/:id/adjustments",
		summary: "A document's notes, and what can still be returned",
		access: "sell",
		params: byId,
		reply: adjustmentsSchema,
	}),
	reissue: route({
		method: "POST",
		path: "/documents/:id/reissue",
		summary:
			"Replace a rejected document, with today's company, customer and CABYS data. Nothing moves again",
		access: "sell",
		params: byId,
		body: z.object({
			id,
			type: z.enum(["ticket", "invoice"]).optional(),
			customerId: id.nullish(),
			/** Owner only, after Hacienda found the number taken: moves that series forward to this one. */
			lastNumber: lastNumber.nullish(),
		}),
		reply: documentSchema,
	}),
	cancel: route({
		method: "POST",
		path: "/documents/:id/cancel",
		summary: "Reverse a rejected document's goods and money. For a sale, the refund limit applies",
		access: "sell",
		params: byId,
		reply: documentSchema,
	}),
	exportMonth: route({
		method: "GET",
		path: "/documents/export",
		summary: "A month for the accountant: a ZIP with a CSV, the signed XML files and Hacienda's replies",
		access: "manage",
		query: z.object({ month }),
		reply: "application/zip",
	}),
};
