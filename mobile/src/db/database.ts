import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { migrations } from "./migrations";

export type SqlValue = string | number | null;

/** Runs one statement and gives its rows as arrays of columns. */
export type RunSql = (sql: string, params: SqlValue[]) => Promise<unknown[][]>;

export type LocalDatabase = SqliteRemoteDatabase;

async function inTransaction<Result>(run: RunSql, work: () => Promise<Result>): Promise<Result> {
	await run("begin immediate", []);
	try {
		const result = await work();
		await run("commit", []);
		return result;
	} catch (error) {
		// After some errors, such as a full disk, SQLite has already rolled back.
		await run("rollback", []).catch(() => undefined);
		throw error;
	}
}

async function migrate(run: RunSql): Promise<RunSql> {
	await run("pragma page_size = 16384", []);
	await run("pragma synchronous = full", []);
	const version = Number((await run("pragma user_version", []))[0]?.[0]);
	if (version > migrations.length) throw new Error("The stored data belongs to a newer release of the app");
	for (const [step, statements] of migrations.entries()) {
		if (step < version) continue;
		await inTransaction(run, async () => {
			for (const statement of statements) await run(statement, []);
			await run(`pragma user_version = ${step + 1}`, []);
		});
	}
	return run;
}

/**
 * Opens the file at the first query. Statements run one at a time, in the order asked, because one connection
 * cannot hold two transactions. For several writes that stand or fall together, use `batch`.
 */
export function createLocalDatabase(open: () => Promise<RunSql>): LocalDatabase {
	let connection: Promise<RunSql> | undefined;
	let last: Promise<unknown> = Promise.resolve();

	function inTurn<Result>(work: (run: RunSql) => Promise<Result>): Promise<Result> {
		connection ??= open().then(migrate);
		const opened = connection;
		const result = last.then(async () => work(await opened));
		last = result.catch(() => undefined);
		return result;
	}

	const answer = async (
		run: RunSql,
		query: { sql: string; params: SqlValue[]; method: string },
	): Promise<{ rows: unknown[] }> => {
		const rows = await run(query.sql, query.params);
		// For `get`, Drizzle wants the one row, or undefined.
		return { rows: query.method === "get" ? (rows[0] as unknown[]) : rows };
	};

	return drizzle(
		(sql, params, method) => inTurn((run) => answer(run, { sql, params, method })),
		(queries) =>
			inTurn((run) =>
				inTransaction(run, async () => {
					const results = [];
					for (const query of queries) results.push(await answer(run, query));
					return results;
				}),
			),
	);
}
