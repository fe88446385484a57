import { hash, sign } from "node:crypto";
import { promisify } from "node:util";
import { shopTimestamp } from "@pos/core/time";
import type { SigningKey } from "./signing-key";
import { escapeText, tag } from "./xml";

const SCHEMAS = "https://cdn.comprobanteselectronicos.go.cr/xml-schemas";
const DS = "http://www.w3.org/2000/09/xmldsig#";
const XADES = "http://uri.etsi.org/01903/v1.3.2#";

/** With a callback, Node signs on its thread pool. */
const signAside = promisify(sign);

const algorithm = (name: string, uri: string): string => `<ds:${name} Algorithm="${uri}"></ds:${name}>`;

const SHA256 = algorithm("DigestMethod", "http://www.w3.org/2001/04/xmlenc#sha256");
const METHODS =
	algorithm("CanonicalizationMethod", "http://www.w3.org/TR/2001/REC-xml-c14n-20010315") +
	algorithm("SignatureMethod", "http://www.w3.org/2001/04/xmldsig-more#rsa-sha256");
const ENVELOPED = tag("ds:Transforms", algorithm("Transform", `${DS}enveloped-signature`));

const stated = (digest: string): string => SHA256 + tag("ds:DigestValue", digest);
const digestOf = (canonicalXml: string): string => stated(hash("sha256", canonicalXml, "base64"));

const POLICY_URL = `${SCHEMAS}/Resoluci%C3%B3n_General_sobre_disposiciones_t%C3%A9cnicas_comprobantes_electr%C3%B3nicos_para_efectos_tributarios.pdf`;
const POLICY = tag(
	"xades:SignaturePolicyIdentifier",
	tag(
		"xades:SignaturePolicyId",
		tag("xades:SigPolicyId", tag("xades:Identifier", POLICY_URL)) +
			tag("xades:SigPolicyHash", stated("DWxin1xWOeI8OuWQXazh4VjLWAaCLAA954em7DMh0h8=")),
	),
);
const DATA_FORMAT = tag(
	"xades:SignedDataObjectProperties",
	`<xades:DataObjectFormat ObjectReference="#document">${tag("xades:MimeType", "text/xml")}</xades:DataObjectFormat>`,
);

function signedProperties(key: SigningKey, now: number): string {
	const certificate =
		tag("xades:CertDigest", stated(key.certificateDigest)) +
		tag(
			"xades:IssuerSerial",
			tag("ds:X509IssuerName", escapeText(key.issuerName)) + tag("ds:X509SerialNumber", key.serialNumber),
		);
	const signature =
		tag("xades:SigningTime", shopTimestamp(now)) +
		tag("xades:SigningCertificate", tag("xades:Cert", certificate)) +
		POLICY;
	return tag("xades:SignedSignatureProperties", signature) + DATA_FORMAT;
}

/**
 * A whole v4.4 file with an enveloped XAdES-EPES signature. `content` must be canonical (see xml.ts).
 *
 * The canonical form of a part declares every namespace that it inherits. Each signed part is written with those
 * declarations, which XML allows, so the text in the file is the text that was hashed.
 */
export async function signedXml(
	root: string,
	content: string,
	key: SigningKey,
	now: number,
): Promise<string> {
	const own = `xmlns="${SCHEMAS}/v4.4/${root.charAt(0).toLowerCase()}${root.slice(1)}"`;
	const inherited = `${own} xmlns:ds="${DS}"`;
	const start = `<${root} ${own}>${content}`;
	const end = `</${root}>`;

	const keyInfo = `<ds:KeyInfo ${inherited} Id="key">${tag("ds:X509Data", tag("ds:X509Certificate", key.certificateBase64))}</ds:KeyInfo>`;
	const properties = `<xades:SignedProperties ${inherited} xmlns:xades="${XADES}" Id="properties">${signedProperties(key, now)}</xades:SignedProperties>`;
	const signedInfo =
		`<ds:SignedInfo ${inherited}>${METHODS}` +
		`<ds:Reference Id="document" URI="">${ENVELOPED}${digestOf(start + end)}</ds:Reference>` +
		`<ds:Reference URI="#key">${digestOf(keyInfo)}</ds:Reference>` +
		`<ds:Reference Type="http://uri.etsi.org/01903#SignedProperties" URI="#properties">${digestOf(properties)}</ds:Reference>` +
		"</ds:SignedInfo>";
	const value = (await signAside("sha256", Buffer.from(signedInfo), key.privateKey)).toString("base64");

	return (
		`<?xml version="1.0" encoding="utf-8"?>\n${start}` +
		`<ds:Signature xmlns:ds="${DS}" Id="signature">${signedInfo}${tag("ds:SignatureValue", value)}${keyInfo}` +
		`<ds:Object><xades:QualifyingProperties xmlns:xades="${XADES}" Target="#signature">${properties}` +
		`</xades:QualifyingProperties></ds:Object></ds:Signature>${end}`
	);
}
