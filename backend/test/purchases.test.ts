import { randomUUID } from "node:crypto";
import { shopDay } from "@pos/core/time";
import { expect, test } from "vitest";
import { testShop } from "./support/test-shop";

async function buyingShop() {
	const shop = await testShop();
	const supplier = await shop.addContact({ kind: "supplier", name: "Distribuidora del Valle" });
	const order = (lines, fields = {}) => ({ id: randomUUID(), supplierId: supplier.id, lines, ...fields });
	return {
		shop,
		supplier,
		order,
		buy: (product, qty, unitCost) =>
			shop.owner.post("/purchases", order([{ productId: product.id, qty, unitCost }])),
		reverse: (purchase) => shop.owner.post(`/purchases/${purchase.id}/reverse`, { reason: "Mal digitada" }),
		read: (product) => shop.owner.get(`/products/${product.id}`),
	};
}

test("case 18: a purchase averages the cost, or sets it when nothing is on hand", async () => {
	const { shop, supplier, buy, read } = await buyingShop();
	for (const [stock, cost, qty, unitCost, expected] of [
		[-2, 0, 20, 330, 330],
		[-5, 0, 5, 1000, 1000],
		[10, 100, 10, 200, 150],
	]) {
		const product = await shop.addProduct({ stock, cost });
		await buy(product, qty, unitCost);
		expect(await read(product)).toMatchObject({
			stock: stock + qty,
			cost: expected,
			supplierId: supplier.id,
		});
	}
});

test("a purchase sent twice is recorded once, and a refused one moves nothing", async () => {
	const { shop, order, read } = await buyingShop();
	const other = await shop.addContact({ kind: "supplier", name: "Otro proveedor" });
	const wire = await shop.addProduct({ stock: 0, supplierId: other.id });
	const line = { productId: wire.id, qty: 2.5, unitCost: 100.1 };
	const body = order([line, { ...line, qty: 7.5, unitCost: 200.1 }], { reference: "F-88" });
	const [first, second] = await Promise.all([1, 2].map(() => shop.owner.post("/purchases", body)));
	expect(second).toEqual(first);
	expect(first).toMatchObject({ total: 1751, lineCount: 2, supplierName: "Distribuidora del Valle" });

	const refusal = async (refused) => (await shop.owner.send("POST", "/purchases", refused)).body;
	expect(await refusal(order([line, { ...line, productId: randomUUID() }]))).toMatchObject({
		code: "unknown_product",
		details: { field: "lines.1.productId" },
	});
	expect((await refusal(order([line], { supplierId: randomUUID() }))).code).toBe("unknown_supplier");
	expect((await refusal(order([line], { date: "2999-01-01" }))).code).toBe("purchase_in_future");
	expect((await refusal(order([{ ...line, qty: 9e6, unitCost: 9e9 }]))).code).toBe("purchase_too_large");
	expect(await read(wire)).toMatchObject({ stock: 10, cost: 175.1, supplierId: other.id });

	const older = await shop.owner.post("/purchases", order([line], { date: "2020-03-01" }));
	const page = await shop.owner.get("/purchases?limit=1");
	const rest = await shop.owner.get(`/purchases?limit=1&cursor=${page.nextCursor}`);
	expect([...page.items, ...rest.items].map(({ id }) => id)).toEqual([first.id, older.id]);
	expect(await shop.owner.get("/purchases/total?month=2020-03")).toEqual({ total: 250.25 });
	expect(await shop.owner.delete(`/products/${wire.id}`)).toEqual({ outcome: "archived" });
});

test("reversing a purchase leaves stock and cost as if it had never been recorded", async () => {
	const { shop, buy, reverse, read } = await buyingShop();
	const product = await shop.addProduct({ stock: 10, cost: 100 });
	const mistaken = await buy(product, 100, 20_000);
	await shop.sell([{ productId: product.id, qty: 5 }]);
	const right = await buy(product, 15, 200);

	const [reversed] = await Promise.all([reverse(mistaken), reverse(mistaken)]);
	expect(reversed.reversal).toMatchObject({ reason: "Mal digitada" });
	expect(await read(product)).toMatchObject({ stock: 20, cost: 175 });
	const month = shopDay(shop.clock.now()).slice(0, 7);
	expect(await shop.owner.get(`/purchases/total?month=${month}`)).toEqual({ total: 3000 });

	await reverse(right);
	expect(await read(product)).toMatchObject({ stock: 5, cost: 100 });

	const beforeTyping = await buy(product, 5, 300);
	await shop.owner.patch(`/products/${product.id}`, { cost: 123 });
	await reverse(beforeTyping);
	expect(await read(product)).toMatchObject({ stock: 5, cost: 123 });
});

test("a reversal can leave the stock of a product that was counted since", async () => {
	const { shop, order, read } = await buyingShop();
	const products = await Promise.all([1, 2].map(() => shop.addProduct({ stock: 10 })));
	const lines = products.map(({ id }) => ({ productId: id, qty: 100, unitCost: 5 }));
	const { id } = await shop.owner.post("/purchases", order(lines));
	shop.clock.advance(1000);
	await shop.owner.post(`/stock/${products[0].id}/counts`, { id: randomUUID(), counted: 20 });
	expect((await shop.owner.get(`/purchases/${id}`)).lines.map((line) => line.countedSince)).toEqual([
		true,
		false,
	]);
	await shop.owner.post(`/purchases/${id}/reverse`, { reason: "Mal digitada", keepCounted: true });
	expect((await Promise.all(products.map(read))).map(({ stock }) => stock)).toEqual([20, 10]);
});
