import { randomUUID } from "node:crypto";
import { convertAmount, sum } from "@pos/core/money";
import { contingencyTerm } from "@pos/core/selling/contingency";
import { DAY_MS, toIso } from "@pos/core/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { readFigures } from "../src/stats/figures";
import { readUnsettled } from "../src/stats/unsettled";
import { until } from "./support/client";
import { testShop } from "./support/test-shop";

const TUESDAY_NOON = "2027-01-05T18:00:00Z";
const welcomeOf = (person) => person.get("/welcome");
const figuresOf = async (shop) => (await welcomeOf(shop.owner)).figures;
const takingsOf = ({ takings }) => Object.fromEntries(takings.map(({ method, amount }) => [method, amount]));

test("check 1: an empty shop shows zeros, and each role gets only its own parts", async () => {
	const shop = await testShop({ stage: "company", now: TUESDAY_NOON });
	expect(await welcomeOf(shop.owner)).toMatchObject({
		stock: { products: 0, belowMinimum: 0, out: 0 },
		waitingInquiries: 0,
		keptSales: 0,
		documents: { contingency: 0, oldest: null, error: 0, rejected: 0 },
		supplierInvoices: { count: 0, soonest: [] },
		figures: {
			today: { total: 0, count: 0 },
			cashiers: [],
			topProducts: [],
			week: Array(7).fill({ total: 0 }),
			month: { sales: 0, purchases: 0, expenses: 0 },
		},
	});
	const forAll = ["asOf", "stock", "waitingInquiries"];
	const partsOf = async (role) => Object.keys(await welcomeOf(await shop.hire(role)));
	expect(await partsOf("cashier")).toEqual([...forAll, "ownSales", "documents"]);
	expect(await partsOf("clerk")).toEqual([...forAll, "supplierInvoices"]);
});

test("refunds subtract, dollars convert, splits divide, credit is not taken, and quotes and repeats add nothing", async () => {
	const shop = await testShop({ now: TUESDAY_NOON });
	await shop.sandbox.put("/rates", { mode: "up", usdToCrc: 500 });
	const cashier = await shop.hire("cashier");
	const [screw, pipe] = [await shop.addProduct({ minStock: 8 }), await shop.addProduct({ price: 5000 })];
	const line = ({ id }, qty) => ({ productId: id, qty });
	const customerId = (await shop.addContact()).id;

	const sale = await shop.sell([line(screw, 2), line(screw, 1)], {}, cashier);
	await shop.sell([line(screw, 2), line(screw, 1)], { id: sale.id }, cashier);
	const payments = [
		{ method: "card", amount: 5000 },
		{ method: "sinpe", amount: 650 },
	];
	await shop.sell([line(pipe, 1)], { paymentMethod: undefined, payments });
	const inDollars = await shop.sell([line(pipe, 2)], { currency: "USD", paymentMethod: "transfer" });
	await shop.sell([line(screw, 1)], { type: "invoice", customerId, paymentMethod: "credit", creditDays: 30 });
	await shop.sell([line(pipe, 9)], { type: "quote", paymentMethod: undefined });
	const refund = async (sold, returned, by) => {
		const note = { type: "creditNote", refDocId: (await shop.reaches(sold)).id, paymentMethod: undefined };
		await shop.sell([returned], note, by);
	};
	await refund(sale, line(screw, 1), cashier);
	await refund(inDollars, line(pipe, 1), shop.owner);

	const supplier = await shop.addContact({ kind: "supplier" });
	const bought = [{ ...line(pipe, 2), unitCost: 3000 }];
	await shop.owner.post("/purchases", { id: randomUUID(), supplierId: supplier.id, lines: bought });
	await shop.owner.post("/expenses", { date: "2027-01-02", category: "Luz", amount: 700 });
	await shop.owner.post("/expenses", { date: "2026-12-31", category: "Luz", amount: 50 });
	await shop.anonymous.post("/stock-inquiries", { productId: pipe.id, contact: "cliente@example.com" });

	const { figures, ...rest } = await welcomeOf(shop.owner);
	expect(rest).toMatchObject({ stock: { products: 2, belowMinimum: 1 }, waitingInquiries: 1 });
	expect(takingsOf(figures)).toEqual({ cash: 2260, card: 5000, sinpe: 650, transfer: 5650 });
	expect(figures).toMatchObject({
		today: { total: 14_690, count: 4 },
		onCredit: 1130,
		cashiers: [
			{ userId: shop.owner.user.id, takings: 11_300, count: 3 },
			{ userId: cashier.user.id, takings: 2260, count: 1 },
		],
		topProducts: [
			{ productId: pipe.id, qty: 2, amount: 11_300 },
			{ productId: screw.id, qty: 3, amount: 3390 },
		],
		month: { sales: 14_690, purchases: 6000, expenses: 700 },
	});
	expect((await welcomeOf(cashier)).ownSales).toEqual({ total: 2260, count: 1 });
	const inProduction = await readFigures(shop.context.database.read, "production", "2027-01-05");
	expect(inProduction).toMatchObject({ today: { total: 0 }, topProducts: [], month: { sales: 0 } });
});

