import { z } from "zod";
import { taxRates, units } from "../units";
import {
	amount,
	blankable,
	byId,
	cabys,
	flag,
	id,
	pageOf,
	pageQuery,
	positiveQuantity,
	quantity,
	signedQuantity,
	text,
} from "./fields";
import { route } from "./route";

const packSchema = z.object({
	id: z.string(),
	/** Such as `Caja de 100`. */
	name: z.string(),
	/** How many of the product's units one pack holds. */
	qty: z.number(),
	price: z.number(),
	barcode: z.string().nullable(),
});
export type Pack = z.output<typeof packSchema>;

/** A product as every device keeps it: without its cost. Prices are before tax, in the company's currency. */
export const catalogItemSchema = z.object({
	id: z.string(),
	name: z.string(),
	internalCode: z.string(),
	barcode: z.string().nullable(),
	extraBarcodes: z.array(z.string()),
	cabys: z.string().nullable(),
	unit: z.enum(units),
	/** The shop's word for a unit that Hacienda lacks, such as `saco` or `vara`. */
	unitLabel: z.string().nullable(),
	price: z.number(),
	/** The cashier types the price at each sale, as for freight. */
	openPrice: z.boolean(),
	taxRatePct: z.literal(taxRates),
	packs: z.array(packSchema),
	category: z.string().nullable(),
	location: z.string().nullable(),
	supplierId: z.string().nullable(),
	stock: z.number(),
	held: z.number(),
	quantitySold: z.number(),
	minStock: z.number(),
	isService: z.boolean(),
	/** Kept off the public page. */
	hidden: z.boolean(),
	archived: z.boolean(),
});
export type CatalogItem = z.output<typeof catalogItemSchema>;

/** `cost` is there only for roles that may see it. */
const productSchema = catalogItemSchema.extend({ cost: z.number().optional() });
export type Product = z.output<typeof productSchema>;

export const barcode = text(48);
export const MAX_EXTRA_BARCODES = 20;
export const MAX_PACKS = 10;

const productFields = z.object({
	name: text(200),
	internalCode: text(40),
	barcode: blankable(barcode),
	extraBarcodes: z.array(barcode).max(MAX_EXTRA_BARCODES),
	cabys: blankable(cabys),
	unit: z.enum(units),
	unitLabel: blankable(text(20)),
	price: amount,
	openPrice: z.boolean(),
	taxRatePct: z.literal(taxRates),
	cost: amount,
	packs: z
		.array(
			z.object({
				id: id.optional(),
				name: text(20),
				qty: positiveQuantity,
				price: amount,
				barcode: blankable(barcode).optional(),
			}),
		)
		.max(MAX_PACKS),
	category: blankable(text(60)),
	location: blankable(text(60)),
	supplierId: id.nullable(),
	minStock: quantity,
	isService: z.boolean(),
	hidden: z.boolean(),
	archived: z.boolean(),
});

const productChangesSchema = productFields.partial();
export type ProductChanges = z.output<typeof productChangesSchema>;

export const newProductSchema = productChangesSchema.extend({
	id: id.optional(),
	name: productFields.shape.name,
	internalCode: productFields.shape.internalCode,
	/** The opening stock. Afterwards stock changes only by movements. */
	stock: signedQuantity.optional(),
});
export type NewProduct = z.output<typeof newProductSchema>;

export const searchModes = ["name", "barcode", "code"] as const;
export type SearchMode = (typeof searchModes)[number];

const stockFilters = ["low", "out"] as const;
export type StockFilter = (typeof stockFilters)[number];

export const searchText = text(200, 0);

export const productRoutes = {
	list: route({
		method: "GET",
		path: "/products",
		summary: "Search products, best first; without `q`, by name",
		access: "attend",
		query: pageQuery.extend({
			q: searchText.default(""),
			mode: z.enum(searchModes).default("name"),
			category: text(60).optional(),
			stock: z.enum(stockFilters).optional(),
			archived: flag.default(false),
		}),
		reply: pageOf(productSchema),
	}),
	get: route({
		method: "GET",
		path: "/products/:id",
		summary: "One product",
		access: "attend",
		params: byId,
		reply: productSchema,
	}),
	create: route({
		method: "POST",
		path: "/products",
		summary: "Add a product with its opening stock",
		access: "keepStock",
		body: newProductSchema,
		reply: productSchema,
	}),
	update: route({
		method: "PATCH",
		path: "/products/:id",
		summary: "Change a product. Its stock is not touched",
		access: "keepStock",
		params: byId,
		body: productChangesSchema,
		reply: productSchema,
	}),
	remove: route({
		method: "DELETE",
		path: "/products/:id",
		summary: "Delete a product, or archive it if a document or purchase names it",
		access: "keepStock",
		params: byId,
		reply: z.object({ outcome: z.enum(["deleted", "archived"]) }),
	}),
};

export const synonymGroupsSchema = z.array(z.array(text(40)).min(2).max(20)).max(2000);

export const synonymRoutes = {
	get: route({
		method: "GET",
		path: "/catalog/synonyms",
		summary: "The shop's own groups of words that mean the same",
		access: "attend",
		reply: z.object({ groups: z.array(z.array(z.string())) }),
	}),
	save: route({
		method: "PUT",
		path: "/catalog/synonyms",
		summary: "Replace the shop's own groups of words",
		access: "manage",
		body: z.object({ groups: synonymGroupsSchema }),
		reply: z.object({ groups: z.array(z.array(z.string())) }),
	}),
};
