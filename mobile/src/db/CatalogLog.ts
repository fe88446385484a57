import type { CatalogItem } from "@pos/core/api/products";
import { between, lte, max } from "drizzle-orm";
import type { LocalDatabase } from "./database";
import { type PackedItem, packItem, unpackItem } from "./packedItems";
import { catalogLog } from "./schema";

export interface CatalogPosition {
	epoch: string;
	version: number;
}

export interface LoggedChanges extends CatalogPosition {
	items: readonly CatalogItem[];
	removedIds: readonly string[];
}

const PAGE_SIZE = 2000;
const MAX_ROWS_A_WRITE = 100;
const MIN_WASTE_TO_COMPACT = 5000;

/**
 * The catalogue on disk, as the list of changes that built it. A sale appends one short row, and a start reads
 * a few large ones, where a row for each product would cross the bridge to SQLite 100,000 times.
 */
export class CatalogLog {
	private readonly db: LocalDatabase;
	private entries = 0;
	private compacting = false;
	private writes: Promise<void> = Promise.resolve();
	/** Rows that arrive while the disk is busy go in together. */
	private nextRows: (typeof catalogLog.$inferInsert)[] | null = null;
	private broken = false;

	constructor(db: LocalDatabase) {
		this.db = db;
	}

	/** Replays the log a page at a time. SQLite reads the next pages while the caller takes in this one. */
	async replay(take: (changes: LoggedChanges) => void): Promise<void> {
		await this.writes;
		const sizes = await this.db
			.select({ seq: catalogLog.seq, size: catalogLog.size })
			.from(catalogLog)
			.orderBy(catalogLog.seq);
		const ranges: { from: number; to: number; size: number }[] = [];
		for (const { seq, size } of sizes) {
			const open = ranges.at(-1);
			if (open && open.size < PAGE_SIZE) Object.assign(open, { to: seq, size: open.size + size });
			else ranges.push({ from: seq, to: seq, size });
		}
		this.entries = ranges.reduce((total, range) => total + range.size, 0);
		await Promise.all(
			ranges.map(async ({ from, to }) => {
				const rows = await this.db
					.select()
					.from(catalogLog)
					.where(between(catalogLog.seq, from, to))
					.orderBy(catalogLog.seq);
				for (const { epoch, version, changes } of rows) {
					const [packed, removedIds] = JSON.parse(changes) as [PackedItem[], string[]];
					take({ epoch, version, items: packed.map(unpackItem), removedIds });
				}
			}),
		);
	}

	append({ epoch, version, items, removedIds }: LoggedChanges): Promise<void> {
		const size = items.length + removedIds.length;
		const changes = JSON.stringify([items.map(packItem), removedIds]);
		this.entries += size;
		const row = { epoch, version, size, changes };
		if (this.nextRows && this.nextRows.length < MAX_ROWS_A_WRITE) {
			this.nextRows.push(row);
			return this.writes;
		}
		const rows = [row];
		const written = this.write(() => {
			if (this.nextRows === rows) this.nextRows = null;
			return this.db.insert(catalogLog).values(rows);
		});
		this.nextRows = rows;
		return written;
	}

	clear(): Promise<void> {
		this.entries = 0;
		return this.write(async () => this.db.delete(catalogLog));
	}

	/** Resolves when everything appended so far is on disk. */
	flushed(): Promise<void> {
		return this.writes;
	}

	/**
	 * When a fifth of the log is outdated, appends every product as it is now and drops what came before.
	 * Cut off at any point, the log still replays to the right catalogue.
	 */
	async compact(items: ReadonlyMap<string, CatalogItem>, position: () => CatalogPosition): Promise<void> {
		const waste = this.entries - items.size;
		if (this.compacting || waste < Math.max(MIN_WASTE_TO_COMPACT, items.size / 4)) return;
		this.compacting = true;
		let lastOutdated = 0;
		this.entries = 0;
		const ids = [...items.keys()];
		await this.write(async () => {
			const [newest] = await this.db.select({ seq: max(catalogLog.seq) }).from(catalogLog);
			lastOutdated = newest?.seq ?? 0;
		});
		let start = 0;
		do {
			const page = ids.slice(start, start + PAGE_SIZE).flatMap((id) => items.get(id) ?? []);
			await this.append({ ...position(), items: page, removedIds: [] });
			start += PAGE_SIZE;
		} while (start < ids.length);
		await this.write(async () => this.db.delete(catalogLog).where(lte(catalogLog.seq, lastOutdated)));
		this.compacting = false;
	}

	/** After a failed write nothing more is written: the log stays older but whole, and the next start catches up. */
	private write(statement: () => PromiseLike<unknown>): Promise<void> {
		this.nextRows = null;
		this.writes = this.writes
			.then(async () => {
				if (!this.broken) await statement();
			})
			.catch((error: unknown) => {
				this.broken = true;
				console.warn(error);
			});
		return this.writes;
	}
}
