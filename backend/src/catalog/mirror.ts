import { randomUUID } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";
import { Catalog } from "@pos/core/catalog/catalog";
import type { Database } from "../db/database";
import { setting } from "../db/settings";
import { epochSetting, readChanges, type StoredChanges } from "./changes";
import type { StoredProduct } from "./product-rows";
import { SharedText } from "./shared-text";

const PAGE_SIZE = 1000;

export const synonymsSetting = setting<string[][]>("synonyms");

/**
 * The whole catalogue in memory, for search and look-ups. It follows the database by versions, as a device does.
 * A write decides from its own transaction, never from here.
 */
export class CatalogMirror {
	readonly products = new Catalog<StoredProduct>();
	version = 0;
	private readonly texts = new SharedText();
	private readonly listeners: ((changes: StoredChanges) => void)[] = [];
	private running: Promise<void> = Promise.resolve();
	private queued: Promise<void> | undefined;

	private constructor(
		private readonly database: Database,
		readonly epoch: string,
	) {}

	static async load(database: Database): Promise<CatalogMirror> {
		const epoch = await database.write(async (tx) => {
			const stored = await epochSetting.read(tx.db);
			if (stored) return stored;
			const first = randomUUID();
			await epochSetting.write(tx, first);
			return first;
		});
		const mirror = new CatalogMirror(database, epoch);
		const loadSynonyms = async (): Promise<void> =>
			mirror.products.setSynonyms((await synonymsSetting.read(database.read)) ?? []);
		database.onSignal("synonyms", loadSynonyms);
		database.onSignal("catalog", () => mirror.catchUp());
		await loadSynonyms();
		await mirror.catchUp();
		return mirror;
	}

	/** Called after each change is applied, whichever process made it. */
	onChange(listener: (changes: StoredChanges) => void): void {
		this.listeners.push(listener);
	}

	/** Callers that arrive during a read share the next one, which begins after their commits. */
	private catchUp(): Promise<void> {
		this.queued ??= this.running.then(() => {
			this.queued = undefined;
			return this.readAll();
		});
		this.running = this.queued.catch(() => {});
		return this.queued;
	}

	private async readAll(): Promise<void> {
		for (;;) {
			const changes = await readChanges(this.database.read, this.version, PAGE_SIZE);
			if (changes.version === this.version) return;
			for (const product of changes.products) this.texts.share(product, this.products.get(product.id));
			this.products.apply(changes.products, changes.removedIds);
			this.version = changes.version;
			for (const listener of this.listeners) listener(changes);
			if (!changes.more) return;
			await nextTurn();
		}
	}
}
