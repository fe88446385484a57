import type { Purchase, Reversal } from "@pos/core/api/purchases";
import { averageCost } from "@pos/core/stock/cost";
import { type Selectable, sql } from "kysely";
import { loadProducts } from "../catalog/product-rows";
import type { Tx } from "../db/database";
import { inChunks, readAmount, readQuantity, storeAmount } from "../db/stored";
import type { Tables } from "../db/tables/all";
import { found } from "../http/errors";
import { keepingCounts } from "../stock/already-counted";
import { type Movement, moveStock } from "../stock/ledger";
import { findPurchase } from "./read";
import { setCosts } from "./set-costs";

type Line = Selectable<Tables["purchaseLines"]>;

/** One product's cost as it was recorded, and as it would be without the purchase. In stored units. */
interface Replay {
	recorded: number;
	corrected: number;
	removedQty: number;
}

const costAfter = (line: Line): number =>
	storeAmount(
		averageCost(
			{ qty: readQuantity(line.stockBefore), unitCost: readAmount(line.costBefore) },
			{ qty: readQuantity(line.qty), unitCost: readAmount(line.unitCost) },
		),
	);

/** The purchase's lines, and every later line of the same products that still stands, in order. */
async function linesSince(tx: Tx, purchaseId: string): Promise<Line[]> {
	const { rows } = await sql<Line>`
		select line.* from (
			select "productId", min(id) as first from "purchaseLines" where "purchaseId" = ${purchaseId} group by "productId"
		) as own
		join "purchaseLines" as line on line."productId" = own."productId" and line.id >= own.first
		join purchases on purchases.id = line."purchaseId" and purchases."reversedAt" is null
		order by line.id`.execute(tx.db);
	return rows;
}

/** Works each cost out again as if the purchase had never been recorded. A cost that someone typed since stays. */
async function restoreCosts(tx: Tx, purchaseId: string): Promise<void> {
	const replays = new Map<string, Replay>();
	const correctedLines: Line[] = [];
	for (const line of await linesSince(tx, purchaseId)) {
		const before = replays.get(line.productId);
		const costBefore = before?.recorded === line.costBefore ? before.corrected : line.costBefore;
		const removedQty = before?.removedQty ?? 0;
		const recorded = costAfter(line);
		if (line.purchaseId === purchaseId) {
			replays.set(line.productId, { recorded, corrected: costBefore, removedQty: removedQty + line.qty });
			continue;
		}
		const corrected = { ...line, costBefore, stockBefore: line.stockBefore - removedQty };
		correctedLines.push(corrected);
		replays.set(line.productId, { recorded, corrected: costAfter(corrected), removedQty });
	}
	for (const chunk of inChunks(correctedLines)) {
		await tx.db
			.insertInto("purchaseLines")
			.values(chunk)
			.onConflict((conflict) =>
				conflict.column("id").doUpdateSet(({ ref }) => ({
					stockBefore: ref("excluded.stockBefore"),
					costBefore: ref("excluded.costBefore"),
				})),
			)
			.execute();
	}
	const products = await loadProducts(tx.db, [...replays.keys()]);
	const costs = [...replays]
		.filter(([id, { recorded }]) => products.get(id)?.cost === readAmount(recorded))
		.map(([id, { corrected }]): [string, number] => [id, corrected]);
	await setCosts(tx, costs);
}

export async function reversePurchase(
	tx: Tx,
	id: string,
	{ reason, keepCounted }: Reversal,
	userId: string,
): Promise<Purchase> {
	const purchase = found(await findPurchase(tx.db, id));
	if (purchase.reversal) return purchase;
	await restoreCosts(tx, id);
	const movements = purchase.lines.map(
		({ productId, qty }): Movement => ({ productId, kind: "purchaseReversal", qty: -qty }),
	);
	await moveStock(
		tx,
		{ userId, causeId: id, reason },
		keepCounted ? await keepingCounts(tx.db, movements, Date.parse(purchase.createdAt)) : movements,
	);
	await tx.db
		.updateTable("purchases")
		.set({ reversedAt: tx.now, reversedBy: userId, reversalReason: reason })
		.where("id", "=", id)
		.execute();
	tx.announce("purchases");
	return found(await findPurchase(tx.db, id));
}
