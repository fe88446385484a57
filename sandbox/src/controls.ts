import type { FastifyInstance, FastifyReply } from "fastify";
import { z } from "zod";
import { type Authority, authorityChange } from "./hacienda/authority";
import { credentialsQuery, issueCredentials } from "./hacienda/credentials";
import { detailOf } from "./hacienda/reply";
import type { Mailbox } from "./mail/mailbox";
import { describeJob, type Printer, printerModes } from "./printer/printer";

export type StandIns = { authority: Authority; mailbox: Mailbox; printer: Printer };

const upOrDown = z.enum(["up", "down"]);
const ratesChange = z.strictObject({ mode: upOrDown, usdToCrc: z.number().positive() }).partial();
const mailChange = z.strictObject({
	mode: upOrDown.default("up"),
	refuse: z.array(z.string().toLowerCase()).max(1000).default([]),
});
const printerChange = z.strictObject({ mode: z.enum(printerModes) });
const mailQuery = z.object({ to: z.string().optional() });
const attachmentPath = z.object({ id: z.coerce.number(), index: z.coerce.number() });

function notFound(reply: FastifyReply): FastifyReply {
	return reply.code(404).send({ code: "notFound", message: "It never arrived, or is no longer kept." });
}

/** What others sent is downloaded, never run as a page of the sandbox. */
function download(reply: FastifyReply, filename: string, type: string, bytes: Buffer): FastifyReply {
	return reply
		.type(type)
		.header("Content-Disposition", `attachment; filename="${filename.replace(/[^\w.-]/g, "_")}"`)
		.send(bytes);
}

export function controlRoutes(app: FastifyInstance, { authority, mailbox, printer }: StandIns): void {
	const authorityState = (): object => ({ ...authority.settings, ...authority.counts });

	app.get("/credentials", (request) =>
		issueCredentials(credentialsQuery.parse(request.query), authority.now()),
	);

	app.get("/authority", authorityState);
	app.put("/authority", (request) => {
		authority.change(authorityChange.parse(request.body));
		return authorityState();
	});
	app.put("/rates", (request) => Object.assign(authority.rates, ratesChange.parse(request.body)));

	app.get("/documents", () => ({
		items: authority.received.newestFirst().map((document) => ({
			key: document.key,
			type: document.type,
			status: authority.statusOf(document),
			detail: detailOf(document.findings),
			timesPosted: document.timesPosted,
			realm: document.realm,
			receivedAt: new Date(document.receivedAt).toISOString(),
		})),
	}));
	app.get<{ Params: { key: string } }>("/documents/:key", async ({ params: { key } }, reply) => {
		const file = authority.files.get(key);
		return file ? download(reply, `${key}.xml`, "application/xml", file) : notFound(reply);
	});

	app.get("/mail", (request) => ({ items: mailbox.list(mailQuery.parse(request.query).to) }));
	app.put("/mail", (request) => {
		const change = mailChange.parse(request.body);
		Object.assign(mailbox, change);
		return change;
	});
	app.get("/mail/:id/attachments/:index", async (request, reply) => {
		const { id, index } = attachmentPath.parse(request.params);
		const attachment = mailbox.find(id)?.attachments[index];
		if (!attachment) return notFound(reply);
		return download(
			reply,
			attachment.filename,
			"application/octet-stream",
			Buffer.from(attachment.base64, "base64"),
		);
	});

	app.get("/prints", () => ({ items: printer.jobs.newestFirst().map(describeJob) }));
	app.put("/printer", async (request) => {
		await printer.switchTo(printerChange.parse(request.body).mode);
		return { mode: printer.mode };
	});
}
