import { randomUUID } from "node:crypto";
import { HOUR_MS, MINUTE_MS } from "@pos/core/time";
import { expect, test } from "vitest";
import { readCompany, saveCompany } from "../src/company/company";
import { testShop } from "./support/test-shop";

const offer = { subject: "Oferta para {name}", body: "Hola, {Nombre}:\n\nBrocas <nuevas> & más." };
const addCustomer = (shop, name, email, fields = {}) =>
	shop.owner.post("/contacts", { kind: "customer", name, email, marketingOptIn: true, ...fields });
const send = (shop, fields = {}) => shop.owner.post("/campaigns/send", { ...offer, ...fields });
async function settled(shop, { id }) {
	await shop.context.jobs.settle();
	return shop.owner.get(`/campaigns/${id}`);
}

test("check 11: of 3 customers 1 opted out, so 2 are sent, once, each in their own name", async () => {
	const shop = await testShop({ stage: "company" });
	await addCustomer(shop, "Ana $& <b>", "ana@example.com");
	await addCustomer(shop, "Beto Mora", "beto@example.com");
	await addCustomer(shop, "Carla Solís", "carla@example.com", { marketingOptIn: false });
	await addCustomer(shop, "Mora y Mora S.A.", "BETO@example.com");
	await addCustomer(shop, "Sin correo", null);
	await addCustomer(shop, "Proveedor", "proveedor@example.com", { kind: "supplier" });
	expect(await shop.owner.get("/campaigns/audience")).toMatchObject({ count: 2, toPracticeMailbox: true });

	const [campaign, doubleTap] = await Promise.all([send(shop), send(shop)]);
	expect(campaign).toMatchObject({ ...offer, recipients: 2, failures: 0, waiting: 0 });
	expect(doubleTap).toEqual(campaign);
	const mails = await Promise.all(
		["ana", "beto", "carla", "proveedor"].map((to) => shop.mailTo(`${to}@example.com`)),
	);
	expect(mails.map((box) => box.map(({ subject }) => subject))).toEqual([
		["Oferta para Ana $& <b>"],
		["Oferta para Beto Mora"],
		[],
		[],
	]);
	expect(mails[0][0].html).toContain(
		"<p>Hola, Ana $&amp; &lt;b&gt;:</p><p>Brocas &lt;nuevas&gt; &amp; más.</p>",
	);

	const id = randomUUID();
	await send(shop, { id });
	shop.clock.advance(2 * MINUTE_MS);
	await send(shop, { id });
	await send(shop);
	expect((await shop.owner.get("/campaigns")).items).toHaveLength(3);
	await expect(send(shop, { subject: " " })).rejects.toMatchObject({
		status: 400,
		details: { issues: [{ code: "required", details: { field: "subject" } }] },
	});
});

test("opening the link unsubscribes no one, one click does, and an old form cannot undo it", async () => {
	const shop = await testShop({ stage: "company" });
	const ana = await addCustomer(shop, "Ana Rojas", "ana@example.com");
	await addCustomer(shop, "Taller Rojas", "ana@example.com");
	await send(shop);
	const [{ headers, text }] = await shop.mailTo("ana@example.com");
	const link = /<(.+)>/.exec(headers["list-unsubscribe"])[1];
	expect(text).toContain(link);
	expect(headers["list-unsubscribe-post"]).toBe("List-Unsubscribe=One-Click");
	const optIns = async () =>
		(await shop.owner.get("/contacts")).items.map((contact) => contact.marketingOptIn);
	const oneClick = (url) =>
		fetch(url, { method: "POST", body: new URLSearchParams("List-Unsubscribe=One-Click") });

	expect(await (await fetch(link)).text()).toContain('<form method="post">');
	expect((await oneClick(link.slice(0, -6))).status).toBe(404);
	expect(await optIns()).toEqual([true, true]);
	expect([(await oneClick(link)).status, (await oneClick(link)).status]).toEqual([200, 200]);
	await expect(shop.owner.patch(`/contacts/${ana.id}`, { ...ana, phone: "88887777" })).rejects.toMatchObject({
		code: "contact_opted_out",
		details: { field: "marketingOptIn" },
	});
	expect(await optIns()).toEqual([false, false]);
	expect((await send(shop, { id: randomUUID() })).recipients).toBe(0);

	await shop.owner.patch(`/contacts/${ana.id}`, { marketingOptIn: true });
	expect(await optIns()).toEqual([true, false]);
});

test("a long list waits out a mail outage and a restart, skips who left, and names who was refused", async () => {
	const shop = await testShop({ stage: "company" });
	const customers = await Promise.all(
		Array.from({ length: 103 }, (_unused, n) => addCustomer(shop, `Cliente ${n}`, `c${n}@example.com`)),
	);
	await shop.sandbox.put("/mail", { mode: "down" });
	const campaign = await send(shop);
	expect(await settled(shop, campaign)).toMatchObject({
		waiting: 103,
		delayCause: expect.stringContaining("421"),
	});

	await Promise.all(
		customers.slice(4).map(({ id }) => shop.owner.patch(`/contacts/${id}`, { marketingOptIn: false })),
	);
	await shop.sandbox.put("/mail", { mode: "up", refuse: ["c1@example.com"] });
	await shop.restart();
	shop.clock.advance(MINUTE_MS);
	expect(await settled(shop, campaign)).toMatchObject({
		recipients: 3,
		failures: 1,
		skipped: 99,
		waiting: 0,
		delayCause: null,
	});
	expect((await shop.owner.get(`/campaigns/${campaign.id}/failures`)).items).toEqual([
		{ name: "Cliente 1", email: "c1@example.com", cause: expect.stringContaining("No such mailbox") },
	]);
	expect(await shop.mailTo("c0@example.com")).toHaveLength(1);
});

test("a mail server that stays down ends in a failure, and production needs a public address", async () => {
	const shop = await testShop({ stage: "company" });
	await addCustomer(shop, "Ana Rojas", "ana@example.com");
	await shop.sandbox.put("/mail", { mode: "down" });
	const campaign = await send(shop);
	for (let retry = 0; retry < 5; retry++) {
		expect((await settled(shop, campaign)).waiting).toBe(1);
		shop.clock.advance(3 * HOUR_MS);
	}
	expect(await settled(shop, campaign)).toMatchObject({ recipients: 0, failures: 1, waiting: 0 });

	await shop.context.database.write(async (tx) =>
		saveCompany(tx, { ...(await readCompany(tx.db)), env: "production" }),
	);
	await expect(send(shop)).rejects.toMatchObject({ status: 409, code: "campaign_needs_public_url" });
});
