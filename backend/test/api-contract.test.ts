import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { listen, until } from "./support/client";
import { CABYS } from "./support/shop";
import { supplierXml } from "./support/supplier-xml";
import { testShop } from "./support/test-shop";

const expectFields = (record, names: string) =>
	expect(Object.keys(record)).toEqual(expect.arrayContaining(names.split(" ")));

test("the calls that outside programs rely on keep their names and shapes, with the least input", async () => {
	const shop = await testShop();
	const { owner, anonymous } = shop;
	const firstOf = async (path: string, client = owner) => {
		const page = await client.get(path);
		expect(Object.keys(page)).toEqual(["items", "nextCursor"]);
		return page.items[0];
	};

	const product = await owner.post("/products", {
		name: "Tornillo",
		internalCode: "TOR-08",
		cabys: CABYS,
		price: 10_000,
		stock: 10,
	});
	const productId = product.id;
	expectFields(
		product,
		"id name internalCode barcode cabys unit price taxRatePct cost stock minStock isService archived",
	);
	expect(await firstOf("/products?q=TOR-08&mode=&cursor=")).toEqual(product);
	const list = Buffer.from(
		`codigo,nombre,codigo de barras,precio,existencias,cabys\nCLA-2,Clavo,,50,4,${CABYS}`,
	);
	expect(await owner.post("/products/import?pricesIncludeTax=&dryRun=", list)).toMatchObject({
		created: 1,
		updated: 0,
		problems: [],
	});
	expect(await firstOf("/products?q=clavo")).toMatchObject({
		unit: "Unid",
		taxRatePct: 13,
		price: 50,
		stock: 4,
	});

	const exemption = { docType: "04", number: "AL-00012345-26", institution: "01", pct: 100 };
	const days = { date: "2026-01-02T03:00:00Z", validUntil: "2999-01-01T00:00:00" };
	const customer = await shop.addContact({
		exemption: { ...exemption, ...days },
		email: "c@example.com",
		marketingOptIn: true,
	});
	expect(customer.exemption).toEqual({ ...exemption, date: "2026-01-01", validUntil: "2999-01-01" });
	expectFields(
		await firstOf("/contacts"),
		"id kind idType idNumber name email phone marketingOptIn exemption",
	);

	const stream = await listen(`${shop.url}/events`, owner.token);
	const terms = {
		id: randomUUID().toUpperCase(),
		type: "invoice",
		customerId: customer.id,
		useExemption: true,
	};
	const sale = await shop.sell([{ productId, qty: 3 }], terms);
	expect(sale).toMatchObject({
		subtotal: 30_000,
		discountTotal: 0,
		taxTotal: 0,
		exemptTotal: 3900,
		total: 30_000,
		warnings: [],
	});
	expectFields(
		sale,
		"consecutive key userId currency exchangeRate paymentMethod refDocId status authorityMessage createdAt validUntil",
	);
	expectFields(
		sale.lines[0],
		"productId description cabys qty unitPrice discountPct taxRatePct exemptPct lineTotal",
	);
	const quantities = { productId, quantityRemaining: 7, quantitySold: 3 };
	expect((await until(() => stream.events.find(({ name }) => name === "stock"))).data).toEqual([quantities]);
	stream.close();
	expect(await owner.patch(`/products/${productId}`, { ...product, name: "Perno" })).toMatchObject({
		stock: 7,
	});
	expect(await owner.get(`/stock/${productId}`)).toMatchObject({
		...quantities,
		name: "Perno",
		internalCode: "TOR-08",
		minStock: 0,
	});
	expect(await firstOf(`/stock/${productId}/movements`)).toMatchObject({ kind: "sale", qty: -3, balance: 7 });
	await shop.reaches(terms);
	expect(await owner.post(`/documents/${sale.id}/resend`, {})).toMatchObject({ status: "accepted" });
	const refund = await shop.sell([{ productId, qty: 1 }], { type: "creditNote", refDocId: sale.id });
	expect(await firstOf("/documents")).toMatchObject({ id: refund.id, total: 10_000 });

	expectFields(
		await firstOf("/storefront/products?q=perno", anonymous),
		"id name internalCode unit priceWithTax availability quantity",
	);
	await anonymous.post("/stock-inquiries", { productId, contact: "ana@example.com" });
	expect(await firstOf("/stock-inquiries")).toMatchObject({ productId, contact: "ana@example.com" });

	const xml = supplierXml({ issuedAt: shop.clock.now() });
	const invoice = await owner.post("/supplier-invoices", xml);
	expectFields(invoice, "id supplierId xmlFileId key issuedAt receivedAt total taxTotal status responseAt");
	const again = await owner.send("POST", "/supplier-invoices", xml);
	expect(again).toMatchObject({ status: 409, body: { code: "duplicate_key", message: expect.any(String) } });
	const answered = await owner.post(`/supplier-invoices/${invoice.id}/respond`, { answer: "rejected" });
	expect(answered).toMatchObject({ status: "rejected", response: { reason: "Rechazado por el receptor" } });
	const purchase = {
		id: randomUUID(),
		supplierId: invoice.supplierId,
		lines: [{ productId, qty: 2, unitCost: 5 }],
	};
	expect(await owner.post("/purchases", purchase)).toMatchObject({ ...purchase, total: 10 });

	expectFields(
		await owner.post("/campaigns/send", { subject: "Oferta", body: "Hola {name}" }),
		"id subject body sentAt recipients failures",
	);
	const rate = await owner.get("/rates/usd-crc");
	expect(Object.keys(rate)).toEqual(["date", "usdToCrc"]);
	await shop.sandbox.put("/rates", { mode: "down" });
	expect(await owner.get("/rates/usd-crc")).toEqual({ ...rate, stale: true });
});
