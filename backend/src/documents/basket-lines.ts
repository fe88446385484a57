import type { LineRequest } from "@pos/core/api/documents";
import { Refusal } from "@pos/core/refusal";
import { type BasketLine, saleObstacle } from "@pos/core/selling/pricing";
import { DAY_MS } from "@pos/core/time";
import { loadProducts, type StoredProduct } from "../catalog/product-rows";
import type { Db } from "../db/database";
import { inChunks, readAmount } from "../db/stored";
import type { Order } from "./draft";

interface PastPrice {
	packId: string | null;
	price: number;
	untilTime: number;
}

/** The prices that an offline device may still have been showing, oldest first, by product. */
async function loadPastPrices(
	db: Db,
	{ request, soldAt }: Order,
	productIds: string[],
): Promise<Map<string, PastPrice[]>> {
	const byProduct = new Map<string, PastPrice[]>();
	for (const chunk of inChunks(productIds)) {
		const rows = await db
			.selectFrom("pastPrices")
			.selectAll()
			.where("productId", "in", chunk)
			.where("untilVersion", ">", request.catalogVersion ?? 0)
			// A caller that does not say when it last synced is taken to have done so within a day.
			.where("untilTime", ">=", soldAt - (request.catalogVersion === undefined ? 1 : 30) * DAY_MS)
			.orderBy("untilVersion")
			.execute();
		for (const row of rows) byProduct.set(row.productId, [...(byProduct.get(row.productId) ?? []), row]);
	}
	return byProduct;
}

/** The product as the device had it. A line that names its price is measured against the lowest one in force. */
function asShownOffline(
	product: StoredProduct,
	line: LineRequest,
	past: PastPrice[],
	order: Order,
): StoredProduct {
	const priceOf = (packId: string | null, current: number): number => {
		const earlier = past.filter((entry) => entry.packId === packId);
		if (line.unitPrice !== undefined)
			return Math.min(current, ...earlier.map((entry) => readAmount(entry.price) || current));
		const shown = earlier.find(
			(entry) => order.request.catalogVersion !== undefined || entry.untilTime >= order.soldAt,
		);
		return shown ? readAmount(shown.price) : current;
	};
	const packs = product.packs.map((pack) => ({ ...pack, price: priceOf(pack.id, pack.price) }));
	// The goods have left the shop, whatever happened to the product since.
	return { ...product, archived: false, price: priceOf(null, product.price), packs };
}

/** Joins each requested line to its product, and refuses one that cannot be sold. */
export async function loadBasketLines(db: Db, order: Order): Promise<BasketLine[]> {
	const { lines, offline, type } = order.request;
	const products = await loadProducts(
		db,
		lines.map((line) => line.productId),
	);
	const pastPrices = offline ? await loadPastPrices(db, order, [...products.keys()]) : undefined;
	return lines.map((line, place) => {
		const { productId } = line;
		const field = `lines.${place}.productId`;
		const product = products.get(productId);
		if (!product) throw new Refusal("unknown_product", { field, productId });
		const item = pastPrices ? asShownOffline(product, line, pastPrices.get(productId) ?? [], order) : product;
		const obstacle = saleObstacle(item);
		// A quote is no tax document, so it can wait for the CABYS code.
		if (obstacle && !(type === "quote" && obstacle === "product_without_cabys")) {
			throw new Refusal(obstacle, { field, productId, name: item.name });
		}
		return { ...line, item };
	});
}
