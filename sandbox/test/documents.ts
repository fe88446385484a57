import { createHash, sign } from "node:crypto";
import { XmlDocument } from "libxml2-wasm";
import forge from "node-forge";

export const issuer = "3101999999";
export const issuedAt = "2027-01-06T22:30:00-06:00";
const schemas = "https://cdn.comprobanteselectronicos.go.cr/xml-schemas/v4.4";
const roots = {
	"01": "FacturaElectronica",
	"02": "NotaDebitoElectronica",
	"03": "NotaCreditoElectronica",
	"04": "TiqueteElectronico",
};

/** `{A: {B: 1}}` as `<A><B>1</B></A>`; an array repeats its element. */
function elements(fields) {
	return Object.entries(fields)
		.flatMap(([name, value]) =>
			[value ?? []]
				.flat()
				.map((one) => `<${name}>${typeof one === "object" ? elements(one) : one}</${name}>`),
		)
		.join("");
}

function file(root, fields) {
	const schema = root[0].toLowerCase() + root.slice(1);
	return `<?xml version="1.0" encoding="utf-8"?>\n<${root} xmlns="${schemas}/${schema}">${elements(fields)}</${root}>`;
}

function line(number, cabys, qty, price, { discount = 0, rateCode = "08", rate = 13, points = 0 } = {}) {
	const net = qty * price - discount;
	const tax = (net * (rate - points)) / 100;
	return {
		NumeroLinea: number,
		CodigoCABYS: cabys,
		Cantidad: qty,
		UnidadMedida: "Unid",
		Detalle: "Caño &amp; unión ½",
		PrecioUnitario: price,
		MontoTotal: qty * price,
		Descuento: discount ? { MontoDescuento: discount, CodigoDescuento: "07" } : undefined,
		SubTotal: net,
		BaseImponible: net,
		Impuesto: {
			Codigo: "01",
			CodigoTarifaIVA: rateCode,
			Tarifa: rate,
			Monto: (net * rate) / 100,
			Exoneracion: points
				? {
						TipoDocumentoEX1: "04",
						NumeroDocumento: "AL-00000009-26",
						NombreInstitucion: "01",
						FechaEmisionEX: "2026-01-15T00:00:00-06:00",
						TarifaExonerada: points,
						MontoExoneracion: (net * points) / 100,
					}
				: undefined,
		},
		ImpuestoAsumidoEmisorFabrica: 0,
		ImpuestoNeto: tax,
		MontoTotalLinea: net + tax,
	};
}

let lastNumber = 0;
const nextConsecutive = (type) => `00100001${type}${String(++lastNumber).padStart(10, "0")}`;

/** Exempted goods with a discount, an exempt book and taxed freight, issued late on a Costa Rican evening. */
export function sale(type = "01", consecutive = nextConsecutive(type)) {
	return file(roots[type], {
		Clave: `50606012700${issuer}${consecutive}1${10_000_000 + ++lastNumber}`,
		ProveedorSistemas: issuer,
		CodigoActividadEmisor: "4752.1",
		NumeroConsecutivo: consecutive,
		FechaEmision: issuedAt,
		Emisor: {
			Nombre: "Ferretería &lt;La Tuerca&gt;",
			Identificacion: { Tipo: "02", Numero: issuer },
			Ubicacion: { Provincia: 1, Canton: "01", Distrito: "01", OtrasSenas: "Frente al parque" },
			CorreoElectronico: "ventas@example.com",
		},
		Receptor:
			type === "04" ? undefined : { Nombre: "Ana Mora", Identificacion: { Tipo: "01", Numero: "102340567" } },
		CondicionVenta: "01",
		DetalleServicio: {
			LineaDetalle: [
				line(1, "4294401030100", 100, 130, { discount: 1000, points: 9 }),
				line(2, "3229900009900", 1, 5000, { rateCode: "10", rate: 0 }),
				line(3, "6511900009900", 1, 8000),
			],
		},
		ResumenFactura: {
			CodigoTipoMoneda: { CodigoMoneda: "CRC", TipoCambio: 1 },
			TotalServGravados: 8000,
			TotalMercanciasGravadas: 4000,
			TotalMercanciasExentas: 5000,
			TotalMercExonerada: 9000,
			TotalGravado: 12000,
			TotalExento: 5000,
			TotalExonerado: 9000,
			TotalVenta: 26000,
			TotalDescuentos: 1000,
			TotalVentaNeta: 25000,
			TotalDesgloseImpuesto: [
				{ Codigo: "01", CodigoTarifaIVA: "08", TotalMontoImpuesto: 1520 },
				{ Codigo: "01", CodigoTarifaIVA: "10", TotalMontoImpuesto: 0 },
			],
			TotalImpuesto: 1520,
			MedioPago: [
				{ TipoMedioPago: "01", TotalMedioPago: 20000 },
				{ TipoMedioPago: "06", TotalMedioPago: 6520 },
			],
			TotalComprobante: 26520,
		},
		InformacionReferencia: ["02", "03"].includes(type)
			? {
					TipoDocIR: "01",
					Numero: "5".repeat(50),
					FechaEmisionIR: issuedAt,
					Codigo: "06",
					Razon: "Devolución",
				}
			: undefined,
	});
}

