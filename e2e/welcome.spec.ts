import { DAY_MS } from "@pos/core/time";
import { OWNER_EMAIL } from "../backend/test/support/shop";
import { fillCompany, signInByCode } from "./support/setup";
import { button, expect, expectAccessible, field, shown, tab, test } from "./support/test";

const daySales = (page) => page.getByTestId("day-sales");

test.describe("an empty app", () => {
	test.use({ shopOptions: { stage: "empty" } });

	test("check 1: the owner signs in and sets up, then sees zeros and the add-product prompt @phone", async ({
		shop,
		open,
	}) => {
		const page = await open("", { as: null });
		await signInByCode(page, shop, OWNER_EMAIL);
		await fillCompany(page);
		await button(page, "Guardar y continuar").click();
		await button(page, "Practicar primero").click();

		await expect(daySales(page)).toHaveText("Ventas de hoy₡0,000 ventas");
		for (const count of [
			"Consultas de clientes",
			"Productos bajo el mínimo",
			"Documentos en contingencia",
			"Facturas de proveedores Ninguna",
		])
			await expect(button(page, new RegExp(`^${count}.* 0$`))).toBeVisible();
		await expect(button(page, "Importar una lista")).toBeInViewport();
		await expectAccessible(page);
		await button(page, "Agregar un producto").click();
		await expect(field(page, "Nombre")).toBeVisible();
		await shop
			.signIn(OWNER_EMAIL)
			.then((owner) => owner.post("/products", { name: "Clavo", internalCode: "C-1", price: 10 }));
		await button(page, "Volver").click();
		await expect(daySales(page)).toBeVisible();
		await expect(shown(page, "Agregue su primer producto")).toBeHidden();
	});
});

test.describe("seen from Madrid", () => {
	test.use({ shopOptions: { now: "2027-01-06T00:30:00Z" }, timezoneId: "Europe/Madrid" });

	test("cases 1 and 9: a sale shows at once on Costa Rica's day, and stays with no connection", async ({
		shop,
		open,
	}) => {
		const nails = await shop.addProduct({ name: "Clavo de acero", price: 1850, unit: "Kg", minStock: 9 });
		const page = await open();
		await expect(page.getByTestId("sync-pill")).toHaveText("En vivo");
		await shop.sandbox.put("/authority", { mode: "offline" });
		await shop.sell([{ productId: nails.id, qty: 1.238 }]);
		await expect(daySales(page)).toHaveText("Ventas de hoy₡2 588,041 venta");
		await expect(shown(page, "Martes 5 de enero")).toBeVisible();
		await expect(page.getByRole("img", { name: /mar 5: ₡2\s588,04$/ })).toBeVisible();
		await expect(button(page, /^Clavo de acero ₡2\s588,04 1,238 kg$/)).toBeVisible();
		await expect(button(page, /^Productos bajo el mínimo.* 1$/)).toBeVisible();
		await shop.owner.post("/expenses", { date: "2027-01-05", category: "Luz", amount: 700 });
		await expect(button(page, "Gastos ₡700,00")).toBeVisible();
		await expectAccessible(page);

		await page.route("**/{welcome,events,catalog/changes*}", (route) => route.abort());
		await page.reload();
		await expect(shown(page, /^Última actualización/)).toBeVisible();
		await expect(daySales(page)).toContainText("₡2 588,04");

		shop.clock.advance(DAY_MS);
		await page.unrouteAll();
		await page.reload();
		await expect(shown(page, /dos días hábiles para enviar a Hacienda vence el 07\/01\/2027/)).toBeVisible();
		await button(page, /^Documentos en contingencia El más antiguo es de hace 24 h 1$/).click();
		await expect(page).toHaveURL(/documents\?status=contingency/);
	});
});

test("a cashier sees only their own sales, and nothing stays after signing out", async ({ shop, open }) => {
	const lines = [{ productId: (await shop.addProduct()).id, qty: 1 }];
	const cashier = await shop.hire("cashier");
	await shop.sell(lines);
	const page = await open("", { as: cashier });
	await expect(daySales(page)).toHaveText("Sus ventas de hoy₡0,000 ventas");
	await expect(shown(page, /Cobrado por|Facturas de proveedores/)).toHaveCount(0);
	await tab(page, "Contactos").click();
	await shop.sell(lines, {}, cashier);
	await tab(page, "Inicio").click();
	await expect(daySales(page)).toHaveText("Sus ventas de hoy₡1 130,001 venta");

	const kept = () => page.evaluate(() => localStorage.getItem("pos\\welcome"));
	expect(await kept()).toContain("1130");
	await button(page, "Salir").click();
	await expect(button(page, "Enviar código")).toBeVisible();
	expect(await kept()).not.toContain("1130");
});
