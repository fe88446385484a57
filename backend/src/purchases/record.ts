import type { NewPurchase, Purchase } from "@pos/core/api/purchases";
import { formatQuantity } from "@pos/core/format";
import { MAX_AMOUNT, sum } from "@pos/core/money";
import { Refusal } from "@pos/core/refusal";
import { averageCost, totalAtCost } from "@pos/core/stock/cost";
import { shopDay } from "@pos/core/time";
import { loadProducts } from "../catalog/product-rows";
import { findContact } from "../contacts/contacts";
import type { Tx } from "../db/database";
import { inChunks, storeAmount, storeQuantity } from "../db/stored";
import { found } from "../http/errors";
import { moveStock } from "../stock/ledger";
import { findPurchase } from "./read";
import { setCosts } from "./set-costs";

async function takeIntoStock(tx: Tx, { id, supplierId, lines }: NewPurchase, userId: string): Promise<void> {
	const products = await loadProducts(
		tx.db,
		lines.map((line) => line.productId),
	);
	const rows = lines.map((line, place) => {
		const product = products.get(line.productId);
		if (!product) throw new Refusal("unknown_product", { field: `lines.${place}.productId` });
		const stock = product.isService ? 0 : product.stock;
		const cost = averageCost({ qty: stock, unitCost: product.cost }, line);
		// A product may be on several lines.
		products.set(product.id, { ...product, stock: sum([stock, line.qty]), cost });
		return {
			purchaseId: id,
			productId: product.id,
			qty: storeQuantity(line.qty),
			unitCost: storeAmount(line.unitCost),
			stockBefore: storeQuantity(stock),
			costBefore: storeAmount(product.cost),
		};
	});
	for (const chunk of inChunks(rows)) await tx.db.insertInto("purchaseLines").values(chunk).execute();
	await setCosts(
		tx,
		[...products].map(([productId, { cost }]) => [productId, storeAmount(cost)]),
		supplierId,
	);
	await moveStock(
		tx,
		{ userId, causeId: id },
		lines.map(({ productId, qty }) => ({ productId, kind: "purchase", qty })),
	);
}

/** Adds the goods to stock and averages their cost in. The same id again returns the first result. */
export async function recordPurchase(tx: Tx, purchase: NewPurchase, userId: string): Promise<Purchase> {
	const today = shopDay(tx.now);
	const { id, supplierId, lines, date = today, reference = null } = purchase;
	const first = await findPurchase(tx.db, id);
	if (first) return first;

	const total = totalAtCost(lines);
	if (date > today) throw new Refusal("purchase_in_future", { field: "date" });
	if (total > MAX_AMOUNT) throw new Refusal("purchase_too_large", { max: formatQuantity(MAX_AMOUNT) });
	if (!(await findContact(tx.db, supplierId))) throw new Refusal("unknown_supplier", { field: "supplierId" });

	await tx.db
		.insertInto("purchases")
		.values({
			id,
			supplierId,
			date,
			reference,
			lineCount: lines.length,
			total: storeAmount(total),
			userId,
			createdAt: tx.now,
		})
		.execute();
	await takeIntoStock(tx, purchase, userId);
	tx.announce("purchases");
	return found(await findPurchase(tx.db, id));
}
