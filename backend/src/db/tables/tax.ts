import type { Environment } from "@pos/core/api/company";
import type { PracticeTarget } from "@pos/core/api/tax";
import type { Flag } from "../stored";

export interface TaxTables {
	taxCredentials: {
		env: Environment;
		target: PracticeTarget;
		/** The P12, its PIN, the key and certificate inside it, and the API's username and password. */
		sealed: string;
		/** Hacienda refused the username and password the last time that they were used. */
		refused: Flag;
	};
	rates: { env: Environment; date: string; usdToCrc: number; fetchedAt: number };
	lookups: { env: Environment; question: string; answer: string; fetchedAt: number };
}
