import type { Route } from "@pos/core/api/route";
import { HOUR_MS, MINUTE_MS } from "@pos/core/time";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { type Context, perServer } from "../context";
import { callerOf } from "../http/caller";
import { createRateLimiter, tooManyRequests } from "../http/rate-limiter";
import { MEGABYTE } from "../http/routing";

// A whole town can share one mobile carrier's address, so these sit far above what one person does.
const READS_PER_MINUTE = 6000;
const WRITES_PER_MINUTE = 180;
const WRITES_PER_HOUR = 1500;
const ALL_WRITES_PER_MINUTE = 1800;
const MAX_BODY_BYTES = MEGABYTE / 4;

const MAX_QUEUED = 2000;
const PAUSE_MS = 1;

/**
 * Lets the public in one request at a time. A lone request goes straight in; in a crowd, the event loop is left free
 * between any two. Staff never queue here, so a flood slows only the flood.
 */
function createTurnstile(): () => Promise<void> | undefined {
	const queued: (() => void)[] = [];
	let turning = false;
	function letNextIn(): void {
		const enter = queued.shift();
		turning = enter !== undefined;
		if (!enter) return;
		enter();
		setImmediate(() => setTimeout(letNextIn, PAUSE_MS));
	}
	return () => {
		if (queued.length >= MAX_QUEUED) throw tooManyRequests(MINUTE_MS);
		if (turning) return new Promise((enter) => queued.push(enter));
		turning = true;
		setImmediate(letNextIn);
		return undefined;
	};
}

/** The hook that every public request passes before its body is read. */
export const publicDoor = perServer(({ clock }) => {
	const waitForTurn = createTurnstile();
	const limitReads = createRateLimiter(clock, READS_PER_MINUTE);
	const writeLimits = [
		createRateLimiter(clock, WRITES_PER_MINUTE),
		createRateLimiter(clock, WRITES_PER_HOUR, HOUR_MS),
	];
	const limitAllWrites = createRateLimiter(clock, ALL_WRITES_PER_MINUTE);
	return async (request: FastifyRequest): Promise<void> => {
		// Refusals take their turn too: answered at once, they would only come back faster.
		await waitForTurn();
		const caller = callerOf(request);
		if (request.method !== "POST") return limitReads(caller);
		for (const limit of writeLimits) limit(caller);
		limitAllWrites("all");
	};
});

/** Puts the door before those of `routes` that need no token. Call it before handling them. */
export function guardPublicRoutes(
	app: FastifyInstance,
	context: Context,
	routes: Record<string, Route>,
): void {
	const open = Object.values(routes).filter((route) => route.access === "public");
	app.addHook("onRoute", (options) => {
		if (!open.some((route) => route === options.config?.route)) return;
		options.onRequest = publicDoor(context);
		options.bodyLimit = MAX_BODY_BYTES;
	});
}
