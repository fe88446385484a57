import { sql } from "kysely";
import type { Database } from "./database";
import { migrations } from "./migrations/all";

/** Applies the migrations that the database lacks, all or none. */
export async function migrate(database: Database): Promise<void> {
	await database.write(async ({ db, now }) => {
		await sql`create table if not exists migrations (name text primary key, "appliedAt" bigint not null)`.execute(
			db,
		);
		const applied = (await db.selectFrom("migrations").select("name").execute()).map((row) => row.name);
		for (const [name, migration] of Object.entries(migrations)) {
			if (applied.includes(name)) continue;
			for (const statement of migration(database.engine)) await sql.raw(statement).execute(db);
			await db.insertInto("migrations").values({ name, appliedAt: now }).execute();
		}
	});
}
