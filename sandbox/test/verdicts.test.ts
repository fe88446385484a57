import { describe, expect, test } from "vitest";
import { sandboxClient, tag } from "./client";
import { issuedAt, issuer, openKey, receiverMessage, sale, signed } from "./documents";

const { clock, get, key, submit } = await sandboxClient();

async function expectRejected(xml, code, cause, envelope = {}) {
	const { status, reply, detail } = await submit(xml, envelope);
	expect([status, tag(reply, "Mensaje")]).toEqual(["rechazado", "3"]);
	expect(detail).toMatch(new RegExp(`^${code}, "".*${cause}.*"", 0, 0$`, "m"));
}

const set = (name, value) => (xml) => xml.replace(new RegExp(`<${name}>[^<]*`), `<${name}>${value}`);
const drop = (name) => (xml) => xml.replace(new RegExp(`<${name}>.*</${name}>`), "");
const inKey = (position, text) => (xml) =>
	xml.replace(new RegExp(`(?<=<Clave>.{${position}}).{${text.length}}`), text);

describe("sound documents", () => {
	test.each(["01", "02", "03", "04"])("type %s is accepted under both canonicalisations", async (type) => {
		for (const exclusive of [false, true]) {
			const { status, reply, detail } = await submit(signed(sale(type), key, { exclusive }));
			expect(detail).not.toContain("errores");
			expect([status, tag(reply, "Mensaje"), tag(reply, "TotalFactura")]).toEqual(["aceptado", "1", "26520"]);
		}
	});

	test("a sale on credit needs no payment, and a rounding step is tolerated", async () => {
		const onCredit = drop("MedioPago")(sale()).replace(
			"01</CondicionVenta>",
			"02</CondicionVenta><PlazoCredito>30</PlazoCredito>",
		);
		expect((await submit(signed(onCredit.replace(">8000</Precio", ">8000.00005</Precio"), key))).status).toBe(
			"aceptado",
		);
	});

	test("a late document is accepted with warning -16", async () => {
		clock.now += 3 * 86_400_000;
		const { status, detail } = await submit(signed(sale(), key));
		expect(status).toBe("aceptado");
		expect(detail).toContain('[\ncodigo, mensaje, fila, columna\n-16, ""');
	});
});

describe("wrong content, properly signed", () => {
	test.each([
		[
			"elements out of order",
			(xml) => xml.replace(/(<Cantidad>.*?)(<Detalle>.*?)(?=<Precio)/, "$2$1"),
			-1,
			"Invalid content.*Detalle",
		],
		["a missing element", drop("ProveedorSistemas"), -1, "ProveedorSistemas}' is expected"],
		["an invoice with no receiver", drop("Receptor"), -1, "Receptor}' is expected"],
		["an unknown element", (xml) => xml.replace("</Emisor>", "<Fax>1</Fax>$&"), -1, "element 'Fax'"],
		["another version's namespace", (xml) => xml.replace("v4.4", "v4.3"), -1, "Cannot find the declaration"],
		["a unit in the wrong case", set("UnidadMedida", "kg"), -1, "'kg' of element 'UnidadMedida'"],
		["a short activity code", set("CodigoActividadEmisor", "47521"), -1, "CodigoActividadEmisor"],
		["an empty number", set("TotalDescuentos", ""), -1, "element 'TotalDescuentos'"],
		["six decimals", set("PrecioUnitario", "130.000001"), -1, "element 'PrecioUnitario'"],
		["a receiver's ID of the wrong shape", (xml) => xml.replace("102340567", "0102340567"), -1, "receptor"],
		["a key dated in UTC", inKey(3, "07"), -405, "fecha de la clave"],
		["a key with another ID", inKey(20, "1"), -1, "cédula de la clave"],
		["a key with another consecutive", inKey(23, "2"), -1, "consecutivo de la clave"],
		["a key with no situation", inKey(41, "4"), -1, "situación"],
		[
			"a ticket's number on an invoice",
			(xml) => xml.replaceAll("0010000101", "0010000104"),
			-1,
			"tipo de documento",
		],
		["a future time", set("FechaEmision", issuedAt.replace("22:30", "22:40")), -53, "futuro"],
		["a quantity of zero", set("Cantidad", 0), -1, "mayores que cero"],
		["a rate that is not its code's", set("CodigoTarifaIVA", "04"), -1, "Tarifa no corresponde"],
		["an exemption written as a share", set("TarifaExonerada", 99), -1, "TarifaExonerada supera"],
		["a missing breakdown", drop("TotalDesgloseImpuesto"), -487, "falta"],
		["a wrong breakdown", set("TotalMontoImpuesto", 1521), -488, "no coincide"],
		[
			"freight totalled as goods",
			(xml) => xml.replace("6511900009900", "4294401030100"),
			-111,
			"TotalServGravados",
		],
		["a cash sale with no payment", drop("MedioPago"), -496, "MedioPago"],
		["credit with no term", set("CondicionVenta", "02"), -1, "PlazoCredito"],
	])("%s", (_name, spoil, code, cause) => expectRejected(signed(spoil(sale()), key), code, cause));

	test.each(
		Object.entries({
			MontoTotal: -1,
			SubTotal: -1,
			BaseImponible: -454,
			Monto: -1,
			MontoExoneracion: -1,
			ImpuestoAsumidoEmisorFabrica: -476,
			ImpuestoNeto: -1,
			MontoTotalLinea: -1,
			TipoCambio: -1,
			TotalMercExonerada: -111,
			TotalGravado: -111,
			TotalVenta: -1,
			TotalDescuentos: -1,
			TotalVentaNeta: -1,
			TotalImpuesto: -1,
			TotalMedioPago: -1,
			TotalComprobante: -1,
		}),
	)("%s off by a thousandth", (name, code) => {
		const xml = sale();
		return expectRejected(signed(set(name, `${tag(xml, name)}.001`)(xml), key), code, `${name} es `);
	});

	test("a note with no reference", () =>
		expectRejected(signed(drop("InformacionReferencia")(sale("03")), key), -1, "InformacionReferencia"));

	test("a consecutive used before", async () => {
		const first = sale();
		expect((await submit(signed(first, key))).status).toBe("aceptado");
		await expectRejected(signed(sale("01", tag(first, "NumeroConsecutivo")), key), -99, "ya existe");
	});

	test("an envelope that names another key", () =>
		expectRejected(signed(sale(), key), -1, "clave del envío", { clave: "5".repeat(50) }));

	test("a cut file is rejected with an unknown issuer and no totals", async () => {
		const { status, reply } = await submit(signed(sale(), key).slice(0, 900));
		expect([status, tag(reply, "NombreEmisor"), tag(reply, "TotalFactura")]).toEqual([
			"rechazado",
			"DESCONOCIDO",
			"0",
		]);
	});
});

