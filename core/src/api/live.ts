import { z } from "zod";
import { catalogItemSchema } from "./products";
import { route } from "./route";

/** What a write can announce. The app refetches every query whose key starts with an announced topic. */
// biome-ignore format: a list reads best in rows
export const topics = [
	"catalog", "synonyms", "counts", "imports", "purchases", "supplierInvoices", "expenses", "documents",
	"inquiries", "contacts", "campaigns", "templates", "company", "staff", "backups",
] as const;
export type Topic = (typeof topics)[number];

const catalogChangesSchema = z.object({
	/** Changes when the server's data is replaced, as by a restore. A device then starts again from 0. */
	epoch: z.string(),
	/** These are all the changes after version `since`, up to and including `version`. */
	since: z.number(),
	version: z.number(),
	items: z.array(catalogItemSchema),
	removedIds: z.array(z.string()),
	more: z.boolean(),
	/** How many products the catalogue holds, for showing progress. */
	total: z.number(),
});
export type CatalogChanges = z.output<typeof catalogChangesSchema>;

export interface StockEvent {
	productId: string;
	quantityRemaining: number;
	quantitySold: number;
}

/** The data of each server-sent event, by its name. */
export interface LiveEvents {
	/** First on every stream, then every 15 s. */
	hello: { epoch: string; version: number; serverTime: string };
	stock: StockEvent[];
	/** Large changes come with no items and `more: true`: fetch them. */
	catalog: CatalogChanges;
	changed: Topic[];
}

export const liveRoutes = {
	events: route({
		method: "GET",
		path: "/events",
		summary: "Server-sent events: `hello`, `stock`, `catalog` and `changed`",
		access: "attend",
		reply: "text/event-stream",
	}),
	changes: route({
		method: "GET",
		path: "/catalog/changes",
		summary: "The products changed or removed after a version, oldest first",
		access: "attend",
		query: z.object({
			since: z.coerce.number<number>().int().min(0).default(0),
			limit: z.coerce.number<number>().int().min(1).max(2000).default(2000),
		}),
		reply: catalogChangesSchema,
	}),
};
