import type { Environment } from "@pos/core/api/company";
import { currentCompany } from "../company/company";
import { type Context, perServer } from "../context";
import { PublicServices } from "../hacienda/public-services";
import { connectionsOf, endpointsFor } from "../tax/connections";

/** Where look-ups go. What is cached for one environment is never used in the other. */
export interface Source {
	env: Environment;
	services: PublicServices;
}

const sources = perServer((context) => {
	const sourceIn = (env: Environment): Source => ({
		env,
		services: new PublicServices(endpointsFor(context, env, "builtIn"), connectionsOf(context), () =>
			context.clock.now(),
		),
	});
	return { sandbox: sourceIn("sandbox"), production: sourceIn("production") };
});

export const currentSource = async (context: Context): Promise<Source> =>
	sources(context)[(await currentCompany(context))?.env ?? "sandbox"];
