import { Refusal } from "@pos/core/refusal";
import forge from "node-forge";

export interface KeyPems {
	privateKey: string;
	certificate: string;
}

/** Real keys stretch their PIN over 2,048 to 100,000 rounds. A damaged count would keep the server busy for hours. */
const MAX_ROUNDS = 200_000;

const { INTEGER, OCTETSTRING } = forge.asn1.Type;

/** A count of rounds is the integer that follows a salt. */
function asksTooManyRounds({ type, value }: forge.asn1.Asn1): boolean {
	if (Array.isArray(value)) {
		return value.some((part, place) =>
			part.type === INTEGER && value[place - 1]?.type === OCTETSTRING
				? Number.parseInt(forge.util.bytesToHex(String(part.value)), 16) > MAX_ROUNDS
				: asksTooManyRounds(part),
		);
	}
	try {
		return type === OCTETSTRING && asksTooManyRounds(forge.asn1.fromDer(value));
	} catch {
		// Salts and encrypted bytes are not ASN.1.
		return false;
	}
}

function parse(file: Uint8Array): forge.asn1.Asn1 {
	try {
		const tree = forge.asn1.fromDer(Buffer.from(file).toString("binary"));
		// A P12 is a sequence that starts with its version, 3. Certificates and bare keys are ASN.1 too.
		if (Array.isArray(tree.value) && tree.value[0]?.value === "\x03" && !asksTooManyRounds(tree)) return tree;
	} catch {
		// Refused below.
	}
	throw new Refusal("not_a_p12", { field: "p12Base64" });
}

function decrypt(tree: forge.asn1.Asn1, pin: string): forge.pkcs12.Pkcs12Pfx {
	try {
		return forge.pkcs12.pkcs12FromAsn1(tree, pin);
	} catch (error) {
		if (String(error).includes("MAC could not be verified")) {
			throw new Refusal("wrong_p12_pin", { field: "p12Pin" });
		}
	}
	// The PIN passed the file's integrity check, which reads it as UTF-16. AES reads it as UTF-8, but forge gives
	// both the same string. So a PIN with ñ opens on a second pass, without that check.
	try {
		const withoutMac = { ...tree, value: (tree.value as forge.asn1.Asn1[]).slice(0, 2) };
		return forge.pkcs12.pkcs12FromAsn1(withoutMac, forge.util.encodeUtf8(pin));
	} catch {
		throw new Refusal("not_a_p12", { field: "p12Base64" });
	}
}

/** Takes the private key and its own certificate out of a P12, which also holds the authority's chain. */
export function openP12(file: Uint8Array, pin: string): KeyPems {
	const bags = decrypt(parse(file), pin).safeContents.flatMap((contents) => contents.safeBags);
	const key = bags.find((bag) => bag.key)?.key;
	const certificate = bags.find(
		(bag) => key && (bag.cert?.publicKey as forge.pki.rsa.PublicKey | undefined)?.n.equals(key.n),
	)?.cert;
	if (!key || !certificate) throw new Refusal("not_a_signing_key", { field: "p12Base64" });
	return { privateKey: forge.pki.privateKeyToPem(key), certificate: forge.pki.certificateToPem(certificate) };
}
