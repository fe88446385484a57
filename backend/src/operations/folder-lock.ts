import { accessSync, constants, mkdirSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { Problem } from "./problem";

export function prepareDataFolder(dataDir: string): void {
	try {
		mkdirSync(dataDir, { recursive: true, mode: 0o700 });
		accessSync(dataDir, constants.W_OK);
	} catch (error) {
		throw new Problem(
			`The data folder ${dataDir} cannot be written (${(error as NodeJS.ErrnoException).code}). Give this user the right to write there, or set DATA_DIR to another.`,
		);
	}
}

/**
 * Keeps every other server out of the folder until the returned function is called. It is SQLite's lock on an empty
 * file, which the system drops however the process ends.
 */
export function lockDataFolder(dataDir: string): () => void {
	prepareDataFolder(dataDir);
	const lock = new Sqlite(join(dataDir, "server.lock"), { timeout: 0 });
	try {
		lock.exec("pragma journal_mode = memory; begin exclusive");
	} catch (error) {
		lock.close();
		if ((error as NodeJS.ErrnoException).code !== "SQLITE_BUSY") throw error;
		throw new Problem(`Another Hardware POS is using ${dataDir}. Stop it first.`);
	}
	return () => void lock.close();
}
