import { randomUUID } from "node:crypto";
import { Jimp } from "jimp";
import { button, expect, expectAccessible, field, shown, test } from "./support/test";

const logo = () => new Jimp({ width: 120, height: 40, color: 0x862c2cff }).getBuffer("image/png");

/** Chromium has no print dialog when it is driven, but tells the page that is printed. */
async function watchPrints(page) {
	const prints = [];
	await page.exposeFunction("reportPrint", (print) => prints.push(print));
	await page.addInitScript(() =>
		document.addEventListener(
			"load",
			({ target }) => {
				if (!(target instanceof HTMLIFrameElement)) return;
				const { body, images } = target.contentDocument;
				target.contentWindow.addEventListener("beforeprint", () =>
					reportPrint({
						text: body.textContent,
						millimetres: Math.round((Number.parseFloat(getComputedStyle(body).width) * 25.4) / 96),
						isSheet: !!body.querySelector("table"),
						logos: [...images].filter((image) => image.naturalWidth > 0).length,
					}),
				);
			},
			true,
		),
	);
	return async (press) => {
		const before = prints.length;
		await press.click();
		await expect.poll(() => prints.length).toBe(before + 1);
		return prints.at(-1);
	};
}

test("a template shows as it is typed, and a printer that uses it prints with no connection @both", async ({
	shop,
	open,
	page,
}) => {
	await shop.owner.put("/company/logo", await logo());
	const printed = await watchPrints(page);
	await open("settings/templates");
	await button(page, "Nueva plantilla").click();
	await page.getByRole("radio", { name: "Rollo de 58 mm" }).click();
	await field(page, "Pie").fill("Garantía de 30 días <b>");
	const preview = page.getByTestId("receipt-preview");
	await expect(preview).toContainText("Garantía de 30 días <b>");
	await expect(preview.getByLabel("Logo").first()).toBeVisible();
	await button(page, "Guardar").click();
	await expect(field(page, "Nombre")).toHaveAccessibleDescription(/Complete este campo/);
	await expectAccessible(page);
	await field(page, "Nombre").fill("Patio");
	await button(page, "Guardar").click();
	await expect(button(page, /^Patio/)).toBeVisible();

	await page.goto(`${shop.url}/app/settings/printers`);
	await button(page, "Agregar impresora").click();
	await button(page, /^Plantilla:/).click();
	await page.getByRole("radio", { name: /^Patio/ }).click();
	await button(page, "Guardar").click();
	await page.reload();
	await expect(shown(page, /Rollo de 58 mm/)).toBeVisible();
	await expectAccessible(page);
	await shop.stop();
	expect(await printed(button(page, "Imprimir prueba"))).toMatchObject({
		text: expect.stringMatching(/El Tornillo.*PRUEBA DE IMPRESIÓN.*Garantía de 30 días <b>/),
		millimetres: 48,
		logos: 1,
	});
	await shop.restart();
});

test("the receipt link fits a customer's phone, before and after the document exists @phone", async ({
	shop,
	page,
}) => {
	const id = randomUUID();
	await page.goto(`${shop.url}/r/${id}`);
	await expect(page.getByRole("heading")).toHaveText("Su comprobante todavía no está aquí");
	await expectAccessible(page);

	const product = await shop.addProduct({ name: "W".repeat(120) });
	await shop.reaches(await shop.sell([{ productId: product.id, qty: 2, discountPct: 5 }], { id }));
	await page.getByRole("link", { name: "Revisar de nuevo" }).click();
	await expect(page.getByRole("heading", { level: 1 })).toHaveText("Tiquete electrónico");
	expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(390);
	await expectAccessible(page);
});
