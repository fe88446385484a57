import { createHash, generateKeyPair, randomBytes } from "node:crypto";
import { promisify } from "node:util";
import forge from "node-forge";
import { z } from "zod";
import { day } from "../clock";

export const credentialsQuery = z.object({
	idNumber: z
		.string()
		.transform((id) => id.replaceAll("-", "").toUpperCase())
		.pipe(z.string().regex(/^[0-9A-Z]{9,12}$/, "An ID has 9 to 12 letters or digits")),
	expired: z.stringbool().default(false),
	expiresInDays: z.coerce
		.number()
		.min(-3650)
		.max(3650)
		.default(3 * 365),
	pin: z.string().min(1).max(64).default("1234"),
	cipher: z.enum(["3des", "aes"]).default("3des"),
});

type Credentials = { p12Base64: string; p12Pin: string; username: string; password: string };
type Holder = { key: forge.pki.rsa.PrivateKey; name: forge.pki.CertificateField[] };
type Keys = {
	taxpayerKey: forge.pki.rsa.PrivateKey;
	authority: Holder;
	authorityCertificate: forge.pki.Certificate;
};

/** The ID as real certificates carry it: CPF-01-0234-0567 for a person, CPJ-3-101-123456 for a company. */
function serialNumberOf(id: string): string {
	if (id.length === 9) return `CPF-0${id[0]}-${id.slice(1, 5)}-${id.slice(5)}`;
	if (id.length === 10) return `CPJ-${id[0]}-${id.slice(1, 4)}-${id.slice(4)}`;
	return `CPF-${id}`;
}

/** Derived, so that it outlives a restart. Like real ones, it holds characters that a form must encode. */
export function passwordOf(username: string): string {
	return `${createHash("sha256").update(username).digest("base64url").slice(0, 15)}&+%=#`;
}

async function newKey(): Promise<forge.pki.rsa.PrivateKey> {
	const { privateKey } = await promisify(generateKeyPair)("rsa", { modulusLength: 2048 });
	return forge.pki.privateKeyFromPem(privateKey.export({ type: "pkcs1", format: "pem" }).toString());
}

function certify(subject: Holder, issuer: Holder, from: number, until: number): forge.pki.Certificate {
	const certificate = forge.pki.createCertificate();
	const isAuthority = subject === issuer;
	certificate.publicKey = forge.pki.setRsaPublicKey(subject.key.n, subject.key.e);
	certificate.serialNumber = `01${randomBytes(11).toString("hex")}`;
	certificate.validity = { notBefore: new Date(from), notAfter: new Date(until) };
	certificate.setSubject(subject.name);
	certificate.setIssuer(issuer.name);
	certificate.setExtensions([
		{ name: "basicConstraints", cA: isAuthority },
		{ name: "keyUsage", keyCertSign: isAuthority, digitalSignature: true, nonRepudiation: true },
	]);
	certificate.sign(issuer.key, forge.md.sha256.create());
	return certificate;
}

async function newKeys(): Promise<Keys> {
	const [taxpayerKey, key] = await Promise.all([newKey(), newKey()]);
	const name = [
		{ shortName: "C", value: "CR" },
		{ shortName: "O", value: "PRACTICA SIN VALOR TRIBUTARIO" },
		{ shortName: "CN", value: "CA PERSONA JURIDICA - SANDBOX" },
	];
	const authority = { key, name };
	const authorityCertificate = certify(authority, authority, Date.UTC(2015, 0), Date.UTC(2049, 0));
	return { taxpayerKey, authority, authorityCertificate };
}

// Making a key is slow, so a process makes one and certifies it for every ID.
let keys: Promise<Keys> | undefined;

export async function issueCredentials(
	query: z.output<typeof credentialsQuery>,
	now: number,
): Promise<Credentials> {
	keys ??= newKeys();
	const { taxpayerKey, authority, authorityCertificate } = await keys;
	const serialNumber = serialNumberOf(query.idNumber);
	const name = [
		{ name: "serialNumber", value: serialNumber },
		{ shortName: "C", value: "CR" },
		{ shortName: "CN", value: "LLAVE DE PRACTICA" },
	];
	const until = now + (query.expired ? -1 : query.expiresInDays) * day;
	const from = Math.min(until - 4 * 365 * day, now - 365 * day);
	const certificate = certify({ key: taxpayerKey, name }, authority, from, until);
	const p12 = forge.pkcs12.toPkcs12Asn1(taxpayerKey, [certificate, authorityCertificate], query.pin, {
		algorithm: query.cipher === "aes" ? "aes256" : "3des",
		count: 256,
	});
	const username = `${serialNumber.toLowerCase()}@stag.comprobanteselectronicos.go.cr`;
	return {
		p12Base64: forge.util.encode64(forge.asn1.toDer(p12).getBytes()),
		p12Pin: query.pin,
		username,
		password: passwordOf(username),
	};
}
