import { z } from "zod";
import { inquiryLimits } from "../inquiries/limits";
import { inquiryKinds, inquiryStatuses } from "../inquiries/states";
import { languages } from "../locales/language";
import { units } from "../units";
import {
	because,
	blankable,
	byId,
	day,
	email,
	id,
	pageOf,
	pageQuery,
	paragraphs,
	phone,
	positiveQuantity,
	text,
} from "./fields";
import { route } from "./route";
import { holdHours } from "./storefront";

const emailOrPhone = z.union([email, phone]);

/** An email address or a phone number, each in its stored form. */
const contact = z
	.string()
	.trim()
	.min(1)
	.max(inquiryLimits.contact)
	.refine((typed) => !typed.includes("@") || email.safeParse(typed).success, because("invalid_email"))
	.refine((typed) => typed.includes("@") || phone.safeParse(typed).success, because("invalid_contact"))
	.overwrite((typed) => emailOrPhone.safeParse(typed).data ?? typed);

/** The secret of a customer's own link: 128 random bits. */
const token = z.string().regex(/^[0-9a-f]{32}$/);

const wantedLines = z
	.array(z.object({ productId: id, qty: positiveQuantity }))
	.max(inquiryLimits.lines)
	.refine(
		(lines) => new Set(lines.map((line) => line.productId)).size === lines.length,
		because("inquiry_product_twice"),
	);

const requestFields = z.object({
	kind: z.enum(inquiryKinds).default("ask"),
	productId: id.nullish(),
	qty: positiveQuantity.nullish(),
	/** Several products, in place of `productId` and `qty`. */
	lines: wantedLines.optional(),
	name: blankable(text(inquiryLimits.name)).optional(),
	message: blankable(paragraphs(inquiryLimits.message)).optional(),
	language: z.enum(languages).default("es"),
});
export type RequestFields = z.output<typeof requestFields>;

export const linesAsked = ({ productId, qty, lines }: RequestFields): z.output<typeof wantedLines> =>
	productId ? [{ productId, qty: qty ?? 1 }] : (lines ?? []);

const sayingWhatIsWanted = <Schema extends z.ZodType<RequestFields>>(schema: Schema): Schema =>
	schema
		.refine(
			(request) => request.kind === "ask" || linesAsked(request).length > 0,
			because("inquiry_needs_product", { field: "productId" }),
		)
		.refine(
			(request) => request.kind !== "ask" || linesAsked(request).length > 0 || Boolean(request.message),
			because("inquiry_says_nothing", { field: "message" }),
		);

/** A caller that makes its own `token` can send the request again and still get its link. */
const newInquirySchema = sayingWhatIsWanted(requestFields.extend({ contact, token: token.optional() }));
export type NewInquiry = z.input<typeof newInquirySchema>;

export const notedInquirySchema = sayingWhatIsWanted(
	requestFields.extend({
		id: id.optional(),
		source: z.enum(["phone", "counter"]),
		contact: blankable(contact).optional(),
	}),
).refine(
	(note) => note.kind !== "notify" || Boolean(note.contact),
	because("inquiry_needs_contact", { field: "contact" }),
);

const answerText = paragraphs(inquiryLimits.answer);
const remark = blankable(answerText).optional();

export const answerInputSchema = z.discriminatedUnion("kind", [
	z.object({ kind: z.literal("inStock"), text: remark }),
	z.object({ kind: z.literal("arrives"), arrivesOn: day, text: remark }),
	z.object({ kind: z.literal("alternative"), productId: id, text: remark }),
	z.object({ kind: z.literal("notCarried"), text: remark }),
	z.object({ kind: z.literal("words"), text: answerText }),
]);
export type AnswerInput = z.output<typeof answerInputSchema>;

const answerSchema = z.object({
	kind: z.enum(["inStock", "arrives", "alternative", "notCarried", "words"]),
	text: z.string().nullable(),
	arrivesOn: z.string().nullable(),
	alternative: z.object({ productId: z.string(), name: z.string() }).nullable(),
});
export type Answer = z.output<typeof answerSchema>;

const lineSchema = z.object({
	productId: z.string(),
	name: z.string(),
	qty: z.number(),
	unit: z.enum(units),
	unitLabel: z.string().nullable(),
});
export type InquiryLine = z.output<typeof lineSchema>;

/** What a customer's own link shows. It leaves out who asked, since links get forwarded. */
const customerRequestSchema = z.object({
	/** Short enough to say at the counter. It opens nothing. */
	reference: z.string(),
	kind: z.enum(inquiryKinds),
	status: z.enum(inquiryStatuses),
	lines: z.array(lineSchema),
	message: z.string().nullable(),
	answer: answerSchema.nullable(),
	holdUntil: z.string().nullable(),
	createdAt: z.string(),
});
export type CustomerRequest = z.output<typeof customerRequestSchema>;

