import { type IdType, idNumber, idTypes, instant } from "@pos/core/api/fields";
import { MAX_PURCHASE_LINES } from "@pos/core/api/purchases";
import type { SupplierInvoice } from "@pos/core/api/supplier-invoices";
import { difference, MAX_QUANTITY, r3, sum } from "@pos/core/money";
import { Refusal } from "@pos/core/refusal";
import { cleanLine, clip } from "@pos/core/text";
import { ParseOption, XmlDocument, XmlParseError } from "libxml2-wasm";
import { idTypeCodes, rootNames } from "../hacienda/codes";
import { Fields } from "./xml-fields";

const readableTypes = ["invoice", "creditNote", "debitNote"] as const;

/** VAT, and its special and used-goods forms. The shop recovers these; any other tax is part of the cost. */
const VAT_CODES = ["01", "07", "08"];

interface XmlLine {
	codes: string[];
	description: string;
	qty: number;
	unit: string;
	netTotal: number;
}

export interface XmlSupplier {
	name: string;
	idType: IdType;
	idNumber: string;
	email: string;
	phone: string;
}

export type SupplierXml = Pick<
	SupplierInvoice,
	"type" | "key" | "currency" | "exchangeRate" | "total" | "taxTotal"
> & { issuedAt: number; supplier: XmlSupplier; receiverIdNumber: string | null; lines: XmlLine[] };

function parse(bytes: Uint8Array): XmlDocument {
	try {
		return XmlDocument.fromBuffer(bytes, { option: ParseOption.XML_PARSE_NO_XXE });
	} catch (error) {
		if (!(error instanceof XmlParseError)) throw error;
		const { line = 1, message = error.message } = error.details[0] ?? {};
		throw new Refusal("xml_unreadable", { line, cause: clip(cleanLine(message), 120) });
	}
}

function typeOf(root: string): SupplierInvoice["type"] {
	const type = readableTypes.find((each) => rootNames[each] === root);
	if (type) return type;
	if (root === "MensajeHacienda") throw new Refusal("xml_is_hacienda_reply");
	if (root === rootNames.ticket) throw new Refusal("xml_is_ticket");
	throw new Refusal("xml_not_invoice", { root: clip(root, 60) });
}

/** A time with no offset is Costa Rica's. */
function issueTime(root: Fields): number {
	const written = root.text("FechaEmision");
	const zoned = /(Z|[+-]\d\d:\d\d)$/.test(written) ? written : `${written}-06:00`;
	return zoned.startsWith("20") && instant.safeParse(zoned).success
		? Date.parse(zoned)
		: root.refuse("FechaEmision");
}

/** Some software pads an ID with zeros to 12 places, as the key does. */
const idNumberOf = (id: Fields): string =>
	idNumber.safeParse(id.text("Numero").replace(/^0+/, "")).data ?? id.refuse("Numero");

function readSupplier(issuer: Fields): XmlSupplier {
	const id = issuer.group("Identificacion");
	const number = idNumberOf(id);
	return {
		name: clip(issuer.text("Nombre"), 100),
		idType: idTypes.find((type) => idTypeCodes[type] === id.text("Tipo")) ?? id.refuse("Tipo"),
		idNumber: /^[0-9A-Z]{9,12}$/.test(number) ? number : id.refuse("Numero"),
		email: issuer.optionalText("CorreoElectronico"),
		phone: issuer.optionalGroup("Telefono")?.optionalText("NumTelefono") ?? "",
	};
}

function taxesInCost(line: Fields): number {
	const billed = line
		.groups("Impuesto")
		.filter((tax) => !VAT_CODES.includes(tax.text("Codigo")))
		.map((tax) =>
			difference(
				tax.number("Monto"),
				tax.optionalGroup("Exoneracion")?.optionalNumber("MontoExoneracion") ?? 0,
			),
		);
	return Math.max(0, difference(sum(billed), line.optionalNumber("ImpuestoAsumidoEmisorFabrica")));
}

const readLine = (line: Fields): XmlLine => ({
	codes: line
		.groups("CodigoComercial")
		.map((code) => clip(code.optionalText("Codigo"), 60))
		.filter(Boolean)
		.slice(0, 5),
	description: clip(line.text("Detalle"), 200),
	qty: r3(line.number("Cantidad", MAX_QUANTITY)),
	unit: clip(line.optionalText("UnidadMedidaComercial") || line.optionalText("UnidadMedida"), 20),
	netTotal: sum([line.number("SubTotal"), taxesInCost(line)]),
});

function readLines(detail: Fields | undefined): XmlLine[] {
	if (!detail) return [];
	if (detail.count("LineaDetalle") > MAX_PURCHASE_LINES)
		throw new Refusal("xml_too_many_lines", { max: MAX_PURCHASE_LINES });
	return detail.groups("LineaDetalle").map(readLine);
}

function readDocument(xml: XmlDocument): SupplierXml {
	// Reading an element's text would expand the entities that a DOCTYPE declares.
	if (xml.dtd) throw new Refusal("xml_has_doctype");
	const type = typeOf(xml.root.name);
	const root = new Fields(xml.root);
	const summary = root.group("ResumenFactura");
	// Version 4.3 leaves this out for colones.
	const money = summary.optionalGroup("CodigoTipoMoneda");
	const receiver = root.optionalGroup("Receptor")?.optionalGroup("Identificacion");
	return {
		type,
		key: root.text("Clave", /^[0-9A-Za-z]{50}$/),
		issuedAt: issueTime(root),
		supplier: readSupplier(root.group("Emisor")),
		receiverIdNumber: receiver ? idNumberOf(receiver) : null,
		currency: money?.text("CodigoMoneda", /^[A-Z]{3}$/) ?? "CRC",
		exchangeRate: money?.optionalNumber("TipoCambio") || 1,
		total: summary.number("TotalComprobante"),
		taxTotal: summary.optionalNumber("TotalImpuesto"),
		lines: readLines(root.optionalGroup("DetalleServicio")),
	};
}

/** Reads an invoice or note of version 4.3 or 4.4. Its signature and its sums are Hacienda's to check. */
export function readSupplierXml(bytes: Uint8Array): SupplierXml {
	const xml = parse(bytes);
	try {
		return readDocument(xml);
	} finally {
		xml.dispose();
	}
}
