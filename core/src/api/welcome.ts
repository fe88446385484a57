import { z } from "zod";
import { contingencyStages } from "../selling/contingency";
import { units } from "../units";
import { documentStatuses, paymentMethods } from "./documents";
import { route } from "./route";

const salesSchema = z.object({
	/** With tax, in the company's currency, less refunds. */
	total: z.number(),
	/** Tickets and invoices. */
	count: z.number(),
});
export type Sales = z.output<typeof salesSchema>;

const figuresSchema = z.object({
	today: salesSchema,
	/** What came in today. With `onCredit` it adds up to today's total. */
	takings: z.array(z.object({ method: z.enum(paymentMethods), amount: z.number() })),
	onCredit: z.number(),
	cashiers: z.array(
		z.object({ userId: z.string(), name: z.string(), takings: z.number(), count: z.number() }),
	),
	topProducts: z.array(
		z.object({
			productId: z.string(),
			name: z.string(),
			unit: z.enum(units),
			unitLabel: z.string().nullable(),
			qty: z.number(),
			amount: z.number(),
		}),
	),
	/** Seven days, ending today. */
	week: z.array(z.object({ day: z.string(), total: z.number() })),
	month: z.object({ sales: z.number(), purchases: z.number(), expenses: z.number() }),
});
export type Figures = z.output<typeof figuresSchema>;

const unsettledSchema = z.object({
	contingency: z.number(),
	/** The oldest with no verdict: in contingency, or pending, sent or in error for 15 minutes. */
	oldest: z
		.object({
			status: z.enum(documentStatuses),
			createdAt: z.string(),
			dueAt: z.string(),
			stage: z.enum(contingencyStages),
		})
		.nullable(),
	error: z.number(),
	/** Neither reissued nor cancelled. */
	rejected: z.number(),
});
export type Unsettled = z.output<typeof unsettledSchema>;

const supplierInvoicesSchema = z.object({
	count: z.number(),
	/** The few that expire first. */
	soonest: z.array(z.object({ id: z.string(), supplierName: z.string(), daysLeft: z.number() })),
});
export type PendingInvoices = z.output<typeof supplierInvoicesSchema>;

export const welcomeSchema = z.object({
	asOf: z.string(),
	stock: z.object({ products: z.number(), belowMinimum: z.number(), out: z.number() }),
	waitingInquiries: z.number(),
	/** For the owner. */
	figures: figuresSchema.optional(),
	keptSales: z.number().optional(),
	/** For a cashier. */
	ownSales: salesSchema.optional(),
	/** For those who sell. */
	documents: unsettledSchema.optional(),
	/** For those who keep stock. */
	supplierInvoices: supplierInvoicesSchema.optional(),
});
export type Welcome = z.output<typeof welcomeSchema>;

export const welcomeRoute = route({
	method: "GET",
	path: "/welcome",
	summary: "The day's figures and what needs attention. The reply holds only the parts of the caller's role",
	access: "attend",
	reply: welcomeSchema,
});
