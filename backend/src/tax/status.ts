import type { Company, Environment } from "@pos/core/api/company";
import type { CredentialsState, TaxStatus } from "@pos/core/api/tax";
import { Refusal } from "@pos/core/refusal";
import { DAY_MS, toIso } from "@pos/core/time";
import { readCompany } from "../company/company";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { isKeyOf, type SigningKey } from "../hacienda/signing-key";
import { accountOf, type CredentialsRow, readCredentials } from "./accounts";

const WARNING_MS = 30 * DAY_MS;

function readableKey(context: Context, row: CredentialsRow): SigningKey | null {
	try {
		return accountOf(context, row).key;
	} catch (error) {
		if (error instanceof Refusal) return null;
		throw error;
	}
}

export async function credentialsStateOf(
	context: Context,
	db: Db,
	company: Company,
	env: Environment,
): Promise<CredentialsState | null> {
	const row = await readCredentials(db, env);
	if (!row) return null;
	const key = readableKey(context, row);
	const unusable = { target: row.target, expiresAt: null, expiresSoon: false };
	if (!key) return { ...unusable, problem: "unreadable" };
	if (!isKeyOf(key, company.idNumber)) return { ...unusable, problem: "anotherCompany" };
	const leftMs = key.expiresAt - context.clock.now();
	const refusal = row.refused ? "wrongCredentials" : null;
	return {
		target: row.target,
		expiresAt: toIso(key.expiresAt),
		expiresSoon: leftMs > 0 && leftMs <= WARNING_MS,
		problem: leftMs <= 0 ? "expired" : refusal,
	};
}

export async function taxStatusOf(context: Context): Promise<TaxStatus> {
	const db = context.database.read;
	const company = await readCompany(db);
	return {
		env: company.env,
		sandbox: await credentialsStateOf(context, db, company, "sandbox"),
		production: await credentialsStateOf(context, db, company, "production"),
	};
}
