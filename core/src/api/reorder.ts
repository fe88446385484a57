import { z } from "zod";
import { units } from "../units";
import { id } from "./fields";
import { route } from "./route";

const orderLineSchema = z.object({
	productId: z.string(),
	name: z.string(),
	internalCode: z.string(),
	unit: z.enum(units),
	unitLabel: z.string().nullable(),
	available: z.number(),
	minStock: z.number(),
	soldRecently: z.number(),
	waitingQty: z.number(),
	suggestedQty: z.number(),
	unitCost: z.number(),
});
export type OrderLine = z.output<typeof orderLineSchema>;

const orderSchema = z.object({
	/** Null gathers the products that have no supplier. */
	supplierId: z.string().nullable(),
	supplierName: z.string().nullable(),
	lineCount: z.number(),
	/** At the current cost, before tax. */
	total: z.number(),
});
export type SupplierOrder = z.output<typeof orderSchema>;

export const NO_SUPPLIER = "none";
const supplier = z.union([id, z.literal(NO_SUPPLIER)]);

export const reorderRoutes = {
	suppliers: route({
		method: "GET",
		path: "/reorder",
		summary: "The suppliers that there is something to order from, by name",
		access: "keepStock",
		reply: z.object({ items: z.array(orderSchema) }),
	}),
	lines: route({
		method: "GET",
		path: "/reorder/lines",
		summary: "What to order from one supplier, or from `none`: the 500 most urgent lines",
		access: "keepStock",
		query: z.object({ supplier }),
		reply: z.object({ items: z.array(orderLineSchema) }),
	}),
	export: route({
		method: "GET",
		path: "/reorder/export",
		summary: "Everything to order, or one supplier's part, as CSV",
		access: "keepStock",
		query: z.object({ supplier: supplier.optional() }),
		reply: "text/csv",
	}),
};
