import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { XmlDocument } from "libxml2-wasm";
import { afterAll, describe, expect, test } from "vitest";
import { signedDocumentXml } from "../src/hacienda/document-xml";
import { openP12 } from "../src/hacienda/p12";
import { signedReceiverMessageXml } from "../src/hacienda/receiver-message";
import { assertKeyFits, signingKeyOf } from "../src/hacienda/signing-key";
import { keyFile, sampleDocument, sampleLine } from "./hacienda-samples";

const key = signingKeyOf(openP12(keyFile("company-rc2"), "1234"));
const now = Date.parse("2027-01-06T00:30:00Z");
const customer = { name: "Ana Mora", idType: "physical", idNumber: "112340567", activityCode: "4100.0" };
const xmlOf = (fields) => signedDocumentXml(sampleDocument(fields), key, now);

function valuesAt(xml, path) {
	const parsed = XmlDocument.fromString(xml);
	const values = parsed.find(`//${path.replace(/\w+/g, "*[local-name()='$&']")}`).map((node) => node.content);
	parsed.dispose();
	return values;
}
const amountsAt = (xml, path) => valuesAt(xml, path).map(Number);
const refusal = (code, field) =>
	expect.objectContaining({ code, details: expect.objectContaining({ field }) });

const hardText = 'Broca 1/4" Negro & Rojo <nueva>';
const awkwardLines = [
	sampleLine({ name: hardText, internalCode: "X".repeat(30) }),
	sampleLine({ name: "😀a", unit: "Otros" }),
	sampleLine({ name: "Tubo\r\u0085PVC\0\ud800]]>", unitLabel: "rollo de cien metros lineales" }),
];
const message = {
	key: "5".repeat(50),
	supplierIdNumber: "3101888888",
	taxTotal: 13,
	total: 113,
	answer: "rejected",
	reason: "No",
	receiverIdNumber: "3101999999",
	consecutive: "00100001070000000001",
};

describe("a P12", () => {
	test("opens with a legacy cipher, and with AES and a PIN that has ñ", () => {
		expect(key.idNumber).toBe("3101999999");
		expect(signingKeyOf(openP12(keyFile("person-aes"), "Cañería-2026!")).idNumber).toBe("112340567");
	});

	test("is refused with its own cause for each fault", () => {
		const file = keyFile("company-rc2");
		expect(() => openP12(file, "4321")).toThrow(refusal("wrong_p12_pin", "p12Pin"));
		for (const other of [
			Buffer.from("%PDF-1.7"),
			file.subarray(0, 900),
			Buffer.from(key.certificateBase64, "base64"),
		])
			expect(() => openP12(other, "1234")).toThrow(refusal("not_a_p12", "p12Base64"));
		expect(() => openP12(keyFile("no-key"), "1234")).toThrow(refusal("not_a_signing_key", "p12Base64"));
		expect(() => assertKeyFits(key, "3101888888", now)).toThrow(
			refusal("key_of_another_company", "p12Base64"),
		);
		expect(() => assertKeyFits(key, "3101999999", key.expiresAt)).toThrow(
			refusal("signing_key_expired", "p12Base64"),
		);
	});
});

describe("a document's XML", () => {
	test("case 10: text arrives as it was typed, and awkward text is made to fit the schema", async () => {
		const xml = await xmlOf({ lines: awkwardLines, customer: { ...customer, name: "Ñ".repeat(150) } });
		expect(valuesAt(xml, "Detalle")).toEqual([hardText, "😀a.", "Tubo PVC ]]>"]);
		expect(valuesAt(xml, "CodigoComercial/Codigo")[0]).toHaveLength(20);
		expect(valuesAt(xml, "UnidadMedidaComercial")).toEqual(["Unidad", "rollo de cien metros"]);
		expect(valuesAt(xml, "Receptor/Nombre")[0]).toHaveLength(100);
	});

	test("case 9: the time of issue is Costa Rica's", async () => {
		expect(valuesAt(await xmlOf({ createdAt: "2027-01-06T00:30:00Z" }), "FechaEmision")).toEqual([
			"2027-01-05T18:30:00-06:00",
		]);
	});

	test("the summary parts goods from services, and taxed from exempt and exonerated", async () => {
		const exemption = {
			docType: "04",
			number: "AL-1",
			institution: "01",
			date: "2027-01-04",
			points: 9,
			cabys: ["4294401030100"],
		};
		const lines = [
			sampleLine({ price: 130 }, { qty: 100, discountPct: 10 }),
			sampleLine({ price: 5000, taxRatePct: 0, cabys: "3221000000000" }),
			sampleLine({ price: 8000, cabys: "6511900009900" }),
		];
		const xml = await xmlOf({ type: "invoice", customer, exemption, lines });
		const expected = {
			TarifaExonerada: [9],
			MontoExoneracion: [1053],
			TotalMercExonerada: [9000],
			TotalMercanciasGravadas: [4000],
			TotalExento: [5000],
			TotalServGravados: [8000],
			TotalMontoImpuesto: [1508, 0],
			TotalComprobante: [26208],
		};
		for (const [name, amounts] of Object.entries(expected))
			expect(amountsAt(xml, name), name).toEqual(amounts);
	});

	test("states credit terms, and the buyer's activity except on a ticket", async () => {
		const xml = await xmlOf({ type: "invoice", customer, creditDays: 30, payments: [] });
		const names = ["CondicionVenta", "PlazoCredito", "MedioPago", "CodigoActividadReceptor"];
		expect(names.map((name) => valuesAt(xml, name))).toEqual([["02"], ["30"], [], ["4100.0"]]);
		expect(await xmlOf({ customer })).not.toContain("CodigoActividadReceptor");
	});

	test.each([
		["creditNote", "returnsGoods", "04", "06"],
		["creditNote", "cancels", "04", "01"],
		["debitNote", "addsCharges", "04", "02"],
		["ticket", "replacesRejected", "10", "16"],
	])("a %s that %s cites its ticket as %s with code %s", async (type, purpose, cited, code) => {
		const xml = await xmlOf({ type, reference: { ...sampleDocument(), purpose, reason: "Motivo" } });
		expect([...valuesAt(xml, "TipoDocIR"), ...valuesAt(xml, "InformacionReferencia/Codigo")]).toEqual([
			cited,
			code,
		]);
	});

	test("an answer to a supplier is refused for an ID that its schema cannot hold", () => {
		expect(() => signedReceiverMessageXml({ ...message, receiverIdNumber: "3101A00001" }, key, now)).toThrow(
			/letters/,
		);
	});
});

describe("xmlsec1", () => {
	const folder = mkdtempSync(join(tmpdir(), "pos-signature-"));
	afterAll(() => rmSync(folder, { recursive: true }));
	function verify(xml) {
		const file = join(folder, "signed.xml");
		writeFileSync(file, xml);
		execFileSync("xmlsec1", ["--verify", "--insecure", "--id-attr:Id", "SignedProperties", file], {
			stdio: "pipe",
		});
	}

	test("verifies the four documents and the answer to a supplier, and notices a changed amount", async () => {
		const files = await Promise.all(
			["ticket", "invoice", "creditNote", "debitNote"].map((type) =>
				xmlOf({ type, customer, lines: awkwardLines }),
			),
		);
		for (const xml of [...files, await signedReceiverMessageXml(message, key, now)])
			expect(() => verify(xml)).not.toThrow();
		expect(() => verify(files[0].replace("1000.00000", "100.00000"))).toThrow();
	});
});
