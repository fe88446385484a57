import { parentPort } from "node:worker_threads";
import { Refusal, type RefusalBody } from "@pos/core/refusal";

export type WorkerAnswer = { result: unknown } | { refusal: RefusalBody } | { error: unknown };

/** The body of a `*.worker.ts` file: runs `task` for each call of `Workers.run`, one at a time. */
export function serveInWorker<Input>(task: (input: Input) => unknown): void {
	let previous: Promise<void> = Promise.resolve();
	parentPort?.on("message", (input: Input) => {
		previous = previous.then(async () => {
			try {
				parentPort?.postMessage({ result: await task(input) });
			} catch (error) {
				parentPort?.postMessage(error instanceof Refusal ? { refusal: error.toBody() } : { error });
			}
		});
	});
}
