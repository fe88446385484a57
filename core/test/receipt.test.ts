import fc from "fast-check";
import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";
import { encodeSlip } from "../src/receipt/escpos";
import { layOutReceipt } from "../src/receipt/layout";
import { receiptMessage } from "../src/receipt/message";
import { receiptPage } from "../src/receipt/page";
import { designForPaper, designForPrinter, parsePrinterAddress } from "../src/receipt/printers";
import { basketLine, documentOf } from "./receipt-documents";

const options = { publicUrl: "https://tienda.example/" };
const screw = basketLine("Tornillo", 1000);

const slip = (document, paper = "80mm", more = {}) =>
	Buffer.from(
		encodeSlip(layOutReceipt(document, { publicUrl: null, ...more }), {
			paper,
			logo: null,
			openDrawer: false,
		}),
	);

/** The printed lines, with the commands that a slip without pictures uses taken out. */
const paperLines = (bytes) =>
	iconv
		.decode(bytes, "cp850")
		// biome-ignore lint/suspicious/noControlCharactersInRegex: printer commands
		.replace(/\x1b@|\x1c\.|\x1b[MtE].|\x1d[!V]./g, "")
		.split("\n");

const paperText = (document, more) =>
	paperLines(slip(document, "80mm", more))
		.join(" ")
		.replace(/ +/g, " ");

describe("a slip", () => {
	it.each([
		["58mm", 32],
		["80mm", 48],
	])("case 15: %s paper prints one byte a letter, in line, with Chinese mode off first", (paper, columns) => {
		const bytes = slip(documentOf([basketLine('CAÑERÍA ½" Ó ₡1 500,00', 1500), basketLine("Ñ", 1e9)]), paper);
		const lines = paperLines(bytes);
		expect([...bytes.subarray(0, 4)]).toEqual([0x1b, 0x40, 0x1c, 0x2e]);
		expect(bytes.indexOf(Buffer.from([0x1b, 0x74, 2]))).toBeLessThan(bytes.findIndex((byte) => byte > 127));
		expect(lines).toContain('CAÑERÍA ½" Ó ¢1 500,00');
		expect(lines.join("")).not.toContain("?");
		expect(Math.max(...lines.map((line) => line.length))).toBe(columns);
		const figures = lines.filter((line) => / {2}¢?[\d ]+,\d\d$/.test(line));
		expect(figures.length).toBeGreaterThan(6);
		expect(new Set(figures.map((line) => line.length))).toEqual(new Set([columns]));
	});

	it("writes what the code page lacks with letters that it has", () => {
		const name = "Tubo 1⅜″ – 4½ “PVC” ⌀20 Sika™ cafe\u0301 Škoda";
		expect(paperText(documentOf([basketLine(name, 1)]))).toContain(
			'Tubo 1 3/8" - 4½ "PVC" Ø20 SikaTM café Skoda',
		);
	});

	it("lets no text send a command", () => {
		const anyUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
		const controlLike = fc.constantFrom(..."\x1b\x1d\x10\x00\n\r←↔►¶§☺⌂♪\x7f");
		const latin1 = String.fromCharCode(...Array.from({ length: 256 }, (_, code) => code));
		fc.assert(
			fc.property(fc.string({ unit: fc.oneof(anyUnit, controlLike), maxLength: 80 }), (typed) => {
				const document = documentOf([screw], { userName: typed });
				document.lines[0].description = typed;
				const bytes = slip(document, "58mm", { template: { header: typed, footer: typed } });
				const commands = (from) => from.filter((byte) => byte === 0x1d || byte === 0x10).length;
				expect(commands(bytes)).toBe(commands(slip(documentOf([screw]), "58mm")));
				expect(paperLines(bytes).join("")).toMatch(/^[ -~¡-ÿ]*$/);
			}),
			{ seed: 15, numRuns: 150, examples: [[latin1], ["\x1bp\x00\x19\xfa"], ["←p0"]] },
		);
	});

	it("carries the logo's dots, the QR, the cut and the drawer pulse", () => {
		const dots = Buffer.from([0xf0, 0x0f, 0x81, 0x00, 0xaa, 0x55, 0xff, 0x01, 1, 2, 3, 4, 5, 6, 7, 8]);
		const document = documentOf([screw]);
		const bytes = Buffer.from(
			encodeSlip(layOutReceipt(document, options), {
				paper: "58mm",
				logo: { width: 16, height: 8, bits: dots.toString("base64") },
				openDrawer: true,
			}),
		);
		expect(bytes.includes(Buffer.from([0x1d, 0x76, 0x30, 0, 2, 0, 8, 0, ...dots]))).toBe(true);
		expect(bytes.includes(`1P0https://tienda.example/r/${document.id}\x1d(k`)).toBe(true);
		expect([...bytes.subarray(-9)]).toEqual([0x1d, 0x56, 1, 0x0a, 0x1b, 0x70, 0, 50, 250]);
	});
});

