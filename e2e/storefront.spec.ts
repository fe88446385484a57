import { button, expect, expectAccessible, field, test } from "./support/test";

test.use({ shopOptions: { stage: "company" } });

test("a customer searches, orders, corrects a bad number and cancels; every page is accessible @both", async ({
	shop,
	page,
	viewport,
}) => {
	await shop.addProduct({ name: 'Codo PVC 1/2"', price: 200, stock: 400, category: "Fontanería" });
	await shop.addProduct({ name: "Cable THHN", unit: "M", price: 500, stock: 7, category: "Eléctrico" });
	await page.goto(`${shop.url}/tienda`);
	const cards = page.getByRole("list", { name: "Productos" }).getByRole("listitem");
	await expect(cards).toHaveText([/Cable THHN.*₡565,00.*Quedan 7/, /Codo PVC.*₡226,00.*Disponible/]);
	await expectAccessible(page);

	await button(page, "Eléctrico").click();
	await expect(cards).toHaveCount(1);
	await button(page, "Apartar y recoger").click();
	await field(cards, "Cantidad de Cable THHN").fill("2,5");
	await page.getByRole("searchbox").fill("codo de media");
	await button(page, "Buscar en todas las categorías").click();
	await button(page, "Apartar y recoger").click();

	await page.getByRole("searchbox").fill("zinc ondulado");
	await button(page, "Pregúntenos").click();
	await expect(field(page, "¿Qué necesita?")).toHaveValue("zinc ondulado");
	await expectAccessible(page);
	await page.keyboard.press("Escape");
	await expect
		.poll(async () => (await shop.owner.get("/stock-inquiries/demand")).searches)
		.toMatchObject([{ term: "zinc ondulado", count: 1 }]);

	await page.reload();
	if (viewport!.width < 1200) await page.getByRole("link", { name: /Ver pedido \(2\)/ }).click();
	await expect(page.getByText("Total estimado")).toContainText("638,50");
	await field(page, "Teléfono o correo").fill("8888");
	await button(page, "Pedir que lo aparten").click();
	await expect(field(page, "Teléfono o correo")).toHaveAccessibleDescription(/como 8888-0000/);
	await expect(field(page, "Teléfono o correo")).toBeFocused();
	await expectAccessible(page);

	// The server saves the order but its reply is lost.
	await page.route("**/stock-inquiries", (route) => route.fetch().then(() => route.abort()), { times: 1 });
	await field(page, "Teléfono o correo").fill("+506 8888 0000");
	await button(page, "Pedir que lo aparten").click();
	await expect(page.getByRole("alert")).toContainText("No pudimos comunicarnos");
	await button(page, "Pedir que lo aparten").click();
	await expect(page.getByRole("heading", { name: "Recibimos su pedido" })).toBeVisible();
	expect((await shop.owner.get("/stock-inquiries")).items).toMatchObject([
		{ contact: "88880000", lines: [{ qty: 2.5 }, { qty: 1 }] },
	]);
	await expectAccessible(page);

	await button(page, "English").click();
	await button(page, "Cancel request").click();
	await button(page, "Yes, cancel").click();
	await expect(page.getByRole("heading", { name: "Request cancelled" })).toBeVisible();
	await page.getByRole("link", { name: "My requests" }).click();
	await expect(page.getByRole("link", { name: /Request cancelled.*Cable THHN/ })).toBeVisible();
	await expectAccessible(page);
});

test("a product's link previews with no script, keeps its name as text, and goes when it is hidden", async ({
	shop,
	page,
}) => {
	const name = 'Broca 1/4" $& </script><b>nueva';
	const product = await shop.addProduct({ name, price: 1000, stock: 3 });
	const url = `${shop.url}/tienda/p/${product.id}`;
	const [script] = await Promise.all([page.waitForResponse(/\.js$/), page.goto(url)]);
	expect(await script.headerValue("content-encoding")).toBe("br");
	expect((await script.request().sizes()).responseBodySize).toBeLessThan(100_000);
	await expect(page.locator('meta[property="og:title"]')).toHaveAttribute("content", name);
	await expect(page.locator('meta[property="og:description"]')).toHaveAttribute(
		"content",
		"₡1\u00a0130,00 con IVA · Quedan 3 · El Tornillo",
	);
	await expect(page.getByRole("heading", { level: 1 })).toHaveText(name);
	await expectAccessible(page);

	await shop.owner.patch(`/products/${product.id}`, { hidden: true });
	await expect(page.getByText("ya no está en el catálogo")).toBeVisible();
	const hidden = await page.goto(url);
	expect(hidden!.status()).toBe(404);
	expect(await hidden!.text()).not.toContain("Broca");
});
