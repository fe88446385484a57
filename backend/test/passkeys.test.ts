import { generateKeyPairSync, hash, randomBytes, sign } from "node:crypto";
import { isoCBOR } from "@simplewebauthn/server/helpers";
import { expect, test } from "vitest";
import { testShop } from "./support/test-shop";

const SITE = "https://caja.example.com";
const FINGERPRINT = Array(32).fill("AB").join(":");
const [PRESENT, VERIFIED, ATTESTED] = [0x01, 0x04, 0x40];
const sha256 = (data) => hash("sha256", data, "buffer");
const base64url = (bytes) => Buffer.from(bytes).toString("base64url");

/** An authenticator that, like a phone's, always reports a count of 0, so only the challenge stops a repeat. */
function softwareKey() {
	const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
	const rawId = randomBytes(16);
	const named = { id: base64url(rawId), type: "public-key" };
	const head = (flags) => Buffer.concat([sha256("caja.example.com"), Buffer.from([flags, 0, 0, 0, 0])]);
	const clientData = (type, challenge, origin) => JSON.stringify({ type, challenge, origin });
	return {
		create({ challenge }) {
			const { x, y } = publicKey.export({ format: "jwk" });
			const point = [x, y].map((part, n) => [-2 - n, new Uint8Array(Buffer.from(part, "base64url"))]);
			const authData = Buffer.concat([
				head(PRESENT | VERIFIED | ATTESTED),
				Buffer.alloc(16),
				Buffer.from([0, rawId.length]),
				rawId,
				isoCBOR.encode(new Map([[1, 2], [3, -7], [-1, 1], ...point])),
			]);
			const attestation = { fmt: "none", attStmt: new Map(), authData: new Uint8Array(authData) };
			const response = {
				clientDataJSON: base64url(clientData("webauthn.create", challenge, SITE)),
				attestationObject: base64url(isoCBOR.encode(new Map(Object.entries(attestation)))),
			};
			return { name: "Teléfono", credential: { ...named, response } };
		},
		get({ challenge }, { origin = SITE, flags = PRESENT | VERIFIED } = {}) {
			const client = clientData("webauthn.get", challenge, origin);
			const response = {
				clientDataJSON: base64url(client),
				authenticatorData: base64url(head(flags)),
				signature: base64url(sign("sha256", Buffer.concat([head(flags), sha256(client)]), privateKey)),
			};
			return { ...named, response };
		},
	};
}

async function shopWithPasskey() {
	const config = {
		publicUrl: SITE,
		appleAppId: "TEAM123456.cr.hardwarepos.app",
		androidCertSha256: FINGERPRINT,
	};
	const shop = await testShop({ stage: "company", config });
	const cashier = await shop.hire("cashier");
	const key = softwareKey();
	const passkey = await cashier.post(
		"/auth/passkeys",
		key.create(await cashier.post("/auth/passkeys/options")),
	);
	const options = () => shop.anonymous.post("/auth/passkey/options");
	const statusOf = async (answer) => (await shop.anonymous.send("POST", "/auth/passkey", answer)).status;
	return { shop, cashier, key, passkey, options, statusOf };
}

test("a passkey's challenge outlives its process, works once, and ends after five minutes", async () => {
	const { shop, key, options, statusOf } = await shopWithPasskey();
	const [answer, late] = [key.get(await options()), key.get(await options())];
	await shop.restart();
	expect((await Promise.all([answer, answer, answer].map(statusOf))).sort()).toEqual([200, 401, 401]);
	shop.clock.advance(5 * 60_000);
	expect(await statusOf(late)).toBe(401);
});

test("a passkey signs in only its active holder, unlocked, on the shop's site or in its app", async () => {
	const { shop, cashier, key, passkey, options, statusOf } = await shopWithPasskey();
	expect(await statusOf(key.get(await options(), { origin: "https://otra.example.com" }))).toBe(401);
	expect(await statusOf(key.get(await options(), { flags: PRESENT }))).toBe(401);
	expect(await statusOf(key.get(await cashier.post("/auth/passkeys/options")))).toBe(401);
	expect(await statusOf({ ...softwareKey().get(await options()), id: key.get({}).id })).toBe(401);
	const othersOptions = await cashier.post("/auth/passkeys/options");
	await expect(shop.owner.post("/auth/passkeys", softwareKey().create(othersOptions))).rejects.toMatchObject({
		code: "passkey_not_added",
	});
	expect(
		(await shop.anonymous.send("POST", "/auth/passkey/options", undefined, { origin: shop.url })).body,
	).toMatchObject({
		details: { url: `${SITE}/app/` },
	});

	await shop.owner.delete(`/auth/passkeys/${passkey.id}`);
	const origin = `android:apk-key-hash:${base64url(Buffer.alloc(32, 0xab))}`;
	expect((await shop.anonymous.post("/auth/passkey", key.get(await options(), { origin }))).user).toEqual(
		cashier.user,
	);
	expect(await shop.anonymous.get("/.well-known/assetlinks.json")).toMatchObject([
		{ target: { sha256_cert_fingerprints: [FINGERPRINT] } },
	]);
	expect(await shop.anonymous.get("/.well-known/apple-app-site-association")).toEqual({
		webcredentials: { apps: ["TEAM123456.cr.hardwarepos.app"] },
	});

	await shop.owner.patch(`/staff/${cashier.user.id}`, { active: false });
	expect(await statusOf(key.get(await options()))).toBe(401);
	await expect(Promise.all(Array.from({ length: 130 }, options))).rejects.toMatchObject({ status: 429 });
});
