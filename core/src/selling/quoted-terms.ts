import type { Line } from "../api/documents";

type Terms = Pick<Line, "qty" | "unitPrice" | "discountPct">;

/** A quote vouches for its cuts once, and only to its own customer if it names one. */
export const quoteVouchesFor = (
	quote: { sold: boolean; customerId: string | null },
	customerId: string | null,
): boolean => !quote.sold && (quote.customerId === null || quote.customerId === customerId);

/** The quote's own cuts were checked when it was made; they hold for the quantity quoted. */
export const isCoveredByQuote = (priced: Terms | undefined, quoted: Terms | undefined): boolean =>
	Boolean(
		priced &&
			quoted &&
			priced.qty <= quoted.qty &&
			priced.unitPrice >= quoted.unitPrice &&
			priced.discountPct <= quoted.discountPct,
	);
