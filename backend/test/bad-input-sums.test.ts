import { randomUUID } from "node:crypto";
import { MAX_AMOUNT, MAX_QUANTITY } from "@pos/core/money";
import { shopDay } from "@pos/core/time";
import { expect, test } from "vitest";
import { probedShop } from "./bad-input/probe";

test("the largest amounts and quantities together never overflow a record or a report", async () => {
	const { shop, probe, faults } = await probedShop();
	const send = (method: string, path: string, body?) =>
		probe(`${method} ${path}`, path, {
			method,
			headers: { "content-type": "application/json" },
			body: JSON.stringify(body),
		});
	const supplier = await shop.addContact({ kind: "supplier" });
	const largest = { cost: MAX_AMOUNT, minStock: MAX_QUANTITY, supplierId: supplier.id };
	const packs = [{ name: "Caja", qty: MAX_QUANTITY, price: 0.00001 }];
	const cheap = await shop.addProduct({ ...largest, price: 0.00001, stock: MAX_QUANTITY, packs });
	const dear = await shop.addProduct({ ...largest, price: MAX_AMOUNT, taxRatePct: 0, stock: -MAX_QUANTITY });
	const many = (line, count = 1000) => Array(count).fill(line);
	const sell = (lines, fields = {}) =>
		send("POST", "/documents", { id: randomUUID(), type: "ticket", paymentMethod: "card", lines, ...fields });
	const buy = (lines) => send("POST", "/purchases", { id: randomUUID(), supplierId: supplier.id, lines });

	await shop.sandbox.put("/rates", { mode: "down" });
	const inDollars = { currency: "USD", usdToCrc: 1000 };
	const byThePack = { productId: cheap.id, packId: cheap.packs[0].id, qty: MAX_QUANTITY };
	const sales = [
		await sell([{ productId: dear.id, qty: MAX_QUANTITY }]),
		await sell([{ productId: dear.id, qty: 1 }]),
		await sell([{ productId: dear.id, qty: 1, unitPrice: MAX_AMOUNT }], inDollars),
		await sell([{ productId: dear.id, qty: 0.001, discountPct: 100 }], { discountPct: 100 }),
		await sell([{ productId: cheap.id, qty: 0.001 }]),
		await sell([byThePack]),
		await sell(many(byThePack)),
		await sell(many({ productId: cheap.id, qty: MAX_QUANTITY }, 100)),
	];
	const refusals = sales.flatMap(({ body }) => body.code ?? []);
	expect(refusals).toEqual(["total_too_large", "total_too_large", "stock_too_large", "stock_too_large"]);
	await shop.context.jobs.settle();
	for (const { body: sale } of sales.filter(({ status }) => status === 200)) {
		const lines = sale.lines.slice(0, 1).map(({ productId, packId, qty }) => ({ productId, packId, qty }));
		await sell([{ productId: dear.id, qty: 1, unitPrice: MAX_AMOUNT }], {
			type: "debitNote",
			refDocId: sale.id,
			reason: "Flete",
		});
		await sell(lines, { type: "creditNote", refDocId: sale.id });
	}

	const costly = await buy([{ productId: cheap.id, qty: 1, unitCost: MAX_AMOUNT }]);
	await buy(many({ productId: dear.id, qty: MAX_QUANTITY, unitCost: MAX_AMOUNT }));
	const free = await buy(many({ productId: dear.id, qty: MAX_QUANTITY, unitCost: 0 }, 100));
	await send("PATCH", `/products/${dear.id}`, { cost: MAX_AMOUNT });
	await send("POST", `/stock/${dear.id}/adjustments`, {
		id: randomUUID(),
		qty: MAX_QUANTITY,
		reason: "Sobra",
	});
	await buy([{ productId: dear.id, qty: 0.001, unitCost: 0 }]);
	for (const { body } of [costly, free])
		await send("POST", `/purchases/${body.id}/reverse`, { reason: "Error" });
	for (const { id } of [cheap, dear]) await send("PUT", `/count/lines/${id}`, { counted: MAX_QUANTITY });

	const month = shopDay(shop.clock.now()).slice(0, 7);
	const reads = shop.server.routes.filter(({ method }) => method === "GET");
	for (const { path } of reads) {
		for (const { id } of path.includes(":") ? [cheap, dear] : [cheap])
			await send("GET", `${path.replace(/:\w+/g, id)}?month=${month}&supplier=${supplier.id}`);
	}
	const { through } = await shop.owner.get("/count/review");
	await send("POST", "/count/apply", { id: randomUUID(), through });

	expect(await faults()).toEqual({});
	expect(await shop.owner.get(`/stock/${cheap.id}`)).toMatchObject({ quantityRemaining: MAX_QUANTITY });
});