test("cases 1 and 9: 1.238 kg sold at 00:30 UTC on the 6th counts 2,588.04 on the 5th", async () => {
	const shop = await testShop({ now: "2026-12-31T20:00:00Z" });
	const nails = await shop.addProduct({ price: 1850, unit: "Kg" });
	await shop.sell([{ productId: nails.id, qty: 1 }]);
	shop.clock.set("2027-01-06T00:30:00Z");
	await shop.sell([{ productId: nails.id, qty: 1.238 }]);
	expect((await figuresOf(shop)).today).toEqual({ total: 2588.039, count: 1 });

	shop.clock.set("2027-01-06T06:00:00Z");
	const { today, week, month, topProducts } = await figuresOf(shop);
	expect([today, topProducts, month.sales]).toEqual([{ total: 0, count: 0 }, [], 2588.039]);
	expect(week.map(({ total }) => total)).toEqual([2090.5, 0, 0, 0, 0, 2588.039, 0]);
	expect([week[0].day, week[6].day]).toEqual(["2026-12-31", "2027-01-06"]);
});

test("a rejected sale counts once however often it is reissued, and a cancel takes it off its own day", async () => {
	const shop = await testShop({ now: TUESDAY_NOON });
	await shop.sandbox.put("/authority", { mode: "reject" });
	const first = await shop.sell([{ productId: (await shop.addProduct()).id, qty: 1 }]);
	await shop.reaches(first, "rejected");
	shop.clock.advance(DAY_MS);
	const second = await shop.owner.post(`/documents/${first.id}/reissue`, { id: randomUUID() });
	await shop.reaches(second, "rejected");
	const seen = async () => {
		const { documents, figures } = await welcomeOf(shop.owner);
		return [documents.rejected, ...figures.week.slice(5).map(({ total }) => total), figures.today.count];
	};
	expect(await seen()).toEqual([1, 1130, 0, 0]);
	await shop.owner.post(`/documents/${second.id}/cancel`);
	await shop.owner.post(`/documents/${second.id}/cancel`);
	expect(await seen()).toEqual([0, 0, 0, 0]);
});

test("documents in contingency show with the oldest's term, and a kept sale shows to the owner", async () => {
	const shop = await testShop({ now: TUESDAY_NOON });
	await shop.sandbox.put("/authority", { mode: "offline" });
	const lines = [{ productId: (await shop.addProduct()).id, qty: 1 }];
	const [{ createdAt }] = [await shop.sell(lines), await shop.sell(lines)];
	await expect(shop.sell([{ productId: randomUUID(), qty: 1 }], { offline: true })).rejects.toMatchObject({
		code: "sale_kept_for_owner",
	});
	await until(async () => (await welcomeOf(shop.owner)).documents.contingency === 2);
	shop.clock.advance(DAY_MS);
	expect(await welcomeOf(shop.owner)).toMatchObject({
		keptSales: 1,
		documents: { oldest: { createdAt, stage: "dueSoon" } },
	});
	expect((await readUnsettled(shop.context.database.read, "production", 0)).contingency).toBe(0);
});

test("the two business days skip the weekend in Costa Rica", () => {
	const fridayEvening = Date.parse("2027-01-08T19:00:00-06:00");
	const termAt = (now) => contingencyTerm(fridayEvening, Date.parse(`${now}:00-06:00`));
	const stages = ["2027-01-11T18:59", "2027-01-11T19:00", "2027-01-12T19:00"].map((now) => termAt(now).stage);
	expect(stages).toEqual(["inTime", "dueSoon", "overdue"]);
	expect(toIso(termAt("2027-01-09T00:00").dueAt)).toBe("2027-01-13T01:00:00.000Z");
});

test("whatever is sold, the day's total, its takings and its products add up to the documents", async () => {
	const shop = await testShop({ now: TUESDAY_NOON });
	await shop.sandbox.put("/rates", { mode: "up", usdToCrc: 507.13 });
	const products = [
		await shop.addProduct({ price: 1234.567 }),
		await shop.addProduct({ price: 95, taxRatePct: 1 }),
	];
	const line = fc.record({
		productId: fc.constantFrom(...products.map(({ id }) => id)),
		qty: fc.integer({ min: 500, max: 9000 }).map((thousandths) => thousandths / 1000),
		discountPct: fc.nat(40),
	});
	const sale = fc.record({
		lines: fc.array(line, { minLength: 1, maxLength: 3 }),
		currency: fc.constantFrom("CRC", "USD"),
		paymentMethod: fc.constantFrom("cash", "card", "transfer", "sinpe"),
	});
	const totals = [];
	await fc.assert(
		fc.asyncProperty(sale, async ({ lines, ...fields }) => {
			const { total, currency, exchangeRate } = await shop.sell(lines, fields);
			totals.push(convertAmount(total, currency, "CRC", exchangeRate));
			const { today, takings, cashiers, topProducts } = await figuresOf(shop);
			expect(today).toEqual({ total: sum(totals), count: totals.length });
			expect([sum(takings.map(({ amount }) => amount)), cashiers[0].takings]).toEqual([
				today.total,
				today.total,
			]);
			expect(sum(topProducts.map(({ amount }) => amount))).toBeCloseTo(today.total, 3);
		}),
		{ seed: 7, numRuns: 20 },
	);
});
