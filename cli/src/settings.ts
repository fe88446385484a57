import { readFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { createSecureContext } from "node:tls";
import { fileURLToPath } from "node:url";
import type { Config, SandboxAddresses } from "@pos/backend/config";
import { createLog } from "@pos/backend/log";
import { Problem } from "@pos/backend/operations/problem";
import { SECRET_KEY_PATTERN } from "@pos/backend/secrets";
import { isLoopbackUrl } from "@pos/core/api/operations";
import ipaddr from "ipaddr.js";
import { z } from "zod";

const port = z.coerce
	.number("must be a port number")
	.int("must be a port number")
	.min(0, "must be 0 to 65535")
	.max(65_535, "must be 0 to 65535");

const address = (protocol: RegExp, example: string): z.ZodType<string> =>
	z.url({ protocol, error: `must look like ${example}` });

const file = z.string().transform((path, context) => {
	try {
		return readFileSync(path);
	} catch {
		context.addIssue(`names a file that cannot be read: ${path}`);
		return z.NEVER;
	}
});

export const postgresUrl = z
	.string()
	.regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host/name");

const isProxy = (entry: string): boolean =>
	entry === "loopback" || ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry);

const proxies = z
	.string()
	.refine(
		(list) => list.split(",").every((entry) => isProxy(entry.trim())),
		"must be addresses or ranges with commas between, like 127.0.0.1,10.0.0.0/24",
	);

const sandboxUrls = z
	.string()
	.transform((list): SandboxAddresses => {
		const [url = "", haciendaUrl = "", smtpUrl = ""] = list.split(",");
		return { url, haciendaUrl, smtpUrl };
	})
	.refine(
		(urls) => Object.values(urls).every((url) => isLoopbackUrl(url.replace(/^smtp/, "http"))),
		"must be the three addresses that hardware-pos sandbox prints",
	);

function readCertificate(cert: Buffer, key: Buffer): Config["tls"] {
	try {
		// An empty file would pass as no certificate at all.
		createSecureContext({ cert: `${cert}\n`, key: `${key}\n` });
		return { cert, key };
	} catch (error) {
		throw new Problem(
			`TLS_CERT and TLS_KEY must be a PEM certificate chain and its own key, with no passphrase (${(error as Error).message}).`,
		);
	}
}

const environment = z
	.object({
		PORT: port.default(4000),
		HOST: z.string().default("127.0.0.1"),
		SANDBOX_PORT: port.optional(),
		SANDBOX_URLS: sandboxUrls.optional(),
		DATA_DIR: z.string().default("data"),
		BACKUP_DIR: z.string().optional(),
		DATABASE_URL: postgresUrl.optional(),
		SECRET_KEY: z.string().regex(SECRET_KEY_PATTERN, "must be 64 hexadecimal digits").optional(),
		TLS_CERT: file.optional(),
		TLS_KEY: file.optional(),
		TRUST_PROXY: proxies.optional(),
		SMTP_URL: address(/^smtps?$/, "smtps://user:password@host:465").optional(),
		PUBLIC_URL: address(/^https?$/, "https://pos.example.com").optional(),
		APPLE_APP_ID: z
			.string()
			.regex(/^[0-9A-Z]{10}\.[\w.-]+$/, "must look like ABCDE12345.cr.hardwarepos.app")
			.optional(),
		ANDROID_CERT_SHA256: z
			.string()
			.toUpperCase()
			.regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, "must be 32 pairs of hexadecimal digits, like AB:CD:…")
			.optional(),
		LOG_LEVEL: z
			.enum(["error", "warn", "info", "debug"], "must be error, warn, info or debug")
			.default("warn"),
	})
	.refine((env) => !env.TLS_CERT === !env.TLS_KEY, {
		path: ["TLS_CERT"],
		error: "and TLS_KEY must be set together",
	});

export type Settings = Omit<Config, "sandbox"> & { sandboxPort: number; sharedSandbox?: SandboxAddresses };

// The source and its build lie equally deep, so this holds for both.
const built = (workspace: string): string =>
	fileURLToPath(new URL(`../../${workspace}/dist`, import.meta.url));

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
	const parsed = environment.safeParse(
		Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
	);
	if (!parsed.success)
		throw new Problem(
			parsed.error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`).join("\n"),
		);
	const env = parsed.data;
	return {
		host: env.HOST,
		port: env.PORT,
		sandboxPort: env.SANDBOX_PORT ?? (env.PORT && env.PORT + 1) % 65_536,
		sharedSandbox: env.SANDBOX_URLS,
		dataDir: resolve(env.DATA_DIR),
		backupDir: resolve(env.BACKUP_DIR ?? join(env.DATA_DIR, "backups")),
		databaseUrl: env.DATABASE_URL,
		secretKey: env.SECRET_KEY ? Buffer.from(env.SECRET_KEY, "hex") : undefined,
		tls: env.TLS_CERT && env.TLS_KEY && readCertificate(env.TLS_CERT, env.TLS_KEY),
		trustProxy: env.TRUST_PROXY,
		smtpUrl: env.SMTP_URL,
		publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ""),
		appleAppId: env.APPLE_APP_ID,
		androidCertSha256: env.ANDROID_CERT_SHA256,
		appDir: built("mobile"),
		storefrontDir: built("storefront"),
		clock: { now: Date.now },
		log: createLog(env.LOG_LEVEL),
		tellOperator: console.log,
	};
}
