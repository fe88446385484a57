import type { Issuer } from "@pos/core/api/company";
import type { Document, DocumentCustomer } from "@pos/core/api/documents";
import type { IdType } from "@pos/core/api/fields";
import { documentText } from "@pos/core/locales/documents";
import { seriesCodes } from "@pos/core/selling/numbering";
import { shopTimestamp } from "@pos/core/time";
import { idTypeCodes, OTHER, referenceCodes, rootNames } from "./codes";
import { linesXml } from "./document-lines";
import { summaryXml } from "./document-summary";
import { signedXml } from "./signature";
import type { SigningKey } from "./signing-key";
import { optionalTag, optionalTextTag, tag, textTag } from "./xml";

const CASH_SALE = "01";
const CREDIT_SALE = "02";
const REJECTED_BY_HACIENDA = "10";
const SPECIFIC_LOCAL_EXEMPTION = "11";
const REFERS_TO = "04";

const identificationXml = (type: IdType, number: string): string =>
	tag("Identificacion", tag("Tipo", idTypeCodes[type]) + textTag("Numero", number, 0, 20));

/** The phone is optional, and a foreign number does not say where its country code ends. */
const phoneXml = (phone: string | null): string =>
	phone && /^\d{8}$/.test(phone) ? tag("Telefono", tag("CodigoPais", 506) + tag("NumTelefono", phone)) : "";

function issuerXml(issuer: Issuer): string {
	const { postalCode, details } = issuer.address;
	return tag(
		"Emisor",
		textTag("Nombre", issuer.legalName, 5, 100) +
			identificationXml(issuer.idType, issuer.idNumber) +
			optionalTextTag("NombreComercial", issuer.tradeName, 3, 80) +
			tag(
				"Ubicacion",
				tag("Provincia", postalCode.slice(0, 1)) +
					tag("Canton", postalCode.slice(1, 3)) +
					tag("Distrito", postalCode.slice(3)) +
					textTag("OtrasSenas", details, 5, 250),
			) +
			phoneXml(issuer.phone) +
			textTag("CorreoElectronico", issuer.email, 0, 160),
	);
}

const receiverXml = ({ name, idType, idNumber, phone, email }: DocumentCustomer): string =>
	tag(
		"Receptor",
		textTag("Nombre", name, 3, 100) +
			(idType && idNumber ? identificationXml(idType, idNumber) : "") +
			phoneXml(phone) +
			optionalTextTag("CorreoElectronico", email, 0, 160),
	);

function citationXml(reference: NonNullable<Document["reference"]>): string {
	const replaces = reference.purpose === "replacesRejected";
	return tag(
		"InformacionReferencia",
		tag("TipoDocIR", replaces ? REJECTED_BY_HACIENDA : seriesCodes[reference.type]) +
			tag("Numero", reference.key) +
			tag("FechaEmisionIR", shopTimestamp(reference.createdAt)) +
			tag("Codigo", referenceCodes[reference.purpose]) +
			textTag("Razon", reference.reason, 3, 180),
	);
}

/** A reissued note cites its sale, then the rejected note. */
function referenceXml({ reference }: Document): string {
	if (!reference) return "";
	const replacement = { purpose: "replacesRejected", reason: documentText.reissueReason } as const;
	const replaced = reference.replaces
		? citationXml({ ...reference, ...reference.replaces, ...replacement })
		: "";
	return citationXml(reference) + replaced;
}

/** A specific local authorisation must also be cited as a reference. */
function exemptionReferenceXml({ exemption, exemptTotal }: Document): string {
	if (exemption?.docType !== SPECIFIC_LOCAL_EXEMPTION || !exemptTotal) return "";
	return tag(
		"InformacionReferencia",
		tag("TipoDocIR", OTHER) +
			tag("TipoDocRefOTRO", "Autorización de exoneración") +
			textTag("Numero", exemption.number, 0, 50) +
			tag("FechaEmisionIR", `${exemption.date}T00:00:00-06:00`) +
			tag("Codigo", REFERS_TO) +
			tag("Razon", "Exoneración por autorización local concreta"),
	);
}

/** The signed v4.4 file of a ticket, invoice or note. Store and send it untouched. */
export function signedDocumentXml(document: Document, key: SigningKey, now: number): Promise<string> {
	const { type, issuer, customer, creditDays } = document;
	if (type === "quote" || !document.key) throw new Error("A quote is not a document for Hacienda");
	const content =
		tag("Clave", document.key) +
		// Software that a business runs for itself states the business's own ID.
		tag("ProveedorSistemas", issuer.idNumber) +
		tag("CodigoActividadEmisor", issuer.activityCode) +
		optionalTag("CodigoActividadReceptor", type === "ticket" ? null : customer?.activityCode) +
		tag("NumeroConsecutivo", document.consecutive) +
		tag("FechaEmision", shopTimestamp(document.createdAt)) +
		issuerXml(issuer) +
		(customer ? receiverXml(customer) : "") +
		tag("CondicionVenta", creditDays ? CREDIT_SALE : CASH_SALE) +
		optionalTag("PlazoCredito", creditDays) +
		linesXml(document) +
		summaryXml(document) +
		referenceXml(document) +
		exemptionReferenceXml(document);
	return signedXml(rootNames[type], content, key, now);
}
