import type { Environment } from "@pos/core/api/company";
import type { PracticeTarget } from "@pos/core/api/tax";
import { type Context, perServer } from "../context";
import { type Endpoints, endpointsOf } from "../hacienda/endpoints";
import { openConnections } from "../hacienda/http";

export const connectionsOf = perServer(openConnections);

/** Production never goes to the built-in stand-in. */
export function endpointsFor({ config }: Context, env: Environment, target: PracticeTarget): Endpoints {
	const builtIn = env === "sandbox" && target === "builtIn";
	return endpointsOf(env, builtIn ? config.sandbox.haciendaUrl : config.haciendaOverrideUrl);
}
