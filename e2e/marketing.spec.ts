import { button, expect, expectAccessible, field, shown, test } from "./support/test";

const addCustomer = (shop, name, email, marketingOptIn = true) =>
	shop.owner.post("/contacts", { kind: "customer", name, email, marketingOptIn });

test("check 11: a campaign to 3 customers, of whom 1 opted out, reports 2 sent @phone", async ({
	shop,
	open,
	newDevice,
}) => {
	await addCustomer(shop, "Ana Rojas", "ana@example.com");
	await addCustomer(shop, "Beto Mora", "beto@example.com");
	await addCustomer(shop, "Carla Solís", "carla@example.com", false);
	const page = await open("marketing");
	await button(page, "Nueva promoción").click();
	const send = button(page, "Enviar a 2 clientes");
	await send.click();
	await expect(field(page, "Asunto")).toHaveAccessibleDescription("Complete este campo.");
	await field(page, "Asunto").fill("{name}, pinturas en oferta");
	await expect(page.getByTestId("offer-preview")).toContainText(
		/^Ana Rojas, pinturas en oferta.*Hola, Ana Rojas:/,
	);
	await expectAccessible(page);

	await page.context().setOffline(true);
	await expect(shown(page, "Para enviar una promoción necesita conexión.")).toBeVisible();
	await expect(send).toBeDisabled();
	await page.context().setOffline(false);
	await send.click();
	await button(page, "Enviar").click();
	await expect(page.getByTestId("campaign-sent")).toHaveText("Enviados2");
	expect(await shop.mailTo("carla@example.com")).toEqual([]);
	await button(page, "Volver").click();
	await expect(shown(page, "2 enviados")).toBeVisible();

	const [mail] = await shop.mailTo("beto@example.com");
	const customer = await newDevice();
	await customer.goto(/http\S+/.exec(mail.text)[0]);
	await button(customer, "Darme de baja").click();
	await expect(shown(customer, "Ya no recibirá promociones")).toBeVisible();
	await expect(shown(page, "1 cliente acepta recibirlas")).toBeVisible();
});

test("a contact is found with their documents, and a form left open does not opt them back in", async ({
	shop,
	open,
}) => {
	const ana = await addCustomer(shop, "Ana Rojas", "ana@example.com");
	await addCustomer(shop, "Beto Mora", "beto@example.com");
	await shop.sell([{ productId: (await shop.addProduct()).id, qty: 1 }], { customerId: ana.id });
	const page = await open("contacts", { as: "cashier" });
	await expect(shown(page, "Beto Mora")).toBeVisible();
	await page.getByRole("searchbox").fill("rojas");
	await expect(shown(page, "Beto Mora")).toBeHidden();
	await expectAccessible(page);
	await shown(page, "Ana Rojas").click();
	await expect(shown(page, "₡1 130,00")).toBeVisible();

	await button(page, "Editar").click();
	await field(page, "Teléfono").fill("88887777");
	await shop.owner.patch(`/contacts/${ana.id}`, { marketingOptIn: false });
	await button(page, "Guardar").click();
	await expect(shown(page, /se dio de baja de las promociones/)).toBeVisible();
	await page.getByRole("checkbox", { name: /promociones/ }).click();
	await button(page, "Guardar").click();
	await expect(page.getByTestId("screen-Contact")).toContainText("8888-7777");
	const offers = page.getByRole("switch", { name: "Recibe promociones" });
	await expect(offers).not.toBeChecked();
	await offers.click();
	await expect(offers).toBeChecked();

	await button(page, "Volver").click();
	await page.getByRole("radio", { name: "Proveedores" }).click();
	await button(page, "Nuevo proveedor").click();
	await field(page, "Nombre").fill("Aceros del Norte");
	await button(page, "Guardar").click();
	await expect(page.getByRole("heading", { name: "Aceros del Norte" })).toBeVisible();
	await expect(shown(page, "Compras a este proveedor")).toHaveCount(0);
});
