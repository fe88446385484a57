import { z } from "zod";
import { units } from "../units";
import { documentStatuses } from "./documents";
import {
	because,
	blankable,
	byId,
	day,
	id,
	pageOf,
	pageQuery,
	positiveQuantity,
	quantity,
	text,
} from "./fields";
import { MAX_PURCHASE_LINES } from "./purchases";
import { route } from "./route";

export const MAX_SUPPLIER_XML_MB = 10;

const supplierAnswers = ["accepted", "partial", "rejected"] as const;
export type SupplierAnswer = (typeof supplierAnswers)[number];

const status = z.enum(["pending", ...supplierAnswers, "expired"]);
const delivery = z.enum(documentStatuses).exclude(["draft"]);
export type AnswerDelivery = z.output<typeof delivery>;

const summarySchema = z.object({
	id: z.string(),
	type: z.enum(["invoice", "creditNote", "debitNote"]),
	key: z.string(),
	consecutive: z.string(),
	supplierId: z.string(),
	/** As the XML states it. */
	supplierName: z.string(),
	supplierIdNumber: z.string(),
	xmlFileId: z.string(),
	issuedAt: z.string(),
	receivedAt: z.string(),
	/** Any ISO 4217 code. The totals are in it. */
	currency: z.string(),
	exchangeRate: z.number(),
	total: z.number(),
	taxTotal: z.number(),
	status,
	/** Only while pending. 0 on the last day. */
	daysLeft: z.number().nullable(),
	responseAt: z.string().nullable(),
	/** The latest receiver message. One that Hacienda rejected leaves the invoice unanswered. */
	response: z
		.object({
			answer: z.enum(supplierAnswers),
			reason: z.string().nullable(),
			consecutive: z.string(),
			delivery,
			authorityMessage: z.string().nullable(),
		})
		.nullable(),
});
export type SupplierInvoiceSummary = z.output<typeof summarySchema>;

const lineSchema = z.object({
	/** Its place in the XML, from 1. */
	number: z.number(),
	code: z.string().nullable(),
	description: z.string(),
	qty: z.number(),
	unit: z.string(),
	/** After discounts and without VAT, in the invoice's currency. */
	netTotal: z.number(),
	match: z
		.object({
			productId: z.string(),
			name: z.string(),
			internalCode: z.string(),
			unit: z.enum(units),
			unitLabel: z.string().nullable(),
			/** How many of the product's units are in one of the supplier's. */
			packSize: z.number(),
		})
		.nullable(),
	/** The purchase that took it into stock, unless that was reversed. */
	purchaseId: z.string().nullable(),
});
export type SupplierLine = z.output<typeof lineSchema>;

const invoiceSchema = summarySchema.extend({
	lines: z.array(lineSchema),
	/** A purchase that was typed in by hand and stands for this invoice. */
	linkedPurchaseId: z.string().nullable(),
});
export type SupplierInvoice = z.output<typeof invoiceSchema>;

export const responseSchema = z
	.object({
		answer: z.enum(supplierAnswers),
		/** Hacienda requires one unless all is accepted. Left out, a plain one is sent; a form's blank is refused. */
		reason: blankable(text(160, 5)).optional(),
		/** Takes the matched lines into stock. Ignored for a rejection and for a note. */
		addToStock: z.boolean().optional(),
	})
	.refine(
		({ answer, reason }) => answer === "accepted" || reason !== null,
		because("answer_needs_reason", { field: "reason" }),
	);
export type SupplierResponse = z.output<typeof responseSchema>;

export const arrivalSchema = z.object({ receivedOn: day });

const lineNumber = z.coerce.number<number>().int().min(1).max(MAX_PURCHASE_LINES);

export const lineMatchSchema = z.object({
	/** Null for a line that is not stock, such as freight. */
	productId: id.nullable(),
	packSize: positiveQuantity.default(1),
});
export type LineMatch = z.output<typeof lineMatchSchema>;

export const intakeSchema = z.object({
	/** What arrived, in the supplier's units. Left out, it is every matched line in full. */
	lines: z
		.array(z.object({ number: lineNumber, qty: quantity }))
		.max(MAX_PURCHASE_LINES)
		.optional(),
});
export type Intake = z.output<typeof intakeSchema>;

const onInvoice = { access: "keepStock", params: byId, reply: invoiceSchema } as const;

export const supplierInvoiceRoutes = {
	upload: route({
		method: "POST",
		path: "/supplier-invoices",
		summary: "Take in a supplier's invoice or note, as XML of version 4.3 or 4.4. A known key is a 409",
		access: "keepStock",
		uploadMb: MAX_SUPPLIER_XML_MB,
		reply: invoiceSchema,
	}),
	list: route({
		method: "GET",
		path: "/supplier-invoices",
		summary: "Supplier invoices, the latest received first. Pending ones alone come most urgent first",
		access: "keepStock",
		query: pageQuery.extend({ status: status.optional(), supplierId: id.optional() }),
		reply: pageOf(summarySchema),
	}),
	get: route({
		...onInvoice,
		method: "GET",
		path: "/supplier-invoices/:id",
		summary: "One supplier invoice, with the product that each line matches",
	}),
	xml: route({
		...onInvoice,
		method: "GET",
		path: "/supplier-invoices/:id/xml",
		summary: "The file as it was uploaded",
		reply: "application/xml",
	}),
	setArrival: route({
		...onInvoice,
		method: "PATCH",
		path: "/supplier-invoices/:id",
		summary: "Set the day on which an unanswered invoice really arrived. Its 8 days count from then",
		body: arrivalSchema,
	}),
	respond: route({
		...onInvoice,
		method: "POST",
		path: "/supplier-invoices/:id/respond",
		summary: "Sign a receiver message and queue it for Hacienda. The same answer again changes nothing",
		body: responseSchema,
	}),
	responseXml: route({
		...onInvoice,
		method: "GET",
		path: "/supplier-invoices/:id/response-xml",
		summary: "The latest signed receiver message",
		reply: "application/xml",
	}),
	resend: route({
		...onInvoice,
		method: "POST",
		path: "/supplier-invoices/:id/resend",
		summary: "Try now to deliver a receiver message that is still waiting",
	}),
	match: route({
		...onInvoice,
		method: "PUT",
		path: "/supplier-invoices/:id/lines/:number",
		summary: "Say which product a line is. It is remembered for that supplier",
		params: byId.extend({ number: lineNumber }),
		body: lineMatchSchema,
	}),
	addToStock: route({
		...onInvoice,
		method: "POST",
		path: "/supplier-invoices/:id/stock",
		summary: "Record a purchase of the matched lines. A line goes into stock once",
		body: intakeSchema,
	}),
	link: route({
		...onInvoice,
		method: "PUT",
		path: "/supplier-invoices/:id/purchase",
		summary: "Let a purchase that was typed in stand for the lines not yet in stock. Null undoes it",
		body: z.object({ purchaseId: id.nullable() }),
	}),
};
