import { randomUUID } from "node:crypto";
import { until } from "./client";
import { supplierXml } from "./supplier-xml";

/** Gives a shop some of everything that a backup, a move or an upgrade must carry. Its last ticket is in contingency. */
export async function fillShop(shop) {
	const { owner, sandbox } = shop;
	const screw = await shop.addProduct({ name: "Tornillo ⅜″ ñ", internalCode: "TOR-08", stock: 100 });
	const cutting = await shop.addProduct({ name: "Corte de madera", isService: true, stock: 0 });
	const lines = [
		{ productId: screw.id, qty: 3 },
		{ productId: cutting.id, qty: 1.5 },
	];
	const customer = await shop.addContact({ email: "cliente@example.com" });
	const supplier = await shop.addContact({ kind: "supplier", idNumber: "3101555555", name: "Proveedor" });
	await owner.put("/auth/me/supervisor-pin", { pin: "2468" });
	await owner.post("/purchases", {
		id: randomUUID(),
		supplierId: supplier.id,
		lines: [{ productId: screw.id, qty: 20, unitCost: 600 }],
	});
	const supplierInvoice = await owner.post("/supplier-invoices", supplierXml({ issuedAt: shop.clock.now() }));
	await owner.post(`/supplier-invoices/${supplierInvoice.id}/respond`, { answer: "accepted" });
	const hold = { productId: screw.id, kind: "hold", qty: 5, contact: "8888-0000" };
	const inquiry = await shop.anonymous.post("/stock-inquiries", hold);
	await owner.post(`/stock-inquiries/${inquiry.id}/hold`, { version: 1 });

	const ticket = await shop.reaches(await shop.sell(lines));
	await shop.sell(lines, { type: "invoice", customerId: customer.id, currency: "USD" });
	await shop.sell([{ productId: screw.id, qty: 1 }], { type: "creditNote", refDocId: ticket.id });
	await shop.sell(lines, { type: "quote", validUntil: "2099-01-01" });
	await shop.context.jobs.settle();
	await until(async () => (await owner.get("/documents?status=accepted")).items.length === 3);

	await sandbox.put("/authority", { mode: "reject" });
	const reissued = await shop.reaches(await shop.sell(lines), "rejected");
	const reissue = await shop.reaches(
		await owner.post(`/documents/${reissued.id}/reissue`, { id: randomUUID() }),
		"rejected",
	);
	await owner.post(`/documents/${reissue.id}/cancel`);

	await sandbox.put("/authority", { mode: "offline" });
	const waiting = await shop.reaches(await shop.sell(lines), "contingency");
	await sandbox.put("/authority", { mode: "accept" });
	return { screw, lines, ticket, waiting };
}
