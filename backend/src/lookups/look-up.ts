import { Refusal } from "@pos/core/refusal";
import { DAY_MS } from "@pos/core/time";
import type { Context } from "../context";
import { HaciendaFault } from "../hacienda/fault";
import type { PublicServices } from "../hacienda/public-services";
import { currentSource } from "./source";

const FRESH_MS = DAY_MS;
const KEPT_MS = 180 * DAY_MS;

/** Asks Hacienda at most once a day for each question, and gives its older answer while it is down. */
export async function lookUp<Answer>(
	context: Context,
	question: string,
	ask: (services: PublicServices) => Promise<Answer | null>,
): Promise<Answer | null> {
	const { env, services } = await currentSource(context);
	const cached = await context.database.read
		.selectFrom("lookups")
		.select(["answer", "fetchedAt"])
		.where("env", "=", env)
		.where("question", "=", question)
		.executeTakeFirst();
	if (cached && cached.fetchedAt > context.clock.now() - FRESH_MS) return JSON.parse(cached.answer);

	let answer: Answer | null;
	try {
		answer = await ask(services);
	} catch (error) {
		if (!(error instanceof HaciendaFault)) throw error;
		if (cached) return JSON.parse(cached.answer);
		throw new Refusal("lookup_unavailable");
	}
	// An unknown ID may be registered a minute later.
	if (answer === null) return null;
	await context.database.write(async ({ db, now }) => {
		const found = { answer: JSON.stringify(answer), fetchedAt: now };
		await db
			.deleteFrom("lookups")
			.where("fetchedAt", "<", now - KEPT_MS)
			.execute();
		await db
			.insertInto("lookups")
			.values({ env, question, ...found })
			.onConflict((conflict) => conflict.columns(["env", "question"]).doUpdateSet(found))
			.execute();
	});
	return answer;
}
