import { randomUUID } from "node:crypto";
import type { FastifyInstance, FastifyReply } from "fastify";
import { type Authority, dropConnection } from "./authority";
import { passwordOf } from "./credentials";

const clientOfRealm = { "rut-stag": "api-stag", rut: "api-prod" };
const refreshSeconds = 10 * 60 * 60;

function refuse(reply: FastifyReply, status: number, error: string, description: string): FastifyReply {
	return reply.code(status).send({ error, error_description: description });
}

function formOf(body: unknown): URLSearchParams {
	return body instanceof URLSearchParams ? body : new URLSearchParams();
}

/** Hacienda's identity provider, which is a Keycloak and refuses in Keycloak's words. */
export function tokenRoutes(app: FastifyInstance, authority: Authority): void {
	app.addContentTypeParser(
		"application/x-www-form-urlencoded",
		{ parseAs: "string" },
		(_request, body, done) => done(null, new URLSearchParams(body.toString())),
	);

	for (const [realm, client] of Object.entries(clientOfRealm)) {
		const base = `/auth/realms/${realm}/protocol/openid-connect`;
		const refreshedSession = (form: URLSearchParams): string | undefined => {
			const grant = authority.liveGrant(form.get("refresh_token") ?? "", "refresh");
			return grant?.realm === realm ? grant.session : undefined;
		};
		const tokensFor = (session: string): object => ({
			access_token: authority.grant({ use: "access", realm, session }, authority.settings.tokenSeconds),
			expires_in: authority.settings.tokenSeconds,
			refresh_token: authority.grant({ use: "refresh", realm, session }, refreshSeconds),
			refresh_expires_in: refreshSeconds,
			token_type: "bearer",
			"not-before-policy": 0,
			session_state: session,
		});

		app.post(`${base}/token`, async (request, reply) => {
			authority.counts.tokenRequests++;
			if (authority.settings.mode === "offline") return dropConnection(reply);
			const form = formOf(request.body);
			const grantType = form.get("grant_type");
			if (!grantType) return refuse(reply, 400, "invalid_request", "Missing form parameter: grant_type");
			if (form.get("client_id") !== client)
				return refuse(reply, 400, "unauthorized_client", "INVALID_CREDENTIALS: Invalid client credentials");
			if (grantType === "refresh_token") {
				const session = refreshedSession(form);
				return session ? tokensFor(session) : refuse(reply, 400, "invalid_grant", "Token is not active");
			}
			if (grantType !== "password")
				return refuse(reply, 400, "unsupported_grant_type", "Unsupported grant_type");
			if (form.get("password") !== passwordOf(form.get("username") ?? ""))
				return refuse(reply, 401, "invalid_grant", "Invalid user credentials");
			return tokensFor(randomUUID());
		});

		app.post(`${base}/logout`, async (request, reply) => {
			if (authority.settings.mode === "offline") return dropConnection(reply);
			const session = refreshedSession(formOf(request.body));
			if (!session) return refuse(reply, 400, "invalid_grant", "Invalid refresh token");
			authority.endSession(session);
			return reply.code(204).send();
		});
	}
}
