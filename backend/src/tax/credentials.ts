import type { Company, Environment } from "@pos/core/api/company";
import { type TaxCredentials, taxCredentialsSchema } from "@pos/core/api/tax";
import { Refusal } from "@pos/core/refusal";
import { findCompany, readCompany, saveCompany } from "../company/company";
import type { Context } from "../context";
import type { Db, Tx } from "../db/database";
import { HaciendaFault } from "../hacienda/fault";
import { callHacienda, readJson } from "../hacienda/http";
import { openP12 } from "../hacienda/p12";
import { assertKeyFits, signingKeyOf } from "../hacienda/signing-key";
import { noteRefused, openAccount, readCredentials, type SealedCredentials } from "./accounts";
import { connectionsOf } from "./connections";
import { resumeDeliveries } from "./deliver";
import { credentialsStateOf } from "./status";

const PRACTICE_KEY_TIMEOUT_MS = 30_000;

async function keyExpiryOf(context: Context, db: Db, company: Company): Promise<string | null> {
	return (await credentialsStateOf(context, db, company, company.env))?.expiresAt ?? null;
}

/** Saves the company with the expiry of the key that signs for it. */
export async function saveWithKeyExpiry(context: Context, tx: Tx, company: Company): Promise<void> {
	await saveCompany(tx, { ...company, signingKeyExpiresAt: await keyExpiryOf(context, tx.db, company) });
}

/** A change of ID clears the company's key. Changing it back makes the stored key good again. */
export async function recoverKeyExpiry(context: Context): Promise<void> {
	const { database } = context;
	const company = await findCompany(database.read);
	if (!company || company.signingKeyExpiresAt || !(await keyExpiryOf(context, database.read, company)))
		return;
	await database.write(async (tx) => saveWithKeyExpiry(context, tx, await readCompany(tx.db)));
}

export async function saveCredentials(context: Context, credentials: TaxCredentials): Promise<void> {
	const { env, target = "builtIn", ...secrets } = credentials;
	const pems = openP12(Buffer.from(secrets.p12Base64, "base64"), secrets.p12Pin);
	const key = signingKeyOf(pems);
	const row = {
		target: env === "production" ? "hacienda" : target,
		sealed: context.secrets.seal(JSON.stringify({ ...secrets, pems } satisfies SealedCredentials)),
		refused: 0,
	} as const;
	await context.database.write(async (tx) => {
		const company = await readCompany(tx.db);
		if (env === "sandbox") assertPractising(company);
		assertKeyFits(key, company.idNumber, tx.now);
		await tx.db
			.insertInto("taxCredentials")
			.values({ env, ...row })
			.onConflict((conflict) => conflict.column("env").doUpdateSet(row))
			.execute();
		await saveWithKeyExpiry(context, tx, company);
		if (env === company.env) await resumeDeliveries(context, tx);
	});
}

export function assertPractising(company: Company): void {
	if (company.env === "production") throw new Refusal("already_live");
}

export async function takePracticeKey(context: Context): Promise<void> {
	const company = await readCompany(context.database.read);
	assertPractising(company);
	const url = `${context.config.sandbox.url}/credentials?idNumber=${company.idNumber}`;
	const issued = await callHacienda(connectionsOf(context), url, {
		signal: AbortSignal.timeout(PRACTICE_KEY_TIMEOUT_MS),
	})
		.then((answer) => readJson(answer, taxCredentialsSchema.omit({ env: true })))
		.catch(() => Promise.reject(new Refusal("practice_unavailable")));
	await saveCredentials(context, { ...issued, env: "sandbox" });
}

/** Refuses unless the key can sign and Hacienda gives a token. No document is sent. */
export async function testCredentials(context: Context, env: Environment): Promise<void> {
	const { database } = context;
	const company = await readCompany(database.read);
	const row = await readCredentials(database.read, env);
	if (!row)
		throw new Refusal(env === "production" ? "production_credentials_missing" : "signing_key_missing");
	const { key, reception } = openAccount(context, row);
	assertKeyFits(key, company.idNumber, context.clock.now());
	try {
		await reception.signIn();
	} catch (error) {
		if (!(error instanceof HaciendaFault)) throw error;
		if (error.kind !== "credentials") throw new Refusal("hacienda_unreachable");
		await noteRefused(context, row, true);
		throw new Refusal("wrong_api_credentials", { field: "password" });
	}
	await noteRefused(context, row, false);
}
