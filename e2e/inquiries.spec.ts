import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { button, expect, expectAccessible, field, shown, tab, test } from "./support/test";
import { charge, confirm, orderLines, orderTotal } from "./support/till";

const ANA = "ana@example.com";
const phone = { viewport: { width: 390, height: 844 } };

const heading = (page: Page, name: string | RegExp) => page.getByRole("heading", { name });

async function sendRequest(customer: Page, contact: string, action: string) {
	await field(customer, "Teléfono o correo").fill(contact);
	await button(customer, action).click();
	await customer.waitForURL("**/tienda/s/*");
}

async function askForHold(customer: Page, shop, product, qty: string) {
	await customer.goto(`${shop.url}/tienda/p/${product.id}`);
	await button(customer, "Apartar y recoger").click();
	await field(customer, `Cantidad de ${product.name}`).fill(qty);
	await customer.getByRole("link", { name: /Ver pedido/ }).click();
	await sendRequest(customer, ANA, "Pedir que lo aparten");
}

test("ask → answer, and a second answer is never sent unawares @phone", async ({ shop, open, newDevice }) => {
	const product = await shop.addProduct({ name: "Tee PVC", stock: 7 });
	await shop.addContact({ name: "Ana Mora", email: ANA });
	const [cashier, customer] = [await open("inquiries", { as: "cashier" }), await newDevice(phone)];
	await expect(shown(cashier, "Todo atendido")).toBeVisible();

	await customer.goto(`${shop.url}/tienda`);
	await button(customer, "Preguntar").click();
	await field(customer, "Mensaje (opcional)").fill("¿Es para agua caliente?");
	await sendRequest(customer, ANA, "Enviar consulta");
	await expect(tab(cashier, "Consultas")).toContainText("1");
	await button(cashier, /Tee PVC.*Hay 7.*agua caliente.*Ana Mora/).click();
	await expect(shown(cashier, "Cliente registrado")).toBeVisible();
	await expectAccessible(cashier);

	await button(cashier, "Otra respuesta").click();
	await field(cashier, "Respuesta").fill("Solo para agua fría.");
	const [inquiry] = (await shop.owner.get("/stock-inquiries")).items;
	await shop.owner.post(`/stock-inquiries/${inquiry.id}/answer`, { version: 1, answer: { kind: "inStock" } });
	await expect(heading(customer, "Sí lo tenemos")).toBeVisible();
	await button(cashier, "Enviar respuesta").click();
	await expect(shown(cashier, `${shop.owner.user.email} acaba de atender`)).toBeVisible();
	expect(await shop.mailTo(ANA)).toHaveLength(1);

	await button(cashier, "Enviar respuesta").click();
	await expect(customer.getByText("Solo para agua fría.")).toBeVisible();
	expect((await shop.mailTo(ANA))[0].text).toContain(`1 unid. · ${product.name}`);
});

test("out of stock → stock arrives → one mail, and a WhatsApp message ready for a phone number", async ({
	shop,
	open,
	newDevice,
}) => {
	const product = await shop.addProduct({ name: "Llave de paso", stock: 0 });
	const supplier = await shop.addContact({ kind: "supplier" });
	const [cashier, customer] = [await open("inquiries", { as: "cashier" }), await newDevice(phone)];
	await customer.goto(`${shop.url}/tienda`);
	await button(customer, "Avísenme cuando llegue").click();
	await field(customer, "Cantidad que necesita").fill("4");
	await sendRequest(customer, ANA, "Avísenme");
	await customer.goBack();

	await button(cashier, "Anotar").click();
	await cashier.getByRole("radio", { name: "Aviso" }).click();
	await button(cashier, "Agregar producto").click();
	await button(cashier, /Llave de paso.*Agotado/).click();
	await button(cashier, "Guardar").click();
	await expect(shown(cashier, "Para avisar hace falta")).toBeVisible();
	await field(cashier, "Teléfono o correo").fill("8888-0000");
	await button(cashier, "Guardar").click();
	await button(cashier, "Demanda").click();
	await button(cashier, /Llave de paso.*2 solicitudes · 5 unid\. · 2 en espera/).click();
	await shown(cashier, "2 clientes esperan 5 unid.").click();
	await expect(button(cashier, /^En espera.*Llave de paso/)).toHaveCount(2);
	await cashier.getByRole("radio", { name: "Por atender" }).click();

	await shop.owner.post("/purchases", {
		id: randomUUID(),
		supplierId: supplier.id,
		lines: [{ productId: product.id, qty: 6, unitCost: 900 }],
	});
	await expect(customer.getByText("Quedan 6")).toBeVisible();
	await button(cashier, /Llegó: avísele/).click();
	await cashier.evaluate(() => {
		window.open = (url) => Object.assign(window, { opened: String(url) });
	});
	await button(cashier, "Enviar por WhatsApp").click();
	await expect(shown(cashier, "Todo atendido")).toBeVisible();
	expect(decodeURIComponent(await cashier.evaluate("opened"))).toMatch(
		/^https:\/\/wa\.me\/50688880000\?text=Hola.*Ya llegó.*Llave de paso.*\/tienda\/s\//s,
	);
	expect(await shop.mailTo(ANA)).toMatchObject([{ subject: "Ya llegó lo que esperaba · Llave de paso" }]);
});

