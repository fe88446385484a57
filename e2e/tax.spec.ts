import { startSandbox } from "@pos/sandbox/sandbox";
import { createClient } from "../backend/test/support/client";
import { OWNER_EMAIL } from "../backend/test/support/shop";
import { button, expect, expectAccessible, field, pickFiles, shown, test } from "./support/test";

const asFile = (name, buffer) => ({ name, mimeType: "application/octet-stream", buffer });
const keyFor = (sandbox, query = "idNumber=3101999999") => sandbox.get(`/credentials?${query}`);
const pickKey = (page, { p12Base64 }) =>
	pickFiles(
		page,
		button(page, /^Llave criptográfica/),
		asFile("llave.p12", Buffer.from(p12Base64, "base64")),
	);
const pin = (page) => page.getByLabel("PIN de la llave");
const password = (page) => page.getByLabel("Contraseña de Hacienda");

async function fillCredentials(page, credentials) {
	await pickKey(page, credentials);
	await pin(page).fill(credentials.p12Pin);
	await field(page, "Usuario de Hacienda").fill(credentials.username);
	await password(page).fill(credentials.password);
}

test.describe("a shop with no key", () => {
	test.use({ shopOptions: { stage: "company" } });

	test("each bad key is named beside its field, and what was typed stays @phone", async ({ shop, open }) => {
		const page = await open("setup/tax");
		const good = await keyFor(shop.sandbox);
		await fillCredentials(page, { ...good, p12Pin: "9999" });
		await button(page, "Guardar").click();
		await expect(pin(page)).toHaveAccessibleDescription(/El PIN no abre esta llave/);
		await expectAccessible(page);
		await pin(page).fill(good.p12Pin);

		for (const [key, cause] of [
			[{ p12Base64: btoa("%PDF-1.7") }, /no es una llave P12/],
			[await keyFor(shop.sandbox, "idNumber=3101888888"), /es de la identificación 3101888888/],
			[await keyFor(shop.sandbox, "idNumber=3101999999&expired=true"), /venció el \d\d\/\d\d\/\d{4}/],
		]) {
			await pickKey(page, key);
			await button(page, "Guardar").click();
			await expect(shown(page, cause)).toBeInViewport();
			await expect(password(page)).toHaveValue(good.password);
		}

		await pickKey(page, good);
		await button(page, "Guardar").click();
		await expect(shown(page, /Llave guardada; vence el/)).toBeVisible();
		await expect(pin(page)).toBeHidden();
		expect(await shop.owner.get("/company/tax-status")).toMatchObject({
			env: "sandbox",
			sandbox: { target: "builtIn" },
			production: { problem: null },
		});
		expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(good.password);
	});

	test("practising takes one tap", async ({ shop, open }) => {
		const page = await open("setup/tax");
		await button(page, "Practicar primero").click();
		await expect(button(page, "Practicar primero")).toBeHidden();
		expect((await shop.owner.get("/company")).signingKeyExpiresAt).not.toBeNull();
	});
});

test("the owner mends a wrong password, sets the mail server and goes live", async ({ shop, open }) => {
	const standIns = await startSandbox();
	try {
		shop.settings.haciendaOverrideUrl = standIns.haciendaUrl;
		const outside = createClient(standIns.url);
		const credentials = await keyFor(outside, "idNumber=3101999999&expiresInDays=10");
		await shop.owner.put("/company/tax-credentials", {
			...credentials,
			password: "wrong",
			env: "production",
		});
		const page = await open("settings/tax");
		await expect(shown(page, /La llave de firma vence el/)).toBeVisible();
		await expect(button(page, "Pasar a producción")).toBeDisabled();
		await button(page, "Probar conexión").last().click();
		await expect(shown(page, /Hacienda no acepta el usuario o la contraseña/)).toBeVisible();
		await button(page, "Cambiar llave").click();
		await fillCredentials(page, credentials);
		await button(page, "Guardar").click();
		await expect(page.getByRole("dialog")).toBeHidden();

		await button(page, /^Servidor de correo/).click();
		await field(page, "Servidor SMTP").fill("127.0.0.1");
		await field(page, "Puerto").fill(new URL(standIns.smtpUrl).port);
		await page.getByRole("radio", { name: "SSL/TLS" }).click();
		await button(page, "Probar y guardar").click();
		await expect(shown(page, /No se pudo enviar el correo de prueba/)).toBeVisible();
		await page.getByRole("radio", { name: "Ninguna" }).click();
		await button(page, "Probar y guardar").click();
		await expect(shown(page, "El correo sale por 127.0.0.1.")).toBeVisible();
		expect((await outside.get(`/mail?to=${OWNER_EMAIL}`)).items).toHaveLength(1);
		await button(page, "Volver").click();

		await button(page, "Pasar a producción").click();
		await field(page, "Tiquete").fill("4120");
		await expectAccessible(page);
		await button(page.getByRole("dialog"), "Pasar a producción").click();
		await expect(shown(page, /00100001040000004121/)).toBeVisible();
		await button(page, "Sí, pasar").click();
		await expect(shown(page, "Los documentos van a Hacienda y tienen valor fiscal.")).toBeVisible();

		await pickFiles(
			page,
			button(page, "Cargar catálogo"),
			asFile("cabys.csv", Buffer.from("4294401030100,Tornillos,13\n3744001009900,Cemento,13")),
		);
		await expect(shown(page, /^2 códigos, cargados el/)).toBeVisible();
	} finally {
		await standIns.close();
	}
});
