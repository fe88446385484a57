import { randomUUID } from "node:crypto";
import { officialSeries } from "@pos/core/api/tax";
import { startSandbox } from "@pos/sandbox/sandbox";
import { expect, onTestFinished, test } from "vitest";
import { createClient } from "./support/client";
import { exampleCompany, OWNER_EMAIL } from "./support/shop";
import { testShop } from "./support/test-shop";

const plan = {
	branch: "2",
	terminal: "7",
	lastNumbers: { ...Object.fromEntries(officialSeries.map((series) => [series, 0])), ticket: 4120 },
	undoPracticeStock: true,
};

/** A second stand-in plays the real Hacienda and the shop's own mail server. */
async function shopAndOutsideWorld() {
	const standIns = await startSandbox();
	onTestFinished(() => standIns.close());
	const shop = await testShop({ config: { haciendaOverrideUrl: standIns.haciendaUrl } });
	const outside = createClient(standIns.url);
	const credentials = {
		...(await outside.get(`/credentials?idNumber=${exampleCompany.idNumber}`)),
		env: "production",
	};
	const port = Number(new URL(standIns.smtpUrl).port);
	const mailServer = {
		host: "127.0.0.1",
		port,
		security: "none",
		username: "",
		from: "facturas@example.com",
	};
	return { shop, outside, credentials, mailServer };
}

test("going live needs working credentials and a working mail server; saving credentials alone changes nothing", async () => {
	const { shop, outside, credentials, mailServer } = await shopAndOutsideWorld();
	const refusedWith = (code) =>
		expect(shop.owner.post("/company/go-live", plan)).rejects.toMatchObject({ code });
	await refusedWith("production_credentials_missing");

	await shop.owner.put("/company/tax-credentials", { ...credentials, password: "wrong" });
	await shop.reaches(await shop.sell([{ productId: (await shop.addProduct()).id, qty: 1 }]));
	expect(await outside.get("/authority")).toMatchObject({ tokenRequests: 0, posts: 0 });
	await refusedWith("wrong_api_credentials");

	await shop.owner.put("/company/tax-credentials", credentials);
	await refusedWith("mail_server_missing");
	await expect(
		shop.owner.put("/company/mail-server", { ...mailServer, security: "tls" }),
	).rejects.toMatchObject({
		code: "mail_test_failed",
	});
	expect((await shop.owner.get("/company/mail-server")).source).toBe("sandbox");

	const saved = await shop.owner.put("/company/mail-server", {
		...mailServer,
		username: "a@b.cr",
		password: "p@ss:/%41#",
	});
	expect(saved).toEqual({ source: "settings", server: { ...mailServer, username: "a@b.cr" } });
	expect((await outside.get(`/mail?to=${OWNER_EMAIL}`)).items).toMatchObject([
		{ subject: "Correo de prueba" },
	]);
	await outside.put("/mail", { mode: "down" });
	await refusedWith("mail_test_failed");
	expect((await shop.owner.get("/company")).env).toBe("sandbox");
});

test("going live continues the numbering, undoes practice, ends other tokens and shares nothing with the sandbox", async () => {
	const { shop, outside, credentials, mailServer } = await shopAndOutsideWorld();
	const [cashier, ownerElsewhere] = [await shop.hire("cashier"), await shop.signIn(OWNER_EMAIL)];
	const [screws, freight] = [await shop.addProduct(), await shop.addProduct({ isService: true, stock: 0 })];
	const lines = [
		{ productId: screws.id, qty: 3 },
		{ productId: freight.id, qty: 1 },
	];
	const sale = await shop.reaches(await shop.sell(lines));
	const damaged = [{ productId: screws.id, qty: 1, damaged: true }];
	await shop.reaches(await shop.sell(damaged, { type: "creditNote", refDocId: sale.id, reason: "Dañado" }));
	const counted = await shop.addProduct();
	await shop.sell([{ productId: counted.id, qty: 4 }]);
	await shop.owner.post(`/stock/${counted.id}/counts`, { id: randomUUID(), counted: 9, reason: "Conteo" });
	await shop.sell([{ productId: counted.id, qty: 2 }]);
	await shop.owner.get("/rates/usd-crc");
	await shop.sandbox.put("/authority", { mode: "offline" });
	const waiting = await shop.reaches(await shop.sell(lines), "contingency");

	await shop.owner.put("/company/tax-credentials", credentials);
	await shop.owner.put("/company/mail-server", mailServer);
	expect(await shop.owner.post("/company/go-live", plan)).toMatchObject({ env: "production", sandbox: null });

	for (const other of [cashier, ownerElsewhere])
		await expect(other.get("/company")).rejects.toMatchObject({ status: 401 });
	expect(await shop.owner.get(`/products/${screws.id}`)).toMatchObject({
		stock: 10,
		quantitySold: 0,
	});
	expect((await shop.owner.get(`/products/${freight.id}`)).quantitySold).toBe(0);
	expect(await shop.owner.get(`/products/${counted.id}`)).toMatchObject({ stock: 9, quantitySold: 0 });
	await outside.put("/rates", { mode: "down" });
	await expect(shop.owner.get("/rates/usd-crc")).rejects.toMatchObject({ code: "rate_unavailable" });

	await shop.owner.send("POST", `/documents/${waiting.id}/resend`);
	const ticket = await shop.reaches(await shop.sell(lines));
	expect(ticket).toMatchObject({ env: "production", consecutive: "00200007040000004121" });
	expect((await outside.get("/documents")).items).toMatchObject([{ key: ticket.key, realm: "rut" }]);
	for (const path of ["/company/go-live", "/company/tax-credentials/practice"]) {
		await expect(shop.owner.post(path, plan)).rejects.toMatchObject({ code: "already_live" });
	}
});
