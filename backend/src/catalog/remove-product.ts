import type { Tx } from "../db/database";
import { inChunks } from "../db/stored";
import { found } from "../http/errors";
import { reserveVersions } from "./changes";
import { saveProducts } from "./save-products";

/** Keeps products that a paper names from being deleted. Moving or holding stock does this by itself. */
export async function markOnPaper(tx: Tx, productIds: readonly string[]): Promise<void> {
	for (const chunk of inChunks(productIds)) {
		await tx.db.updateTable("products").set({ onPaper: 1 }).where("id", "in", chunk).execute();
	}
}

export async function removeProduct(tx: Tx, id: string, userId: string): Promise<"deleted" | "archived"> {
	const { onPaper } = found(
		await tx.db.selectFrom("products").select("onPaper").where("id", "=", id).executeTakeFirst(),
	);
	if (onPaper) {
		await saveProducts(tx, [{ id, changes: { archived: true } }], userId);
		return "archived";
	}
	await tx.db.deleteFrom("products").where("id", "=", id).execute();
	await tx.db
		.insertInto("removedProducts")
		.values({ id, version: await reserveVersions(tx, 1) })
		.execute();
	return "deleted";
}
