import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import fastifyStatic from "@fastify/static";
import { type StorefrontSeed, storefrontRoutes } from "@pos/core/api/storefront";
import { STOREFRONT_PATH } from "@pos/core/inquiries/links";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { currentCompany, publicUrlOf } from "../company/company";
import type { Context } from "../context";
import { publicDoor } from "./door";
import { pageHead } from "./page-head";
import type { Shelf } from "./shelf";

const FIRST_PAGE_SIZE = 24;
const HEAD_MARK = "<!--page-head-->";
const compress = promisify(gzip);

const pageHeaders = {
	"content-type": "text/html; charset=utf-8",
	"cache-control": "no-cache",
	vary: "accept-encoding",
	"content-security-policy":
		"default-src 'self'; img-src 'self' data:; base-uri 'none'; frame-ancestors 'none'",
	// A customer's own link is a secret, and the page links to WhatsApp.
	"referrer-policy": "no-referrer",
	"x-content-type-options": "nosniff",
};

type PageRequest = FastifyRequest<{
	Params: { "*"?: string };
	Querystring: { q?: unknown; categoria?: unknown };
}>;

function firstView(
	shelf: Shelf,
	{ query }: PageRequest,
	section: string,
	id: string,
): Omit<StorefrontSeed, "shop"> {
	if (section === "p") return { product: shelf.product(id) };
	const search = storefrontRoutes.products.query.safeParse({
		q: query.q,
		category: query.categoria,
		limit: FIRST_PAGE_SIZE,
	});
	return section === "" && search.success ? { products: shelf.search(search.data) } : {};
}

/** The customer's pages: one HTML page for every address, with the first view's data in it, and its built files. */
export async function servePages(app: FastifyInstance, context: Context, shelf: Shelf): Promise<void> {
	const { storefrontDir } = context.config;

	async function sendPage(request: PageRequest, reply: FastifyReply): Promise<Buffer | string> {
		const [section = "", id = ""] = (request.params["*"] ?? "").split("/");
		const company = await currentCompany(context);
		const shop = company && (await shelf.shop(company));
		const seed = { shop, ...(shop?.enabled && firstView(shelf, request, section, id)) };
		const template = await readFile(join(storefrontDir, "index.html"), "utf8");
		const html = template.replace(HEAD_MARK, () => pageHead(seed, publicUrlOf(context, company)));

		const isOwnLink = section === "s";
		if (isOwnLink) reply.header("x-robots-tag", "noindex");
		else if (!shop?.enabled || (section === "p" && !seed.product)) reply.status(404);
		reply.headers(pageHeaders);
		if (!request.headers["accept-encoding"]?.includes("gzip")) return html;
		reply.header("content-encoding", "gzip");
		return compress(html);
	}

	await app.register(async (scope) => {
		scope.addHook("onRequest", publicDoor(context));
		await scope.register(fastifyStatic, {
			root: join(storefrontDir, "assets"),
			prefix: `${STOREFRONT_PATH}assets/`,
			preCompressed: true,
			immutable: true,
			maxAge: "1y",
			suppressWarning: true,
		});
		scope.get(STOREFRONT_PATH.slice(0, -1), sendPage);
		scope.get(`${STOREFRONT_PATH}*`, sendPage);
	});
}