describe("wrong signatures", () => {
	const keyOf = async (query) => openKey(await get(`/credentials?${query}`));
	const edited = (from, to) => () => signed(sale(), key, { edit: (text) => text.replace(from, to) });

	test.each([
		["none", () => sale(), "Signature}' is expected"],
		[
			"text changed afterwards",
			() => signed(sale(), key).replace("Ana Mora", "Ana Mena"),
			"el documento fue modificado",
		],
		[
			"properties changed afterwards",
			() => signed(sale(), key).replace("SigningTime>2027", "SigningTime>2026"),
			"#properties fue modificado",
		],
		[
			"a spoiled value",
			() => signed(sale(), key).replace(/(?<=SignatureValue>).{8}/, "AAAAAAAA"),
			"SignatureValue",
		],
		["properties left uncovered", edited(/<ds:Reference URI="#.*/, ""), "debe cubrir"],
		["another policy", edited("DWxin", "AAAAA"), "política"],
		["another certificate's digest", edited(/(?<=CertDigest>.*?Value>)[^<]+/, "AAAA"), "SigningCertificate"],
		["no certificate", edited(/(?<=X509Certificate>)[^<]+/, "AAAA"), "no se puede leer"],
		[
			"another company's key",
			async () => signed(sale(), await keyOf("idNumber=3101111111")),
			"pertenece a 3101111111",
		],
		[
			"an expired key",
			async () => signed(sale(), await keyOf(`idNumber=${issuer}&expired=true`)),
			"OUT_OF_BOUNDS_NO_POE",
		],
	])("%s", async (_name, make, cause) => expectRejected(await make(), -1, cause));
});

describe("receiver messages", () => {
	const envelopeOf = (xml) => ({
		receptor: { tipoIdentificacion: "02", numeroIdentificacion: issuer },
		consecutivoReceptor: tag(xml, "NumeroConsecutivoReceptor"),
	});

	test("an answer to an invoice never seen is accepted, under key-consecutive", async () => {
		const xml = signed(receiverMessage(2, "06", "Faltan dos sacos"), key);
		expect((await submit(xml, envelopeOf(xml))).status).toBe("aceptado");
		expect((await get("/documents")).items[0].key).toBe(
			`${tag(xml, "Clave")}-${tag(xml, "NumeroConsecutivoReceptor")}`,
		);
	});

	test.each([
		["a rejection with no reason", receiverMessage(3, "07"), {}, "DetalleMensaje"],
		["a number of the wrong type", receiverMessage(1, "07"), {}, "no corresponde al mensaje"],
		["an envelope with no receiver", receiverMessage(1, "05"), { receptor: undefined }, "receptor del envío"],
	])("%s", (_name, xml, envelope, cause) =>
		expectRejected(signed(xml, key), -1, cause, { ...envelopeOf(xml), ...envelope }),
	);
});
