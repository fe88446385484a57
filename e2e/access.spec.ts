import { exampleCompany, OWNER_EMAIL } from "../backend/test/support/shop";
import { OTHER_MACHINE } from "./support/chromium";
import { fillCompany, mailedCode } from "./support/setup";
import { button, expect, expectAccessible, field, pickFiles, shown, tab, test } from "./support/test";

test.describe("an empty shop", () => {
	test.use({ shopOptions: { stage: "empty" } });

	test("the first person signs in and sets up the company, past bad input @both", async ({ shop, open }) => {
		const page = await open("", { as: null });
		await field(page, "Correo electrónico").fill("duena@");
		await page.keyboard.press("Enter");
		await expect(page.getByRole("alert")).toHaveText("Escriba un correo como nombre@ejemplo.com.");
		await expectAccessible(page);
		await field(page, "Correo electrónico").fill(OWNER_EMAIL);
		await button(page, "Enviar código").click();

		await expect(button(page, "Abrir el buzón de práctica")).toBeVisible();
		const code = await mailedCode(shop, OWNER_EMAIL);
		await field(page, "Código de 6 dígitos").fill(code === "000000" ? "111111" : "000000");
		await button(page, "Ingresar").click();
		await expect(page.getByRole("alert")).toContainText("El código no es correcto");
		await field(page, "Código de 6 dígitos").fill(code);
		await button(page, "Ingresar").click();

		await button(page, "Guardar y continuar").click();
		await expect(field(page, "Razón social")).toHaveAccessibleDescription("Complete este campo.");
		await fillCompany(page);
		await field(page, "Número de identificación").fill("310199");
		await button(page, "Guardar y continuar").click();
		await expect(field(page, "Número de identificación")).toHaveAccessibleDescription(
			/no corresponde al tipo/,
		);
		await expect(field(page, "Razón social")).toHaveValue(exampleCompany.legalName);
		await expectAccessible(page);
		await field(page, "Número de identificación").fill(exampleCompany.idNumber);
		await expect(field(page, "Número de identificación")).toHaveValue("3-101-999999");

		await pickFiles(page, button(page, "Elegir logo"), {
			name: "logo.png",
			mimeType: "image/png",
			buffer: Buffer.from("no"),
		});
		await button(page, "Guardar y continuar").click();
		await expect(page.getByRole("alert")).toContainText("El logo debe ser una imagen PNG o JPEG.");
		await pickFiles(page, button(page, "Cambiar logo"), "mobile/assets/icon.png");
		await expect(page.getByRole("checkbox", { name: "Publicar mi inventario" })).toBeChecked();
		await button(page, "Guardar y continuar").click();

		await expect(page).toHaveURL(/\/app\/setup\/tax$/);
		await button(page, /Omitir/).click();
		await expect(tab(page, "Inicio")).toHaveAttribute("aria-selected", "true");
		await expect(page.getByRole("banner")).toHaveText(/^Práctica/);
		const owner = await shop.signIn(OWNER_EMAIL);
		expect(await owner.get("/company")).toMatchObject({
			...exampleCompany,
			email: OWNER_EMAIL,
			storefrontEnabled: true,
			logoFileId: expect.any(String),
		});
	});

	test("staff who come before setup are told what to wait for", async ({ shop, open }) => {
		shop.owner = await shop.signIn(OWNER_EMAIL);
		const page = await open("", { as: "cashier" });
		await expect(shown(page, "La tienda aún no está configurada")).toBeVisible();
		await shop.owner.put("/company", exampleCompany);
		await button(page, "Reintentar").click();
		await expect(tab(page, "Vender")).toBeVisible();
	});

	test("over plain HTTP from another machine the page explains HTTPS and asks for nothing", async ({
		open,
	}) => {
		const page = await open("", { as: null, host: OTHER_MACHINE });
		await expect(page.getByRole("heading", { name: "Esta página necesita HTTPS" })).toBeVisible();
		await expect(page.getByRole("textbox")).toHaveCount(0);
	});
});

test.describe("a shop that is set up", () => {
	test.use({ shopOptions: { stage: "company" } });

	test("settings keep typed text through a failed save and a step back @both", async ({ shop, open }) => {
		const page = await open("more");
		await button(page, "Ajustes").click();
		await button(page, "Empresa").click();
		await expect(page).toHaveURL(/\/app\/settings\/company$/);
		await field(page, "Nombre comercial (opcional)").fill("La Tuerca");
		await button(page, "Volver").click();
		await expect(page.getByRole("dialog", { name: "¿Descartar los cambios?" })).toBeVisible();
		await page.keyboard.press("Escape");

		await page.route("**/company", (route) => route.abort(), { times: 1 });
		await button(page, "Guardar").click();
		await expect(page.getByRole("alert")).toContainText("El servidor no responde");
		await button(page, /Redondeo del efectivo/).click();
		await expectAccessible(page);
		await page.getByRole("radio", { name: "A ₡25" }).press("Space");
		await button(page, "Guardar").click();
		await expect(shown(page, "Cambios guardados")).toBeVisible();
		expect(await shop.owner.get("/company")).toMatchObject({ tradeName: "La Tuerca", cashRounding: 25 });
		await expectAccessible(page);

		await button(page, "Volver").click();
		await expect(page).not.toHaveURL(/company$/);
		await page.goto(`${shop.url}/app/settings/language`);
		await page.getByRole("radio", { name: "English" }).click();
		await page.reload();
		await expect(tab(page, "Inventory")).toBeVisible();
		await expect(page.locator("html")).toHaveAttribute("lang", "en");
	});

	test("a clerk sees only a clerk's modules, and a 401 returns to sign-in", async ({ shop, open }) => {
		const clerk = await shop.hire("clerk");
		const page = await open("sale", { as: clerk });
		await expect(shown(page, "Su rol no tiene acceso a esta pantalla")).toBeVisible();
		await expect(page.getByRole("tablist").first().getByRole("tab")).toHaveText([
			"Inicio",
			"Inventario",
			"Consultas",
			"Compras",
			"Contactos",
			"Más",
		]);
		await tab(page, "Compras").click();
		await expect(page).toHaveURL(/\/app\/purchases$/);
		await tab(page, "Contactos").click();
		await expect(page).toHaveURL(/\/app\/contacts$/);
		await page.goBack();
		await expect(tab(page, "Compras")).toHaveAttribute("aria-selected", "true");

		await shop.owner.patch(`/staff/${clerk.user.id}`, { active: false });
		await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
		await expect(shown(page, "Su sesión terminó. Ingrese de nuevo.")).toBeVisible();
		await expect(field(page, "Correo electrónico")).toBeVisible();
	});

	test("signing out ends the token on the server", async ({ shop, open }) => {
		const page = await open();
		await button(page, "Salir").click();
		await expect(field(page, "Correo electrónico")).toBeVisible();
		expect((await shop.owner.send("GET", "/auth/me")).status).toBe(401);
	});
});
