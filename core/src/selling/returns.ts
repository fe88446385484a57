import type { Line, LineRequest, ReturnableLine } from "../api/documents";
import { formatQuantity } from "../format";
import { decimal, difference, r3, sum } from "../money";
import { Refusal } from "../refusal";
import { lineAmounts } from "./pricing";

type Returned = ReturnableLine["returned"];
export type ReturnRequest = Pick<LineRequest, "productId" | "packId" | "qty" | "refLine" | "damaged">;

export const nothingReturned: Returned = { qty: 0, baseQty: 0, gross: 0, discount: 0, tax: 0, exempt: 0 };

export const remainingQty = ({ line, returned }: ReturnableLine): number =>
	difference(line.qty, returned.qty);

export const addReturn = (before: Returned, line: Returned): Returned => ({
	qty: sum([before.qty, line.qty]),
	baseQty: sum([before.baseQty, line.baseQty]),
	gross: sum([before.gross, line.gross]),
	discount: sum([before.discount, line.discount]),
	tax: sum([before.tax, line.tax]),
	exempt: sum([before.exempt, line.exempt]),
});

/** Each amount is that of all returned so far, less that returned before, so the notes add up to the sale exactly. */
function returnOf({ line, returned }: ReturnableLine, qty: number): Line {
	const qtySoFar = sum([returned.qty, qty]);
	const soFar = lineAmounts({ ...line, qty: qtySoFar });
	const part = (amount: "gross" | "discount" | "tax" | "exempt"): number =>
		Math.max(0, difference(soFar[amount], returned[amount]));
	const gross = part("gross");
	const discount = Math.min(gross, part("discount"));
	const baseQty = difference(r3(decimal(line.baseQty).times(qtySoFar).div(line.qty)), returned.baseQty);
	return {
		...line,
		qty,
		baseQty,
		gross,
		discount,
		lineTotal: difference(gross, discount),
		tax: part("tax"),
		exempt: part("exempt"),
	};
}

function placesByProduct(returnable: readonly ReturnableLine[]): Map<string, number[]> {
	const places = new Map<string, number[]>();
	returnable.forEach(({ line }, place) => {
		places.set(line.productId, [...(places.get(line.productId) ?? []), place]);
	});
	return places;
}

/** Prices returned goods as they were sold. Refuses more than what remains. */
export function priceReturn(
	returnable: readonly ReturnableLine[],
	requests: readonly ReturnRequest[],
): Line[] {
	const state = returnable.map((entry) => ({ ...entry }));
	const places = placesByProduct(returnable);
	return requests.flatMap((request, position) => {
		const sources = (places.get(request.productId) ?? []).flatMap((refLine) => {
			const entry = state[refLine];
			const fits =
				request.refLine === undefined
					? entry?.line.packId === (request.packId ?? null)
					: request.refLine === refLine;
			return entry && fits ? { entry, refLine } : [];
		});
		const name = sources[0]?.entry.line.description;
		if (name === undefined) throw new Refusal("not_in_sale", { field: `lines.${position}.productId` });
		const remaining = sum(sources.map(({ entry }) => remainingQty(entry)));
		if (request.qty > remaining) {
			throw new Refusal("refund_exceeds_remaining", {
				field: `lines.${position}.qty`,
				name,
				remaining: formatQuantity(remaining),
			});
		}
		let wanted = request.qty;
		return sources.flatMap(({ entry, refLine }) => {
			const qty = Math.min(wanted, remainingQty(entry));
			if (qty === 0) return [];
			const line = { ...returnOf(entry, qty), refLine, damaged: request.damaged ?? false };
			wanted = difference(wanted, qty);
			entry.returned = addReturn(entry.returned, line);
			return line;
		});
	});
}
