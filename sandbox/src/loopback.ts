import { once } from "node:events";
import type { AddressInfo, Server } from "node:net";
import Fastify, { type FastifyInstance } from "fastify";
import { ZodError, z } from "zod";

export const loopback = "127.0.0.1";
export const megabyte = 1024 * 1024;

const loopbackNames = new Set([loopback, "localhost", "[::1]"]);

export async function listen(server: Server, port: number): Promise<number> {
	await once(server.listen(port, loopback), "listening");
	return (server.address() as AddressInfo).port;
}

export function httpServer(): FastifyInstance {
	const app = Fastify({ forceCloseConnections: true, bodyLimit: 8 * megabyte });
	// A web page can point a name of its own at loopback, and the mailbox holds sign-in codes.
	app.addHook("onRequest", async (request, reply) => {
		if (loopbackNames.has(request.hostname)) return;
		return reply
			.code(403)
			.send({ code: "notLoopback", message: `Open the sandbox as ${loopback} or localhost.` });
	});
	app.setErrorHandler((error, _request, reply) => {
		if (!(error instanceof ZodError)) throw error;
		return reply.code(400).send({ code: "invalid", message: z.prettifyError(error) });
	});
	return app;
}
