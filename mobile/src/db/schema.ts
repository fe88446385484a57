import type { RefusalBody } from "@pos/core/refusal";
import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { Job } from "../services/sync/jobs";
import type { StockEffect } from "../services/sync/pendingStock";

export const queue = sqliteTable("queue", {
	seq: integer("seq").primaryKey({ autoIncrement: true }),
	id: text("id").notNull(),
	/** The company whose server this item is for. */
	shopId: text("shop_id").notNull(),
	createdAt: integer("created_at").notNull(),
	job: text("job", { mode: "json" }).$type<Job>().notNull(),
	effects: text("effects", { mode: "json" }).$type<StockEffect[]>().notNull(),
	/** The server may already have it. */
	tried: integer("tried", { mode: "boolean" }).notNull(),
	refusal: text("refusal", { mode: "json" }).$type<RefusalBody>(),
});

export const catalogLog = sqliteTable("catalog_log", {
	seq: integer("seq").primaryKey({ autoIncrement: true }),
	epoch: text("epoch").notNull(),
	version: integer("version").notNull(),
	/** How many products `changes` writes or removes. */
	size: integer("size").notNull(),
	changes: text("changes").notNull(),
});

export const rateCache = sqliteTable("rate_cache", {
	date: text("date").primaryKey(),
	usdToCrc: real("usd_to_crc").notNull(),
	fetchedAt: integer("fetched_at").notNull(),
	stale: integer("stale", { mode: "boolean" }).notNull(),
});

export const savedValues = sqliteTable("saved_values", {
	key: text("key").primaryKey(),
	value: text("value", { mode: "json" }).notNull(),
});
