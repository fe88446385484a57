import { z } from "zod";
import { because, byId, done, id, pageOf, paragraphs, text } from "./fields";
import { route } from "./route";

export const papers = ["58mm", "80mm", "A4"] as const;
export type Paper = (typeof papers)[number];
export type RollPaper = Exclude<Paper, "A4">;

export const MAX_TEMPLATES = 50;
const MAX_TEMPLATE_LINES = 12;

const templateText = paragraphs(600, 0).refine(
	(value) => value.split("\n").length <= MAX_TEMPLATE_LINES,
	because("too_many_text_lines", { max: MAX_TEMPLATE_LINES }),
);

export const templateInputSchema = z.object({
	name: text(60),
	paper: z.enum(papers),
	header: templateText,
	footer: templateText,
	showLogo: z.boolean(),
	/** There is always one default: making a template the default is the only way to unmake another. */
	isDefault: z.boolean(),
});

export const templateSchema = z.object({
	id: z.string(),
	name: z.string(),
	paper: z.enum(papers),
	header: z.string(),
	footer: z.string(),
	showLogo: z.boolean(),
	isDefault: z.boolean(),
});
export type PrintTemplate = z.output<typeof templateSchema>;

const rasterSchema = z.object({
	/** In dots, a multiple of 8. */
	width: z.number(),
	height: z.number(),
	/** Base64 of the rows from the top: one bit a dot, the leftmost in the highest bit, 1 for black. */
	bits: z.string(),
});
export type Raster = z.output<typeof rasterSchema>;

export const printLogoSchema = z.object({
	raster: rasterSchema,
	/** The logo in colour on white, small enough to put in a page. */
	dataUrl: z.string(),
});
export type PrintLogo = z.output<typeof printLogoSchema>;

export const templateRoutes = {
	list: route({
		method: "GET",
		path: "/print-templates",
		summary: "Every print template",
		access: "attend",
		reply: pageOf(templateSchema),
	}),
	save: route({
		method: "PUT",
		path: "/print-templates/:id",
		summary: "Add a template under an id of the caller's choice, or change it",
		access: "manage",
		params: byId,
		body: templateInputSchema,
		reply: templateSchema,
	}),
	remove: route({
		method: "DELETE",
		path: "/print-templates/:id",
		summary: "Delete a template other than the default",
		access: "manage",
		params: byId,
		reply: done,
	}),
	logo: route({
		method: "GET",
		path: "/print-logo",
		summary: "The logo made ready for printers. Null when there is none or it cannot be read",
		access: "attend",
		reply: z.object({ logo: printLogoSchema.nullable() }),
	}),
};

const byDocument = z.object({ documentId: id });

/** What the QR on a slip leads to. The document's id is the secret. */
export const receiptLinkRoutes = {
	page: route({
		method: "GET",
		path: "/r/:documentId",
		summary: "The customer's page for a document, or a page that says it is not there yet",
		access: "public",
		params: z.object({ documentId: z.string().toLowerCase() }),
		reply: "text/html",
	}),
	pdf: route({
		method: "GET",
		path: "/r/:documentId/pdf",
		summary: "The customer's PDF",
		access: "public",
		params: byDocument,
		reply: "application/pdf",
	}),
	xml: route({
		method: "GET",
		path: "/r/:documentId/xml",
		summary: "The customer's signed XML",
		access: "public",
		params: byDocument,
		reply: "application/xml",
	}),
	authorityReply: route({
		method: "GET",
		path: "/r/:documentId/respuesta",
		summary: "Hacienda's reply, for the customer",
		access: "public",
		params: byDocument,
		reply: "application/xml",
	}),
};
