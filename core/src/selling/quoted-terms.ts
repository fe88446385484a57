import type { Line } from "../api/documents";

type Terms = Pick<Line, "qty" | "unitPrice" | "discountPct">;

/** The quote's own cuts were checked when it was made; they hold for the quantity quoted. */
export const isCoveredByQuote = (priced: Terms | undefined, quoted: Terms | undefined): boolean =>
	Boolean(
		priced &&
			quoted &&
			priced.qty <= quoted.qty &&
			priced.unitPrice >= quoted.unitPrice &&
			priced.discountPct <= quoted.discountPct,
	);
