import type { Environment } from "@pos/core/api/company";
import type { Document, DocumentStatus, DocumentType } from "@pos/core/api/documents";
import type { Generated } from "kysely";
import type { Flag } from "../stored";

export interface DocumentsTables {
	/** Small rows that lists read. Only `status`, `authorityMessage` and `resolution` ever change. */
	documents: {
		seq: Generated<number>;
		id: string;
		env: Environment;
		type: DocumentType;
		/** The sequence at the end of the consecutive. */
		number: number;
		createdAt: number;
		customerId: string | null;
		refDocId: string | null;
		/** On a reissue: the first document of the chain that it ends. */
		rootId: string | null;
		status: DocumentStatus;
		authorityMessage: string | null;
		resolution: Document["resolution"];
		/** The rate used, when the document or the company is in dollars. */
		usdToCrc: number | null;
		/** The summary's fixed fields, as JSON. */
		head: string;
	};
	/** The rest of the document as JSON, and its signed bytes, compressed. */
	documentBodies: { seq: number; body: string; xml: Buffer | null };
	documentReplies: { seq: number; xml: Buffer };
	documentMails: { requestId: string };
	keptSales: {
		seq: Generated<number>;
		id: string;
		env: Environment;
		request: string;
		sellerId: string;
		/** The name of who sent it, when that was not the seller. */
		sentBy: string | null;
		cause: string;
		keptAt: number;
		discarded: Flag;
	};
}
