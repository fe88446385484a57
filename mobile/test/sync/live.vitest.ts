import { randomUUID } from "node:crypto";
import Database from "better-sqlite3";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";
import { epochSetting } from "../../../backend/src/catalog/changes";
import { until } from "../../../backend/test/support/client";
import { openShop } from "../../../backend/test/support/shop";
import { CatalogLog } from "../../src/db/CatalogLog";
import { createLocalDatabase } from "../../src/db/database";
import { searchCustomers } from "../../src/services/sync/CustomerCache";
import { openDevice, runSql } from "./device";

let shop;
const devices = [];
const newDevice = async (options = {}, at = shop) => {
	devices.push(await openDevice(at, options));
	return devices.at(-1);
};
const rename = (product, name) => shop.owner.patch(`/products/${product.id}`, { name });
const nameOn = (device, product) => device.engine.replica.shown.get(product.id)?.name;

beforeAll(async () => {
	shop = await openShop();
});
afterEach(() => {
	for (const device of devices.splice(0)) device.close();
	vi.restoreAllMocks();
});
afterAll(() => shop.close());

test("with no connection the device opens with its catalogue, customers, words and rate, and never cost", async () => {
	const product = await shop.addProduct({
		name: "Cinta métrica 5 m",
		cost: 777.77,
		barcode: "7441000000017",
	});
	await shop.addContact({ name: "Ñandú Maderas S.A.", idNumber: "3101777777" });
	await shop.owner.put("/catalog/synonyms", { groups: [["cinta", "chunche"]] });
	const device = await newDevice();
	await until(() => device.file.prepare("select count(*) from saved_values").pluck().get() === 4);
	await until(() => device.file.prepare("select * from rate_cache").get());
	const { usdToCrc } = await shop.owner.get("/rates/usd-crc");

	await device.disconnect();
	await device.restart();

	const { replica, customers, rates, link } = device.engine;
	const { cost, ...withoutCost } = product;
	expect(replica.shown.findByScan("7441000000017").item).toEqual(withoutCost);
	expect(replica.shown.search({ q: "chunche", limit: 1 }).items[0].id).toBe(product.id);
	for (const q of ["maderas nandu", "3-101-777777"])
		expect(searchCustomers(customers.state.getState().all, q, 5)).toMatchObject([{ idNumber: "3101777777" }]);
	expect(rates.current()).toMatchObject({ usdToCrc, stale: false });
	expect(link.state.getState().asOf).toBeCloseTo(Date.now(), -5);
	expect(device.file.serialize().includes(String(cost))).toBe(false);

	vi.spyOn(device.clock, "now").mockReturnValue(Date.now() + 24 * 3600_000);
	expect(rates.current()).toMatchObject({ usdToCrc, stale: true });
});

test("a lost event is made up for by the next one, and deletions arrive too", async () => {
	const [first, second, third] = [await shop.addProduct(), await shop.addProduct(), await shop.addProduct()];
	const device = await newDevice();
	let lost = false;
	device.hear = () => (lost = true);
	await rename(first, "Perdido");
	await until(() => lost);
	device.hear = (chunk, deliver) => deliver(chunk);

	await rename(second, "Oído");
	await shop.owner.delete(`/products/${third.id}`);

	await until(() => !nameOn(device, third));
	expect([nameOn(device, first), nameOn(device, second)]).toEqual(["Perdido", "Oído"]);
});

test("a silent stream turns stale, reconnects by itself and refreshes everything", async () => {
	const product = await shop.addProduct();
	const device = await newDevice();
	device.hear = () => {};
	await rename(product, "En silencio");

	device.clock.advance(22_000);
	expect(device.status()).toBe("slow");
	device.hear = (chunk, deliver) => deliver(chunk);
	device.changed.length = 0;
	device.clock.advance(500);

	await device.settled();
	expect(nameOn(device, product)).toBe("En silencio");
	expect(device.changed).toContain("all");
});

test("a slow call marks the stock stale until it answers, and a failed one keeps the last value", async () => {
	const product = await shop.addProduct({ stock: 4 });
	const device = await newDevice();
	let answer;
	device.tamper = (route, deliver) =>
		route.path === "/catalog/changes"
			? new Promise((resolve) => (answer = () => resolve(deliver())))
			: deliver();
	const caughtUp = device.engine.catchUp();
	await until(() => answer);
	device.clock.advance(2000);
	expect(device.status()).toBe("slow");
	answer();
	await caughtUp;
	expect(device.status()).toBe("live");

	await device.disconnect();
	expect([device.status(), device.stockOf(product)]).toEqual(["offline", 4]);
});

