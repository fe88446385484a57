import type { Document, DocumentStatus } from "@pos/core/api/documents";
import { Refusal } from "@pos/core/refusal";
import { sql } from "kysely";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { found } from "../http/errors";
import { enqueue, type Job, type JobHandler } from "../jobs/job";
import { type DeliveryStage, type DeliveryStep, deliver, FIRST_STAGE } from "../tax/deliver";
import { scheduleCustomerMail } from "./mail";
import { type DocumentRecord, findDocument, findRecord, packXml, readDocumentFiles } from "./store";

interface Delivery {
	documentId: string;
	stage: DeliveryStage;
}

export const deliveryJob: Job<Delivery> = { kind: "delivery", concurrency: 32 };

const isSettled = (status: DocumentStatus): boolean => status === "accepted" || status === "rejected";

export const scheduleDelivery = (tx: Tx, documentId: string): Promise<void> =>
	enqueue(tx, deliveryJob, { documentId, stage: FIRST_STAGE }, { key: documentId });

/** Brings the next try forward. The job sends the same bytes, and asks first if they may have arrived. */
export async function resendDocument(tx: Tx, id: string): Promise<Document> {
	const document = found(await findDocument(tx.db, id));
	if (document.type === "quote") throw new Refusal("quote_has_no_xml");
	if (!isSettled(document.status)) await scheduleDelivery(tx, id);
	return document;
}

async function saveStep(
	tx: Tx,
	{ seq, document }: DocumentRecord,
	{ status, message, replyXml }: DeliveryStep,
): Promise<void> {
	if (!status || (status === document.status && message === document.authorityMessage)) return;
	await sql`update documents set status = ${status}, "authorityMessage" = ${message} where seq = ${seq}`.execute(
		tx.db,
	);
	if (replyXml && isSettled(status)) {
		await sql`insert into "documentReplies" (seq, xml) values (${seq}, ${packXml(replyXml)})`.execute(tx.db);
	}
	if (status === "accepted") await scheduleCustomerMail(tx, { ...document, status });
	tx.announce("documents");
}

export const deliverDocument =
	(context: Context): JobHandler<Delivery> =>
	async ({ documentId, stage }, run) => {
		const { read } = context.database;
		const record = found(await findRecord(read, documentId));
		const { env, key, status, createdAt, issuer, customer } = record.document;
		if (isSettled(status)) return;
		const xml = (await readDocumentFiles(read, documentId))?.xml;
		const receiver =
			customer?.idType && customer.idNumber ? { idType: customer.idType, idNumber: customer.idNumber } : null;
		const step = await deliver(
			context,
			{ env, key: found(key), xml: found(xml), issuedAt: createdAt, issuer, receiver },
			stage,
			run,
		);
		// A call cut short by a shutdown says nothing about Hacienda.
		run.signal.throwIfAborted();
		return {
			save: (tx) => saveStep(tx, record, step),
			again: step.again
				? { inMs: step.again.inMs, payload: { documentId, stage: step.again.stage } }
				: undefined,
		};
	};
