import type { Document } from "@pos/core/api/documents";
import { id } from "@pos/core/api/fields";
import { receiptLinkRoutes } from "@pos/core/api/printing";
import { fillPath } from "@pos/core/api/route";
import type { Language } from "@pos/core/locales/language";
import { documentFileName } from "@pos/core/receipt/layout";
import { Refusal, wordRefusal } from "@pos/core/refusal";
import type { FastifyReply, FastifyRequest } from "fastify";
import { currentCompany } from "../company/company";
import type { Context } from "../context";
import { findDocument, readDocumentFiles } from "../documents/store";
import { callerOf } from "../http/caller";
import { found } from "../http/errors";
import type { Handle } from "../http/feature";
import { createRateLimiter } from "../http/rate-limiter";
import { documentPdf, documentSheet } from "./document-pdf";
import { type Download, documentPage, messagePage, notYetPage } from "./receipt-link-page";

const VISITS_A_MINUTE = 60;
const PDFS_A_MINUTE = 12;
/** From all callers together, because the shop's own PDFs and mails wait for the same worker. */
const ALL_PDFS_A_MINUTE = 60;

/** The address is the secret, so it must not reach a cache, a search engine or another site. */
const privateHeaders = {
	"cache-control": "no-store",
	"referrer-policy": "no-referrer",
	"x-robots-tag": "noindex",
	"x-content-type-options": "nosniff",
	"content-security-policy":
		"default-src 'none'; img-src data:; style-src 'unsafe-inline'; frame-ancestors 'none'",
};

const languageOf = (request: FastifyRequest): Language =>
	request.headers["accept-language"]?.startsWith("en") ? "en" : "es";

async function pageOf(context: Context, document: Document, language: Language): Promise<string> {
	const files = await readDocumentFiles(context.database.read, document.id);
	const download = (label: Download["label"], route: { path: string }): Download => ({
		label,
		href: `..${fillPath(route.path, { documentId: document.id })}`,
	});
	const downloads = [
		download("downloadPdf", receiptLinkRoutes.pdf),
		...(files?.xml ? [download("downloadXml", receiptLinkRoutes.xml)] : []),
		...(files?.replyXml ? [download("downloadReply", receiptLinkRoutes.authorityReply)] : []),
	];
	return documentPage(await documentSheet(context, document, language), document, downloads, language);
}

export function serveReceiptLinks(context: Context, handle: Handle): void {
	const { database, clock } = context;
	const countVisit = createRateLimiter(clock, VISITS_A_MINUTE);
	const countPdf = createRateLimiter(clock, PDFS_A_MINUTE);
	const countAnyPdf = createRateLimiter(clock, ALL_PDFS_A_MINUTE);

	async function visit(call: {
		params: { documentId: string };
		request: FastifyRequest;
		reply: FastifyReply;
	}): Promise<Document | undefined> {
		call.reply.headers(privateHeaders);
		countVisit(callerOf(call.request));
		const documentId = id.safeParse(call.params.documentId).data;
		return documentId ? findDocument(database.read, documentId) : undefined;
	}

	handle(receiptLinkRoutes.page, async (call) => {
		const language = languageOf(call.request);
		const answer = (status: number, content: string): { content: string; contentType: string } => {
			call.reply.status(status);
			return { content, contentType: "text/html; charset=utf-8" };
		};
		try {
			const document = await visit(call);
			if (document) return answer(200, await pageOf(context, document, language));
			return answer(404, notYetPage(await currentCompany(context), language));
		} catch (error) {
			if (!(error instanceof Refusal)) throw error;
			return answer(
				error.status,
				messagePage(wordRefusal(error.code, error.details, language), [], language),
			);
		}
	});

	handle(receiptLinkRoutes.pdf, async (call) => {
		const document = found(await visit(call));
		countPdf(callerOf(call.request));
		countAnyPdf("all");
		return { content: await documentPdf(context, document), filename: `${documentFileName(document)}.pdf` };
	});

	for (const [route, file, ending] of [
		[receiptLinkRoutes.xml, "xml", ".xml"],
		[receiptLinkRoutes.authorityReply, "replyXml", "_respuesta.xml"],
	] as const) {
		handle(route, async (call) => {
			const document = found(await visit(call));
			const files = await readDocumentFiles(database.read, document.id);
			return { content: found(files?.[file]), filename: documentFileName(document) + ending };
		});
	}
}