test("a device fetches only the customers that changed, and all of them after a restore", async () => {
	const kept = await shop.addContact({ name: "Zeta" });
	await shop.addContact({ name: "Igual" });
	const device = await newDevice();
	const names = () => device.engine.customers.state.getState().all.map(({ name }) => name);
	await device.engine.customers.refresh();
	await device.disconnect();
	await shop.owner.patch(`/contacts/${kept.id}`, { name: "Abeto" });
	await shop.addContact({ name: "Proveedor", kind: "supplier" });
	await device.restart();
	await device.engine.catchUp();
	expect(names()).toEqual(expect.arrayContaining(["Zeta", "Igual"]));

	const fetched = [];
	device.tamper = async (route, deliver) => {
		const reply = await deliver();
		if (route.path === "/contacts/changes") fetched.push(...reply.items.map(({ name }) => name));
		return reply;
	};
	await device.reconnect();
	await device.engine.customers.refresh();
	expect(fetched).toEqual(["Abeto", "Proveedor"]);
	expect(names()[0]).toBe("Abeto");
	expect(names().filter((name) => ["Zeta", "Igual", "Proveedor"].includes(name))).toEqual(["Igual"]);

	const { cursor } = await shop.owner.get("/contacts/changes");
	const { database } = shop.context;
	const epoch = await epochSetting.read(database.read);
	await database.write((tx) => epochSetting.write(tx, "restored"));
	const after = await shop.owner.get(`/contacts/changes?cursor=${cursor}`);
	await database.write((tx) => epochSetting.write(tx, epoch));
	expect([after.fromStart, after.items.some(({ id }) => id === kept.id)]).toEqual([true, true]);
});

test("announcements are gathered into one refresh, which brings new customers", async () => {
	const device = await newDevice();
	let heard = "";
	device.hear = (chunk, deliver) => {
		deliver(chunk);
		heard += Buffer.from(chunk);
	};
	device.changed.length = 0;
	await shop.addContact({ name: "Primera", idNumber: "3101000001" });
	// The server bunches announcements too, so the second is made once the first has arrived.
	await until(() => heard.includes('"contacts"'));
	await shop.addContact({ name: "Segunda", idNumber: "3101000002" });
	await until(() => heard.split('"contacts"').length === 3);
	await device.engine.catchUp();
	device.clock.advance(150);

	expect(device.changed).toEqual([["contacts"]]);
	await until(() => device.engine.customers.state.getState().all.some(({ name }) => name === "Segunda"));
});

test("a restored server replaces the device's copy", async () => {
	const product = await shop.addProduct({ name: "Verdadero" });
	const device = await newDevice();
	device.close();
	device.file.exec(
		`update catalog_log set epoch = 'before', version = 1e6, changes = replace(changes, '${product.id}', 'gone')`,
	);

	await device.restart();
	await device.settled();

	expect([nameOn(device, { id: "gone" }), nameOn(device, product)]).toEqual([undefined, "Verdadero"]);
});

test("another shop gets neither the cache nor the queue, which waits for its own", async () => {
	const product = await shop.addProduct();
	const device = await newDevice();
	await device.disconnect();
	const { document } = await device.sell([[product, 1]]);
	device.close();

	const other = await openShop({ stage: "company" });
	const visitor = await newDevice({ file: device.file, connected: false }, other);
	expect(visitor.engine.replica.shown.size).toBe(0);
	expect(visitor.engine.outbox.state.getState()).toEqual({ items: [], elsewhere: 1 });
	visitor.close();
	await other.close();

	await newDevice({ file: device.file });
	expect(await shop.owner.get(`/documents/${document.id}`)).toMatchObject({ offline: true });
});

test("compacting shrinks the log, and cut off at any write it still replays to the same catalogue", async () => {
	const model = await shop.addProduct();
	const ids = Array.from({ length: 2500 }, () => randomUUID());
	for (const writesBeforeCut of [0, 1, 2, 3]) {
		const file = new Database(":memory:");
		let writesLeft = Number.POSITIVE_INFINITY;
		const db = createLocalDatabase(async () => async (sql, params) => {
			if (/^(insert|delete)/.test(sql) && writesLeft-- <= 0) throw new Error("Cut off");
			return runSql(file, sql, params);
		});
		vi.spyOn(console, "warn").mockImplementation(() => {});
		const log = new CatalogLog(db);
		const current = new Map();
		for (const version of [1, 2, 3]) {
			for (const id of ids) current.set(id, { ...model, id, stock: version });
			await log.append({ epoch: "e", version, items: [...current.values()], removedIds: [] });
		}
		current.delete(ids[0]);
		await log.append({ epoch: "e", version: 4, items: [], removedIds: [ids[0]] });

		writesLeft = writesBeforeCut;
		await log.compact(current, () => ({ epoch: "e", version: 4 }));

		const stocks = new Map();
		await new CatalogLog(db).replay(({ items, removedIds }) => {
			for (const item of items) stocks.set(item.id, item.stock);
			for (const id of removedIds) stocks.delete(id);
		});
		expect([stocks.size, [...new Set(stocks.values())]]).toEqual([2499, [3]]);
		const stored = file.prepare("select sum(size) from catalog_log").pluck().get();
		expect(stored === 2499).toBe(writesBeforeCut === 3);
	}
});
