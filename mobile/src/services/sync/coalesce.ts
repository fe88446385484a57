/**
 * Runs a task one at a time. Everyone who asks during a run shares the next one, so each caller's promise
 * stands for a run that began after they asked.
 */
export function coalesce<Result>(task: () => Promise<Result>): () => Promise<Result> {
	let running: Promise<Result> | null = null;
	let next: Promise<Result> | null = null;

	const begin = (): Promise<Result> => {
		next = null;
		running = task().finally(() => {
			running = null;
		});
		return running;
	};

	return () => {
		if (running) next ??= running.then(begin, begin);
		return next ?? begin();
	};
}
