import { X509Certificate } from "node:crypto";
import { networkInterfaces } from "node:os";
import { isLoopbackUrl } from "@pos/core/api/operations";
import type { Context } from "../context";

/** A phone takes a certificate only under one of the names in it. */
const namesIn = (certificate: Buffer): string[] =>
	(new X509Certificate(certificate).subjectAltName ?? "")
		.split(", ")
		.flatMap((entry) => /^(?:DNS|IP Address):([\w.-]+)$/.exec(entry)?.[1] ?? []);

const ownAddresses = (): string[] =>
	Object.values(networkInterfaces())
		.flatMap((cards) => cards ?? [])
		.filter(({ family, address }) => family === "IPv4" && !address.startsWith("169.254."))
		.map(({ address }) => address);

function directAddresses({ config, localUrl }: Context): string[] {
	const listensEverywhere = ["0.0.0.0", "::"].includes(config.host);
	if (!listensEverywhere && isLoopbackUrl(localUrl)) return [];
	const { protocol, hostname, port } = new URL(localUrl);
	const numeric = listensEverywhere ? ownAddresses() : [hostname];
	const hosts = config.tls ? namesIn(config.tls.cert) : numeric;
	return hosts.map((host) => new URL(`${protocol}//${host}:${port}`).origin);
}

/** Empty when only this machine can reach the server. */
export const reachableAddresses = (context: Context): string[] =>
	[...new Set([context.config.publicUrl ?? [], directAddresses(context)].flat())].filter(
		(url) => !isLoopbackUrl(url),
	);
