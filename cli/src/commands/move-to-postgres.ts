import { moveToPostgres } from "@pos/backend/operations/move-to-postgres";
import { Problem } from "@pos/backend/operations/problem";
import { keyLocation } from "@pos/backend/operations/secret-key";
import { postgresUrl, type Settings } from "../settings";

export async function move(settings: Settings, url: string): Promise<void> {
	const { error } = postgresUrl.safeParse(url);
	if (error) throw new Problem(`The URL ${error.issues[0]?.message}.`);
	await moveToPostgres({ ...settings, databaseUrl: undefined }, url, (table, rows) =>
		console.log(`${String(rows).padStart(10)}  ${table}`),
	);
	console.log(`
Moved and verified. From now on start the server with DATABASE_URL set to that URL.
Every server needs the same secret key (${keyLocation(settings)}).
The daily backup covers SQLite only: schedule pg_dump now.`);
}
