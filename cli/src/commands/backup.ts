import { existsSync } from "node:fs";
import { join, resolve } from "node:path";
import { SQLITE_FILE } from "@pos/backend/db/sqlite";
import { addBackup } from "@pos/backend/operations/backup-folder";
import { copyDatabase } from "@pos/backend/operations/copy-database";
import { Problem } from "@pos/backend/operations/problem";
import { keyLocation } from "@pos/backend/operations/secret-key";
import { requireShopFile } from "@pos/backend/operations/shop-data";
import { Refusal } from "@pos/core/refusal";
import type { Settings } from "../settings";

async function copyTo({ dataDir }: Settings, to: string): Promise<string> {
	if (existsSync(to)) throw new Problem(`${to} already exists. Name a new file.`);
	await copyDatabase({ from: join(dataDir, SQLITE_FILE), to });
	return to;
}

export async function backUp(settings: Settings, file?: string): Promise<void> {
	if (settings.databaseUrl) throw new Refusal("backups_need_sqlite");
	requireShopFile(settings);
	const path = file ? await copyTo(settings, resolve(file)) : await addBackup(settings, "manual");
	console.log(`Backed up and verified: ${path}
Keep a copy of the secret key too (${keyLocation(settings)}), apart from the backups.
Without it, the tax credentials, the mail server and the PINs must be entered again.`);
}
