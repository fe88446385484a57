import { createHash, type KeyObject, verify, X509Certificate } from "node:crypto";
import { XmlC14NMode, type XmlDocument, type XmlNode, XmlXPath } from "libxml2-wasm";
import { Recent } from "../recent";
import { childElements, withXml } from "./element";
import { type Finding, fault } from "./finding";
import { sameId } from "./identity";

const namespaces = { ds: "http://www.w3.org/2000/09/xmldsig#", xades: "http://uri.etsi.org/01903/v1.3.2#" };
const policyDigest = "DWxin1xWOeI8OuWQXazh4VjLWAaCLAA954em7DMh0h8=";
const enveloped = `${namespaces.ds}enveloped-signature`;
const inclusive = "http://www.w3.org/TR/2001/REC-xml-c14n-20010315";
const exclusive = "http://www.w3.org/2001/10/xml-exc-c14n#";
const digests = new Map([
	["http://www.w3.org/2001/04/xmlenc#sha256", "sha256"],
	["http://www.w3.org/2001/04/xmlenc#sha512", "sha512"],
]);
const signatureDigests = new Map([
	["http://www.w3.org/2001/04/xmldsig-more#rsa-sha256", "sha256"],
	["http://www.w3.org/2001/04/xmldsig-more#rsa-sha512", "sha512"],
]);

class InvalidSignature extends Error {}

function demand(condition: unknown, reason: string): asserts condition {
	if (!condition) throw new InvalidSignature(reason);
}

const compiled = new Map<string, XmlXPath>();

function find(from: XmlNode, path: string): XmlNode[] {
	const xpath = compiled.get(path) ?? XmlXPath.compile(path, namespaces);
	compiled.set(path, xpath);
	return from.find(xpath);
}

function textOf(from: XmlNode, path: string): string {
	return find(from, path)[0]?.content.replace(/\s/g, "") ?? "";
}

function only(nodes: XmlNode[], name: string): XmlNode {
	demand(nodes[0] && nodes.length === 1, `debe haber un solo elemento ${name}`);
	return nodes[0];
}

function canonical(target: XmlNode | XmlDocument, algorithm: string): Buffer {
	demand(
		algorithm === inclusive || algorithm === exclusive,
		"la canonicalización no es una de las admitidas",
	);
	const mode = algorithm === exclusive ? XmlC14NMode.XML_C14N_EXCLUSIVE_1_0 : XmlC14NMode.XML_C14N_1_0;
	const chunks: Buffer[] = [];
	const write = (chunk: Uint8Array): number => {
		chunks.push(Buffer.from(chunk));
		return chunk.length;
	};
	target.canonicalize({ write, close: () => true }, { mode });
	return Buffer.concat(chunks);
}

/** `holder` has the DigestMethod and the DigestValue. */
function digestMatches(holder: XmlNode, bytes: Buffer): boolean {
	const algorithm = digests.get(textOf(holder, "ds:DigestMethod/@Algorithm"));
	demand(algorithm, "el resumen debe ser SHA-256 o SHA-512");
	return createHash(algorithm).update(bytes).digest("base64") === textOf(holder, "ds:DigestValue");
}

type Certificate = { der: Buffer; publicKey: KeyObject; holder: string; from: number; until: number };

// Reading a certificate costs more than the rest of the check, and a shop always sends the same one.
const certificates = new Recent<Certificate>(100_000);

function readCertificate(base64: string): Certificate {
	try {
		const { raw, publicKey, subject, validFrom, validTo } = new X509Certificate(
			Buffer.from(base64, "base64"),
		);
		const holder = /^serialNumber=[A-Z]{3}-(.+)$/m.exec(subject)?.[1]?.replaceAll("-", "") ?? "";
		return { der: raw, publicKey, holder, from: Date.parse(validFrom), until: Date.parse(validTo) };
	} catch {
		throw new InvalidSignature("el certificado falta o no se puede leer");
	}
}

