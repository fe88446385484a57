import type { Document, Line } from "@pos/core/api/documents";
import { formatDay } from "@pos/core/calendar";
import { Refusal } from "@pos/core/refusal";
import type { BasketLine } from "@pos/core/selling/pricing";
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

const itemKey = (productId: string, packId: string | null | undefined): string =>
	`${productId} ${packId ?? ""}`;

/** Gives each line the terms of its line on the quote, unless it names its own. */
export function withQuotedTerms(lines: BasketLine[], quote: Document): { line: BasketLine; quoted?: Line }[] {
	const unused = new Map<string, Line[]>();
	for (const line of quote.lines) {
		const key = itemKey(line.productId, line.packId);
		unused.set(key, [...(unused.get(key) ?? []), line]);
	}
	return lines.map((line) => {
		const candidates = unused.get(itemKey(line.item.id, line.packId)) ?? [];
		const samePrice = candidates.findIndex((candidate) => candidate.unitPrice === line.unitPrice);
		const [quoted] = candidates.splice(Math.max(samePrice, 0), 1);
		if (!quoted) return { line };
		const {
			unitPrice = quoted.unitPrice,
			discountPct = quoted.discountPct,
			description = quoted.description,
		} = line;
		return { line: { ...line, unitPrice, discountPct, description }, quoted };
	});
}

/** The quote's own cuts were checked when it was made; they hold for the quantity quoted. */
export const isCoveredByQuote = (priced: Line | undefined, quoted: Line | undefined): boolean =>
	Boolean(
		priced &&
			quoted &&
			priced.qty <= quoted.qty &&
			priced.unitPrice >= quoted.unitPrice &&
			priced.discountPct <= quoted.discountPct,
	);
