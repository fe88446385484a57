import { randomBytes } from "node:crypto";
import { DAY_MS } from "@pos/core/time";
import { expect, test } from "vitest";
import { readCompany } from "../src/company/company";
import { adoptNewKey } from "../src/operations/secret-key";
import { signingKeyFor } from "../src/tax/signing-key";
import { exampleCompany } from "./support/shop";
import { postgresUrl, testShop } from "./support/test-shop";

const PATH = "/company/tax-credentials";
const issued = async (shop, query = "", idNumber = exampleCompany.idNumber) => ({
	...(await shop.sandbox.get(`/credentials?idNumber=${idNumber}${query}`)),
	env: "sandbox",
});
const keyInUse = (context) =>
	context.database.write(async ({ db }) => signingKeyFor(context, db, await readCompany(db)));

test("bad credentials are refused with their cause and field, and nothing is stored", async () => {
	const shop = await testShop({ stage: "company" });
	const good = await issued(shop);
	for (const [body, code, field] of [
		[{ ...good, p12Pin: "9999" }, "wrong_p12_pin", "p12Pin"],
		[{ ...good, p12Base64: btoa("not a key") }, "not_a_p12", "p12Base64"],
		[await issued(shop, "", "3101888888"), "key_of_another_company", "p12Base64"],
		[await issued(shop, "&expired=true"), "signing_key_expired", "p12Base64"],
	]) {
		await expect(shop.owner.put(PATH, body)).rejects.toMatchObject({ code, details: { field } });
	}
	const fromAfar = await shop.owner.send("PUT", PATH, good, { "x-forwarded-for": "203.0.113.9" });
	expect(fromAfar.body.code).toBe("credentials_need_https");
	await expect((await shop.hire("cashier")).put(PATH, good)).rejects.toMatchObject({ status: 403 });
	await expect(keyInUse(shop.context)).rejects.toMatchObject({ code: "signing_key_missing" });
});

test("credentials are stored encrypted and never sent back; under another secret key they must be loaded again", async () => {
	const shop = await testShop({ stage: "company" });
	const credentials = await issued(shop, "&pin=Larga-2027&cipher=aes");
	const status = await shop.owner.put(PATH, credentials);
	const company = await shop.owner.get("/company");
	expect(company.signingKeyExpiresAt).toBe(status.sandbox.expiresAt);
	const rows = await shop.context.database.read.selectFrom("taxCredentials").selectAll().execute();
	for (const name of ["p12Base64", "p12Pin", "username", "password"]) {
		expect(JSON.stringify([rows, status, company])).not.toContain(credentials[name]);
	}

	shop.settings.secretKey = randomBytes(32);
	await adoptNewKey(shop.settings, shop.context.database);
	await shop.restart();
	await expect(keyInUse(shop.context)).rejects.toMatchObject({ code: "signing_key_unreadable" });
	expect((await shop.owner.get("/company/tax-status")).sandbox.problem).toBe("unreadable");
	await shop.owner.post(`${PATH}/practice`);
	expect((await keyInUse(shop.context)).idNumber).toBe(exampleCompany.idNumber);
});

test("a key warns before it expires, and stops signing when it does or when the company's ID changes", async () => {
	const shop = await testShop({ stage: "company" });
	const state = async () => (await shop.owner.get("/company/tax-status")).sandbox;
	const { expiresAt } = (await shop.owner.put(PATH, await issued(shop, "&expiresInDays=20"))).sandbox;
	expect(await state()).toMatchObject({ expiresSoon: true, problem: null });

	await shop.owner.put("/company", { ...exampleCompany, idNumber: "3101777777" });
	await expect(keyInUse(shop.context)).rejects.toMatchObject({ code: "key_of_another_company" });
	expect((await state()).problem).toBe("anotherCompany");
	await shop.owner.put("/company", exampleCompany);
	expect((await shop.owner.get("/company")).signingKeyExpiresAt).toBe(expiresAt);

	shop.clock.advance(21 * DAY_MS);
	await expect(keyInUse(shop.context)).rejects.toMatchObject({ code: "signing_key_expired" });
	expect(await state()).toMatchObject({ expiresSoon: false, problem: "expired" });
});

test("a key stored through one server signs at once on every server", async () => {
	const shop = await testShop();
	const { context } = postgresUrl ? await shop.addServer() : shop.server;
	const before = await keyInUse(context);
	expect(await keyInUse(context)).toBe(before);
	await shop.owner.put(PATH, await issued(shop, "&expiresInDays=100"));
	expect((await keyInUse(context)).serialNumber).not.toBe(before.serialNumber);
});

test("the test of the credentials tells a wrong password from an outage", async () => {
	const shop = await testShop();
	const check = () => shop.owner.post(`${PATH}/test`, { env: "sandbox" });
	await shop.sandbox.put("/authority", { mode: "offline" });
	await expect(check()).rejects.toMatchObject({ code: "hacienda_unreachable" });
	await shop.sandbox.put("/authority", { mode: "accept" });
	expect((await check()).sandbox.problem).toBeNull();
	await shop.owner.put(PATH, { ...(await issued(shop)), password: "wrong" });
	await expect(check()).rejects.toMatchObject({ code: "wrong_api_credentials" });
	expect((await shop.owner.get("/company/tax-status")).sandbox.problem).toBe("wrongCredentials");
});
