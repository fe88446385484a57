import { type ImportProgress, importRoutes } from "@pos/core/api/importing";
import { loadProducts } from "../catalog/product-rows";
import { saveProducts } from "../catalog/save-products";
import { inChunks } from "../db/stored";
import type { Feature } from "../http/feature";
import { WRITES_PER_BATCH } from "./apply-plan";
import { exportProducts } from "./export-products";
import { importProducts } from "./import-products";

export const importing: Feature = ({ context, handle }) => {
	const { database } = context;
	const running = new Map<string | undefined, ImportProgress>();
	// One at a time: each is planned against what the one before left, and only one list is in memory.
	let previous: Promise<unknown> = Promise.resolve();

	handle(importRoutes.run, ({ query: options, file, user }) => {
		const progress = { done: 0, total: 0 };
		const report = previous.then(() => {
			running.set(options.id, progress);
			return importProducts(context, { file, options, userId: user.id, progress });
		});
		previous = Promise.allSettled([report]).then(() => running.delete(options.id));
		return report;
	});
	handle(importRoutes.progress, ({ params }) => running.get(params.id) ?? { done: 0, total: 0 });
	handle(importRoutes.export, ({ query }) => exportProducts(database.read, query.format));

	handle(importRoutes.assignCabys, async ({ body: { productIds, ...changes }, user }) => {
		let updated = 0;
		for (const ids of inChunks([...new Set(productIds)], WRITES_PER_BATCH)) {
			updated += await database.write(async (tx) => {
				const writes = [...(await loadProducts(tx.db, ids)).keys()].map((id) => ({ id, changes }));
				return (await saveProducts(tx, writes, user.id)).length;
			});
		}
		return { updated };
	});
};
