import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from "node:crypto";

export const SECRET_KEY_PATTERN = /^[0-9a-f]{64}$/i;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Encryption and hashing under a key that is kept outside the database. */
export interface Secrets {
	seal(plain: string): string;
	/** Throws if the text was sealed under another key. */
	open(sealed: string): string;
	/** A keyed hash: short codes and PINs cannot be guessed from a copy of the database alone. */
	digest(text: string): string;
}

export function createSecrets(secretKey: Buffer): Secrets {
	const derive = (purpose: string): Buffer => Buffer.from(hkdfSync("sha256", secretKey, "", purpose, 32));
	const sealKey = derive("seal");
	const digestKey = derive("digest");
	return {
		seal(plain) {
			const nonce = randomBytes(NONCE_BYTES);
			const cipher = createCipheriv("aes-256-gcm", sealKey, nonce);
			return Buffer.concat([
				nonce,
				cipher.update(plain, "utf8"),
				cipher.final(),
				cipher.getAuthTag(),
			]).toString("base64");
		},
		open(sealed) {
			const bytes = Buffer.from(sealed, "base64");
			const decipher = createDecipheriv("aes-256-gcm", sealKey, bytes.subarray(0, NONCE_BYTES));
			decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
			return Buffer.concat([
				decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
				decipher.final(),
			]).toString();
		},
		digest: (text) => createHmac("sha256", digestKey).update(text).digest("base64url"),
	};
}