function certificateOf(signature: XmlNode): Certificate {
	const base64 = textOf(signature, "ds:KeyInfo/ds:X509Data/ds:X509Certificate");
	const certificate = certificates.get(base64) ?? readCertificate(base64);
	certificates.set(base64, certificate, base64.length);
	return certificate;
}

/** Returns the URI that the reference covers. */
function checkReference(reference: XmlNode, signature: XmlNode, unsigned: XmlDocument): string {
	const uri = only(find(reference, "@URI"), "URI en cada Reference").content;
	const transforms = find(reference, "ds:Transforms/ds:Transform/@Algorithm").map((node) => node.content);
	demand(uri !== "" || transforms.includes(enveloped), "falta la transformación enveloped-signature");
	const named = (): XmlNode[] =>
		find(signature, ".//*[@Id]").filter((node) => `#${textOf(node, "@Id")}` === uri);
	const target = uri === "" ? unsigned : only(named(), "con el Id de cada Reference");
	const bytes = canonical(target, transforms.find((transform) => transform !== enveloped) ?? inclusive);
	demand(
		digestMatches(reference, bytes),
		`${uri.slice(0, 80) || "el documento"} fue modificado después de firmarse`,
	);
	return uri;
}

function checkSignature(signature: XmlNode, unsigned: XmlDocument): Certificate {
	const signedInfo = only(find(signature, "ds:SignedInfo"), "SignedInfo");
	const properties = only(
		find(signature, "ds:Object/xades:QualifyingProperties/xades:SignedProperties"),
		"SignedProperties",
	);
	const references = find(signedInfo, "ds:Reference");
	demand(references.length <= 5, "tiene demasiadas referencias");
	const covered = references.map((reference) => checkReference(reference, signature, unsigned));
	demand(
		covered.includes("") && covered.includes(`#${textOf(properties, "@Id")}`),
		"debe cubrir el documento y SignedProperties",
	);
	demand(
		textOf(properties, ".//xades:SigPolicyHash/ds:DigestValue") === policyDigest,
		"la política no es la de Hacienda",
	);

	const certificate = certificateOf(signature);
	const isNamed = find(properties, ".//xades:CertDigest").some((digest) =>
		digestMatches(digest, certificate.der),
	);
	demand(isNamed, "SigningCertificate no corresponde al certificado");
	const algorithm = signatureDigests.get(textOf(signedInfo, "ds:SignatureMethod/@Algorithm"));
	demand(
		algorithm && certificate.publicKey.asymmetricKeyType === "rsa",
		"debe ser RSA con SHA-256 o SHA-512",
	);
	const signed = canonical(signedInfo, textOf(signedInfo, "ds:CanonicalizationMethod/@Algorithm"));
	const value = Buffer.from(textOf(signature, "ds:SignatureValue"), "base64");
	demand(
		verify(algorithm, signed, certificate.publicKey, value),
		"SignatureValue no corresponde al certificado",
	);
	return certificate;
}

/** Verifies the XAdES-EPES signature of `file`. `xml` is that file parsed, and loses its signature here. */
export function signatureFaults(file: Buffer, xml: XmlDocument, signer: string, now: number): Finding[] {
	try {
		only(find(xml.root, "ds:Signature"), "Signature").remove();
		const { holder, from, until } = withXml(file, ({ root }) => {
			// Canonicalising a part visits every node of its document, so this copy keeps only the signature.
			for (const element of childElements(root).slice(0, -1)) element.remove();
			return checkSignature(only(find(root, "ds:Signature"), "Signature"), xml);
		});
		demand(sameId(holder, signer), `el certificado pertenece a ${holder || "otra persona"} y no a ${signer}`);
		demand(from <= now && now <= until, "OUT_OF_BOUNDS_NO_POE, el certificado no está vigente");
		return [];
	} catch (error) {
		if (!(error instanceof InvalidSignature)) throw error;
		return [fault(`La firma del comprobante electrónico no es válida: ${error.message}.`)];
	}
}
