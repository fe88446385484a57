import type { User } from "@pos/core/api/access";
import { type GoLive, officialSeries } from "@pos/core/api/tax";
import { endSessions, hashToken } from "../auth/sessions";
import { readCompany } from "../company/company";
import type { Context } from "../context";
import { setCounter } from "../db/counters";
import { seriesCounter } from "../db/series";
import { assertPractising, saveWithKeyExpiry, testCredentials } from "./credentials";
import { testMailServer } from "./mail-server";
import { signingKeyFor } from "./signing-key";
import { undoPracticeStock } from "./undo-practice";

/** The one way into production. Whoever runs the sandbox closes it on hearing the company change. */
export async function goLive(
	context: Context,
	plan: GoLive,
	owner: User,
	ownersToken: string,
): Promise<void> {
	assertPractising(await readCompany(context.database.read));
	await testCredentials(context, "production");
	await testMailServer(context, owner.email);

	await context.database.write(async (tx) => {
		const company = await readCompany(tx.db);
		assertPractising(company);
		const live = { ...company, env: "production", branch: plan.branch, terminal: plan.terminal } as const;
		// The company's ID may have changed while the tests ran.
		await signingKeyFor(context, tx.db, live);
		await saveWithKeyExpiry(context, tx, live);
		for (const series of officialSeries) {
			await setCounter(tx, seriesCounter("production", series), plan.lastNumbers[series]);
		}
		if (plan.undoPracticeStock) await undoPracticeStock(tx, owner.id);
		await tx.db.deleteFrom("taxCredentials").where("env", "=", "sandbox").execute();
		// Anyone at this machine could read sign-in codes in the practice mailbox, the owner's too.
		await tx.db.deleteFrom("passcodes").execute();
		await tx.db.deleteFrom("passkeys").execute();
		await endSessions(tx, "tokenHash", "!=", hashToken(ownersToken));
		tx.announce("documents");
	});
}
