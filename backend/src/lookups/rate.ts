import { setTimeout as delay } from "node:timers/promises";
import type { Environment } from "@pos/core/api/company";
import type { Rate } from "@pos/core/api/lookups";
import { MINUTE_MS, shopDay } from "@pos/core/time";
import { type Context, perServer } from "../context";
import { readAmount, storeAmount } from "../db/stored";
import { currentSource, type Source } from "./source";

/** The till gives a whole sale 2 s. A slower answer is still stored, for the next one. */
const PATIENCE_MS = 1200;

async function lastCached({ database }: Context, env: Environment): Promise<Rate | null> {
	const row = await database.read
		.selectFrom("rates")
		.select(["date", "usdToCrc"])
		.where("env", "=", env)
		.orderBy("date", "desc")
		.limit(1)
		.executeTakeFirst();
	return row ? { date: row.date, usdToCrc: readAmount(row.usdToCrc) } : null;
}

async function fetchRate(
	context: Context,
	{ env, services }: Source,
	cached: Rate | null,
): Promise<Rate | null> {
	try {
		const { date, usdToCrc } = await services.rate();
		if (cached?.date === date && cached.usdToCrc === usdToCrc) return cached;
		await context.database.write(({ db, now }) => {
			const found = { usdToCrc: storeAmount(usdToCrc), fetchedAt: now };
			return db
				.insertInto("rates")
				.values({ env, date, ...found })
				.onConflict((conflict) => conflict.columns(["env", "date"]).doUpdateSet(found))
				.execute();
		});
		return { date, usdToCrc };
	} catch (error) {
		context.log.warn({ err: error }, "could not get the exchange rate");
		return null;
	}
}

const lastFetches = perServer(() => new Map<Environment, { at: number; rate: Promise<Rate | null> }>());

/**
 * The day's selling rate; else the last cached one, marked `stale`; else null. It may call Hacienda and write, so
 * call it before a transaction, not inside one.
 */
export async function usdRate(context: Context): Promise<Rate | null> {
	const source = await currentSource(context);
	const cached = await lastCached(context, source.env);
	const now = context.clock.now();
	// The real rate changes once a day. A stand-in is asked every time, so that its switches show at once.
	const { real } = source.services.endpoints;
	if (real && cached?.date === shopDay(now)) return cached;

	let last = lastFetches(context).get(source.env);
	if (!real || !last || last.at <= now - MINUTE_MS) {
		last = { at: now, rate: fetchRate(context, source, cached) };
		lastFetches(context).set(source.env, last);
	}
	const fetched = await (cached
		? Promise.race([last.rate, delay(PATIENCE_MS, null, { ref: false })])
		: last.rate);
	if (fetched && fetched.date >= shopDay(now)) return fetched;
	const older = fetched ?? cached;
	return older && { ...older, stale: true };
}
