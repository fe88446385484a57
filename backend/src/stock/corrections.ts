import type { Adjustment, Recount } from "@pos/core/api/stock";
import { difference } from "@pos/core/money";
import { Refusal } from "@pos/core/refusal";
import { loadProducts, type StoredProduct } from "../catalog/product-rows";
import type { Tx } from "../db/database";
import { found } from "../http/errors";
import { moveStock } from "./ledger";

export async function stockedProduct(tx: Tx, productId: string): Promise<StoredProduct> {
	const product = found((await loadProducts(tx.db, [productId])).get(productId));
	if (product.isService) throw new Refusal("service_keeps_no_stock", { name: product.name });
	return product;
}

/** Adjusts one product by a quantity, or to what was counted. The same id again moves nothing. */
export async function correctStock(
	tx: Tx,
	productId: string,
	correction: Adjustment | Recount,
	userId: string,
): Promise<void> {
	const { id, reason } = correction;
	const isNew = await tx.db
		.insertInto("stockCorrections")
		.values({ id })
		.onConflict((conflict) => conflict.doNothing())
		.returning("id")
		.executeTakeFirst();
	if (!isNew) return;
	const { stock } = await stockedProduct(tx, productId);
	await moveStock(tx, { userId, causeId: id, reason }, [
		"counted" in correction
			? { productId, kind: "count", qty: difference(correction.counted, stock) }
			: { productId, kind: correction.kind, qty: correction.qty },
	]);
}
