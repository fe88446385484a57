import { MINUTE_MS } from "@pos/core/time";
import { expect, test } from "vitest";
import { readCompany } from "../src/company/company";
import { enqueue } from "../src/jobs/job";
import { deliver, FIRST_STAGE, resumeOnNewCredentials } from "../src/tax/deliver";
import { signingKeyFor } from "../src/tax/signing-key";
import { sampleSubmission } from "./hacienda-samples";
import { until } from "./support/client";
import { testShop } from "./support/test-shop";

async function delivering(options = {}) {
	const shop = await testShop(options);
	const db = shop.context.database.read;
	const key = await signingKeyFor(shop.context, db, await readCompany(db));
	const submission = { ...(await sampleSubmission(key)), env: "sandbox" };
	return {
		shop,
		submission,
		step: (stage = FIRST_STAGE, attempt = 1) => deliver(shop.context, submission, stage, { attempt }),
		authority: (change) => shop.sandbox.put("/authority", change),
		timesPosted: async () => (await shop.sandbox.get("/documents")).items[0]?.timesPosted ?? 0,
	};
}

test("an outage sets contingency for 15 minutes, and the file then goes through", async () => {
	const { step, authority } = await delivering();
	await authority({ mode: "offline" });
	const failed = await step();
	expect(failed).toMatchObject({ status: "contingency", again: { inMs: 15 * MINUTE_MS } });
	await authority({ mode: "accept" });
	expect(await step(failed.again.stage)).toMatchObject({
		status: "accepted",
		replyXml: expect.stringContaining("MensajeHacienda"),
		again: null,
	});
});

test("a live document is not dropped by a server that still believes the shop is practising", async () => {
	const { shop, submission } = await delivering();
	const step = await deliver(shop.context, { ...submission, env: "production" }, FIRST_STAGE, { attempt: 1 });
	expect(step.again).not.toBeNull();
});

test("after a time-out or a crash Hacienda is asked, and the file is not sent twice", async () => {
	const { step, authority, timesPosted } = await delivering({ config: { haciendaTimeoutMs: 700 } });
	await authority({ mode: "timeout" });
	const timedOut = await until(async () => {
		const result = await step();
		return (await timesPosted()) > 0 && result;
	});
	expect(timedOut.status).toBe("contingency");
	await authority({ mode: "accept" });
	await until(async () => (await step(timedOut.again.stage)).status === "accepted");
	await until(async () => (await step(FIRST_STAGE, 2)).status === "accepted");
	expect(await timesPosted()).toBe(1);
});

test("a slow verdict is polled less and less often, through a rate limit and the error state", async () => {
	const { shop, step, authority } = await delivering();
	await authority({ verdictDelayMs: MINUTE_MS });
	const first = await step();
	const second = await step(first.again.stage);
	expect([first.status, second.status, second.again.inMs]).toEqual(["sent", "sent", 2 * first.again.inMs]);
	await authority({ mode: "rateLimited" });
	expect(await step(second.again.stage)).toMatchObject({ status: null, again: { inMs: MINUTE_MS } });
	await authority({ mode: "error" });
	const broken = await step(second.again.stage);
	expect(broken).toMatchObject({ status: "error", message: expect.stringContaining("Hacienda") });
	await authority({ mode: "accept" });
	shop.clock.advance(broken.again.inMs);
	expect((await step(broken.again.stage)).status).toBe("accepted");
});

test("wrong API credentials show as such, and what waited goes out when the owner mends them", async () => {
	const { shop, step } = await delivering();
	const credentials = { ...(await shop.sandbox.get("/credentials?idNumber=3101999999")), env: "sandbox" };
	await shop.owner.put("/company/tax-credentials", { ...credentials, password: "wrong" });

	const job = { kind: "sample", concurrency: 1 };
	const steps = [];
	resumeOnNewCredentials(shop.context, job);
	shop.context.jobs.handle(job, async (stage) => {
		const result = await step(stage);
		const again = result.again && { inMs: result.again.inMs, payload: result.again.stage };
		return { save: async () => steps.push(result), again };
	});
	await shop.context.database.write((tx) => enqueue(tx, job, FIRST_STAGE));
	await shop.context.jobs.settle();
	expect(steps).toMatchObject([{ status: "error", message: expect.stringContaining("contraseña") }]);
	expect((await shop.owner.get("/company/tax-status")).sandbox.problem).toBe("wrongCredentials");

	expect((await shop.owner.put("/company/tax-credentials", credentials)).sandbox.problem).toBeNull();
	await shop.context.jobs.settle();
	expect(steps.at(-1).status).toBe("accepted");
});
