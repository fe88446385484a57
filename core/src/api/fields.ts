import { z } from "zod";
import { decimal, MAX_AMOUNT, MAX_QUANTITY, r5 } from "../money";
import type { RefusalCode, RefusalDetails } from "../refusal";
import { cleanLine, cleanParagraphs } from "../text";
import { shopDay } from "../time";

/** The second argument of `.refine()`: which refusal words the failed rule, and for which field. */
export const because = (
	code: RefusalCode,
	{ field, ...facts }: RefusalDetails = {},
): { params: RefusalDetails; path?: string[] } => ({
	params: { code, ...facts },
	...(field && { path: [field] }),
});

export const text = (max: number, min = 1): z.ZodString => z.string().overwrite(cleanLine).min(min).max(max);

export const paragraphs = (max: number, min = 1): z.ZodString =>
	z.string().overwrite(cleanParagraphs).min(min).max(max);

/** A field that can be cleared: null and an empty form field both give null. */
export const blankable = <Schema extends z.ZodType>(schema: Schema) =>
	z.preprocess(
		(value: z.input<Schema> | null) => (typeof value === "string" && value.trim() === "" ? null : value),
		schema.nullable(),
	);

const withDecimals = (schema: z.ZodNumber, max: number): z.ZodNumber =>
	schema.refine((value) => decimal(value).round(max).eq(value), because("too_many_decimals", { max }));

export const id = z.guid().toLowerCase();
export const amount = z.number().min(0).max(MAX_AMOUNT).overwrite(r5);
export const signedQuantity = withDecimals(z.number().min(-MAX_QUANTITY).max(MAX_QUANTITY), 3);
export const quantity = withDecimals(z.number().min(0).max(MAX_QUANTITY), 3);
export const positiveQuantity = withDecimals(z.number().positive().max(MAX_QUANTITY), 3);
export const percent = z.number().min(0).max(100);
export const instant = z.iso.datetime({ offset: true });

/** A timestamp is taken as its day in Costa Rica. */
export const day = z
	.string()
	.overwrite((value) =>
		instant.safeParse(value).success ? shopDay(value) : value.replace(/T\d\d:[\d:.]+$/, ""),
	)
	.check(z.iso.date());
export const month = z
	.string()
	.refine((value) => /^2\d{3}-(0[1-9]|1[0-2])$/.test(value), because("invalid_date"));

export const email = z
	.string()
	.trim()
	.toLowerCase()
	.min(1)
	.max(160)
	.refine((value) => value.length > 160 || z.regexes.email.test(value), because("invalid_email"));

/** Stored as 8 digits for Costa Rica, or `+` and digits for another country. */
export const phone = z
	.string()
	.overwrite((value) => value.replace(/[\s().-]/g, "").replace(/^(\+|00)?506(?=\d{8}$)/, ""))
	.min(1)
	.refine((value) => /^([1-9]\d{7}|\+(?!506)[1-9]\d{7,14})$/.test(value), because("invalid_phone"));

export const cabys = z
	.string()
	.trim()
	.refine((value) => /^\d{13}$/.test(value), because("invalid_cabys"));

export const activityCode = z
	.string()
	.trim()
	.refine((value) => /^\d{4}[.\d]\d$/.test(value), because("invalid_activity_code"));

export const idTypes = ["physical", "legal", "DIMEX", "NITE"] as const;
export type IdType = (typeof idTypes)[number];
export const idType = z.enum(idTypes);

/** Without hyphens or the leading zero that people add to a personal ID. */
export const idNumber = z
	.string()
	.overwrite((value) =>
		cleanLine(value)
			.toUpperCase()
			.replace(/[\s.-]/g, "")
			.replace(/^0(?=\d{9}$)/, ""),
	)
	.min(1)
	.max(20);

const idPatterns: Record<IdType, RegExp> = {
	physical: /^[1-9]\d{8}$/,
	legal: /^[0-9A-Z]{10}$/,
	DIMEX: /^[1-9]\d{10,11}$/,
	NITE: /^\d{10}$/,
};

export const idFitsType = (type: IdType, number: string): boolean => idPatterns[type].test(number);

/** A yes or no in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

export const byId = z.object({ id });

export const MAX_PAGE_SIZE = 200;

export const pageQuery = z.object({
	limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(50),
	cursor: text(400).optional(),
});

export interface Page<Item> {
	items: Item[];
	nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
	z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const done = z.object({ ok: z.boolean() });
