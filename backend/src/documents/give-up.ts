import type { Document } from "@pos/core/api/documents";
import { Refusal } from "@pos/core/refusal";
import { readCompany } from "../company/company";
import type { Context } from "../context";
import { HaciendaFault } from "../hacienda/fault";
import { found } from "../http/errors";
import { storedKey } from "../jobs/job";
import { accountOf, currentCredentials } from "../tax/accounts";
import { deliveryJob, scheduleDelivery, submissionOf } from "./delivery";
import { findDocument } from "./store";

async function haciendaHolds(context: Context, document: Document): Promise<boolean> {
	const credentials = await currentCredentials(context, document.env);
	if (!credentials) throw new Refusal("signing_key_missing");
	const submission = await submissionOf(context.database.read, document);
	try {
		return (await accountOf(context, credentials).reception.query(submission)).state !== "unknown";
	} catch (error) {
		if (!(error instanceof HaciendaFault)) throw error;
		throw new Refusal(error.kind === "credentials" ? "wrong_api_credentials" : "hacienda_not_asked");
	}
}

/** Marks as rejected a document that Hacienda will not take in, so that it can be reissued or cancelled. */
export async function giveUpDocument(context: Context, id: string): Promise<Document> {
	const { database } = context;
	const key = storedKey(deliveryJob, id);
	const job = await database.read
		.selectFrom("jobs")
		.select("runAt")
		.where("key", "=", key)
		.executeTakeFirst();
	const document = found(await findDocument(database.read, id));
	if (document.status === "rejected") return document;
	if (document.status !== "error") throw new Refusal("not_in_error");
	if (document.env !== (await readCompany(database.read)).env) throw new Refusal("other_environment");
	if (await haciendaHolds(context, document)) {
		await database.write((tx) => scheduleDelivery(tx, id));
		throw new Refusal("hacienda_holds_document");
	}
	return database.write(async (tx) => {
		const ended = await tx.db
			.deleteFrom("jobs")
			.where("key", "=", key)
			.returning(["runAt", "leasedUntil"])
			.executeTakeFirst();
		// A try that ran since the question, or is running, may have delivered the file after all.
		if (ended?.runAt !== job?.runAt || (ended && ended.leasedUntil > tx.now))
			throw new Refusal("delivery_under_way");
		await tx.db.updateTable("documents").set({ status: "rejected" }).where("id", "=", id).execute();
		tx.announce("documents");
		return { ...document, status: "rejected" };
	});
}
