import { decimal, r2, sum } from "@pos/core/money";
import { useQueries } from "@tanstack/react-query";
import { isGone } from "../../services/api";
import { productQuery } from "../../services/queries";
import { type OrderLine, useOrder } from "../../store/order";

export interface PricedLine extends OrderLine {
	amount: number;
	gone: boolean;
}

/** The order at today's prices and availability, since it may have been put together days ago. */
export function usePricedOrder(): { lines: PricedLine[]; total: number } {
	const saved = useOrder((order) => order.lines);
	const current = useQueries({ queries: saved.map((line) => productQuery(line.product.id)) });
	const lines = saved.map(({ product: asSaved, qty }, index) => {
		const product = current[index]?.data ?? asSaved;
		const amount = r2(decimal(product.priceWithTax).times(qty));
		return { product, qty, amount, gone: isGone(current[index]?.error ?? null) };
	});
	return { lines, total: sum(lines.map((line) => line.amount)) };
}
