import { createHash, createPrivateKey, type KeyObject, X509Certificate } from "node:crypto";
import { formatDay } from "@pos/core/calendar";
import { Refusal } from "@pos/core/refusal";
import { shopDay } from "@pos/core/time";
import type { KeyPems } from "./p12";

/** A key ready to sign, with everything that a signature states about its certificate. */
export interface SigningKey {
	privateKey: KeyObject;
	/** The holder's tax ID, without hyphens or leading zeros. Empty when the certificate names none. */
	idNumber: string;
	expiresAt: number;
	certificateBase64: string;
	certificateDigest: string;
	issuerName: string;
	serialNumber: string;
}

const bareId = (id: string): string => id.replaceAll("-", "").replace(/^0+/, "").toUpperCase();

export function signingKeyOf(pems: KeyPems): SigningKey {
	const certificate = new X509Certificate(pems.certificate);
	// Such as CPJ-3-101-123456 for a company and CPF-01-1234-5678 for a person.
	const holder = /^serialNumber=(?:[A-Z]+-)?(.+)$/m.exec(certificate.subject)?.[1];
	return {
		privateKey: createPrivateKey(pems.privateKey),
		idNumber: bareId(holder ?? ""),
		expiresAt: Date.parse(certificate.validTo),
		certificateBase64: certificate.raw.toString("base64"),
		certificateDigest: createHash("sha256").update(certificate.raw).digest("base64"),
		// Node lists the name's parts a line each, already escaped; RFC 2253 wants them in reverse.
		issuerName: certificate.issuer.split("\n").reverse().join(","),
		serialNumber: BigInt(`0x${certificate.serialNumber}`).toString(),
	};
}

export const isKeyOf = (key: SigningKey, idNumber: string): boolean => key.idNumber === bareId(idNumber);

/** Refuses a key that Hacienda would not take from this company at this time. */
export function assertKeyFits(key: SigningKey, companyIdNumber: string, now: number): void {
	const field = "p12Base64";
	if (!key.idNumber) throw new Refusal("not_a_signing_key", { field });
	if (!isKeyOf(key, companyIdNumber)) {
		throw new Refusal("key_of_another_company", { field, keyId: key.idNumber, companyId: companyIdNumber });
	}
	if (key.expiresAt <= now) {
		throw new Refusal("signing_key_expired", { field, date: formatDay(shopDay(key.expiresAt)) });
	}
}
