import { isDeepStrictEqual } from "node:util";
import { type Company, shopName } from "@pos/core/api/company";
import type { Page } from "@pos/core/api/fields";
import type { CatalogItem } from "@pos/core/api/products";
import type { PublicProduct, PublicShop } from "@pos/core/api/storefront";
import { isPublic, toPublicProduct } from "@pos/core/inquiries/public-product";
import type { Context } from "../context";
import { numberKey, readCursor, writeCursor } from "../db/paging";
import { readHoldHours } from "./settings";

/** Paging deeper costs the server more than a stranger may ask of it. */
const MAX_DEPTH = 10_000;
const MAX_CATEGORIES = 200;
const byName = new Intl.Collator("es").compare;

export interface ShelfSearch {
	q: string;
	category?: string;
	limit: number;
	cursor?: string;
}

/** `looksDifferent` is worked out only when asked, since an import changes thousands of products at once. */
type ShelfListener = (productId: string, looksDifferent: () => boolean) => void;

/** The catalogue as the public sees it. */
export class Shelf {
	/** The mirror's own objects, kept to compare a product with what it was before a change. */
	private readonly shown = new Map<string, CatalogItem>();
	private readonly categorySizes = new Map<string, number>();
	private listener: ShelfListener | undefined;

	constructor(private readonly context: Context) {
		for (const item of context.catalog.products.values()) this.replace(item.id, item);
		context.catalog.onChange(({ products, removedIds }) => {
			for (const item of products) this.replace(item.id, item);
			for (const id of removedIds) this.replace(id, undefined);
		});
	}

	/** Never called for a product that is hidden both before and after. */
	onChange(listener: ShelfListener): void {
		this.listener = listener;
	}

	product(id: string): PublicProduct | undefined {
		const item = this.shown.get(id);
		return item && toPublicProduct(item);
	}

	search({ q, category, limit, cursor }: ShelfSearch): Page<PublicProduct> {
		const offset = readCursor(cursor, numberKey.max(MAX_DEPTH)) ?? 0;
		const filter = (item: CatalogItem): boolean =>
			isPublic(item) && (!category || item.category === category);
		const { items, more } = this.context.catalog.products.search({ q, limit, offset, filter });
		const next = offset + limit;
		return {
			items: items.map(toPublicProduct),
			nextCursor: more && next <= MAX_DEPTH ? writeCursor(next) : null,
		};
	}

	async shop(company: Company): Promise<PublicShop> {
		const enabled = company.storefrontEnabled;
		const largestFirst = enabled ? [...this.categorySizes].sort(([, a], [, b]) => b - a) : [];
		return {
			name: shopName(company),
			address: company.address.details,
			phone: company.phone,
			logoUrl: company.logoFileId && `/company/logo?v=${company.logoFileId}`,
			currency: company.currency,
			holdHours: await readHoldHours(this.context.database.read),
			practice: company.env !== "production",
			enabled,
			categories: largestFirst
				.slice(0, MAX_CATEGORIES)
				.map(([name]) => name)
				.sort(byName),
		};
	}

	private replace(id: string, item: CatalogItem | undefined): void {
		const before = this.shown.get(id);
		const after = item && isPublic(item) ? item : undefined;
		if (!before && !after) return;
		if (after) this.shown.set(id, after);
		else this.shown.delete(id);
		this.countCategory(before, -1);
		this.countCategory(after, 1);
		this.listener?.(
			id,
			() => !before || !after || !isDeepStrictEqual(toPublicProduct(before), toPublicProduct(after)),
		);
	}

	private countCategory(item: CatalogItem | undefined, step: 1 | -1): void {
		if (!item?.category) return;
		const size = (this.categorySizes.get(item.category) ?? 0) + step;
		if (size > 0) this.categorySizes.set(item.category, size);
		else this.categorySizes.delete(item.category);
	}
}
