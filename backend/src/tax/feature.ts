import { taxRoutes } from "@pos/core/api/tax";
import { Refusal } from "@pos/core/refusal";
import type { FastifyRequest } from "fastify";
import { bearerToken, isPrivateChannel } from "../http/caller";
import type { Feature } from "../http/feature";
import { connectionsOf } from "./connections";
import { recoverKeyExpiry, saveCredentials, takePracticeKey, testCredentials } from "./credentials";
import { goLive } from "./go-live";
import { mailStatusOf, saveMailServer, testMailServer } from "./mail-server";
import { taxStatusOf } from "./status";

function assertPrivate(request: FastifyRequest): void {
	if (!isPrivateChannel(request)) throw new Refusal("credentials_need_https");
}

export const tax: Feature = ({ context, handle }) => {
	// Registered before the jobs start, so that they stop first and a shutdown is not taken for an outage.
	context.onClose(() => connectionsOf(context).destroy());
	context.database.onSignal("company", () => recoverKeyExpiry(context));

	handle(taxRoutes.status, () => taxStatusOf(context));
	handle(taxRoutes.saveCredentials, async ({ body, request }) => {
		assertPrivate(request);
		await saveCredentials(context, body);
		return taxStatusOf(context);
	});
	handle(taxRoutes.practise, async () => {
		await takePracticeKey(context);
		return taxStatusOf(context);
	});
	handle(taxRoutes.testCredentials, async ({ body }) => {
		await testCredentials(context, body.env);
		return taxStatusOf(context);
	});
	handle(taxRoutes.goLive, async ({ body, user, request }) => {
		await goLive(context, body, user, bearerToken(request));
		return taxStatusOf(context);
	});

	handle(taxRoutes.mailServer, () => mailStatusOf(context));
	handle(taxRoutes.saveMailServer, async ({ body, user, request }) => {
		assertPrivate(request);
		await saveMailServer(context, body, user.email);
		return mailStatusOf(context);
	});
	handle(taxRoutes.testMailServer, async ({ user }) => {
		await testMailServer(context, user.email);
		return { ok: true } as const;
	});
};
