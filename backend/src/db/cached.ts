import type { Database } from "./database";
import type { Signal } from "./engine";

/** Keeps what `load` gave until a write in any process announces the signal. A failure is not kept. */
export function cachedUntil<Value>(
	database: Database,
	signal: Signal,
	load: () => Promise<Value>,
): () => Promise<Value> {
	let cached: Promise<Value> | undefined;
	database.onSignal(signal, () => {
		cached = undefined;
	});
	return () => {
		cached ??= load().catch((error: unknown) => {
			cached = undefined;
			throw error;
		});
		return cached;
	};
}
