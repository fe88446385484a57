import { mkdirSync, writeFileSync } from "node:fs";
import { dirname, resolve } from "node:path";
import { launchOptions } from "./support/chromium";
import { button, expect, expectAccessible, field, shown, test } from "./support/test";
import { orderLines, productCard } from "./support/till";

const BARCODE = "4006381333931";
const video = resolve(".cache/barcode.y4m");

/** The 95 bars and spaces of an EAN-13 that starts with 4. */
function barsOf(code: string) {
	const odd = "0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011".split(" ");
	const right = (digit) => odd[digit].replace(/./g, (bit) => (bit === "0" ? "1" : "0"));
	const even = (digit) => [...right(digit)].reverse().join("");
	const left = [...code.slice(1, 7)].map((digit, at) => ("OEOOEE"[at] === "O" ? odd[digit] : even(digit)));
	return `101${left.join("")}01010${[...code.slice(7)].map(right).join("")}101`;
}

function filmBarcode() {
	const [width, height, bars] = [640, 480, barsOf(BARCODE)];
	const row = Buffer.from(
		Array.from({ length: width }, (_, x) => (bars[Math.floor((x - 130) / 4)] === "1" ? 16 : 235)),
	);
	const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
	mkdirSync(dirname(video), { recursive: true });
	writeFileSync(
		video,
		Buffer.concat([header, ...Array(height).fill(row), Buffer.alloc((width * height) / 2, 128)]),
	);
}

test.use({
	launchOptions: launchOptions(
		"--use-fake-device-for-media-stream",
		`--use-file-for-fake-video-capture=${video}`,
	),
});
test.beforeAll(filmBarcode);

test("a denied camera falls back to typing, and an allowed one reads a barcode once with no server", async ({
	shop,
	open,
	context,
}) => {
	await shop.addProduct({ name: "Marcador de obra", barcode: BARCODE });
	await shop.addProduct({ name: "Tornillo para techo", internalCode: "TOR-08" });
	await context.grantPermissions([]);
	const page = await open("sale");
	await productCard(page, "Marcador de obra").waitFor();

	await button(page, "Escanear un código").click();
	await expect(shown(page, /No hay cámara o no tiene permiso/)).toBeVisible();
	await expect(field(page, "Código de barras o interno")).toBeFocused();
	await expectAccessible(page);
	await field(page, "Código de barras o interno").fill("tor-08");
	await button(page, "Usar código").click();
	await expect(orderLines(page)).toHaveText([/Tornillo para techo/]);

	await page.waitForFunction(() => navigator.serviceWorker.controller);
	await shop.stop();
	await context.grantPermissions(["camera"]);
	await button(page, "Escanear un código").click();
	await expect(orderLines(page).filter({ hasText: "Marcador de obra" })).toContainText("₡1 130,00");
	await expect(page.getByRole("dialog")).toHaveCount(0);
});
