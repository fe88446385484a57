import { purchaseRoutes } from "@pos/core/api/purchases";
import { found } from "../http/errors";
import type { Feature } from "../http/feature";
import { findPurchase, listPurchases, purchasesTotal } from "./read";
import { recordPurchase } from "./record";
import { reversePurchase } from "./reverse";

export const purchases: Feature = ({ context: { database }, handle }) => {
	handle(purchaseRoutes.list, ({ query }) => listPurchases(database.read, query));
	handle(purchaseRoutes.total, async ({ query }) => ({
		total: await purchasesTotal(database.read, query.month),
	}));
	handle(purchaseRoutes.get, async ({ params }) => found(await findPurchase(database.read, params.id)));
	handle(purchaseRoutes.create, ({ body, user }) =>
		database.write((tx) => recordPurchase(tx, body, user.id)),
	);
	handle(purchaseRoutes.reverse, ({ params, body, user }) =>
		database.write((tx) => reversePurchase(tx, params.id, body, user.id)),
	);
};
