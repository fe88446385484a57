import { randomBytes } from "node:crypto";
import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { findCompany, saveCompany } from "../company/company";
import type { Config } from "../config";
import type { Database } from "../db/database";
import { setting } from "../db/settings";
import { mailServerSetting } from "../mail/mailer";
import { mailJob } from "../mail/outbox";
import { createSecrets, SECRET_KEY_PATTERN, type Secrets } from "../secrets";
import { Problem } from "./problem";

type KeySettings = Pick<Config, "dataDir" | "secretKey">;

/** Tells which key the data belongs to, without giving the key away. */
const fingerprintSetting = setting<string>("keyFingerprint");
const fingerprintOf = (secrets: Secrets): string => secrets.digest("fingerprint");

const keyFile = (dataDir: string): string => join(dataDir, "secret.key");

export const keyLocation = ({ dataDir, secretKey }: KeySettings): string =>
	secretKey ? "SECRET_KEY" : keyFile(dataDir);

function findSecrets({ dataDir, secretKey }: KeySettings): Secrets | null {
	if (secretKey) return createSecrets(secretKey);
	const text = existsSync(keyFile(dataDir)) ? readFileSync(keyFile(dataDir), "utf8").trim() : "";
	return SECRET_KEY_PATTERN.test(text) ? createSecrets(Buffer.from(text, "hex")) : null;
}

function makeSecrets({ dataDir }: KeySettings): Secrets {
	const key = randomBytes(32);
	// A mistyped key may still be mended by hand.
	if (existsSync(keyFile(dataDir))) renameSync(keyFile(dataDir), `${keyFile(dataDir)}.unreadable`);
	writeFileSync(keyFile(dataDir), key.toString("hex"), { mode: 0o600, flush: true });
	return createSecrets(key);
}

/** The data's own key. New data takes the key that it finds, or gets one; any other key is refused. */
export function unlockSecrets(settings: KeySettings, database: Database): Promise<Secrets> {
	return database.write(async (tx) => {
		const found = findSecrets(settings);
		const fingerprint = await fingerprintSetting.read(tx.db);
		if (!fingerprint) {
			const first = found ?? makeSecrets(settings);
			await fingerprintSetting.write(tx, fingerprintOf(first));
			return first;
		}
		if (found && fingerprintOf(found) === fingerprint) return found;
		throw new Problem(
			[
				`${keyLocation(settings)} ${found ? "is not the secret key of this data" : "is missing or damaged"}.`,
				"Put back the secret.key that was kept with it, or set SECRET_KEY to its contents. Servers that share a database share one key.",
				"If the key is lost, run hardware-pos new-key. Documents and stock stay; the tax credentials, the mail server and the PINs are entered again.",
			].join("\n"),
		);
	});
}

/** Gives the data to the key at hand, or a new one, and drops what only the lost key could read. */
export function adoptNewKey(settings: KeySettings, database: Database): Promise<void> {
	return database.write(async (tx) => {
		const fingerprint = fingerprintOf(findSecrets(settings) ?? makeSecrets(settings));
		if (fingerprint === (await fingerprintSetting.read(tx.db)))
			throw new Problem(`${keyLocation(settings)} is already the key of this data. Nothing was changed.`);
		await fingerprintSetting.write(tx, fingerprint);
		await mailServerSetting.write(tx, null);
		await tx.db.deleteFrom("jobs").where("kind", "=", mailJob.kind).execute();
		await tx.db.updateTable("users").set({ supervisorPinHash: null }).execute();
		// The tax credentials stay, unreadable, so that the app asks the owner for them.
		const company = await findCompany(tx.db);
		if (company) await saveCompany(tx, { ...company, signingKeyExpiresAt: null });
	});
}
