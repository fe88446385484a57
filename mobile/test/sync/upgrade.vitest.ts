import { readFileSync } from "node:fs";
import Database from "better-sqlite3";
import { expect, test } from "vitest";
import { until } from "../../../backend/test/support/client";
import { openShop } from "../../../backend/test/support/shop";
import { openDevice } from "./device";

const fixedId = (serial) => `00000000-0000-4000-8000-00000000000${serial}`;

test("a file written by the first release still opens, shows its stock and sends its queue", async () => {
	const shop = await openShop({ now: "2027-01-06T15:00:00Z" });
	const product = await shop.addProduct({ id: fixedId(1), price: 1000, stock: 10 });
	const file = new Database(":memory:").exec(
		readFileSync(new URL("fixtures/device-1.sql", import.meta.url), "utf8")
			.replaceAll("SHOP_ID", (await shop.owner.get("/company")).id)
			.replaceAll("USER_ID", shop.owner.user.id),
	);

	const device = await openDevice(shop, { file, connected: false });
	expect(device.queued().map(({ job }) => job.kind)).toEqual(["document", "contact", "document", "email"]);
	expect(device.engine.replica.shown.findByScan("TOR-08").item).toMatchObject({ price: 1000, stock: 6 });
	await device.engine.catchUp();
	await device.reconnect();

	expect(await shop.reaches({ id: fixedId(2) })).toMatchObject({
		type: "ticket",
		total: 3390,
		offline: true,
	});
	expect(await shop.reaches({ id: fixedId(4) })).toMatchObject({ type: "invoice", customerId: fixedId(3) });
	await until(async () => (await shop.mailTo("ana@example.com")).length === 1);
	expect([device.storedIds(), device.stockOf(product)]).toEqual([[], 6]);
	device.close();
	await shop.close();
});

test("a file from a newer release is left alone", async () => {
	const shop = await openShop({ stage: "company" });
	const file = new Database(":memory:").exec("pragma user_version = 999");
	await expect(openDevice(shop, { file })).rejects.toHaveProperty(
		"cause.message",
		expect.stringMatching(/newer release/),
	);
	expect(file.prepare("select * from sqlite_master").all()).toEqual([]);
	await shop.close();
});
