import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { sequenceOf } from "@pos/core/selling/numbering";
import fc from "fast-check";
import { withShopData } from "../../backend/src/operations/shop-data";
import { until } from "../../backend/test/support/client";
import { startPostgres } from "../../backend/test/support/postgres";
import { runCommand, startProgram, variablesOf } from "../../backend/test/support/program";
import { openShop } from "../../backend/test/support/shop";

const TILLS = 8;
const OPENING_STOCK = 100_000;
const CUSTOMER_EMAIL = "cliente@example.com";
const CATCH_UP_MS = 300_000;

/** Each life of the server: what goes away in it, and how long it sells before the next blow. */
function planLives(kills, seed) {
	const away = fc.subarray(["hacienda", "mail", "postgres"]);
	const life = fc.record({
		away,
		sales: fc.integer({ min: 1, max: 40 }),
		ms: fc.nat(100),
		hangs: fc.boolean(),
	});
	const [, ...rest] = fc.sample(life, { seed, numRuns: kills, unbiased: true });
	return [{ away: ["hacienda", "mail", "postgres"], sales: 10, ms: 50, hangs: false }, ...rest];
}

/** Sells as a device does: the same sale again and again until the server answers it. */
async function runTill(till, { client, products, customer, tally, isOpen }) {
	for (let turn = till; isOpen(); turn++) {
		const lines = [0, 1 + (turn % 3)].map((step) => ({
			productId: products[(turn + step) % products.length].id,
			qty: 1 + (turn % 4) / 2,
		}));
		const kind = turn % 40 === 0 ? { type: "invoice", customerId: customer.id } : { type: "ticket" };
		const sale = { id: randomUUID(), paymentMethod: "cash", lines, ...kind };
		const { status, body } = await until(async () => {
			const answer = await client.send("POST", "/documents", sale).catch(() => null);
			if (answer && answer.body.code !== "database_unavailable") return answer;
			tally.retries++;
			await delay(100);
		}, CATCH_UP_MS);
		if (status === 200) tally.acknowledged.push({ ...sale, key: body.key, consecutive: body.consecutive });
		else tally.refused.push(body);
		await delay((turn % 5) * 10);
	}
}

/** In place of waiting out the 15-minute retries and the leases of killed servers. */
const bringJobsForward = (shop) =>
	withShopData(shop.settings, (database) =>
		database.write(({ db }) => db.updateTable("jobs").set({ runAt: 0, leasedUntil: 0 }).execute()),
	);

async function verify(shop, products, { acknowledged, refused }) {
	assert.deepEqual(refused, [], "no sale is refused");
	const stored = await withShopData(shop.settings, async ({ read }) => {
		const work = read.selectFrom("jobs").select("id").where("kind", "in", ["delivery", "documentMail"]);
		await until(() => delay(100).then(async () => !(await work.executeTakeFirst())), CATCH_UP_MS);
		return read.selectFrom("documents").select(["id", "status", "head"]).execute();
	});
	assert.deepEqual(
		stored.map(({ id, head, status }) => `${id} ${JSON.parse(head).key} ${status}`).sort(),
		acknowledged.map(({ id, key }) => `${id} ${key} accepted`).sort(),
		"every acknowledged sale is stored once, as it was answered, and accepted",
	);
	for (const type of ["ticket", "invoice"]) {
		const numbers = acknowledged
			.filter((sale) => sale.type === type)
			.map((sale) => sequenceOf(sale.consecutive));
		assert.deepEqual(
			numbers.sort((a, b) => a - b),
			numbers.map((_number, place) => place + 1),
		);
	}
	assert.deepEqual(
		(await shop.sandbox.get("/documents")).items.map(({ key, status }) => `${key} ${status}`).sort(),
		acknowledged.map(({ key }) => `${key} aceptado`).sort(),
		"Hacienda holds the same documents",
	);
	for (const { id } of products) {
		const lines = acknowledged.flatMap((sale) => sale.lines).filter((line) => line.productId === id);
		const sold = lines.reduce((sum, line) => sum + line.qty, 0);
		assert.equal((await shop.owner.get(`/stock/${id}`)).quantityRemaining, OPENING_STOCK - sold);
	}
	const { items } = await shop.sandbox.get(`/mail?to=${CUSTOMER_EMAIL}`);
	const mailed = items.flatMap((mail) => mail.attachments.map((file) => file.filename)).join();
	for (const { type, key } of acknowledged)
		assert(type !== "invoice" || mailed.includes(key), `${key} was mailed`);
	const checked = await runCommand(["check"], variablesOf(shop.settings));
	assert.equal(checked.code, 0, checked.output);
}

/**
 * Eight tills sell while the built server is killed again and again, and Hacienda, mail and PostgreSQL come and go.
 * The stand-ins live in this process. Throws unless the books are right afterwards.
 */
export async function runStorm({ onPostgres, kills, seed, onKill = (_count) => {} }) {
	const postgres = onPostgres ? await startPostgres({ durable: true }) : undefined;
	const shop = await openShop({ postgresUrl: postgres?.url });
	const variables = { ...variablesOf(shop.settings), PORT: new URL(shop.url).port };
	const tally = { acknowledged: [], refused: [], retries: 0, hacienda: 0, mail: 0, postgres: 0 };
	const setOutside = async (hacienda, mail) => {
		await shop.sandbox.put("/authority", { mode: hacienda });
		await shop.sandbox.put("/mail", { mode: mail });
	};
	const moreSales = (count) => {
		const { length } = tally.acknowledged;
		return until(() => tally.acknowledged.length >= length + count, 60_000);
	};
	let server;
	let open = true;
	try {
		const products = [];
		for (let count = 0; count < 5; count++) products.push(await shop.addProduct({ stock: OPENING_STOCK }));
		const customer = await shop.addContact({ email: CUSTOMER_EMAIL });
		const clients = [];
		for (let count = 0; count < TILLS; count++) clients.push(await shop.hire("cashier"));
		await shop.stop();

		const selling = Promise.all(
			clients.map((client, till) => runTill(till, { client, products, customer, tally, isOpen: () => open })),
		);
		for (const [count, { away, sales, ms, hangs }] of planLives(kills, seed).entries()) {
			const outage = hangs ? "timeout" : "offline";
			await setOutside(away.includes("hacienda") ? outage : "accept", away.includes("mail") ? "down" : "up");
			if (count % 5 === 4) await bringJobsForward(shop);
			server = await startProgram(variables);
			await moreSales(sales);
			await delay(ms);
			if (postgres && away.includes("postgres")) {
				postgres.crash();
				await delay(ms);
				postgres.start();
				// The same server must take up selling by itself.
				await moreSales(TILLS + 1);
			}
			for (const service of away) if (postgres || service !== "postgres") tally[service]++;
			await server.stop("SIGKILL");
			onKill(count + 1);
		}

		await setOutside("accept", "up");
		await bringJobsForward(shop);
		open = false;
		server = await startProgram(variables);
		await selling;
		await verify(shop, products, tally);
		const { acknowledged, refused, ...counts } = tally;
		return { sales: acknowledged.length, kills, ...counts };
	} finally {
		open = false;
		await server?.stop("SIGKILL");
		await shop.close();
		postgres?.remove();
	}
}
