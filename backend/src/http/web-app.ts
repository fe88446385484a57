import { extname } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** The staff app's web build at `/app`. Any screen's address gets its one page. */
export async function serveWebApp(app: FastifyInstance, appDir: string): Promise<void> {
	app.get("/", (_request, reply) => reply.redirect("/app/"));
	app.get("/app", (_request, reply) => reply.redirect("/app/"));
	await app.register(async (scope) => {
		await scope.register(fastifyStatic, {
			root: appDir,
			serve: false,
			preCompressed: true,
			cacheControl: false,
			suppressWarning: true,
		});
		scope.get<{ Params: { "*": string } }>("/app/*", (request, reply) => {
			const path = request.params["*"];
			return reply
				.header("cache-control", HASHED_FILE.test(path) ? "public, max-age=31536000, immutable" : "no-cache")
				.header("x-frame-options", "DENY")
				.header("x-content-type-options", "nosniff")
				.sendFile(extname(path) ? path : "index.html");
		});
	});
}
