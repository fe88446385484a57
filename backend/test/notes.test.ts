import { randomUUID } from "node:crypto";
import { formatMoney } from "@pos/core/format";
import { sum } from "@pos/core/money";
import { priceBasket } from "@pos/core/selling/pricing";
import { shopDay } from "@pos/core/time";
import fc from "fast-check";
import { strFromU8, unzipSync } from "fflate";
import { expect, test } from "vitest";
import { setCounter } from "../src/db/counters";
import { seriesCounter } from "../src/db/series";
import { readPdf } from "./support/pdf";
import { testShop } from "./support/test-shop";

const one = (product, qty = 1, more = {}) => [{ productId: product.id, qty, ...more }];
const stockOf = (shop, product) => shop.owner.get(`/products/${product.id}`);
const sold = async (shop, lines, fields = {}) => shop.reaches(await shop.sell(lines, fields));
const refund = (shop, sale, lines, fields = {}, seller = undefined) =>
	shop.sell(lines, { type: "creditNote", refDocId: sale.id, ...fields }, seller);
const refundable = async (shop, sale) =>
	(await shop.owner.get(`/documents/${sale.id}/adjustments`)).refundable;

test("check 7: of four refunds of 2 out of 3 sent at once, one is granted", async () => {
	const shop = await testShop();
	const product = await shop.addProduct();
	const sale = await sold(shop, one(product, 3));
	const outcomes = await Promise.allSettled([1, 2, 3, 4].map(() => refund(shop, sale, one(product, 2))));
	expect(outcomes.map((outcome) => outcome.reason?.code).sort()).toEqual([
		...Array(3).fill("refund_exceeds_remaining"),
		undefined,
	]);
	expect(await stockOf(shop, product)).toMatchObject({ stock: 9, quantitySold: 1 });
	await shop.reaches(await refund(shop, sale, one(product, 1, { damaged: true })));
	expect(await stockOf(shop, product)).toMatchObject({ stock: 9, quantitySold: 0 });
});

test("cases 7, 8 and 31: returns are priced as sold, and a debit note raises what can be refunded", async () => {
	const shop = await testShop();
	const reduced = await shop.addProduct({ price: 5000, taxRatePct: 1 });
	const mixed = await sold(shop, [...one(await shop.addProduct({ price: 10_000 })), ...one(reduced)], {
		discountPct: 10,
	});
	await shop.owner.patch(`/products/${reduced.id}`, { price: 9000 });
	expect((await refund(shop, mixed, one(reduced))).total).toBe(4545);

	const product = await shop.addProduct();
	const ten = await sold(shop, one(product, 10, { discountPct: 10 }));
	expect((await refund(shop, ten, one(product, 9))).total).toBe(9153);
	expect((await refund(shop, ten, one(product, 1))).total).toBe(1017);
	await expect(refund(shop, ten, one(product, 1))).rejects.toMatchObject({
		code: "refund_exceeds_remaining",
	});

	const freight = await shop.addProduct({ price: 500, isService: true, stock: 0, cabys: "6511900009900" });
	const sale = await sold(shop, one(product));
	await expect(refund(shop, sale, one(freight))).rejects.toMatchObject({ code: "not_in_sale" });
	await sold(shop, one(freight), { type: "debitNote", refDocId: sale.id, reason: "Flete" });
	expect((await stockOf(shop, product)).stock).toBe(9);
	expect(await refundable(shop, sale)).toBe(1695);
	expect((await shop.reaches(await refund(shop, sale, [...one(product), ...one(freight)]))).total).toBe(1695);
});

test("the refund limit covers all the notes on a sale together, and only an accepted sale takes notes", async () => {
	const shop = await testShop();
	const product = await shop.addProduct();
	const cashier = await shop.hire("cashier");
	const sale = await sold(shop, one(product, 6));
	await refund(shop, sale, one(product, 4), {}, cashier);
	const id = randomUUID();
	await expect(refund(shop, sale, one(product), { id }, cashier)).rejects.toMatchObject({
		status: 403,
		details: { upTo: 5650 },
	});
	await shop.owner.put("/auth/me/supervisor-pin", { pin: "1357" });
	await cashier.post("/approvals", {
		pin: "1357",
		documentId: id,
		kind: "refund",
		upTo: 5650,
		saleId: sale.id,
	});
	expect((await refund(shop, sale, one(product), { id }, cashier)).approvedBy).toBeTruthy();

	await shop.sandbox.put("/authority", { mode: "offline" });
	await expect(refund(shop, await shop.sell(one(product)), one(product))).rejects.toMatchObject({
		code: "note_needs_accepted",
	});
});

test("a rejected document is reissued without moving anything again, or cancelled, which reverses it", async () => {
	const shop = await testShop();
	const product = await shop.addProduct();
	const accepted = await sold(shop, one(product, 1));
	await shop.sandbox.put("/authority", { mode: "reject" });
	const rejected = (lines, fields) =>
		shop.sell(lines, fields).then((document) => shop.reaches(document, "rejected"));
	const [first, second] = [await rejected(one(product, 2)), await rejected(one(product, 3))];
	const note = await rejected(one(product), { type: "creditNote", refDocId: accepted.id });
	expect(await refundable(shop, accepted)).toBe(0);
	await shop.sandbox.put("/authority", { mode: "accept" });

	await shop.owner.patch(`/products/${product.id}`, { cabys: "3744001009900" });
	const id = randomUUID();
	for (const _ of [1, 2]) await shop.owner.post(`/documents/${first.id}/reissue`, { id });
	expect(await shop.reaches({ id })).toMatchObject({
		total: first.total,
		lines: [{ cabys: "3744001009900" }],
		reference: { key: first.key },
	});
	await expect(shop.owner.post(`/documents/${first.id}/cancel`)).rejects.toMatchObject({
		code: "not_rejected",
	});
	expect((await stockOf(shop, product)).stock).toBe(5);

	for (const { id } of [second, second, note]) await shop.owner.post(`/documents/${id}/cancel`);
	expect(await stockOf(shop, product)).toMatchObject({ stock: 7, quantitySold: 3 });
	expect(await refundable(shop, accepted)).toBe(1130);

	const files = unzipSync(
		await shop.owner.get(`/documents/export?month=${shopDay(first.createdAt).slice(0, 7)}`),
	);
	expect(Object.keys(files)).toHaveLength(1 + 5 * 2);
	const rows = strFromU8(Object.values(files)[0])
		.trim()
		.split("\r\n")
		.map((row) => row.split(";"));
	expect(sum(rows.slice(1).map((row) => row[rows[0].indexOf("Total")]))).toBe(3390);
});

