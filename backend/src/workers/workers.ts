import { type TransferListItem, Worker } from "node:worker_threads";
import { Refusal } from "@pos/core/refusal";
import type { WorkerAnswer } from "./serve";

const IDLE_MS = 15_000;
const resourceLimits = {
	// A file that needs more ends its own thread, and the server goes on.
	maxOldGenerationSizeMb: 1024,
	// By default each thread keeps 48 MB for its newest objects.
	maxYoungGenerationSizeMb: 12,
};

/** Starts a `*.worker.ts` file. The build puts each beside the program as JavaScript; source needs a loader. */
function spawnWorker(file: URL): Worker {
	if (!import.meta.url.endsWith(".ts"))
		return new Worker(new URL(file.href.replace(/\.ts$/, ".js")), { resourceLimits });
	const boot = `import("tsx/esm/api").then((tsx) => { tsx.register(); return import(${JSON.stringify(file.href)}); })`;
	return new Worker(boot, { eval: true, execArgv: [], resourceLimits });
}

interface Thread {
	worker: Worker;
	/** A worker answers in the order that it was asked. */
	waiting: { resolve(result: unknown): void; reject(error: unknown): void }[];
	idleTimer?: NodeJS.Timeout;
	retire(error?: unknown): void;
}

/** Keeps long computations off the thread that serves the tills: one thread per file, ended when idle. */
export class Workers {
	private readonly threads = new Map<string, Thread>();

	/** Calls the function that `file` passed to `serveInWorker`. A refusal thrown there is thrown here. */
	run<Task extends (input: never) => unknown>(
		file: URL,
		input: Parameters<Task>[0],
		transfer: TransferListItem[] = [],
	): Promise<Awaited<ReturnType<Task>>> {
		const thread = this.threads.get(file.href) ?? this.start(file);
		clearTimeout(thread.idleTimer);
		return new Promise((resolve, reject) => {
			thread.worker.postMessage(input, transfer);
			thread.waiting.push({ resolve, reject });
		});
	}

	async close(): Promise<void> {
		await Promise.all([...this.threads.values()].map(({ worker }) => worker.terminate()));
	}

	private start(file: URL): Thread {
		// Each thread holds tens of megabytes, so those with nothing to do make room.
		for (const other of this.threads.values()) if (other.waiting.length === 0) other.retire();
		const retire = (error?: unknown): void => {
			clearTimeout(thread.idleTimer);
			if (this.threads.get(file.href) === thread) this.threads.delete(file.href);
			for (const caller of thread.waiting.splice(0)) caller.reject(error);
			void thread.worker.terminate();
		};
		const thread: Thread = { worker: spawnWorker(file), waiting: [], retire };
		thread.worker.on("exit", () => retire(new Error("The worker thread ended")));
		thread.worker.on("error", (error: NodeJS.ErrnoException) =>
			retire(error.code === "ERR_WORKER_OUT_OF_MEMORY" ? new Refusal("too_much_memory") : error),
		);
		thread.worker.on("message", (answer: WorkerAnswer) => {
			const caller = thread.waiting.shift();
			if ("result" in answer) caller?.resolve(answer.result);
			else
				caller?.reject(
					"refusal" in answer ? new Refusal(answer.refusal.code, answer.refusal.details) : answer.error,
				);
			if (thread.waiting.length === 0) thread.idleTimer = setTimeout(retire, IDLE_MS);
		});
		this.threads.set(file.href, thread);
		return thread;
	}
}
