import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { runStorm } from "../../e2e/faults/storm";
import { createLog } from "../src/log";
import { fillShop } from "./support/busy-shop";
import { until } from "./support/client";
import { faultsFound } from "./support/faults-found";
import { runCommand, variablesOf } from "./support/program";
import { postgresUrl, testShop } from "./support/test-shop";

test("eight tills lose nothing while the server is killed and Hacienda, mail and the database go away", async () => {
	const { sales, retries } = await runStorm({ onPostgres: !!postgresUrl, kills: 2, seed: 8 });
	expect(sales).toBeGreaterThan(8);
	expect(retries).toBeGreaterThan(0);
}, 240_000);

test("check passes a sound shop, and names each kind of damage", async () => {
	const shop = await testShop();
	await fillShop(shop);
	expect(await faultsFound(shop.settings)).toEqual([]);

	const damage = [
		`update products set stock = stock + 1000, held = 0 where "internalCode" = 'TOR-08'`,
		"update movements set balance = 7000 where id = (select max(id) from movements)",
		"update documents set number = 9 where type = 'ticket' and number = 4",
		`update "receiverMessages" set consecutive = '00100001050000000002'`,
		"delete from jobs where kind = 'delivery'",
		`update "documentBodies" set xml = null where seq = (select min(seq) from documents)`,
		`update "dailyProducts" set qty = qty + 1`,
	];
	await shop.context.database.write(async ({ db }) => {
		for (const statement of damage) await sql.raw(statement).execute(db);
	});
	const { code, output } = await runCommand(["check"], variablesOf(shop.settings));
	expect(code).toBe(1);
	for (const fault of [
		"TOR-08 has 113, and its movements add up to 112",
		"leaves 7 and should leave 112",
		"TOR-08 has 0 set aside, and its holds add up to 5",
		"practice ticket 4 is missing",
		"practice ticket 9 is the last, and the next will be 5",
		"practice acceptance 1 is missing",
		"practice ticket 9 is contingency and has no job",
		"practice ticket 1 has none",
		"differ from its documents",
	])
		expect(output).toContain(fault);
});

test.skipIf(postgresUrl)(
	"a full disk refuses sales clearly, serves look-ups, and damages nothing",
	async () => {
		const shop = await testShop({ config: { log: createLog("silent") } });
		const product = await shop.addProduct({ stock: 1000 });
		// SQLite answers this limit with the error of a full disk. A limit under the file's size becomes that size.
		const limitPages = (pages) =>
			shop.context.database.write(({ db }) => sql.raw(`pragma max_page_count = ${pages}`).execute(db));
		const sell = (id) =>
			shop.owner.send("POST", "/documents", {
				id,
				type: "ticket",
				paymentMethod: "cash",
				lines: [{ productId: product.id, qty: 1 }],
			});

		await limitPages(1);
		const ids = Array.from({ length: 12 }, () => randomUUID());
		const answers = await Promise.all(ids.map(sell));
		const refused = answers.filter(({ status }) => status !== 200);
		expect(new Set(refused.map(({ status, body }) => `${status} ${body.code}`))).toEqual(
			new Set(["507 disk_full"]),
		);
		expect((await shop.owner.get(`/stock/${product.id}`)).quantitySold).toBe(12 - refused.length);
		expect(await faultsFound(shop.settings)).toEqual([]);

		await limitPages(1_000_000);
		for (const id of ids) expect((await sell(id)).status).toBe(200);
		expect((await shop.owner.get(`/stock/${product.id}`)).quantitySold).toBe(12);
		expect(await faultsFound(shop.settings)).toEqual([]);
	},
);

/** Passes everything on to PostgreSQL. Once armed, it lets a sale's commit through and hangs up on the answer. */
async function lossyLine(databaseUrl) {
	const url = new URL(databaseUrl);
	const target = { host: url.hostname, port: Number(url.port) };
	const line = { armed: false, url: "" };
	const proxy = createServer((near) => {
		const far = connect(target);
		let isSale = false;
		near.pipe(far);
		near.on("data", (bytes) => {
			isSale ||= line.armed && bytes.includes("insert into documents");
		});
		far.on("data", (bytes) => (isSale && bytes.includes("COMMIT") ? far.destroy() : near.write(bytes)));
		far.on("error", () => {}).on("close", () => near.destroy());
		near.on("error", () => {}).on("close", () => far.destroy());
	}).listen(0, "127.0.0.1");
	await once(proxy, "listening");
	onTestFinished(() => void proxy.close());
	url.port = String(proxy.address().port);
	return Object.assign(line, { url: url.href });
}

test.runIf(postgresUrl)(
	"a commit whose answer is lost is not called unsaved, and the server finds out",
	async () => {
		const shop = await testShop({ config: { log: createLog("silent") } });
		const product = await shop.addProduct();
		const line = await lossyLine(shop.settings.databaseUrl);
		shop.settings.databaseUrl = line.url;
		await shop.restart();
		const id = randomUUID();
		const sell = () => shop.sell([{ productId: product.id, qty: 3 }], { id });

		line.armed = true;
		const refusal = await sell().catch((error) => error);
		line.armed = false;
		expect(refusal).toMatchObject({ status: 503, code: "database_unavailable" });
		expect(refusal.message).not.toMatch(/nothing/);

		await until(async () => (await shop.owner.get(`/stock/${product.id}`)).quantityRemaining === 7);
		expect((await shop.reaches(await sell())).consecutive).toMatch(/0{9}1$/);
		await shop.stop();
		expect(await faultsFound(shop.settings)).toEqual([]);
	},
);
