import { z } from "zod";
import { currencies } from "../money";
import { units } from "../units";
import { byId, done, type Page, pageOf, pageQuery, text } from "./fields";
import { searchText } from "./products";
import { route } from "./route";

/** All that the public may know of a product. */
const publicProductSchema = z.object({
	id: z.string(),
	name: z.string(),
	internalCode: z.string(),
	unit: z.enum(units),
	unitLabel: z.string().optional(),
	/** 0 when the shop quotes the price at each sale. */
	priceWithTax: z.number(),
	availability: z.enum(["in", "low", "out"]),
	/** Only at 10 or fewer. */
	quantity: z.number().optional(),
});
export type PublicProduct = z.output<typeof publicProductSchema>;

const publicShopSchema = z.object({
	name: z.string(),
	address: z.string(),
	phone: z.string(),
	logoUrl: z.string().nullable(),
	currency: z.enum(currencies),
	holdHours: z.number(),
	/** The shop has not gone live yet. */
	practice: z.boolean(),
	/** When false, only customers' own links work. */
	enabled: z.boolean(),
	categories: z.array(z.string()),
});
export type PublicShop = z.output<typeof publicShopSchema>;

/** The data of each public server-sent event, by its name. */
export interface StorefrontEvents {
	/** Products whose public face changed, and those that left the page. */
	products: { items: PublicProduct[]; removedIds: string[] };
	/** Too much changed to list: load again what is on show. */
	reload: Record<string, never>;
}

/** What the server writes into the page, so that the first view needs no further call. */
export interface StorefrontSeed {
	shop: PublicShop | null;
	products?: Page<PublicProduct>;
	product?: PublicProduct;
}

export const holdHours = z.number().int().min(1).max(720);

export const storefrontSettingsSchema = z.object({ enabled: z.boolean(), holdHours });
export type StorefrontSettings = z.output<typeof storefrontSettingsSchema>;

export const storefrontRoutes = {
	shop: route({
		method: "GET",
		path: "/storefront/shop",
		summary: "The shop's public details and its categories",
		access: "public",
		reply: publicShopSchema,
	}),
	products: route({
		method: "GET",
		path: "/storefront/products",
		summary: "Search the public catalogue by name, code or barcode, best first",
		access: "public",
		query: pageQuery.extend({ q: searchText.default(""), category: text(60).optional() }),
		reply: pageOf(publicProductSchema),
	}),
	product: route({
		method: "GET",
		path: "/storefront/products/:id",
		summary: "One product of the public catalogue",
		access: "public",
		params: byId,
		reply: publicProductSchema,
	}),
	events: route({
		method: "GET",
		path: "/storefront/events",
		summary: "Server-sent events: `products` and `reload`",
		access: "public",
		reply: "text/event-stream",
	}),
	reportMiss: route({
		method: "POST",
		path: "/storefront/missed-searches",
		summary: "Count a finished search that found nothing",
		access: "public",
		body: z.object({ q: text(80, 3) }),
		reply: done,
	}),
	settings: route({
		method: "GET",
		path: "/storefront/settings",
		summary: "Whether the public page is on, and how long a hold lasts",
		access: "attend",
		reply: storefrontSettingsSchema,
	}),
	saveSettings: route({
		method: "PUT",
		path: "/storefront/settings",
		summary: "Turn the public page on or off, and set how long a hold lasts",
		access: "manage",
		body: storefrontSettingsSchema,
		reply: storefrontSettingsSchema,
	}),
};