test("a note whose number was already used is reissued past it, citing its sale and the rejected note", async () => {
	const shop = await testShop();
	const product = await shop.addProduct();
	const sale = await sold(shop, one(product, 3));
	await shop.reaches(await refund(shop, sale, one(product)));
	// As if an earlier program had used number 1, and the shop had not said so.
	await shop.context.database.write(async (tx) => {
		await tx.db.updateTable("documents").set({ number: 0 }).where("type", "=", "creditNote").execute();
		await setCounter(tx, seriesCounter("sandbox", "creditNote"), 0);
	});
	const rejected = await shop.reaches(await refund(shop, sale, one(product)), "rejected");

	const reissue = (user) =>
		user.post(`/documents/${rejected.id}/reissue`, { id: randomUUID(), lastNumber: 4120 });
	await expect(reissue(await shop.hire("cashier"))).rejects.toMatchObject({ status: 403 });
	const note = await shop.reaches(await reissue(shop.owner));
	expect(note.consecutive).toBe("00100001030000004121");
	const xml = String(await shop.owner.get(`/documents/${note.id}/xml`));
	const citations = xml.matchAll(/<TipoDocIR>(\d+)<.*?<Numero>(\d+)<.*?<Codigo>(\d+)</g);
	expect([...citations].map((match) => match.slice(1))).toEqual([
		["04", sale.key, "06"],
		["10", rejected.key, "16"],
	]);
	expect(await refundable(shop, sale)).toBe(1130);
});

test("any basket is accepted, has one total in core, the API, the PDF and the XML, and its refunds add up to it", async () => {
	const shop = await testShop();
	const products = await Promise.all(
		[13, 13, 4, 2, 1, 0].map((taxRatePct, n) =>
			shop.addProduct({
				taxRatePct,
				price: 0.37 + n * 1234.56789,
				cabys: n % 2 ? "6511900009900" : "4294401030100",
			}),
		),
	);
	const paper = { docType: "04", number: "AL-00000001-27", institution: "01", date: "2020-01-01" };
	const customers = await Promise.all(
		[{ pct: 100 }, { pct: 33.3 }, { points: 9 }].map((terms) =>
			shop.addContact({ exemption: { ...paper, ...terms } }),
		),
	);
	const { usdToCrc } = await shop.owner.get("/rates/usd-crc");
	const percent = fc.integer({ min: 0, max: 10_000 }).map((n) => n / 100);
	const line = fc.record({
		product: fc.constantFrom(...products),
		thousandths: fc.integer({ min: 2, max: 99_999 }),
		discountPct: percent,
	});
	const terms = fc.record({
		discountPct: percent,
		currency: fc.constantFrom("CRC", "USD"),
		useExemption: fc.boolean(),
		customerId: fc.constantFrom(...customers.map(({ id }) => id)),
	});
	await fc.assert(
		fc.asyncProperty(fc.array(line, { minLength: 1, maxLength: 6 }), terms, async (lines, fields) => {
			const portion = (share) =>
				lines.map(({ product, thousandths, discountPct }, refLine) => ({
					productId: product.id,
					qty: share(thousandths) / 1000,
					discountPct,
					refLine,
				}));
			const sale = await sold(
				shop,
				portion((all) => all),
				{ type: "invoice", ...fields },
			);
			const { cuts, ...onScreen } = priceBasket({
				lines: lines.map(({ product, thousandths, discountPct }) => ({
					item: product,
					qty: thousandths / 1000,
					discountPct,
				})),
				discountPct: fields.discountPct,
				exemption: fields.useExemption
					? customers.find(({ id }) => id === fields.customerId).exemption
					: null,
				conversion: { from: "CRC", to: fields.currency, usdToCrc },
			});
			expect(sale).toMatchObject(onScreen);
			expect((await readPdf(await shop.owner.get(`/documents/${sale.id}/pdf`))).text).toContain(
				` Total ${fields.currency} ${formatMoney(onScreen.total, fields.currency).replace(/\s/g, " ")} `,
			);
			expect((await shop.owner.get(`/documents/${sale.id}/xml`)).toString()).toContain(
				`<TotalComprobante>${sale.total.toFixed(5)}<`,
			);
			const notes = [
				await refund(
					shop,
					sale,
					portion((all) => Math.ceil(all / 3)),
				),
				await refund(
					shop,
					sale,
					portion((all) => all - Math.ceil(all / 3)),
				),
			];
			for (const amount of ["subtotal", "discountTotal", "taxTotal", "exemptTotal", "total"]) {
				expect(sum(notes.map((note) => note[amount]))).toBe(sale[amount]);
			}
			await Promise.all(notes.map((note) => shop.reaches(note)));
		}),
		{ seed: 20270106, numRuns: 15 },
	);
});
