import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect } from "kysely";
import type { Db, Engine } from "./engine";

export const SQLITE_FILE = "shop.sqlite";
const MAX_CACHED_STATEMENTS = 400;
/** Longer statements are bulk writes of varying size, and would only fill the cache. */
const MAX_CACHED_SQL_LENGTH = 64_000;

function connect(path: string, pragmas: string[]): Db {
	const handle = new Sqlite(path);
	for (const pragma of pragmas) handle.pragma(pragma);
	const statements = new Map<string, Sqlite.Statement>();
	const prepare = (sql: string): Sqlite.Statement => {
		let statement = statements.get(sql);
		if (!statement) {
			statement = handle.prepare(sql);
			if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
			if (sql.length <= MAX_CACHED_SQL_LENGTH) statements.set(sql, statement);
		}
		return statement;
	};
	return new Kysely({
		dialect: new SqliteDialect({ database: { prepare, close: () => void handle.close() } }),
	});
}

/** Reads have their own connection, so they never see a transaction that may still roll back. */
export function openSqlite(path: string): Engine {
	const writer = connect(path, [
		"journal_mode = WAL",
		"synchronous = FULL",
		"fullfsync = ON",
		"foreign_keys = ON",
		"temp_store = MEMORY",
	]);
	const reader = connect(path, ["query_only = ON"]);
	return {
		name: "sqlite",
		reader,
		writer,
		beginSql: "begin immediate",
		serialKey: "integer primary key",
		// One process owns a SQLite file, so there is no one to tell.
		publish: async () => {},
		subscribe: async () => {},
		async close() {
			await reader.destroy();
			await writer.destroy();
		},
	};
}
