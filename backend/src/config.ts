import type { Logger } from "pino";

export interface Clock {
	now(): number;
}

/** Where the stand-ins listen, all on loopback. */
export interface SandboxAddresses {
	url: string;
	haciendaUrl: string;
	smtpUrl: string;
}

export interface Config {
	host: string;
	/** 0 takes a free port. */
	port: number;
	dataDir: string;
	backupDir: string;
	/** PostgreSQL. Without it the data is a SQLite file in `dataDir`. */
	databaseUrl?: string;
	/** 32 bytes. Without it a key is made and kept in `dataDir`. */
	secretKey?: Buffer;
	tls?: { cert: Buffer; key: Buffer };
	/** The addresses of the proxies whose forwarding headers are believed. */
	trustProxy?: string;
	smtpUrl?: string;
	publicUrl?: string;
	/** For passkeys in the iOS app: the team id, a dot and the bundle id. */
	appleAppId?: string;
	/** For passkeys in the Android app: its signing certificate's fingerprint, as `AB:CD:…`. */
	androidCertSha256?: string;
	sandbox: SandboxAddresses;
	/** The built web app and the built storefront. */
	appDir: string;
	storefrontDir: string;
	clock: Clock;
	log: Logger;
	/** Writes to the console of whoever runs the server. Unlike the log, it may show a sign-in code. */
	tellOperator(text: string): void;
	haciendaTimeoutMs?: number;
	/** For tests: a stand-in that takes the place of Hacienda's own servers. */
	haciendaOverrideUrl?: string;
	/** For tests: fails any reply that has more or less than its route declares. */
	checkReplies?: boolean;
}
