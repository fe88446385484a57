import { randomUUID } from "node:crypto";
import { Jimp } from "jimp";
import { expect, it } from "vitest";
import { basketLine, documentOf } from "../../core/test/receipt-documents";
import { documentPdf } from "../src/printing/document-pdf";
import { readPdf } from "./support/pdf";
import { testShop } from "./support/test-shop";

const plain = { name: "Bodega", paper: "58mm", header: "", footer: "", showLogo: false, isDefault: false };

/** Dark red on the left, transparent on the right. */
const halfLogo = () =>
	new Jimp({ width: 200, height: 50, color: 0 })
		.composite(new Jimp({ width: 100, height: 50, color: 0x862c2cff }))
		.getBuffer("image/png");

it("starts with a template for each paper, always has one default, and lets only the owner change them", async () => {
	const shop = await testShop({ stage: "company" });
	const [cashier, clerk] = [await shop.hire("cashier"), await shop.hire("clerk")];
	const list = async () => (await cashier.get("/print-templates")).items;
	const starters = await list();
	expect(new Set(starters.map((template) => template.paper))).toEqual(new Set(["58mm", "80mm", "A4"]));
	expect(starters.filter((template) => template.isDefault)).toMatchObject([{ paper: "80mm" }]);

	const path = `/print-templates/${randomUUID()}`;
	await expect(cashier.put(path, plain)).rejects.toMatchObject({ status: 403 });
	await expect(clerk.get("/print-templates")).rejects.toMatchObject({ status: 403 });
	await expect(shop.owner.put(path, { ...plain, footer: "a\n".repeat(13) })).rejects.toMatchObject({
		status: 400,
	});
	await shop.owner.put(path, plain);
	const saved = await shop.owner.put(path, { ...plain, header: "Abierto\x1b\r\nde 7 a 5", isDefault: true });
	expect(saved.header).toBe("Abierto\nde 7 a 5");
	expect(await list()).toEqual([...starters.map((template) => ({ ...template, isDefault: false })), saved]);

	await expect(shop.owner.put(path, plain)).rejects.toMatchObject({ code: "default_template_needed" });
	await expect(shop.owner.delete(path)).rejects.toMatchObject({ code: "default_template_needed" });
	await shop.owner.delete(`/print-templates/${starters[0].id}`);
	expect(await list()).toHaveLength(starters.length);
});

it("case 10: the PDF keeps names, ₡ and accents over its pages, with the logo, and survives a broken logo", async () => {
	const shop = await testShop({ stage: "company" });
	expect(await shop.owner.get("/print-logo")).toEqual({ logo: null });
	const png = await halfLogo();
	await shop.owner.put("/company/logo", png);
	const { raster } = (await shop.owner.get("/print-logo")).logo;
	const row = [...Buffer.from(raster.bits, "base64").subarray(40 * 10, 40 * 11)];
	expect(raster).toMatchObject({ width: 320, height: 80 });
	expect([row.slice(0, 19), row.slice(21)]).toEqual([Array(19).fill(0xff), Array(19).fill(0)]);

	const names = ['Broca 1/4" Negro & Rojo <nueva>', "CAÑERÍA ⅜″ Ó", "Regla 2x4"];
	const long = documentOf(Array.from({ length: 60 }, (_, place) => basketLine(names[place % 3], 1000)));
	const pdf = await readPdf(await documentPdf(shop.context, long));
	expect(pdf.images).toBe(1);
	expect(pdf.pages.length).toBeGreaterThan(1);
	for (const name of names) expect(pdf.text.split(name)).toHaveLength(21);
	for (const [place, page] of pdf.pages.entries()) {
		expect(page).toContain(`Página ${place + 1} de ${pdf.pages.length}`);
		expect(page).toContain(long.consecutive);
	}
	expect(pdf.pages[0]).toContain(long.key);
	expect(pdf.pages[1]).toMatch(/^Descripción Cantidad/);
	expect(pdf.pages.at(-1)).toContain("Total CRC ₡67 800,00");
	expect(pdf.pages.at(-1)).toContain("Gracias por preferirnos.");

	const claimsToBeHuge = Buffer.from(png).fill(0x7f, 17, 19).fill(0x7f, 21, 23);
	for (const broken of [png.subarray(0, 60), claimsToBeHuge]) {
		await shop.owner.put("/company/logo", broken);
		expect(await shop.owner.get("/print-logo")).toEqual({ logo: null });
	}
	const bare = await readPdf(await documentPdf(shop.context, documentOf([basketLine("Clavo", 100)])));
	expect(bare).toMatchObject({ images: 0, pages: [expect.stringContaining("₡113,00")] });
});
