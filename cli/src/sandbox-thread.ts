import { once } from "node:events";
import type { SandboxAddresses } from "@pos/backend/config";
import { spawnWorker } from "@pos/backend/workers/workers";

export interface SandboxThread extends SandboxAddresses {
	close(): Promise<unknown>;
}

/** On its own thread, so that checking practice documents takes no time from the tills. */
export async function startSandboxThread(port: number): Promise<SandboxThread> {
	const worker = spawnWorker(new URL("./sandbox.worker.ts", import.meta.url), port);
	const [addresses] = await once(worker, "message");
	return { ...addresses, close: () => worker.terminate() };
}
