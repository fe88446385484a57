import { lookupRoutes, type Rate } from "@pos/core/api/lookups";
import { HOUR_MS, shopDay } from "@pos/core/time";
import { desc } from "drizzle-orm";
import { createStore } from "zustand/vanilla";
import type { LocalDatabase } from "../../db/database";
import { rateCache } from "../../db/schema";
import { coalesce } from "./coalesce";
import type { Link } from "./Link";

type CachedRate = typeof rateCache.$inferSelect;

const ASK_EVERY_MS = HOUR_MS / 4;

/** The dollar's rate: the day's if the device has it, or else the last one that it saw. */
export class RateCache {
	readonly state = createStore<{ cached: CachedRate | null }>(() => ({ cached: null }));
	private readonly db: LocalDatabase;
	private readonly link: Link;
	private askedAt = 0;

	constructor(db: LocalDatabase, link: Link) {
		this.db = db;
		this.link = link;
	}

	async load(): Promise<void> {
		const [cached] = await this.db.select().from(rateCache).orderBy(desc(rateCache.fetchedAt)).limit(1);
		this.askedAt = 0;
		this.state.setState({ cached: cached ?? null });
	}

	current(): Rate | null {
		const { cached } = this.state.getState();
		if (!cached) return null;
		const stale = cached.stale || shopDay(cached.fetchedAt) !== shopDay(this.link.now());
		return { date: cached.date, usdToCrc: cached.usdToCrc, stale };
	}

	/** With no answer the cached rate stands, and `current` says whether it is old. */
	readonly refresh = coalesce(async (): Promise<void> => {
		this.askedAt = this.link.now();
		const rate = await this.link.call(lookupRoutes.rate, {}).catch(() => null);
		if (!rate) return;
		const cached = { ...rate, stale: rate.stale ?? false, fetchedAt: this.link.now() };
		this.state.setState({ cached });
		await this.db
			.insert(rateCache)
			.values(cached)
			.onConflictDoUpdate({ target: rateCache.date, set: cached })
			.catch(console.warn);
	});

	refreshIfDue(): void {
		if (this.link.now() - this.askedAt >= ASK_EVERY_MS) void this.refresh();
	}
}
