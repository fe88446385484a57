import { button, expect, expectAccessible, field, shown, test } from "./support/test";
import {
	charge,
	confirm,
	orderLines,
	orderTotal,
	productCard,
	saleDone,
	scan,
	searchBox,
	showOrder,
} from "./support/till";

const screw = { name: "Tornillo para techo", internalCode: "TOR-08", barcode: "7441000000017" };
const radio = (page, name) => page.getByRole("radio", { name, exact: true });

test("check 2, check 4, case 21: finds a product three ways and sells 3 of 10 @both", async ({
	shop,
	open,
}) => {
	const product = await shop.addProduct(screw);
	await shop.addProduct({ name: "Martillo de uña" });
	const page = await open("sale", { as: "cashier" });

	for (const [mode, text] of [
		["Nombre", "tornillo techo"],
		["Barras", screw.barcode],
		["Código", "TOR-08"],
	]) {
		await searchBox(page).fill("");
		await expect(shown(page, "Martillo de uña")).toBeVisible();
		await radio(page, mode).click();
		await searchBox(page).fill(text);
		await expect(shown(page, "Martillo de uña")).toBeHidden();
		await expect(productCard(page, screw.name)).toContainText("10 unid.");
	}
	await productCard(page, screw.name).click();
	await showOrder(page);
	await button(page, "Uno más").click({ clickCount: 2 });
	await expect(orderTotal(page)).toContainText("₡3 390,00");
	await expectAccessible(page);

	await charge(page);
	await button(page, "₡5 000").click();
	await expect(page.getByTestId("change")).toContainText("₡1 610,00");
	const done = await confirm(page);
	await expect(done).toContainText("Vuelto₡1 610,00");
	await expect(done).toContainText("Tiquete electrónico n.º 1");
	await expect(done).toContainText("Aceptado");
	for (const action of ["Imprimir", "Compartir"]) await expect(button(done, action)).toBeVisible();

	await button(page, "Nueva venta").click();
	await expect(productCard(page, screw.name)).toContainText("7 unid.");
	expect(await shop.owner.get(`/stock/${product.id}`)).toMatchObject({
		quantityRemaining: 7,
		quantitySold: 3,
	});
});

test("case 22, case 23: scan, charge and confirm need no pointer", async ({ shop, open }) => {
	await shop.addProduct({ name: "Tornillo largo", internalCode: "TOR-080" });
	await shop.addProduct(screw);
	const page = await open("sale");
	await productCard(page, screw.name).waitFor();

	await scan(page, "TOR-08");
	await expect(orderLines(page)).toHaveText([/Tornillo para techo.*₡1\s130,00/]);
	await page.keyboard.press("Enter");
	await expect(field(page, "Efectivo recibido")).toBeFocused();
	await page.keyboard.press("Enter");
	await expect(saleDone(page)).toContainText("Total₡1 130,00");

	// The next scan starts the next sale.
	await scan(page, screw.barcode);
	await field(page, "Cantidad").focus();
	await scan(page, screw.barcode);
	await expect(orderLines(page)).toHaveCount(1);
	await expect(field(page, "Cantidad")).toHaveValue("2");

	await button(page, "Uno menos").click();
	await page.keyboard.press("Enter");
	await field(page, "Efectivo recibido").fill("4000");
	await scan(page, screw.barcode);
	await scan(page, screw.barcode);
	await expect(page.getByTestId("to-pay")).toContainText("₡3 390,00");
	await expect(field(page, "Efectivo recibido")).toHaveValue("4000");
	expect((await shop.owner.get("/documents")).items).toHaveLength(1);
	await page.keyboard.press("Enter");
	await expect(saleDone(page)).toContainText("Vuelto₡610,00");

	await page.keyboard.press("Enter");
	await searchBox(page).fill("TOR-08");
	await page.keyboard.press("Enter");
	await expect(orderLines(page)).toHaveText([/Tornillo para techo/]);
	await expect(searchBox(page)).toHaveValue("");
});
