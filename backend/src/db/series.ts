import type { Environment } from "@pos/core/api/company";
import { Refusal } from "@pos/core/refusal";
import { buildConsecutive, type Series } from "@pos/core/selling/numbering";
import { advanceCounter } from "./counters";
import type { Tx } from "./database";
import { setting } from "./settings";

interface Till {
	env: Environment;
	branch: string;
	terminal: string;
}

/** The name of the counter that holds the last number used in a series. */
export const seriesCounter = (env: Environment, series: Series): string => `series:${env}:${series}`;

/** Set by a restore that could not read the numbers used since its backup, until the owner confirms them. */
export const numbersUnknownSetting = setting<boolean>("numbersUnknown");

export async function takeConsecutive(tx: Tx, till: Till, series: Series): Promise<string> {
	if (till.env === "production" && series !== "quote" && (await numbersUnknownSetting.read(tx.db)))
		throw new Refusal("numbering_unconfirmed");
	return buildConsecutive(till, series, await advanceCounter(tx, seriesCounter(till.env, series)));
}
