import type { FastifyRequest } from "fastify";
import ipaddr from "ipaddr.js";

export const bearerToken = (request: FastifyRequest): string =>
	/^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";

/** Who is calling, for rate limits. One IPv6 customer holds a whole /64. */
export function callerOf(request: FastifyRequest): string {
	if (!ipaddr.isValid(request.ip)) return "unknown";
	const address = ipaddr.process(request.ip);
	return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}

/** A proxy on this machine that was not named in `TRUST_PROXY` gives itself away by its headers. */
export function isFromThisMachine(request: FastifyRequest): boolean {
	const unknownProxy =
		!request.ips && ("x-forwarded-for" in request.headers || "forwarded" in request.headers);
	return !unknownProxy && ipaddr.isValid(request.ip) && ipaddr.process(request.ip).range() === "loopback";
}

/** Whether what the caller sent was safe from others on the way. */
export const isPrivateChannel = (request: FastifyRequest): boolean =>
	request.protocol === "https" || isFromThisMachine(request);
