import { openDatabaseAsync } from "expo-sqlite";
import type { RunSql } from "./database";

/** Only the async API of expo-sqlite works in a browser, so every platform uses it. */
export async function openSqlite(): Promise<RunSql> {
	const file = await openDatabaseAsync("hardware-pos.db");
	return async (sql, params) => {
		const statement = await file.prepareAsync(sql);
		try {
			const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
			return await result.getAllAsync();
		} finally {
			// Finalizing a failed statement fails too, with a vaguer error that would hide the first.
			await statement.finalizeAsync().catch(() => undefined);
		}
	};
}
