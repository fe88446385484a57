import { randomUUID } from "node:crypto";
import { r2 } from "@pos/core/money";
import { expect, test } from "vitest";
import { exampleCompany } from "./support/shop";
import { testShop } from "./support/test-shop";

const one = (product, qty = 1, more = {}) => [{ productId: product.id, qty, ...more }];
const stockOf = (shop, product) => shop.owner.get(`/products/${product.id}`);
const xmlOf = async (shop, document) => (await shop.owner.get(`/documents/${document.id}/xml`)).toString();

test("check 4: selling 3 of 10 leaves 7, and the ticket is accepted", async () => {
	const shop = await testShop();
	const product = await shop.addProduct();
	const ticket = await shop.sell(one(product, 3), { cashTendered: 5000 });
	expect(ticket).toMatchObject({
		consecutive: "00100001040000000001",
		total: 3390,
		change: 1610,
		warnings: [],
	});
	expect(await stockOf(shop, product)).toMatchObject({ stock: 7, quantitySold: 3 });
	await shop.reaches(ticket);
	expect(await shop.owner.delete(`/products/${product.id}`)).toEqual({ outcome: "archived" });
});

test("the same sale sent twice, or twice at once, is one document; 50 at once take 50 numbers in a row", async () => {
	const shop = await testShop();
	const product = await shop.addProduct({ stock: 100 });
	const id = randomUUID();
	const copies = await Promise.all([1, 2].map(() => shop.sell(one(product), { id })));
	copies.push(await shop.sell(one(product), { id }));
	expect(new Set(copies.map(({ key }) => key)).size).toBe(1);
	const sales = await Promise.all(Array.from({ length: 50 }, () => shop.sell(one(product))));
	const numbers = sales.map(({ consecutive }) => Number(consecutive.slice(10))).sort((a, b) => a - b);
	expect(numbers).toEqual(Array.from({ length: 50 }, (_, n) => n + 2));
	expect((await stockOf(shop, product)).stock).toBe(49);
	await shop.context.jobs.settle();
	expect((await shop.owner.get("/documents?status=accepted&limit=200")).items).toHaveLength(51);
});

test("a refused sale names its cause, takes no number and moves no stock", async () => {
	const shop = await testShop();
	const product = await shop.addProduct();
	const nameless = await shop.addContact({ idType: null, idNumber: null });
	const lapsed = {
		docType: "04",
		number: "AL-1",
		institution: "01",
		date: "2020-01-01",
		validUntil: "2020-12-31",
		pct: 100,
	};
	const refusals = [
		["invoice_needs_customer_id", one(product), { type: "invoice" }],
		["invoice_needs_customer_id", one(product), { type: "invoice", customerId: nameless.id }],
		["invalid_input", one(product, 0), {}],
		["invalid_input", one(product, 1, { discountPct: 101 }), {}],
		["invalid_input", Array(1001).fill(one(product)[0]), {}],
		["unknown_product", [...one(product), { productId: randomUUID(), qty: 1 }], {}],
		["product_without_cabys", one(await shop.addProduct({ cabys: null })), {}],
		["product_without_price", one(await shop.addProduct({ price: 0, openPrice: true })), {}],
		["payments_do_not_add_up", one(product), { payments: [{ method: "card", amount: 1000 }] }],
		["cash_too_little", one(product), { cashTendered: 1000 }],
		["credit_needs_invoice", one(product), { paymentMethod: "credit", creditDays: 30 }],
		["total_changed", one(product), { shownTotal: 1100 }],
		["total_too_large", one(product, 9_999_999, { unitPrice: 9_999_999 }), {}],
		[
			"exemption_not_valid",
			one(product),
			{ type: "invoice", useExemption: true, customerId: (await shop.addContact({ exemption: lapsed })).id },
		],
	];
	for (const [code, lines, fields] of refusals)
		await expect(shop.sell(lines, fields)).rejects.toMatchObject({ code });
	expect((await stockOf(shop, product)).stock).toBe(10);
	expect((await shop.sell(one(product))).consecutive).toBe("00100001040000000001");
});

test("without a signing key only quotes are issued, and they move no stock", async () => {
	const shop = await testShop({ stage: "company" });
	const product = await shop.addProduct();
	await expect(shop.sell(one(product))).rejects.toMatchObject({ code: "signing_key_missing" });
	const quote = await shop.sell(one(product), { type: "quote" });
	expect(quote).toMatchObject({ status: "draft", key: null, total: 1130, payments: [] });
	expect((await stockOf(shop, product)).stock).toBe(10);
});

