import { readFileSync } from "node:fs";
import { addBackup } from "../backend/src/operations/backup-folder";
import { restoreBackup } from "../backend/src/operations/restore";
import { button, expect, expectAccessible, field, shown, test } from "./support/test";

test("the owner makes a backup and downloads it", async ({ open }) => {
	const page = await open("settings/backups");
	await expect(shown(page, "Todavía no hay respaldos")).toBeVisible();
	await expect(shown(page, "Guarde también la clave secreta")).toBeVisible();
	await button(page, "Respaldar ahora").click();

	const download = page.getByRole("button", { name: /^Descargar el respaldo/ });
	await expect(download).toBeVisible();
	await expectAccessible(page);
	const [file] = await Promise.all([page.context().waitForEvent("download"), download.click()]);
	expect(file.suggestedFilename()).toMatch(/^shop-.*-manual\.sqlite$/);
	expect(readFileSync(await file.path()).toString("latin1", 0, 15)).toBe("SQLite format 3");
});

test("after a restore the owner moves the tickets past the numbers used @phone", async ({ shop, open }) => {
	const lines = [{ productId: (await shop.addProduct()).id, qty: 1 }];
	const backup = await addBackup(shop.settings, "daily");
	await shop.stop();
	await restoreBackup(shop.settings, backup);
	await shop.restart();

	const page = await open("settings/backups");
	await button(page, "Revisar").click();
	await field(page, "Tiquete").fill("120");
	await button(page, "Continuar desde estos números").click();
	await expect(shown(page, "Numeración confirmada")).toBeVisible();
	await expect(button(page, "Revisar")).toBeHidden();
	expect((await shop.sell(lines)).consecutive).toMatch(/0{7}121$/);
});

test("a phone is offered a code only once it could reach the server", async ({ shop, open }) => {
	const page = await open("settings/connect");
	await expect(shown(page, "Solo esta computadora llega al servidor")).toBeVisible();

	shop.settings.publicUrl = "https://pos.example.com";
	await shop.restart();
	await page.reload();
	await expect(
		page.getByRole("img", { name: "Código QR para conectar con https://pos.example.com" }),
	).toBeVisible();
	await expectAccessible(page);
});