describe("the layout", () => {
	it("case 1: states type, consecutive and key together, the total, the rounding and the change", () => {
		const text = paperText(
			documentOf([basketLine("Clavo", 1850, { qty: 1.238, unit: "Kg" })], {
				payments: [{ method: "cash", amount: 2588.039 }],
				cashTendered: 5000,
				change: 2410,
			}),
		);
		expect(text).toContain(
			"TIQUETE ELECTRÓNICO Consecutivo: 00100001040000000042 Clave: 5060501270031019999990010 0001040000000042112345678",
		);
		expect(text).toContain("Fecha: 05/01/2027 18:30 Condición de venta: Contado Moneda: CRC");
		expect(text).toContain("1,238 kg × 1 850,00 2 290,30 IVA 13 % 297,74");
		expect(text).toContain("Total CRC ¢2 588,04");
		expect(text).toContain("Efectivo ¢2 588,04 Redondeo ¢1,96 Recibido ¢5 000,00 Vuelto ¢2 410,00");
		expect(text).toContain("Autorizado mediante resolución MH-DGT-RES-0027-");
	});

	it("case 5: rounds the total once", () => {
		expect(paperText(documentOf(Array(3).fill(basketLine("Arandela", 10.05))))).toContain("Total CRC ¢34,07");
	});

	it("states the customer, exemption, discount, credit, rate and reference, with codes in words", () => {
		const { key, consecutive, createdAt } = documentOf([screw]);
		const text = paperText(
			documentOf(
				[basketLine("Cemento", 100, { discountPct: 10 }), basketLine("Libro", 50, { taxRatePct: 0 })],
				{
					type: "invoice",
					currency: "USD",
					exchangeRate: 505.25,
					creditDays: 30,
					payments: [],
					customer: {
						name: "Ana Mora",
						idType: "physical",
						idNumber: "109990888",
						email: null,
						phone: null,
						activityCode: null,
					},
					exemption: {
						docType: "04",
						number: "AL-00012345-26",
						institution: "01",
						date: "2026-03-01",
						points: 9,
					},
					reference: {
						type: "invoice",
						key,
						consecutive,
						createdAt,
						purpose: "replacesRejected",
						reason: "Cédula errada",
					},
				},
			),
		);
		for (const expected of [
			"Crédito a 30 días Vence: 04/02/2027 Moneda: USD Tipo de cambio: ¢505,25",
			"Nombre: Ana Mora Cédula física: 109990888",
			"Tipo: Autorización local genérica Número: AL-00012345-26 Institución: Ministerio de Hacienda",
			"Efecto: Sustituye un comprobante rechazado Motivo: Cédula errada",
			"Descuento 10 % -10,00 IVA 13 %, Exonerado 9 % 3,60",
			"IVA Exento 0,00",
			"Subtotal $150,00 Descuento -$10,00 IVA 13 % $3,60 Total USD $143,60",
			"IVA exonerado $8,10",
		]) {
			expect(text).toContain(expected);
		}
	});

	it.each([
		[{}, false, "Tiquete electrónico", []],
		[{ type: "creditNote", env: "sandbox" }, true, "Nota de crédito electrónica", ["PRÁCTICA", "COPIA"]],
		[{ type: "debitNote", status: "contingency" }, false, "Nota de débito electrónica", ["CONTINGENCIA"]],
		[{ type: "invoice", status: "rejected" }, false, "Factura electrónica", ["RECHAZADO"]],
		[
			{ key: null, consecutive: "P-0B0E7C1E", status: "contingency" },
			false,
			"Comprobante provisional",
			["CONTINGENCIA"],
		],
		[{ type: "quote", key: null, status: "draft" }, false, "Proforma", []],
	])("titles and marks %j", (changes, copy, title, notices) => {
		const receipt = layOutReceipt(documentOf([screw], changes), { ...options, copy });
		expect(receipt.title).toBe(title);
		expect(receipt.notices.map((notice) => notice.title)).toEqual(notices);
		expect(/Autorizado/.test(receipt.legend ?? "")).toBe(changes.key !== null);
	});

	it("case 10: a name stays the same text on paper, in every page and in a message", () => {
		const name = 'Broca 1/4" Negro & Rojo <nueva>';
		const document = documentOf([basketLine(name, 1000)]);
		const receipt = layOutReceipt(document, { ...options, template: { header: name, footer: name } });
		expect(paperLines(slip(document))).toContain(name);
		expect(receiptMessage(receipt)).toContain(name);
		for (const paper of ["58mm", "80mm", "A4"]) {
			const page = receiptPage(receipt, paper, null);
			expect(page.split("Broca 1/4&quot; Negro &amp; Rojo &lt;nueva&gt;")).toHaveLength(4);
			expect(page).not.toContain("<nueva>");
		}
	});
});

describe("printers", () => {
	it("reads an address with or without its port, and nothing else", () => {
		expect(parsePrinterAddress(" 192.168.1.50:9101 ")).toEqual({ address: "192.168.1.50", port: 9101 });
		expect(parsePrinterAddress("caja.local")).toEqual({ address: "caja.local", port: 9100 });
		for (const wrong of [
			"",
			"192.168.1",
			"192.168.1.256",
			"192.168.1.50:0",
			"192.168.1.50:70000",
			"http://a",
			"a b",
		]) {
			expect(parsePrinterAddress(wrong)).toBeNull();
		}
	});

	it("finds a template that fits when the chosen one is gone or on the wrong paper", () => {
		const roll = { id: "roll", paper: "80mm", footer: "rollo", isDefault: false };
		const sheet = { id: "sheet", paper: "A4", footer: "hoja", isDefault: true };
		const printer = { kind: "ethernet", templateId: "sheet", paper: "80mm" };
		expect(designForPrinter(printer, [sheet, roll])).toEqual(roll);
		expect(designForPrinter({ ...printer, kind: "system" }, [roll, sheet])).toEqual(sheet);
		expect(designForPrinter({ ...printer, templateId: "gone", paper: "58mm" }, [roll, sheet])).toMatchObject({
			paper: "58mm",
			footer: "hoja",
		});
		expect(designForPaper("A4", [])).toMatchObject({ paper: "A4", footer: "" });
	});
});
