import { randomUUID } from "node:crypto";
import { shopDay } from "@pos/core/time";
import fc from "fast-check";
import { supplierXml } from "../support/supplier-xml";

/** Which kind of record an id names, by its field or else by its route. */
// biome-ignore format: a table reads best in rows
const kinds = {
	productId: "products", productIds: "products", packId: "packs", customerId: "customers", supplierId: "suppliers",
	supplier: "suppliers", refDocId: "documents", documentId: "documents", holdId: "stock-inquiries",
	purchaseId: "purchases", soldBy: "staff", contacts: "customers", storefront: "products",
};

/** Gives the shop fresh records of every kind, so that generated requests have something to name. */
export async function furnish(shop, round: number) {
	const { owner } = shop;
	const packs = [{ name: "Caja", qty: 9_999_999, price: 0.00001 }];
	const products = [
		await shop.addProduct({ stock: 100, minStock: 200, packs }),
		await shop.addProduct({ stock: 9_999_999, price: 9_999_999_999, cost: 9_999_999_999, openPrice: true }),
		await shop.addProduct({ price: 0, stock: -9_999_999, cost: 9_999_999_999, minStock: 9_999_999 }),
		await shop.addProduct({ isService: true }),
	];
	const lines = [{ productId: products[0].id, qty: 2 }];
	const exemption = { docType: "04", number: "AL-001-26", institution: "01", date: "2026-01-01", pct: 50 };
	const person = { idType: "physical", email: "cliente@example.com", marketingOptIn: true };
	const customer = await shop.addContact({ ...person, idNumber: `${200_000_000 + round}`, exemption });
	const supplier = await shop.addContact({ ...person, idNumber: `${300_000_000 + round}`, kind: "supplier" });
	const sale = { type: "ticket", paymentMethod: "cash", lines, offline: true };

	await shop.sandbox.put("/authority", { mode: "reject" });
	const rejected = await shop.reaches(await shop.sell(lines), "rejected");
	await shop.sandbox.put("/authority", { mode: "accept" });
	const accepted = await shop.reaches(await shop.sell(lines, { type: "invoice", customerId: customer.id }));
	const kept = { ...sale, id: randomUUID(), lines: [{ productId: randomUUID(), qty: 1 }] };
	await owner.post("/kept-sales", kept);
	const inquiries = await Promise.all(
		["ask", "hold", "notify"].map((kind) =>
			shop.anonymous.post("/stock-inquiries", { ...lines[0], kind, contact: `8888${1000 + round}` }),
		),
	);
	const purchase = { id: randomUUID(), supplierId: supplier.id, lines: [{ ...lines[0], unitCost: 5 }] };
	const today = shopDay(shop.clock.now());
	const invoice = supplierXml({ number: round, issuedAt: shop.clock.now() });

	const records = {
		products,
		packs: products[0].packs,
		customers: [customer],
		suppliers: [supplier],
		documents: [accepted, rejected, await shop.sell(lines, { type: "quote" })],
		"kept-sales": [kept],
		"stock-inquiries": inquiries,
		purchases: [await owner.post("/purchases", purchase)],
		"supplier-invoices": [await owner.post("/supplier-invoices", invoice)],
		expenses: [await owner.post("/expenses", { date: today, category: "Luz", amount: 1 })],
		campaigns: [await owner.post("/campaigns/send", { subject: `Oferta ${round}`, body: "Hola {name}" })],
		"print-templates": (await owner.get("/print-templates")).items,
		staff: [await owner.post("/staff/invites", { email: `caja${round}@example.com`, role: "cashier" })],
	};
	const texts = { token: inquiries.map((inquiry) => inquiry.token), documentId: [accepted.id] };
	const now = [today, today.slice(0, 7), new Date(shop.clock.now()).toISOString()];

	/** What `valuesOf` needs for one part of one route. An `id` in a body names a new record. */
	return (route, part: string) => ({
		textsFor: (field: string) => texts[field] ?? now,
		idFor(field: string) {
			const section = route.path.split("/")[1];
			const kind = field === "id" && part === "params" ? (kinds[section] ?? section) : kinds[field];
			const anyKnown = Object.values(records).flatMap((list) => list.map(({ id }) => id));
			const usual = records[kind] ? fc.constantFrom(...records[kind].map(({ id }) => id)) : fc.uuid();
			return fc.oneof(
				{ weight: 15, arbitrary: usual },
				{ weight: 1, arbitrary: fc.constantFrom(...anyKnown) },
			);
		},
	});
}
