import { readFile } from "node:fs/promises";
import { CABYS } from "../backend/test/support/shop";
import { button, expect, expectAccessible, pickFiles, shown, test } from "./support/test";

const csv = (...lines) => ({
	name: "lista.csv",
	mimeType: "text/csv",
	buffer: Buffer.from(lines.join("\n")),
});
const byCode = async (shop, code) => (await shop.owner.get(`/products?mode=code&q=${code}`)).items[0];

test("case 28: a clerk maps a column, answers what 1.130 is, imports and exports @both", async ({
	open,
	shop,
}) => {
	const page = await open("inventory/import", { as: "clerk" });
	await pickFiles(page, button(page, "Elegir archivo"), { ...csv(), buffer: Buffer.from("%PDF-1.7") });
	await expect(shown(page, /El archivo no es CSV ni XLSX/)).toBeVisible();

	await pickFiles(
		page,
		button(page, "Otro archivo"),
		csv("Lista de enero", "Nº;Descripción;Precio;EAN", "0017;Tornillo;1.130;7,441E+12", "18;Clavo;2.260;"),
	);
	await expect(shown(page, /No se encontró la columna del código/)).toBeVisible();
	await button(page, "Código: No importar").click();
	await page.getByRole("radio", { name: /A · Nº/ }).click();
	await expect(shown(page, /No se encontró la columna del código/)).toBeHidden();
	await expect(button(page, "Importar 0 productos")).toBeDisabled();
	await page.getByRole("radio", { name: /miles/ }).click();
	await page.getByRole("radio", { name: "Incluyen IVA" }).click();
	await expect(shown(page, /₡1\s130,00/)).toBeVisible();
	await expect(shown(page, "Fila 3 · EAN")).toBeVisible();
	await expect(button(page, "Importar 2 productos")).toBeEnabled();
	await expectAccessible(page);
	expect(await byCode(shop, "0017")).toBeUndefined();

	await button(page, "Importar 2 productos").click();
	await expect(shown(page, "Importación terminada")).toBeVisible();
	expect(await byCode(shop, "0017")).toMatchObject({ name: "Tornillo", price: 1000, barcode: null });

	await page.reload();
	const [download] = await Promise.all([
		page.waitForEvent("download"),
		button(page, "Exportar a Excel").click(),
	]);
	await pickFiles(page, button(page, "Elegir archivo"), {
		...csv(),
		name: download.suggestedFilename(),
		buffer: await readFile(await download.path()),
	});
	await expect(page.getByTestId("import-unchanged")).toContainText("2");
});

test("CABYS goes to every product of a search, and can be typed when the catalogue is down", async ({
	open,
	shop,
}) => {
	await shop.owner.post(
		"/products/import",
		csv("codigo,nombre", "T1,Tornillo 1", "T2,Tornillo 2", "M1,Martillo").buffer,
	);
	const page = await open("inventory/cabys");
	await page.getByRole("searchbox", { name: /Buscar productos/ }).fill("tornillo");
	await page.getByRole("checkbox", { name: "Seleccionar todos (2)" }).click();
	await button(page, "Elegir CABYS (2)").click();
	await button(page, /Tornillos de acero para madera/).click();
	await button(page, "Asignar a 2 productos").click();
	await expect(shown(page, "Ningún producto pendiente coincide")).toBeVisible();
	expect((await byCode(shop, "T2")).cabys).toBe(CABYS);

	await page.route("**/lookups/cabys*", (route) => route.abort());
	await button(page, "Borrar el texto").click();
	await page.getByRole("checkbox", { name: "Martillo" }).click();
	await button(page, "Elegir CABYS (1)").click();
	await expect(shown(page, /puede escribir los 13 dígitos/)).toBeVisible();
	await page.getByRole("searchbox", { name: /13 dígitos/ }).fill("4292 1999 90400");
	await button(page, /Usar el código 4292199990400/).click();
	await button(page, "Asignar a 1 producto").click();
	await expect(shown(page, "Todos los productos tienen CABYS")).toBeVisible();
	expect((await byCode(shop, "M1")).cabys).toBe("4292199990400");
});
