import { CABYS } from "../backend/test/support/shop";
import { watchPrints } from "./support/prints";
import { button, expect, expectAccessible, field, shown, test } from "./support/test";
import { addProduct, charge, confirm, orderLines, orderTotal, saleDone, scan, sell } from "./support/till";

const documentsOf = async (shop) => (await shop.owner.get("/documents")).items;

test("a sale cut short by closing the app is neither lost nor doubled", async ({ shop, open }) => {
	const product = await shop.addProduct({ name: "Serrucho" });
	const page = await open("sale");
	const readCart = () => page.evaluate(() => localStorage.getItem("pos\\cart"));
	const reopenWith = async (cart) => {
		await page.goto(`${shop.url}/health`);
		await page.evaluate((stored) => localStorage.setItem("pos\\cart", stored), cart);
		await page.goto(`${shop.url}/app/sale`);
	};

	// Before the request arrives, and then before its reply does.
	for (const [turn, arrives] of [false, true].entries()) {
		await addProduct(page, "Serrucho");
		await charge(page);
		const cut = new Promise((resolve) =>
			page.route(
				"**/documents",
				async (route) => {
					const cart = await readCart();
					if (arrives) await route.fetch();
					resolve(cart);
				},
				{ times: 1 },
			),
		);
		await page.keyboard.press("Enter");
		await reopenWith(await cut);
		await expect(saleDone(page)).toContainText(`n.º ${turn + 1}`);
	}

	// A power cut can take the cart back to before it was charged.
	await addProduct(page, "Serrucho");
	const uncharged = await readCart();
	await charge(page);
	await confirm(page);
	await reopenWith(uncharged);
	await expect(saleDone(page)).toContainText("n.º 3");
	expect(await documentsOf(shop)).toHaveLength(3);
	expect((await shop.owner.get(`/stock/${product.id}`)).quantityRemaining).toBe(7);
});

test("each outage has its notice on the screen and on the slip, and a full device keeps the cart @phone", async ({
	shop,
	open,
	page,
	context,
}) => {
	await shop.addProduct({ name: "Serrucho" });
	const printed = await watchPrints(page);
	const slip = async () => (await printed(button(page, "Imprimir"))).text;
	await open("sale");

	await shop.sandbox.put("/authority", { mode: "offline" });
	await expect(await sell(page, "Serrucho")).toContainText("Emitido en contingencia");
	expect(await slip()).toMatch(/CONTINGENCIA.*Emitido en contingencia/s);

	await context.setOffline(true);
	await addProduct(page, "Serrucho");
	await charge(page);
	await page.evaluate(() => {
		const { postMessage } = Worker.prototype;
		const { setItem } = Storage.prototype;
		const refuse = () => {
			throw new DOMException("The disk is full", "QuotaExceededError");
		};
		Worker.prototype.postMessage = refuse;
		Storage.prototype.setItem = refuse;
		window.freeSpace = () => {
			Worker.prototype.postMessage = postMessage;
			Storage.prototype.setItem = setItem;
		};
	});
	await button(page, "Confirmar el pago").click();
	await expect(shown(page, "Este equipo no pudo guardar los datos")).toBeVisible();
	await page.evaluate("freeSpace()");

	await expect(await confirm(page)).toContainText("Venta sin conexión, con número provisional");
	expect(await slip()).toMatch(/CONTINGENCIA.*Venta sin conexión.*P-[0-9A-F]{8}/s);
	await expectAccessible(page);
	await context.setOffline(false);
	await expect(saleDone(page)).toContainText("Tiquete electrónico n.º 2");
	expect(await documentsOf(shop)).toHaveLength(2);
});

test("an expired quote sells at today's prices, and a product made for an unknown code joins the sale", async ({
	shop,
	open,
}) => {
	const product = await shop.addProduct({ name: "Serrucho" });
	await shop.sell([{ productId: product.id, qty: 2, discountPct: 5 }], { type: "quote" });
	await shop.owner.patch(`/products/${product.id}`, { price: 2000 });
	shop.clock.advance(17 * 24 * 3600_000);
	const page = await open("documents");
	await button(page, /^(Convertir en venta|Vender a)/).click();
	await expect(shown(page, "La proforma n.º 1 venció")).toBeVisible();
	await expect(orderTotal(page)).toContainText("₡4 520,00");

	await scan(page, "7441000000031");
	await button(page, "Crear un producto").click();
	await field(page, "Nombre").fill("Escuadra");
	await field(page, "Código interno").fill("ESC-1");
	await field(page, "Código CABYS").fill(CABYS);
	await field(page, "Precio con IVA").fill("1000");
	await button(page, "Guardar").click();
	await expect(orderLines(page).filter({ hasText: "Escuadra" })).toBeVisible();
	await charge(page);
	await expect(await confirm(page)).toContainText("₡5 520,00");
});