test("cases 1 to 6, 10, 11 and 30: the amounts, in the API and in the XML", async () => {
	const shop = await testShop();
	const issue = async (lines, fields = {}) => {
		const document = await shop.reaches(await shop.sell(lines, fields));
		return { ...document, xml: await xmlOf(shop, document) };
	};
	const nails = await shop.addProduct({ unit: "Kg", price: 1850 });
	expect(r2((await issue(one(nails, 1.238))).total)).toBe(2588.04);
	expect((await stockOf(shop, nails)).stock).toBe(8.762);

	const untaxed = await issue(one(await shop.addProduct({ price: 95, taxRatePct: 0 }), 0.819), {
		cashTendered: 77.81,
	});
	expect(untaxed).toMatchObject({ total: 77.805, change: 0 });
	expect(untaxed.xml).toContain("<TotalExento>77.80500<");
	expect(untaxed.xml).toMatch(/<TotalExonerado>0(\.0+)?</);

	const cable = await issue(one(await shop.addProduct({ price: 1200 }), 0.5, { discountPct: 10 }));
	expect(cable).toMatchObject({ lines: [{ lineTotal: 540 }], taxTotal: 70.2, total: 610.2 });
	expect(r2((await issue(one(await shop.addProduct({ price: 884.95575 }), 100))).total)).toBe(100_000);

	const cheap = await shop.addProduct({ price: 10.05, name: 'Broca 1/4" Negro & Rojo <nueva>' });
	const payments = [
		{ method: "card", amount: 20 },
		{ method: "cash", amount: 14.07 },
	];
	const { xml } = await issue([...one(cheap), ...one(cheap), ...one(cheap)], { payments });
	expect(xml).toContain("<TotalComprobante>34.06950<");
	expect([...xml.matchAll(/<TotalMedioPago>(.*?)</g)].map((match) => match[1])).toEqual([
		"20.00000",
		"14.06950",
	]);
	expect(xml).toContain('Broca 1/4" Negro &amp; Rojo &lt;nueva&gt;');

	const mixed = [
		...one(await shop.addProduct({ price: 10_000 })),
		...one(await shop.addProduct({ price: 5000, taxRatePct: 1 })),
	];
	expect(await issue(mixed, { discountPct: 10 })).toMatchObject({
		lines: [
			{ discount: 1000, tax: 1170 },
			{ discount: 500, tax: 45 },
		],
		total: 14_715,
	});
});

test("case 9: a sale at 00:30 UTC belongs to the day before", async () => {
	const shop = await testShop({ now: "2027-01-06T00:30:00Z" });
	const ticket = await shop.sell(one(await shop.addProduct()));
	expect(ticket.key.slice(3, 9)).toBe("050127");
	expect(await xmlOf(shop, ticket)).toContain("<FechaEmision>2027-01-05T18:30:");
	expect((await shop.owner.get("/documents?from=2027-01-05&to=2027-01-05")).items).toHaveLength(1);
	expect((await shop.owner.get("/documents?from=2027-01-06")).items).toHaveLength(0);
});

test("check 5, case 29: exemptions by share, by points and by CABYS code", async () => {
	const shop = await testShop();
	const paper = {
		docType: "04",
		number: "AL-00000001-27",
		institution: "01",
		date: "2020-01-01",
		validUntil: "2099-01-01",
	};
	const cement = await shop.addProduct({ price: 10_000, cabys: "3744001009900" });
	const reduced = await shop.addProduct({ price: 10_000, taxRatePct: 4 });
	const invoice = async (terms, lines) => {
		const { id } = await shop.addContact({ exemption: { ...paper, ...terms } });
		return shop.reaches(await shop.sell(lines, { type: "invoice", customerId: id, useExemption: true }));
	};
	expect(await invoice({ pct: 100 }, one(cement))).toMatchObject({
		taxTotal: 0,
		exemptTotal: 1300,
		lines: [{ exemptPct: 100 }],
	});
	const both = [...one(cement), ...one(reduced)];
	expect((await invoice({ points: 9 }, both)).lines).toMatchObject([
		{ exempt: 900, tax: 400 },
		{ exempt: 400, tax: 0 },
	]);
	expect((await invoice({ pct: 100, cabys: [cement.cabys] }, both)).lines).toMatchObject([
		{ tax: 0 },
		{ tax: 400 },
	]);
});

test("check 3: a discount or lowered price past the limit needs a PIN, for that one document", async () => {
	const shop = await testShop();
	const product = await shop.addProduct();
	const cashier = await shop.hire("cashier");
	await shop.owner.put("/auth/me/supervisor-pin", { pin: "1357" });
	const overLimit = { status: 403, code: "discount_over_limit" };
	await shop.sell(one(product, 1, { discountPct: 10 }), {}, cashier);
	await expect(
		shop.sell(one(product, 1, { discountPct: 10 }), { discountPct: 10 }, cashier),
	).rejects.toMatchObject(overLimit);
	await expect(shop.sell(one(product, 1, { unitPrice: 850 }), {}, cashier)).rejects.toMatchObject(overLimit);
	const id = randomUUID();
	await cashier.post("/approvals", {
		pin: "1357",
		documentId: id,
		kind: "discount",
		upTo: 15,
		givenAway: 160,
	});
	await expect(shop.sell(one(product), { discountPct: 15 }, cashier)).rejects.toMatchObject(overLimit);
	await expect(shop.sell(one(product), { id, discountPct: 16 }, cashier)).rejects.toMatchObject(overLimit);
	expect((await shop.sell(one(product), { id, discountPct: 15 }, cashier)).approvedBy).toBe(
		shop.owner.user.name,
	);
});

