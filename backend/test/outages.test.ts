import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { testShop } from "./support/test-shop";

const one = (product, qty = 1, more = {}) => [{ productId: product.id, qty, ...more }];

test("check 6: with Hacienda down a ticket is in contingency, and a resend or 15 minutes get it accepted", async () => {
	const shop = await testShop();
	const lines = one(await shop.addProduct());
	await shop.sandbox.put("/authority", { mode: "offline" });
	const [first, second] = [await shop.sell(lines), await shop.sell(lines)];
	for (const ticket of [first, second]) expect((await shop.reaches(ticket, "contingency")).key[41]).toBe("1");
	await shop.sandbox.put("/authority", { mode: "accept" });
	await shop.owner.post(`/documents/${first.id}/resend`);
	await shop.reaches(first);

	await shop.restart();
	await shop.context.jobs.settle();
	await shop.reaches(second, "contingency");
	shop.clock.advance(15 * 60_000);
	await shop.context.jobs.settle();
	await shop.reaches(second);
});

test("an offline sale keeps its time, its cashier and the price that the device showed", async () => {
	const shop = await testShop();
	const product = await shop.addProduct();
	const [cashier, next] = [
		await shop.hire("cashier", { maxDiscountPct: 0 }),
		await shop.hire("cashier", { maxDiscountPct: 0 }),
	];
	const { version: catalogVersion } = await cashier.get("/catalog/changes");
	await shop.owner.patch(`/products/${product.id}`, { price: 2000, archived: true });
	const soldAt = new Date(shop.clock.now() + 60_000).toISOString();
	shop.clock.advance(3_600_000);
	const offline = { offline: true, soldAt, soldBy: cashier.user.id, catalogVersion, shownTotal: 1130 };
	for (const lines of [one(product), one(product, 1, { unitPrice: 1000 })]) {
		const ticket = await shop.reaches(await shop.sell(lines, offline, next));
		expect(ticket).toMatchObject({ total: 1130, createdAt: soldAt, userId: cashier.user.id });
		expect(ticket.key[41]).toBe("3");
	}
	const early = await shop.sell(one(product), { offline: true, soldAt: "2099-01-01T00:00:00Z" });
	expect(Date.parse(early.createdAt)).toBeLessThanOrEqual(shop.clock.now());
	await expect(shop.sell(one(product), { offline: true, env: "production" })).rejects.toMatchObject({
		code: "other_environment",
	});
});

test("a paid sale that cannot be issued is kept, once, until the owner issues or discards it", async () => {
	const shop = await testShop();
	const product = await shop.addProduct();
	const [cashier, clerk] = [await shop.hire("cashier"), await shop.hire("clerk")];
	const generous = { id: randomUUID(), offline: true, discountPct: 50, soldBy: shop.owner.user.id };
	for (const _ of [1, 2]) {
		await expect(shop.sell(one(product), generous, cashier)).rejects.toMatchObject({
			code: "sale_kept_for_owner",
			details: { cause: "discount_over_limit" },
		});
	}
	const handed = {
		id: randomUUID(),
		type: "ticket",
		paymentMethod: "cash",
		lines: one(product, 2),
		offline: true,
		soldBy: cashier.user.id,
	};
	await clerk.post("/kept-sales", handed);
	expect((await shop.owner.get("/kept-sales")).items).toMatchObject([
		{ id: generous.id },
		{ id: handed.id, cause: { code: "sender_may_not_sell" } },
	]);
	expect((await shop.owner.get(`/products/${product.id}`)).stock).toBe(10);

	for (const _ of [1, 2])
		expect((await shop.owner.post(`/kept-sales/${generous.id}/issue`, {})).total).toBe(565);
	await shop.owner.delete(`/kept-sales/${handed.id}`);
	await expect(cashier.post("/documents", handed)).rejects.toMatchObject({ code: "sale_discarded" });
	expect((await shop.owner.get("/kept-sales")).items).toEqual([]);
	expect((await shop.owner.get(`/products/${product.id}`)).stock).toBe(9);
});

test("an imported count that matches the stock still covers an earlier sale that syncs after it", async () => {
	const shop = await testShop();
	const product = await shop.addProduct({ internalCode: "TOR-08" });
	const soldAt = new Date(shop.clock.now() + 1000).toISOString();
	shop.clock.advance(60_000);
	await shop.owner.post(
		"/products/import?stockIsCount=true",
		Buffer.from("codigo;nombre;existencias\nTOR-08;Tornillo;10\n"),
	);
	await shop.sell(one(product, 3), { offline: true, soldAt });
	expect(await shop.owner.get(`/products/${product.id}`)).toMatchObject({ stock: 10, quantitySold: 3 });
});
