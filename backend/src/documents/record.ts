import { randomInt } from "node:crypto";
import type { Company } from "@pos/core/api/company";
import type { Document } from "@pos/core/api/documents";
import { buildKey } from "@pos/core/selling/numbering";
import { toIssuer } from "../company/company";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { takeConsecutive } from "../db/series";
import { signedDocumentXml } from "../hacienda/document-xml";
import { signingKeyFor } from "../tax/signing-key";
import { scheduleDelivery } from "./delivery";
import type { Draft } from "./draft";
import { scheduleCustomerMail } from "./mail";
import { insertRecord } from "./store";

interface Recording {
	/** On a reissue: the first document of its chain. */
	rootId?: string;
	/** The rest of the transaction's work, done while another thread signs. It may add to the draft's warnings. */
	meanwhile?(): Promise<void>;
}

/** Numbers, signs and stores a draft, and writes the jobs that send it. */
export async function recordDocument(
	context: Context,
	tx: Tx,
	company: Company,
	draft: Draft,
	{ rootId = draft.content.id, meanwhile }: Recording,
): Promise<Document> {
	const { content, usdToCrc, warnings } = draft;
	const signingKey = content.type === "quote" ? null : await signingKeyFor(context, tx.db, company);
	const consecutive = await takeConsecutive(tx, company, content.type);
	const keyParts = {
		issuedAt: content.createdAt,
		issuerIdNumber: company.idNumber,
		consecutive,
		offline: content.offline,
	};
	const document: Document = {
		...content,
		env: company.env,
		consecutive,
		key: signingKey && buildKey({ ...keyParts, securityCode: randomInt(1e8) }),
		issuer: toIssuer(company),
		status: signingKey ? "pending" : "draft",
		authorityMessage: null,
		resolution: null,
	};
	const signing = signingKey && signedDocumentXml(document, signingKey, tx.now);
	// If the work below is refused, nobody waits for the signature.
	signing?.catch(() => {});
	await meanwhile?.();
	if (signingKey) {
		await scheduleDelivery(tx, document.id);
		await scheduleCustomerMail(tx, document);
	}
	await insertRecord(tx, { document, warnings, usdToCrc, rootId }, signing);
	return document;
}
