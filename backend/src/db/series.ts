import type { Environment } from "@pos/core/api/company";
import { buildConsecutive, type Series } from "@pos/core/selling/numbering";
import { advanceCounter } from "./counters";
import type { Tx } from "./database";

interface Till {
	env: Environment;
	branch: string;
	terminal: string;
}

/** The name of the counter that holds the last number used in a series. */
export const seriesCounter = (env: Environment, series: Series): string => `series:${env}:${series}`;

export async function takeConsecutive(tx: Tx, till: Till, series: Series): Promise<string> {
	return buildConsecutive(till, series, await advanceCounter(tx, seriesCounter(till.env, series)));
}
