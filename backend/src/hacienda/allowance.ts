import { HaciendaFault } from "./fault";

/** Counts one call, and throws `heldBack` instead if `calls` were already made in the last `windowMs`. */
export function allowance(calls: number, windowMs: number, now: () => number): () => void {
	let times: number[] = [];
	return () => {
		const time = now();
		times = times.filter((earlier) => earlier > time - windowMs);
		if (times.length >= calls) {
			throw new HaciendaFault("heldBack", "own rate limit", (times[0] ?? time) + windowMs - time);
		}
		times.push(time);
	};
}