export function receiverMessage(answer, type, reason?) {
	return file("MensajeReceptor", {
		Clave: `50604012700310177777700100001010000000042112345678`,
		NumeroCedulaEmisor: "3101777777",
		FechaEmisionDoc: issuedAt,
		Mensaje: answer,
		DetalleMensaje: reason,
		MontoTotalImpuesto: 130,
		TotalFactura: 1130,
		NumeroCedulaReceptor: issuer,
		NumeroConsecutivoReceptor: nextConsecutive(type),
	});
}

export function openKey({ p12Base64, p12Pin }) {
	const p12 = forge.pkcs12.pkcs12FromAsn1(forge.asn1.fromDer(atob(p12Base64)), p12Pin);
	const bags = p12.safeContents.flatMap(({ safeBags }) => safeBags);
	const certificates = bags.flatMap(({ cert }) => cert ?? []);
	return {
		certificates,
		privateKey: forge.pki.privateKeyToPem(bags.find(({ key }) => key)!.key!),
		der: Buffer.from(forge.asn1.toDer(forge.pki.certificateToAsn1(certificates[0])).getBytes(), "binary"),
	};
}

const ds = "http://www.w3.org/2000/09/xmldsig#";
const algorithms = [
	"http://www.w3.org/TR/2001/REC-xml-c14n-20010315",
	"http://www.w3.org/2001/10/xml-exc-c14n#",
];
const sha256 = (bytes) => createHash("sha256").update(bytes).digest("base64");
const digest = (value) =>
	`<ds:DigestMethod Algorithm="http://www.w3.org/2001/04/xmlenc#sha256"/><ds:DigestValue>${value}</ds:DigestValue>`;

/** XAdES-EPES. `edit` changes the signature's text before it is digested and signed. */
export function signed(xml, key, { exclusive = false, edit = (text) => text } = {}) {
	const mode = exclusive ? 1 : 0;
	const canonical = (text, name?) => {
		const document = XmlDocument.fromString(text);
		const bytes = (name ? document.get(`//*[local-name()='${name}']`)! : document).canonicalizeToString({
			mode,
		});
		document.dispose();
		return bytes;
	};
	const reference = (uri, first, value) =>
		`<ds:Reference URI="${uri}"><ds:Transforms>${first}<ds:Transform Algorithm="${algorithms[mode]}"/></ds:Transforms>${digest(value)}</ds:Reference>`;
	const signature = edit(`<ds:Signature xmlns:ds="${ds}" Id="signature"><ds:SignedInfo>
		<ds:CanonicalizationMethod Algorithm="${algorithms[mode]}"/>
		<ds:SignatureMethod Algorithm="http://www.w3.org/2001/04/xmldsig-more#rsa-sha256"/>
		${reference("", `<ds:Transform Algorithm="${ds}enveloped-signature"/>`, sha256(canonical(xml)))}
		${reference("#properties", "", "@properties")}
		</ds:SignedInfo><ds:SignatureValue>@value</ds:SignatureValue>
		<ds:KeyInfo><ds:X509Data><ds:X509Certificate>${key.der.toString("base64")}</ds:X509Certificate></ds:X509Data></ds:KeyInfo>
		<ds:Object><x:QualifyingProperties xmlns:x="http://uri.etsi.org/01903/v1.3.2#" Target="#signature">
		<x:SignedProperties Id="properties"><x:SignedSignatureProperties><x:SigningTime>${issuedAt}</x:SigningTime>
		<x:SigningCertificate><x:Cert><x:CertDigest>${digest(sha256(key.der))}</x:CertDigest></x:Cert></x:SigningCertificate>
		<x:SignaturePolicyIdentifier><x:SignaturePolicyId>
		<x:SigPolicyHash>${digest("DWxin1xWOeI8OuWQXazh4VjLWAaCLAA954em7DMh0h8=")}</x:SigPolicyHash>
		</x:SignaturePolicyId></x:SignaturePolicyIdentifier>
		</x:SignedSignatureProperties></x:SignedProperties></x:QualifyingProperties></ds:Object></ds:Signature>`);
	const draft = xml.replace(/<\/\w+>$/, `${signature}$&`);
	const digested = draft.replace("@properties", sha256(canonical(draft, "SignedProperties")));
	const value = sign("sha256", Buffer.from(canonical(digested, "SignedInfo")), key.privateKey);
	return digested.replace("@value", value.toString("base64"));
}
