const SERVER = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(?:\/(?:app(?:\/.*)?)?)?$/i;
const ON_THE_SHOPS_NETWORK = /^(localhost|[\d.]+|\[.*\]|.*\.local)$/i;

/**
 * A typed or pasted server address as `scheme://host:port`, or null. The web app's address is taken too.
 * With no scheme, a public name means HTTPS; a numeric or `.local` one rarely has a certificate.
 */
export function readServerUrl(text: string): string | null {
	const [, scheme, host, port = ""] = SERVER.exec(text.trim()) ?? [];
	if (!host) return null;
	return `${scheme ?? (ON_THE_SHOPS_NETWORK.test(host) ? "http" : "https")}://${host}${port}`.toLowerCase();
}

/** The server named by `hardwarepos://connect?server=URL`, or null for any other link. */
export function serverInLink(link: string): string | null {
	const query = /^hardwarepos:\/\/connect\/?\?(.*)$/.exec(link)?.[1];
	return readServerUrl(new URLSearchParams(query ?? "").get("server") ?? "");
}
