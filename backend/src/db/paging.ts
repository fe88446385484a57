import type { Page } from "@pos/core/api/fields";
import { Refusal } from "@pos/core/refusal";
import { z } from "zod";

/** Reads a cursor that `toPage` made: the sort key of the last row seen. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
	if (cursor === undefined) return undefined;
	try {
		return key.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
	} catch {
		throw new Refusal("invalid_cursor");
	}
}

export const writeCursor = (key: unknown): string => Buffer.from(JSON.stringify(key)).toString("base64url");

export const numberKey = z.int().min(0);
export const textKey = z.string().refine((text) => !text.includes("\0"));

/** Takes `limit + 1` rows: the extra one only shows that there is another page. */
export function toPage<Row, Item>(
	rows: Row[],
	limit: number,
	keyOf: (row: Row) => unknown,
	toItem: (row: Row) => Item,
): Page<Item> {
	const last = rows.length > limit ? rows[limit - 1] : undefined;
	return {
		items: rows.slice(0, limit).map(toItem),
		nextCursor: last === undefined ? null : writeCursor(keyOf(last)),
	};
}