const inquirySchema = customerRequestSchema.extend({
	id: z.string(),
	/** The first line's product; null for something that the shop does not list. */
	productId: z.string().nullable(),
	qty: z.number().nullable(),
	source: z.enum(["web", "phone", "counter"]),
	/** Null when none was given, and 90 days after the inquiry closed. */
	contact: z.string().nullable(),
	name: z.string().nullable(),
	language: z.enum(languages),
	/** The contact that has this address or phone number. */
	customer: z.object({ id: z.string(), name: z.string() }).nullable(),
	/** There is news for a customer who left a phone number, and nobody has passed it on. */
	mustTell: z.boolean(),
	/** The customer's own link; null while the server has no public address. */
	link: z.string().nullable(),
	handledBy: z.string().nullable(),
	documentId: z.string().nullable(),
	updatedAt: z.string(),
	/** Every action sends back the version that its user saw, and is refused if there is a newer one. */
	version: z.number(),
});
export type Inquiry = z.output<typeof inquirySchema>;

const receiptSchema = z.object({
	id: z.string(),
	productId: z.string().nullable(),
	kind: z.enum(inquiryKinds),
	/** Null when the request repeats one that another caller sent. */
	token: z.string().nullable(),
});
export type InquiryReceipt = z.output<typeof receiptSchema>;

export const inboxViews = ["pending", "held", "waiting", "closed"] as const;
export type InboxView = (typeof inboxViews)[number];

const inboxCountsSchema = z.object({ pending: z.number(), held: z.number(), waiting: z.number() });
export type InboxCounts = z.output<typeof inboxCountsSchema>;

const waitingSchema = z.object({ customers: z.number(), qty: z.number() });
export type Waiting = z.output<typeof waitingSchema>;

const demandSchema = z.object({
	/** Asked for while the shop had too few, most asked first. */
	products: z.array(
		z.object({
			productId: z.string(),
			name: z.string(),
			requests: z.number(),
			qty: z.number(),
			waiting: waitingSchema,
		}),
	),
	searches: z.array(z.object({ term: z.string(), count: z.number(), lastDay: z.string() })),
});
export type Demand = z.output<typeof demandSchema>;

const byToken = z.object({ token: z.string().max(64) });
const seen = z.object({ version: z.number().int() });
const staffAction = { method: "POST", access: "attend", params: byId, reply: inquirySchema } as const;

export const inquiryRoutes = {
	ask: route({
		method: "POST",
		path: "/stock-inquiries",
		summary: "Ask about stock, ask to be told when it arrives, or ask for a hold",
		access: "public",
		body: newInquirySchema,
		reply: receiptSchema,
	}),
	follow: route({
		method: "GET",
		path: "/storefront/requests/:token",
		summary: "A customer's own request: its state and the shop's answer",
		access: "public",
		params: byToken,
		reply: customerRequestSchema,
	}),
	withdraw: route({
		method: "POST",
		path: "/storefront/requests/:token/cancel",
		summary: "The customer cancels a request, which frees any held stock",
		access: "public",
		params: byToken,
		reply: customerRequestSchema,
	}),
	list: route({
		method: "GET",
		path: "/stock-inquiries",
		summary: "Inquiries. The views that need work come oldest first, the rest newest first",
		access: "attend",
		query: pageQuery.extend({
			view: z.enum(inboxViews).optional(),
			productId: id.optional(),
			/** Part of a reference, name, address or phone number. */
			q: text(100, 0).optional(),
		}),
		reply: pageOf(inquirySchema),
	}),
	counts: route({
		method: "GET",
		path: "/stock-inquiries/counts",
		summary: "How many inquiries need staff, are held, and wait for stock",
		access: "attend",
		reply: inboxCountsSchema,
	}),
	demand: route({
		method: "GET",
		path: "/stock-inquiries/demand",
		summary: "Products asked for while out of stock, and searches that found nothing",
		access: "attend",
		query: z.object({ days: z.coerce.number<number>().int().min(1).max(90).default(30) }),
		reply: demandSchema,
	}),
	waiting: route({
		method: "GET",
		path: "/stock-inquiries/waiting/:id",
		summary: "The customers who wait for one product",
		access: "attend",
		params: byId,
		reply: waitingSchema,
	}),
	get: route({ ...staffAction, method: "GET", path: "/stock-inquiries/:id", summary: "One inquiry" }),
	note: route({
		method: "POST",
		path: "/stock-inquiries/noted",
		summary: "Note a request made by phone or at the counter. A hold is confirmed at once",
		access: "attend",
		body: notedInquirySchema,
		reply: inquirySchema,
	}),
	answer: route({
		...staffAction,
		path: "/stock-inquiries/:id/answer",
		summary: "Answer. An arrival date also keeps the customer waiting for the notice",
		body: seen.extend({ answer: answerInputSchema }),
	}),
	hold: route({
		...staffAction,
		path: "/stock-inquiries/:id/hold",
		summary: "Hold the stock, or extend a hold. `lines` replaces what was asked for",
		body: seen.extend({ hours: holdHours.optional(), lines: wantedLines.min(1).optional() }),
	}),
	told: route({
		...staffAction,
		path: "/stock-inquiries/:id/told",
		summary: "Record that the customer was told by WhatsApp or phone",
		body: seen,
	}),
	cancel: route({
		...staffAction,
		path: "/stock-inquiries/:id/cancel",
		summary: "Close an inquiry with no answer, which frees any held stock",
		body: seen,
	}),
};
