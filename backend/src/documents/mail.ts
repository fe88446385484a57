import { shopName } from "@pos/core/api/company";
import type { Document } from "@pos/core/api/documents";
import { formatMoney, formatQuantity } from "@pos/core/format";
import { documentText } from "@pos/core/locales/documents";
import { receiptWording } from "@pos/core/locales/receipt";
import { documentFileName, receiptUrl } from "@pos/core/receipt/layout";
import { sequenceOf } from "@pos/core/selling/numbering";
import { MINUTE_MS } from "@pos/core/time";
import { currentCompany, publicUrlOf } from "../company/company";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { found } from "../http/errors";
import { enqueue, type Job, type JobHandler } from "../jobs/job";
import { writeLetter } from "../mail/letter";
import type { Mail } from "../mail/mailer";
import { MAX_MAIL_ATTEMPTS, sendOrGiveUp } from "../mail/outbox";
import { documentPdf } from "../printing/document-pdf";
import { findDocument, readDocumentFiles } from "./store";

interface DocumentMail {
	documentId: string;
	to: string;
	/** Sent by itself, so not worth sending for a rejected document. */
	automatic?: boolean;
}

export const documentMailJob: Job<DocumentMail> = {
	kind: "documentMail",
	concurrency: 2,
	maxAttempts: MAX_MAIL_ATTEMPTS,
};

/** How long a mail waits for Hacienda's reply, so that it can carry it. */
const REPLY_WAIT_MS = { automatic: MINUTE_MS, asked: 5000 };
const LISTED_LINES = 20;

const isMailedByItself = ({ type, reference }: Document): boolean =>
	type === "invoice" || (type !== "ticket" && reference?.type === "invoice");

/**
 * An invoice and its notes go to the customer by themselves. Call this at issue and on acceptance: a quick verdict
 * makes one mail with the reply in it, and a slow one makes a second mail when it comes.
 */
export async function scheduleCustomerMail(tx: Tx, document: Document): Promise<void> {
	const to = document.customer?.email;
	if (!to || !isMailedByItself(document)) return;
	const runAt = tx.now + (document.status === "accepted" ? 0 : REPLY_WAIT_MS.automatic);
	await enqueue(
		tx,
		documentMailJob,
		{ documentId: document.id, to, automatic: true },
		{ key: document.id, runAt },
	);
}

export async function requestMail(
	tx: Tx,
	documentId: string,
	to: string,
	requestId: string | undefined,
): Promise<void> {
	found(await findDocument(tx.db, documentId));
	if (requestId) {
		const insert = tx.db
			.insertInto("documentMails")
			.values({ requestId })
			.onConflict((conflict) => conflict.doNothing());
		if (!(await insert.returning("requestId").executeTakeFirst())) return;
	}
	await enqueue(tx, documentMailJob, { documentId, to });
}

async function compose(context: Context, document: Document, to: string): Promise<Mail> {
	const { lines, issuer } = document;
	const kind = receiptWording("es")(document.type);
	const number = sequenceOf(document.consecutive);
	const listed = lines
		.slice(0, LISTED_LINES)
		.map((line) => `${formatQuantity(line.qty)} × ${line.description}`);
	if (lines.length > LISTED_LINES) listed.push(documentText.mailMoreLines(lines.length - LISTED_LINES));
	const publicUrl = publicUrlOf(context, await currentCompany(context));
	const { xml, replyXml } = found(await readDocumentFiles(context.database.read, document.id));
	const name = documentFileName(document);
	const files = [
		{
			filename: `${name}.pdf`,
			contentType: "application/pdf",
			content: await documentPdf(context, document),
		},
		// As bytes, so that nothing on the way changes a line ending under the signature.
		...(xml ? [{ filename: `${name}.xml`, contentType: "application/xml", content: Buffer.from(xml) }] : []),
		...(replyXml
			? [
					{
						filename: `${name}_respuesta.xml`,
						contentType: "application/xml",
						content: Buffer.from(replyXml),
					},
				]
			: []),
	];
	const letter = writeLetter({
		sender: shopName(issuer),
		paragraphs: [
			documentText.mailGreeting(document.customer?.name),
			documentText.mailIntro(kind, number),
			listed.join("\n"),
		],
		highlight: formatMoney(document.total, document.currency),
		action: publicUrl
			? { label: documentText.mailAction, url: receiptUrl(publicUrl, document.id) }
			: undefined,
		footer: document.env === "sandbox" ? { text: documentText.mailPractice } : undefined,
	});
	return {
		to,
		subject: documentText.mailSubject(kind, number, shopName(issuer)),
		...letter,
		attachments: files,
	};
}

export const mailDocument =
	(context: Context): JobHandler<DocumentMail> =>
	async ({ documentId, to, automatic }) => {
		const document = found(await findDocument(context.database.read, documentId));
		if (automatic && document.status === "rejected") return;
		const isAnswerNear =
			["pending", "sent"].includes(document.status) &&
			context.clock.now() < Date.parse(document.createdAt) + REPLY_WAIT_MS.asked;
		if (isAnswerNear) return { again: { inMs: 100 } };
		await sendOrGiveUp(context, await compose(context, document, to));
	};
