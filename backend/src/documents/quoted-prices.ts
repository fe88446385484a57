import type { Document, Line } from "@pos/core/api/documents";
import { formatDay } from "@pos/core/calendar";
import { Refusal } from "@pos/core/refusal";
import { type BasketLine, itemKey } from "@pos/core/selling/pricing";
import { shopDay } from "@pos/core/time";
import type { Db } from "../db/database";
import type { Order } from "./draft";
import { findDocument } from "./store";

export async function loadValidQuote(
	db: Db,
	id: string,
	{ request, company, soldAt }: Order,
): Promise<Document> {
	const field = "refDocId";
	const quote = await findDocument(db, id);
	if (quote?.type !== "quote") throw new Refusal("not_a_quote", { field });
	if (quote.env !== company.env) throw new Refusal("other_environment", { field });
	if (quote.validUntil && quote.validUntil < shopDay(soldAt)) {
		throw new Refusal("quote_expired", { field, day: formatDay(quote.validUntil) });
	}
	if (request.currency && request.currency !== quote.currency) {
		throw new Refusal("quote_other_currency", { field: "currency", currency: quote.currency });
	}
	return quote;
}

/** Gives each line the terms of a line on the quote, unless it names its own. One at the same price goes first. */
export function withQuotedTerms(lines: BasketLine[], quote: Document): { line: BasketLine; quoted?: Line }[] {
	// Each quoted line waits in two stacks, with the earliest on top.
	const stacks = new Map<string, Line[]>();
	for (const line of [...quote.lines].reverse()) {
		const item = itemKey(line.productId, line.packId);
		for (const key of [item, `${item} ${line.unitPrice}`]) {
			if (!stacks.get(key)?.push(line)) stacks.set(key, [line]);
		}
	}
	const unused = new Set(quote.lines);
	function takeFrom(key: string): Line | undefined {
		let line = stacks.get(key)?.pop();
		while (line && !unused.delete(line)) line = stacks.get(key)?.pop();
		return line;
	}
	return lines.map((line) => {
		const item = itemKey(line.item.id, line.packId);
		const quoted = takeFrom(`${item} ${line.unitPrice}`) ?? takeFrom(item);
		if (!quoted) return { line };
		const {
			unitPrice = quoted.unitPrice,
			discountPct = quoted.discountPct,
			description = quoted.description,
		} = line;
		return { line: { ...line, unitPrice, discountPct, description }, quoted };
	});
}
