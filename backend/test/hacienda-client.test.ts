import { MINUTE_MS } from "@pos/core/time";
import { startSandbox } from "@pos/sandbox/sandbox";
import { afterAll, beforeEach, expect, test } from "vitest";
import { endpointsOf } from "../src/hacienda/endpoints";
import { openConnections } from "../src/hacienda/http";
import { openP12 } from "../src/hacienda/p12";
import { Reception } from "../src/hacienda/reception";
import { signingKeyOf } from "../src/hacienda/signing-key";
import { sampleSubmission } from "./hacienda-samples";

let ahead = 0;
const now = () => Date.now() + ahead;
const sandbox = await startSandbox({ now });
const connections = openConnections();
const credentials = await (await fetch(`${sandbox.url}/credentials?idNumber=3101999999`)).json();
const key = signingKeyOf(openP12(Buffer.from(credentials.p12Base64, "base64"), credentials.p12Pin));

async function authority(change = {}) {
	const request = {
		method: "PUT",
		headers: { "content-type": "application/json" },
		body: JSON.stringify(change),
	};
	return (await fetch(`${sandbox.url}/authority`, request)).json();
}

function client({ timeoutMs = 10_000, real = false, ...account } = {}) {
	const endpoints = { ...endpointsOf("sandbox", sandbox.haciendaUrl), real };
	return new Reception({ ...credentials, endpoints, ...account }, { connections, now, timeoutMs });
}

async function tokenRequestsDuring(action) {
	const before = await authority();
	await action();
	return (await authority()).tokenRequests - before.tokenRequests;
}

beforeEach(async () => {
	ahead = 0;
	await authority({ mode: "accept", verdictDelayMs: 0, warning: false });
});
afterAll(() => Promise.all([connections.destroy(), sandbox.close()]));

test("an unknown key and a duplicate, both answered with 400, are not failures", async () => {
	const [reception, submission] = [client(), await sampleSubmission(key)];
	await authority({ verdictDelayMs: MINUTE_MS });
	expect(await reception.query(submission)).toEqual({ state: "unknown" });
	await reception.submit(submission);
	await reception.submit(submission);
	expect(await reception.query(submission)).toEqual({ state: "processing" });
	ahead += MINUTE_MS;
	expect(await reception.query(submission)).toMatchObject({
		state: "accepted",
		replyXml: expect.stringContaining(submission.key),
	});
});

test.each([
	[{ mode: "reject" }, "rejected", /^[^"[]+ \(-?\d+\)$/],
	[{ warning: true }, "accepted", /\(-\d+\)$/],
	[{ mode: "error" }, "error", /^null$/],
])("with %j the verdict is %s, with its findings in plain lines", async (change, state, words) => {
	const [reception, submission] = [client(), await sampleSubmission(key)];
	await authority(change);
	await reception.submit(submission);
	const verdict = await reception.query(submission);
	expect(verdict.state).toBe(state);
	expect(String(verdict.message)).toMatch(words);
});

test("one token serves many calls, and is renewed when it expires or is turned down", async () => {
	const [reception, submission] = [client(), await sampleSubmission(key)];
	const burst = () => Promise.all(Array.from({ length: 8 }, () => reception.query(submission)));
	expect(await tokenRequestsDuring(burst)).toBe(1);
	expect(await tokenRequestsDuring(burst)).toBe(0);
	ahead += 5 * MINUTE_MS;
	expect(await tokenRequestsDuring(burst)).toBe(1);
	await authority({ expireTokens: true });
	// The refresh token went too, so the password follows it.
	expect(await tokenRequestsDuring(burst)).toBe(2);
});

test("a wrong password is not an outage, and is not tried again for a minute", async () => {
	const reception = client({ password: "wrong" });
	const attempt = () => expect(reception.signIn()).rejects.toMatchObject({ kind: "credentials" });
	expect(await tokenRequestsDuring(attempt)).toBe(1);
	expect(await tokenRequestsDuring(attempt)).toBe(0);
	ahead += MINUTE_MS;
	expect(await tokenRequestsDuring(attempt)).toBe(1);
});

test.each([
	["offline", { kind: "unreachable" }],
	["timeout", { kind: "unreachable", message: "timed out" }],
	["rateLimited", { kind: "throttled", retryInMs: MINUTE_MS }],
	["badRequest", { kind: "refused", message: expect.stringContaining("formato") }],
])("a submission to an authority that is %s fails as %j", async (mode, fault) => {
	await authority({ mode });
	const reception = client(mode === "timeout" ? { timeoutMs: 100 } : {});
	await expect(reception.submit(await sampleSubmission(key))).rejects.toMatchObject(fault);
});

test("the client holds itself to 100 queries a minute, at the real service only", async () => {
	const submission = await sampleSubmission(key);
	const faultsIn101 = async (reception) =>
		(await Promise.allSettled(Array.from({ length: 101 }, () => reception.query(submission))))
			.filter((result) => result.status === "rejected")
			.map((result) => result.reason.kind);
	const limited = client({ real: true });
	expect(await faultsIn101(client())).toEqual([]);
	expect(await faultsIn101(limited)).toEqual(["heldBack"]);
	ahead += MINUTE_MS;
	expect(await limited.query(submission)).toEqual({ state: "unknown" });
});
