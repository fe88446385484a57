import { sql } from "kysely";
import type { Tx } from "../db/database";
import { inChunks } from "../db/stored";

/**
 * Writes stored costs by product id, and gives the supplier to those that have none. It is far quicker than
 * `saveProducts`, and takes no version: move the products' stock in the same transaction, which does.
 */
export async function setCosts(
	tx: Tx,
	costs: [string, number][],
	supplierId: string | null = null,
): Promise<void> {
	for (const chunk of inChunks(costs)) {
		const values = chunk.map(([id, cost]) => sql`(${id}, cast(${cost} as bigint))`);
		await sql`with costs (product, "newCost") as (values ${sql.join(values)})
			update products set cost = "newCost", "supplierId" = coalesce("supplierId", ${supplierId})
			from costs where id = product`.execute(tx.db);
	}
}
