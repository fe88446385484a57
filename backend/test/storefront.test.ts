import { fillPath } from "@pos/core/api/route";
import { expect, test } from "vitest";
import { moveStock } from "../src/stock/ledger";
import { listen, until } from "./support/client";
import { testShop } from "./support/test-shop";

const sellOff = (shop, { id }, qty) =>
	shop.context.database.write((tx) =>
		moveStock(tx, { userId: shop.owner.user.id }, [{ productId: id, kind: "sale", qty: -qty }]),
	);

test("the public sees prices with tax and an exact count only at 10 or fewer, until the page is turned off", async () => {
	const shop = await testShop({ stage: "company" });
	await shop.addProduct({ name: "Codo PVC", stock: 11, minStock: 50, price: 200, category: "Fontanería" });
	await shop.addProduct({ name: "Tee PVC", stock: 10, category: "Fontanería" });
	await shop.addProduct({ name: "Unión PVC", stock: -3 });
	await shop.addProduct({ name: "Corte de PVC", isService: true, openPrice: true });
	await shop.addProduct({ name: "Pegamento PVC", hidden: true, category: "Reservados" });
	await shop.addProduct({ name: "Llave PVC", archived: true });

	const listed = async (query) => (await shop.anonymous.get(`/storefront/products?${query}`)).items;
	expect(
		(await listed("")).map((item) => [item.name, item.priceWithTax, item.availability, item.quantity]),
	).toEqual([
		["Codo PVC", 226, "in", undefined],
		["Corte de PVC", 0, "in", undefined],
		["Tee PVC", 1130, "low", 10],
		["Unión PVC", 1130, "out", 0],
	]);
	expect(await listed("q=union")).toMatchObject([{ name: "Unión PVC" }]);
	expect(await listed("category=Fontaner%C3%ADa")).toHaveLength(2);
	expect((await shop.anonymous.get("/storefront/shop")).categories).toEqual(["Fontanería"]);

	for (const q of ["Cemento  Gris", "cemento gris", "codo"])
		await shop.anonymous.post("/storefront/missed-searches", { q });
	expect((await shop.owner.get("/stock-inquiries/demand")).searches).toMatchObject([
		{ term: "cemento gris", count: 2 },
	]);

	const question = { contact: "8888-0000", message: "¿Abren hoy?" };
	const { token } = await shop.anonymous.post("/stock-inquiries", question);
	const stream = await listen(`${shop.url}/storefront/events`);
	await shop.owner.put("/storefront/settings", { enabled: false, holdHours: 24 });
	await until(() => stream.ended);
	await expect(listed("")).rejects.toMatchObject({ code: "storefront_off" });
	await expect(shop.anonymous.post("/stock-inquiries", question)).rejects.toMatchObject({
		code: "storefront_off",
	});
	expect(await shop.anonymous.post(`/storefront/requests/${token}/cancel`)).toMatchObject({
		status: "cancelled",
	});
});

test("no route that needs no token gives away anything private, in its replies or its events", async () => {
	const shop = await testShop({ stage: "company" });
	const secrets = { cost: 731.0413, minStock: 6173.25, location: "Pasillo-secreto" };
	const plenty = await shop.addProduct({ name: "Codo", stock: 91_357.5, ...secrets });
	const few = await shop.addProduct({ name: "Tee", stock: 8, ...secrets });
	const hidden = await shop.addProduct({ name: "Producto-oculto", stock: 3, hidden: true });
	const stream = await listen(`${shop.url}/storefront/events`);
	const asker = {
		productId: few.id,
		kind: "hold",
		qty: 2,
		contact: "vecina@example.com",
		name: "Doña-Vecina",
	};
	const theirs = await shop.anonymous.post("/stock-inquiries", { ...asker, message: "Recado-privado" });
	const mine = await shop.anonymous.post("/stock-inquiries", { productId: plenty.id, contact: "8888-0000" });

	await sellOff(shop, plenty, 4219.25);
	await sellOff(shop, hidden, 1);
	await shop.owner.post(`/stock-inquiries/${theirs.id}/hold`, { version: 1 });
	await shop.owner.post(`/stock-inquiries/${mine.id}/answer`, { version: 1, answer: { kind: "inStock" } });
	await until(() => stream.events.length > 0);
	await shop.owner.patch(`/products/${few.id}`, { hidden: true });
	await until(() => stream.events.length > 1);
	expect(stream.events.map(({ data }) => data)).toMatchObject([
		{ items: [{ id: few.id, quantity: 6 }], removedIds: [] },
		{ items: [], removedIds: [few.id] },
	]);
	await shop.owner.patch(`/products/${few.id}`, { hidden: false });

	const replies = [stream.events];
	const open = shop.server.routes.filter(
		(route) => route.access === "public" && route.reply !== "text/event-stream",
	);
	expect(open.map(({ path }) => path)).toEqual(
		expect.arrayContaining(["/stock-inquiries", "/storefront/products"]),
	);
	const repeatOfTheirs = { ...asker, message: "Recado-privado", q: "oculto", email: "nadie@example.com" };
	for (const { method, path } of open) {
		for (const id of [plenty.id, hidden.id, theirs.id]) {
			const params = new Proxy(
				{ token: id === plenty.id ? mine.token : id },
				{ get: (known, name) => known[name] ?? id },
			);
			const { status, body } = await shop.anonymous.send(
				method,
				fillPath(path, params),
				method === "GET" ? undefined : repeatOfTheirs,
			);
			expect(status, `${method} ${path}`).toBeLessThan(500);
			replies.push(Buffer.isBuffer(body) ? body.toString() : body);
		}
	}
	const everything = JSON.stringify(replies);
	expect(everything).toContain("Codo");
	const values = [
		...Object.values(secrets),
		87_138.25,
		4219.25,
		hidden.name,
		theirs.token,
		shop.owner.user.email,
		shop.owner.token,
	];
	for (const secret of [...values, asker.contact, asker.name, "Recado-privado", "88880000"])
		expect(everything).not.toContain(String(secret));
	expect(everything).not.toMatch(
		/"(cost|minStock|quantitySold|quantityRemaining|stock|held|location|supplierId|contact|handledBy)":/,
	);

	for (const { method, path } of shop.server.routes.filter(
		(route) => route.access !== "public" && /inquiries|storefront/.test(route.path),
	))
		expect((await shop.anonymous.send(method, fillPath(path, { id: theirs.id }))).status, path).toBe(401);
});
