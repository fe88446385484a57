import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { testShop } from "./support/test-shop";

test("expenses are added once, corrected and removed, and summed exactly by month", async () => {
	const shop = await testShop({ stage: "company" });
	const clerk = await shop.hire("clerk");
	const add = (fields) =>
		clerk.post("/expenses", { date: "2027-01-31", category: "Agua", amount: 0.1, ...fields });
	const total = async (month) => (await clerk.get(`/expenses/total?month=${month}`)).total;
	const id = randomUUID();
	expect(await add({ id, note: "Enero" })).toEqual(await add({ id, amount: 99 }));
	const second = await add({ date: "2027-01-01", amount: 0.2 });
	await add({ date: "2027-02-01", amount: 5000 });
	expect([await total("2026-12"), await total("2027-01"), await total("2027-02")]).toEqual([0, 0.3, 5000]);

	const page = await clerk.get("/expenses?month=2027-01&limit=1");
	expect(page.items).toMatchObject([{ id, note: "Enero" }]);
	expect(await clerk.get(`/expenses?month=2027-01&cursor=${page.nextCursor}`)).toEqual({
		items: [second],
		nextCursor: null,
	});

	expect(await clerk.patch(`/expenses/${id}`, { date: "2027-02-28", amount: 250 })).toMatchObject({
		note: "Enero",
	});
	await clerk.delete(`/expenses/${second.id}`);
	expect([await total("2027-01"), await total("2027-02")]).toEqual([0, 5250]);
	await expect(clerk.patch(`/expenses/${second.id}`, { amount: 1 })).rejects.toMatchObject({ status: 404 });

	for (const bad of [
		{ amount: 0 },
		{ amount: -5 },
		{ category: " " },
		{ date: "2027-02-30" },
		{ date: "0027-01-01" },
	]) {
		const { details } = await add(bad).catch((refusal) => refusal);
		expect(details.issues[0].details.field).toBe(Object.keys(bad)[0]);
	}
});
