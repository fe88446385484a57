import type { Company } from "@pos/core/api/company";
import { Refusal } from "@pos/core/refusal";
import { toIso } from "@pos/core/time";
import { type Context, perServer } from "../context";
import type { Db } from "../db/database";
import { assertKeyFits, type SigningKey } from "../hacienda/signing-key";
import { accountOf, readCredentials } from "./accounts";

const lastUsed = perServer(({ database }) => {
	const keys = new Map<string, SigningKey>();
	database.onSignal("company", () => keys.clear());
	return keys;
});

/**
 * The key that signs for the company now, or a refusal that says why there is none. Pass the company as the
 * transaction read it: its expiry date tells when another process has just stored a new key, so a sale needs no query.
 */
export async function signingKeyFor(context: Context, db: Db, company: Company): Promise<SigningKey> {
	let key = lastUsed(context).get(company.env);
	if (!key || toIso(key.expiresAt) !== company.signingKeyExpiresAt) {
		const row = await readCredentials(db, company.env);
		if (!row) throw new Refusal("signing_key_missing");
		key = accountOf(context, row).key;
		lastUsed(context).set(company.env, key);
	}
	assertKeyFits(key, company.idNumber, context.clock.now());
	return key;
}
