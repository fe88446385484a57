import { z } from "zod";
import { importFields } from "../importing/columns";
import { decimalMarks } from "../importing/numbers";
import { MAX_SHEET_MB } from "../importing/sheet";
import type { RefusalCode } from "../refusal";
import { taxRates } from "../units";
import { byId, cabys, flag, id, text } from "./fields";
import { catalogItemSchema } from "./products";
import { route } from "./route";

const field = z.enum(importFields);
const decimalMark = z.enum(decimalMarks);

/** A choice for each field, in a query string: `name:2,price:7`. */
const perField = <Value extends z.ZodType>(value: Value) =>
	z
		.string()
		.max(1000)
		.transform((pairs): unknown =>
			Object.fromEntries(pairs.split(",").flatMap((pair) => (pair ? [pair.split(":")] : []))),
		)
		.pipe(z.partialRecord(field, value));

export const writePerField = (choices: Record<string, string | number>): string =>
	Object.entries(choices)
		.map((pair) => pair.join(":"))
		.join(",");

const importOptionsSchema = z.object({
	dryRun: flag.default(false),
	pricesIncludeTax: flag.optional().describe("By default false, unless the price's heading says `con IVA`"),
	stockIsCount: flag.default(false).describe("The stock column also sets the stock of existing products"),
	sheet: text(100).optional(),
	headingRow: z.coerce.number<number>().int().min(0).optional().describe("From 1; 0 if the sheet has none"),
	columns: perField(z.coerce.number().int().min(0))
		.optional()
		.describe("Replaces the columns found. Positions start at 0: `internalCode:0,name:2`"),
	decimalMarks: perField(decimalMark)
		.optional()
		.describe("How to read values such as 1.250: `price:comma,stock:point`"),
	id: id.optional().describe("Names this run, to follow its progress"),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

const problemSchema = z.object({
	row: z.number(),
	/** The column's heading, or its letter. */
	column: z.string(),
	/** `blocked`: nothing is imported until it is settled. */
	outcome: z.enum(["blocked", "rowSkipped", "cellSkipped", "notice"]),
	code: z.string() as z.ZodType<RefusalCode>,
	message: z.string(),
	details: z.record(z.string(), z.unknown()),
});
export type ImportProblem = z.output<typeof problemSchema>;

/** How the file was understood. Each part can be corrected with the option of the same name. */
const layoutSchema = z.object({
	sheets: z.array(z.string()),
	sheet: z.string(),
	headingRow: z.number(),
	/** The sheet's first rows, to choose the heading row from. */
	topRows: z.array(z.string()),
	headings: z.array(z.object({ letter: z.string(), heading: z.string(), examples: z.array(z.string()) })),
	columns: z.partialRecord(field, z.number()),
	pricesIncludeTax: z.boolean(),
	/** Columns whose values do not show their decimal mark, with how one of them reads under each. */
	ambiguous: z.array(z.object({ field, example: z.string(), comma: z.number(), point: z.number() })),
});
export type ImportLayout = z.output<typeof layoutSchema>;

/** A product as the import leaves it. */
const sampleSchema = catalogItemSchema
	.pick({
		internalCode: true,
		name: true,
		barcode: true,
		cabys: true,
		unit: true,
		unitLabel: true,
		price: true,
		taxRatePct: true,
		stock: true,
	})
	.extend({ row: z.number(), isNew: z.boolean() });
export type ImportSample = z.output<typeof sampleSchema>;

const reportSchema = z.object({
	created: z.number(),
	/** Rows whose code was already in the catalogue. */
	updated: z.number(),
	/** Those of the updated that differed in nothing. */
	unchanged: z.number(),
	skipped: z.number(),
	/** Section titles, totals and repeated headings. */
	notProducts: z.number(),
	/** Products of the file that cannot be sold yet. */
	withoutCabys: z.number(),
	withoutPrice: z.number(),
	/** The first of them, by row. */
	problems: z.array(problemSchema),
	problemCount: z.number(),
	sample: z.array(sampleSchema),
	layout: layoutSchema,
});
export type ImportReport = z.output<typeof reportSchema>;

const progressSchema = z.object({ done: z.number(), total: z.number() });
export type ImportProgress = z.output<typeof progressSchema>;

export const exportFormats = ["xlsx", "csv"] as const;
export type ExportFormat = (typeof exportFormats)[number];

export const MAX_ASSIGNED_AT_ONCE = 5000;

export const importRoutes = {
	run: route({
		method: "POST",
		path: "/products/import",
		summary: "Create and update products from a CSV or XLSX file, or preview that with `dryRun`",
		access: "keepStock",
		query: importOptionsSchema,
		uploadMb: MAX_SHEET_MB,
		reply: reportSchema,
	}),
	progress: route({
		method: "GET",
		path: "/products/import/:id",
		summary: "Rows saved so far by a running import; zeros before it writes and after it ends",
		access: "keepStock",
		params: byId,
		reply: progressSchema,
	}),
	export: route({
		method: "GET",
		path: "/products/export",
		summary: "Every product, as a file that the import reads back",
		access: "keepStock",
		query: z.object({ format: z.enum(exportFormats).default("csv") }),
		reply: "application/octet-stream",
	}),
	assignCabys: route({
		method: "POST",
		path: "/products/cabys",
		summary: "Give many products one CABYS code, and optionally its tax rate",
		access: "keepStock",
		body: z.object({
			productIds: z.array(id).min(1).max(MAX_ASSIGNED_AT_ONCE),
			cabys,
			taxRatePct: z.literal(taxRates).optional(),
		}),
		reply: z.object({ updated: z.number() }),
	}),
};
