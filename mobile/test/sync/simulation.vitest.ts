import { Refusal } from "@pos/core/refusal";
import { sequenceOf } from "@pos/core/selling/numbering";
import fc from "fast-check";
import { expect, test } from "vitest";
import { until } from "../../../backend/test/support/client";
import { openShop } from "../../../backend/test/support/shop";
import { loseReply, openDevice, readAll } from "./device";

const OPENING_STOCK = 500;
const times = (count, value) => Array(count).fill(value);
const sample = (arbitrary, seed, numRuns) => fc.sample(arbitrary, { seed, numRuns, unbiased: true });

const faults = {
	none: (deliver) => deliver(),
	lostRequest: () => Promise.reject(new Error("The request was lost")),
	lostReply: loseReply,
	repeat: async (deliver) => (await Promise.all([deliver(), deliver()]))[1],
	unavailable: () => Promise.reject(new Refusal("database_unavailable")),
};

const step = fc.record({
	action: fc.constantFrom(
		...times(10, "sell"),
		...times(4, "wait"),
		"cut",
		"mend",
		"mend",
		"mend",
		"restart",
	),
	device: fc.nat(2),
	lines: fc.array(fc.tuple(fc.nat(3), fc.constantFrom(1, 2, 0.25, 1.125)), { minLength: 1, maxLength: 3 }),
});

test.each([1, 2])(
	"three devices on a bad network store every sale once and agree on stock (seed %i)",
	async (seed) => {
		const shop = await openShop();
		const products = await Promise.all(
			times(4).map(() => shop.addProduct({ unit: "M", stock: OPENING_STOCK })),
		);
		const devices = [];
		for (const _ of times(3)) devices.push(await openDevice(shop, { as: await shop.hire("cashier") }));

		const luck = sample(fc.constantFrom(...times(12, "none"), ...Object.keys(faults)), seed, 997);
		let draws = 0;
		const draw = () => luck[draws++ % luck.length];
		for (const device of devices) {
			device.tamper = (_route, deliver) => faults[draw()](deliver);
			device.hear = (chunk, deliver) => {
				const fault = draw();
				if (fault !== "lostReply") deliver(chunk);
				if (fault === "repeat") deliver(chunk);
			};
		}

		const sales = [];
		const left = products.map(() => OPENING_STOCK);
		for (const { action, device: index, lines } of sample(step, seed, 220)) {
			const device = devices[index];
			if (action === "sell") {
				sales.push(await device.sell(lines.map(([product, qty]) => [products[product], qty])));
				for (const [product, qty] of lines) left[product] -= qty;
			}
			if (action === "wait") device.clock.advance(5000);
			if (action === "cut") await device.disconnect();
			if (action === "mend") {
				device.connected = true;
				device.engine.link.reconnect();
				await device.engine.catchUp();
			}
			if (action === "restart") await device.restart();
			// A device may not have heard of a sale, but it never counts one twice.
			for (const each of devices) {
				for (const [at, product] of products.entries())
					expect(each.stockOf(product)).toBeGreaterThanOrEqual(left[at]);
			}
		}

		for (const device of devices) {
			Object.assign(device, {
				connected: true,
				tamper: (_route, deliver) => deliver(),
				hear: (chunk, deliver) => deliver(chunk),
			});
			await device.restart();
			await device.settled();
			expect(device.queued()).toEqual([]);
		}

		expect(new Set(sales.map((sale) => sale.kind))).toEqual(new Set(["issued", "queued"]));
		const documents = await readAll(shop.owner, "/documents");
		expect(documents.map(({ id }) => id).sort()).toEqual(sales.map(({ document }) => document.id).sort());
		expect(documents.map(({ consecutive }) => sequenceOf(consecutive)).sort((a, b) => a - b)).toEqual(
			sales.map((_, at) => at + 1),
		);
		for (const [at, product] of products.entries()) {
			const movements = await readAll(shop.owner, `/stock/${product.id}/movements`);
			expect(movements.reduce((total, { qty }) => total + qty, 0)).toBe(left[at]);
			await until(() => devices.every((device) => device.stockOf(product) === left[at]));
		}
		for (const device of devices) device.close();
		await shop.close();
	},
);
