import { once } from "node:events";
import { get as httpGet } from "node:http";
import { connect } from "node:net";
import ReceiptPrinterEncoder from "@point-of-sale/receipt-printer-encoder";
import { createTransport } from "nodemailer";
import { expect, test } from "vitest";
import { Recent } from "../src/recent";
import { sandboxClient } from "./client";
import { sale, signed } from "./documents";

const { sandbox, get, put, post, key } = await sandboxClient();
const send = (mail) =>
	createTransport(sandbox.smtpUrl).sendMail({
		from: "tienda@example.com",
		subject: "Hola",
		text: "Hola",
		...mail,
	});

async function print(bytes) {
	const socket = connect(sandbox.printerPort, "127.0.0.1").resume();
	await once(socket.end(bytes), "close");
	return (await get("/prints")).items[0];
}

/** 16 by 48 dots, with ink only at the top left and bottom right corners. */
function logo() {
	const data = new Uint8ClampedArray(16 * 48 * 4).fill(255);
	data.fill(0, 0, 3).fill(0, data.length - 4, data.length - 1);
	return { width: 16, height: 48, data };
}

test("mail is listed by recipient, newest first, with its headers and attachments", async () => {
	await send({ to: "ana@example.com" });
	await send({ to: "luis@example.com" });
	await send({
		to: "Ana@example.com",
		subject: "Cotización",
		html: "<p>₡1 000</p>",
		headers: { "List-Unsubscribe": "<http://localhost/baja>" },
		attachments: [{ filename: "cotización.pdf", content: "%PDF" }],
	});
	const { items } = await get("/mail?to=ana@example.com");
	expect(items.map(({ subject }) => subject)).toEqual(["Cotización", "Hola"]);
	expect(items[0]).toMatchObject({
		html: "<p>₡1 000</p>",
		headers: { "list-unsubscribe": "<http://localhost/baja>" },
		attachments: [{ filename: "cotización.pdf", contentType: "application/pdf", base64: btoa("%PDF") }],
	});
	expect(await (await fetch(`${sandbox.url}/mail/${items[0].id}/attachments/0`)).text()).toBe("%PDF");
});

test("mail can be down, or refuse an address", async () => {
	await put("/mail", { mode: "down" });
	await expect(send({ to: "eva@example.com" })).rejects.toMatchObject({ responseCode: 421 });
	await put("/mail", { mode: "up", refuse: ["EVA@example.com"] });
	await expect(send({ to: "eva@example.com" })).rejects.toMatchObject({ responseCode: 550 });
	await put("/mail", { mode: "up" });
	await send({ to: "eva@example.com" });
	expect((await get("/mail?to=eva@example.com")).items).toHaveLength(1);
});

test.each(["column", "raster"] as const)("the printer reads a receipt with a %s logo", async (imageMode) => {
	const bytes = new ReceiptPrinterEncoder({ language: "esc-pos", columns: 32, imageMode })
		.initialize()
		.codepage("auto")
		.image(logo(), 16, 48, "threshold")
		.bold(true)
		.size(2, 2)
		.line("Ferretería Ñ")
		.size(1, 1)
		.bold(false)
		.font("B")
		.line("Válvula ½ ¢1 500 €3")
		.align("center")
		.qrcode("http://localhost/r/1")
		.cut()
		.pulse()
		.encode();
	const { base64, lines, commands, qr, images } = await print(bytes);
	expect(base64).toBe(Buffer.from(bytes).toString("base64"));
	expect(lines.filter((line) => line.trim())).toEqual(["Ferretería Ñ", "Válvula ½ ¢1 500 €3"]);
	expect(commands).toEqual(
		expect.arrayContaining([
			"init",
			"chineseModeOff",
			"codePage",
			"bold",
			"size",
			"font",
			"align",
			`${imageMode}Image`,
			"qr",
			"cut",
			"pulse",
		]),
	);
	expect(commands.join()).not.toMatch(/unknown|incomplete/);
	expect(qr).toEqual(["http://localhost/r/1"]);
	expect(images).toMatchObject([{ width: 16, height: 48 }]);
	expect(Buffer.from(images[0].bmpBase64, "base64").subarray(62).toString("hex")).toMatch(/^80(00)+010000$/);
});

test("the printer answers a status request, also one split between packets", async () => {
	const socket = connect(sandbox.printerPort, "127.0.0.1");
	socket.write("\x10\x04\x01\x10");
	expect(await once(socket, "data")).toEqual([Buffer.of(0x12)]);
	socket.end("\x04\x02");
	expect(await socket.toArray()).toEqual([Buffer.of(0x12)]);
	expect((await get("/prints")).items[0].commands).toEqual(["status"]);
});

test("the printer names what it cannot read, can be off, and can drop a job halfway", async () => {
	expect((await print(Buffer.from("uno\n\x1bZ\x1dv0"))).commands).toEqual([
		"unknown ESC Z",
		"rasterImage",
		"incomplete",
	]);
	await put("/printer", { mode: "off" });
	await expect(print("uno\n")).rejects.toMatchObject({ code: "ECONNREFUSED" });
	await put("/printer", { mode: "drop" });
	await expect(print("uno\ndos\n")).rejects.toMatchObject({ code: "ECONNRESET" });
	expect((await get("/prints")).items[0].lines).toEqual(["uno"]);
	await put("/printer", { mode: "up" });
	expect((await print("uno\ndos\n")).lines).toEqual(["uno", "dos"]);
});

test("the page shows the newest code, the documents and the paper, with all text escaped", async () => {
	await send({ to: "ana@example.com", subject: "Su código <i>", text: "Use 654321 <i>" });
	await send({ to: "ana@example.com", subject: "Oferta", text: "Taladro a 123456" });
	await post(signed(sale().replace("Ana Mora", "Ana &lt;i>"), key));
	await print("papel <i>\n");
	const page = await (await fetch(sandbox.url)).text();
	for (const text of ["<strong>654321</strong>", "Su código &lt;i&gt;", "Ana &lt;i&gt;", "papel &lt;i&gt;"])
		expect(page).toContain(text);
	expect(page).not.toContain("<i>");
});

test("a request under a name that is not loopback is refused", async () => {
	const statusAs = async (host) =>
		(await once(httpGet(`${sandbox.url}/mail`, { headers: { host } }), "response"))[0].resume().statusCode;
	expect(await Promise.all(["shop.example", "localhost.example", "localhost:4001"].map(statusAs))).toEqual([
		403, 403, 200,
	]);
});

test("the oldest entries are forgotten past the limit", () => {
	const recent = new Recent<number>(100);
	for (let number = 1; number <= 1000; number++) recent.set(String(number), number, 10);
	expect(recent.newestFirst().length).toBeLessThanOrEqual(10);
	expect([recent.get("1"), recent.get("992"), recent.newestFirst()[0]]).toEqual([undefined, 992, 1000]);
});
