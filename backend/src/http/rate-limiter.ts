import { Refusal } from "@pos/core/refusal";
import { MINUTE_MS } from "@pos/core/time";
import type { Clock } from "../config";

const MAX_TRACKED_KEYS = 50_000;

/**
 * Counts requests per key in this process's memory, and throws past `limit` in a window. It sheds floods cheaply;
 * a limit that must hold across processes and restarts belongs in `auth/tries.ts`.
 */
export function createRateLimiter(clock: Clock, limit: number, windowMs = MINUTE_MS): (key: string) => void {
	const counts = new Map<string, number>();
	let resetsAt = 0;
	return (key) => {
		const now = clock.now();
		if (now >= resetsAt) {
			counts.clear();
			resetsAt = now + windowMs;
		}
		const count = (counts.get(key) ?? 0) + 1;
		if (count > limit || (count === 1 && counts.size >= MAX_TRACKED_KEYS))
			throw tooManyRequests(resetsAt - now);
		counts.set(key, count);
	};
}

export const tooManyRequests = (waitMs: number): Refusal =>
	new Refusal("too_many_requests", { minutes: Math.ceil(waitMs / MINUTE_MS) });