test("cases 16 and 17: sales at once all stand, packs draw on the same stock, and a service keeps none", async () => {
	const shop = await testShop();
	const product = await shop.addProduct({ packs: [{ name: "Caja de 5", qty: 5, price: 4500 }] });
	await Promise.all([shop.sell(one(product, 3)), shop.sell(one(product, 4))]);
	expect(
		await shop.owner.patch(`/products/${product.id}`, { ...product, name: "Nuevo nombre" }),
	).toMatchObject({ stock: 3, quantitySold: 7 });
	const freight = await shop.addProduct({ isService: true, stock: 0, cabys: "6511900009900" });
	const sale = await shop.sell([...one(product, 1, { packId: product.packs[0].id }), ...one(freight)]);
	expect(sale).toMatchObject({
		subtotal: 5500,
		warnings: [{ code: "negative_stock", productId: product.id }],
	});
	expect((await stockOf(shop, product)).stock).toBe(-2);
	expect(await stockOf(shop, freight)).toMatchObject({ stock: 0, quantitySold: 1 });
	await shop.reaches(sale);
});

test("check 12: dollars take the day's rate, then the last one with a note, or a typed one", async () => {
	const shop = await testShop();
	const lines = one(await shop.addProduct({ price: 5000 }));
	await shop.sandbox.put("/rates", { mode: "down" });
	await expect(shop.sell(lines, { currency: "USD" })).rejects.toMatchObject({ code: "rate_required" });
	expect((await shop.sell(lines, { currency: "USD", usdToCrc: 400 })).exchangeRate).toBe(400);
	await shop.sandbox.put("/rates", { mode: "up", usdToCrc: 500 });
	expect(await shop.sell(lines, { currency: "USD", usdToCrc: 400 })).toMatchObject({
		exchangeRate: 500,
		total: 11.3,
		warnings: [],
	});
	await shop.sandbox.put("/rates", { mode: "down" });
	shop.clock.advance(86_400_000);
	const later = await shop.sell(lines, { currency: "USD" });
	expect(later).toMatchObject({ exchangeRate: 500, warnings: [{ code: "stale_rate" }] });
	await shop.reaches(later);
});

test("check 9: a quote is mailed as a PDF and sells at its prices while it is valid", async () => {
	const shop = await testShop();
	const product = await shop.addProduct();
	const cashier = await shop.hire("cashier");
	const quote = await shop.sell(one(product, 2, { discountPct: 25 }), { type: "quote" });
	const request = { to: "cliente@example.com", requestId: randomUUID() };
	for (const _ of [1, 2]) await shop.owner.post(`/documents/${quote.id}/email`, request);
	expect(await shop.mailTo(request.to)).toMatchObject([
		{ attachments: [{ contentType: "application/pdf" }] },
	]);

	await shop.owner.patch(`/products/${product.id}`, { price: 2000 });
	const convert = (qty) => shop.sell(one(product, qty), { refDocId: quote.id }, cashier);
	await expect(convert(20)).rejects.toMatchObject({ code: "discount_over_limit" });
	expect((await convert(2)).total).toBe(quote.total);
	expect((await shop.owner.get(`/documents/${quote.id}`)).resolution).toBe("converted");
	shop.clock.advance(17 * 86_400_000);
	await expect(convert(2)).rejects.toMatchObject({ code: "quote_expired" });
});

test("case 10: an invoice is mailed by itself, once, with its PDF, its XML and Hacienda's reply", async () => {
	const shop = await testShop();
	const name = 'Broca 1/4" Negro & Rojo <nueva>';
	const customer = await shop.addContact({ email: "compras@example.com", name: "Ñandú Obras" });
	const terms = { type: "invoice", customerId: customer.id, paymentMethod: "credit", creditDays: 30 };
	const invoice = await shop.reaches(await shop.sell(one(await shop.addProduct({ name })), terms));
	await shop.mailTo(customer.email);
	shop.clock.advance(120_000);
	const [mail, ...others] = await shop.mailTo(customer.email);
	expect(others).toEqual([]);
	expect(mail.text).toContain(name);
	expect(mail.html).not.toContain("<nueva>");
	expect(mail.attachments.map(({ filename }) => filename.slice(50))).toEqual([
		".pdf",
		".xml",
		"_respuesta.xml",
	]);
	expect(Buffer.from(mail.attachments[1].base64, "base64").toString()).toBe(await xmlOf(shop, invoice));

	await shop.sell(one(await shop.addProduct()));
	for (const q of ["nandu", "3-101-888888", invoice.consecutive, invoice.key]) {
		expect((await shop.owner.get(`/documents?q=${q}`)).items).toMatchObject([{ id: invoice.id }]);
	}
	expect((await shop.owner.get("/documents?q=1&type=ticket")).items).toHaveLength(1);
	await shop.owner.put("/company", { ...exampleCompany, legalName: "Otro Nombre S.A." });
	expect((await shop.owner.get(`/documents/${invoice.id}`)).issuer.legalName).toBe(exampleCompany.legalName);
});
