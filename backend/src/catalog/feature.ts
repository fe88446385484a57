import type { User } from "@pos/core/api/access";
import { type Product, productRoutes, synonymRoutes } from "@pos/core/api/products";
import { itemFilter } from "@pos/core/catalog/stock-level";
import { may } from "@pos/core/permissions";
import { numberKey, readCursor, writeCursor } from "../db/paging";
import { found } from "../http/errors";
import type { Feature } from "../http/feature";
import { synonymsSetting } from "./mirror";
import { loadProducts, type StoredProduct, withoutCost } from "./product-rows";
import { removeProduct } from "./remove-product";
import { type ProductWrite, saveProducts } from "./save-products";

const shownTo =
	(user: User) =>
	(product: StoredProduct): Product =>
		may(user.role, "keepStock") ? product : withoutCost(product);

export const catalog: Feature = ({ context, handle }) => {
	const { database } = context;
	const { products } = context.catalog;

	const save = (write: ProductWrite, user: User): Promise<Product> =>
		database.write(async (tx) => {
			const [product] = (await loadProducts(tx.db, await saveProducts(tx, [write], user.id))).values();
			return found(product);
		});

	handle(productRoutes.list, ({ query, user }) => {
		const { q, mode, limit, archived } = query;
		const offset = readCursor(query.cursor, numberKey) ?? 0;
		const { items, more } = products.search({ q, mode, limit, offset, archived, filter: itemFilter(query) });
		return { items: items.map(shownTo(user)), nextCursor: more ? writeCursor(offset + limit) : null };
	});
	handle(productRoutes.get, ({ params, user }) => shownTo(user)(found(products.get(params.id))));
	handle(productRoutes.create, ({ body, user }) => save({ create: body }, user));
	handle(productRoutes.update, ({ params, body, user }) => save({ id: params.id, changes: body }, user));
	handle(productRoutes.remove, async ({ params, user }) => ({
		outcome: await database.write((tx) => removeProduct(tx, params.id, user.id)),
	}));

	handle(synonymRoutes.get, async () => ({ groups: (await synonymsSetting.read(database.read)) ?? [] }));
	handle(synonymRoutes.save, ({ body }) =>
		database.write(async (tx) => {
			await synonymsSetting.write(tx, body.groups);
			tx.announce("synonyms");
			return body;
		}),
	);
};
