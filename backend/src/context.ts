import type { Logger } from "pino";
import type { Sessions } from "./auth/sessions";
import type { CatalogMirror } from "./catalog/mirror";
import type { Clock, Config } from "./config";
import type { Database } from "./db/database";
import type { JobRunner } from "./jobs/runner";
import type { Secrets } from "./secrets";
import type { Workers } from "./workers/workers";

/** What every feature works with. There is one per running server. */
export interface Context {
	config: Config;
	clock: Clock;
	log: Logger;
	database: Database;
	secrets: Secrets;
	jobs: JobRunner;
	workers: Workers;
	sessions: Sessions;
	catalog: CatalogMirror;
	/** The address that this process listens on, once it does. */
	localUrl: string;
	onClose(cleanUp: () => unknown): void;
}

/** State that a feature keeps for as long as the server runs, made on first use. */
export function perServer<State>(create: (context: Context) => State): (context: Context) => State {
	const states = new WeakMap<Context, State>();
	return (context) => {
		if (!states.has(context)) states.set(context, create(context));
		return states.get(context) as State;
	};
}
