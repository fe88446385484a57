import { Refusal } from "@pos/core/refusal";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Config } from "../config";
import type { Context } from "../context";

/** The phone app's `android.package` in `mobile/app.json`. */
const ANDROID_PACKAGE = "cr.hardwarepos.app";

export interface RelyingParty {
	expectedRPID: string;
	expectedOrigin: string[];
}

/** Android names the app, where a browser and iOS name the site. */
const androidOrigin = (fingerprint: string): string =>
	`android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(":", ""), "hex").toString("base64url")}`;

/** The site that passkeys belong to. A page opened under another address is told the right one. */
export function relyingPartyFor({ config, localUrl }: Context, request: FastifyRequest): RelyingParty {
	const site = new URL(config.publicUrl ?? localUrl);
	if (!config.publicUrl) site.hostname = "localhost";
	if (request.headers.origin && request.headers.origin !== site.origin)
		throw new Refusal("passkey_other_address", { url: `${site.origin}/app/` });
	const apps = config.androidCertSha256 ? [androidOrigin(config.androidCertSha256)] : [];
	return { expectedRPID: site.hostname, expectedOrigin: [site.origin, ...apps] };
}

/** The files by which iOS and Android let the phone app use this site's passkeys. */
export function serveAppAssociations(app: FastifyInstance, { appleAppId, androidCertSha256 }: Config): void {
	if (appleAppId)
		app.get("/.well-known/apple-app-site-association", () => ({ webcredentials: { apps: [appleAppId] } }));
	if (androidCertSha256) {
		app.get("/.well-known/assetlinks.json", () => [
			{
				relation: [
					"delegate_permission/common.handle_all_urls",
					"delegate_permission/common.get_login_creds",
				],
				target: {
					namespace: "android_app",
					package_name: ANDROID_PACKAGE,
					sha256_cert_fingerprints: [androidCertSha256.toUpperCase()],
				},
			},
		]);
	}
}