test("hold → confirm → sell", async ({ shop, open, newDevice }) => {
	const product = await shop.addProduct({ name: "Cemento gris", stock: 5 });
	const known = await shop.addContact({ name: "Ana Mora", email: ANA });
	const [cashier, customer] = [await open("inquiries", { as: "cashier" }), await newDevice(phone)];
	await askForHold(customer, shop, product, "5");
	await button(cashier, "Confirmar apartado").click();
	const code = await customer.getByText("Código para recoger").locator("strong").innerText();

	await cashier.getByRole("searchbox").fill(code.toLowerCase());
	await button(cashier, /^Apartado hasta .*Cemento gris/).click();
	await expectAccessible(cashier);
	await button(cashier, "Vender").click();
	await expect(orderLines(cashier)).toHaveText([/Cemento gris/]);
	await expect(orderTotal(cashier)).toContainText("₡5 650,00");
	await charge(cashier);
	await confirm(cashier);

	await expect(heading(customer, "Compra entregada")).toBeVisible();
	expect(await shop.owner.get(`/products/${product.id}`)).toMatchObject({ stock: 0, held: 0 });
	expect((await shop.owner.get("/documents")).items).toMatchObject([{ customerId: known.id }]);
});

test("hold → a smaller hold for two hours → lapse", async ({ shop, open, newDevice }) => {
	const product = await shop.addProduct({ name: "Cemento gris", stock: 3 });
	const [cashier, customer] = [await open("inquiries", { as: "cashier" }), await newDevice(phone)];
	await askForHold(customer, shop, product, "5");
	await button(cashier, "Confirmar apartado").click();
	await expect(shown(cashier, "No alcanza para apartar Cemento gris: hay 3")).toBeVisible();

	await button(cashier, "Ajustar").click();
	await expect(field(cashier, "Horas que se guarda, desde ahora")).toHaveValue("48");
	await field(cashier, "Horas que se guarda, desde ahora").fill("2");
	await field(cashier, "Cantidad de Cemento gris").fill("3");
	await button(cashier.getByRole("dialog"), "Confirmar apartado").click();
	await expect(heading(customer, "Su pedido está apartado")).toBeVisible();
	await expect(customer.getByRole("link", { name: /Cemento gris/ })).toContainText("3 unid.");
	await expectAccessible(customer);

	shop.clock.advance(2 * 3_600_000);
	await expect(heading(customer, "El apartado venció")).toBeVisible();
	await expect(shown(cashier, "El apartado venció")).toBeVisible();
	await customer.getByRole("link", { name: /Cemento gris/ }).click();
	await expect(customer.getByText("Quedan 3")).toBeVisible();
});

test("the owner prints the poster, sets how long holds last and turns the page off", async ({
	shop,
	open,
	newDevice,
}) => {
	const owner = await open("settings/storefront");
	await expect(owner.getByRole("img", { name: "Código QR" })).toBeVisible();
	await expectAccessible(owner);
	await button(owner, "Imprimir afiche").click();
	await expect(owner.frameLocator("iframe").locator("main")).toContainText(
		/El Tornillo.*localhost:\d+\/tienda/s,
	);
	await field(owner, "Horas que dura un apartado").fill("24");
	await owner.getByRole("checkbox", { name: "Mostrar la página pública" }).click();
	await button(owner, "Guardar").click();
	await expect(owner.getByRole("img", { name: "Código QR" })).toBeHidden();
	expect(await shop.owner.get("/storefront/settings")).toEqual({ enabled: false, holdHours: 24 });

	const customer = await newDevice(phone);
	await customer.goto(`${shop.url}/tienda`);
	await expect(heading(customer, "no está disponible")).toBeVisible();
	await expect(customer.getByRole("link", { name: "Llamar al 2444-0000" })).toHaveAttribute(
		"href",
		"tel:+50624440000",
	);
});
