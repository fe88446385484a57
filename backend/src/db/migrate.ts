import { sql } from "kysely";
import { Problem } from "../operations/problem";
import type { Database, Db, Tx } from "./database";
import type { Engine } from "./engine";
import { migrations } from "./migrations/all";

export async function tableNames(db: Db, engine: Pick<Engine, "name">): Promise<string[]> {
	const query =
		engine.name === "sqlite"
			? sql<{
					name: string;
				}>`select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*'`
			: sql<{ name: string }>`select tablename as name from pg_tables where schemaname = current_schema()`;
	return (await query.execute(db)).rows.map((row) => row.name);
}

async function missingMigrations(db: Db, engine: Engine): Promise<string[]> {
	const rows = (await tableNames(db, engine)).includes("migrations")
		? await db.selectFrom("migrations").select("name").execute()
		: [];
	const applied = rows.map((row) => row.name);
	if (applied.some((name) => !Object.hasOwn(migrations, name))) {
		throw new Problem(
			"This data was written by a newer Hardware POS. Install that version, or restore a backup from before the upgrade.",
		);
	}
	return Object.keys(migrations).filter((name) => !applied.includes(name));
}

/** Refuses the data of a newer program, which this one could damage. */
export async function schemaState({ read, engine }: Database): Promise<"empty" | "older" | "current"> {
	const { length } = await missingMigrations(read, engine);
	if (length === 0) return "current";
	return length === Object.keys(migrations).length ? "empty" : "older";
}

export async function applyMigrations({ db, now }: Tx, engine: Engine): Promise<void> {
	const missing = await missingMigrations(db, engine);
	await sql`create table if not exists migrations (name text primary key, "appliedAt" bigint not null)`.execute(
		db,
	);
	for (const [name, migration] of Object.entries(migrations)) {
		if (!missing.includes(name)) continue;
		for (const statement of migration(engine)) await sql.raw(statement).execute(db);
		await db.insertInto("migrations").values({ name, appliedAt: now }).execute();
	}
}

/** Applies the migrations that the database lacks, all or none. */
export const migrate = (database: Database): Promise<void> =>
	database.write((tx) => applyMigrations(tx, database.engine));
