import type { Environment } from "@pos/core/api/company";
import type { DocumentStatus } from "@pos/core/api/documents";
import { Refusal, wordRefusal } from "@pos/core/refusal";
import { HOUR_MS, MINUTE_MS } from "@pos/core/time";
import { currentCompany } from "../company/company";
import { type Context, perServer } from "../context";
import type { Tx } from "../db/database";
import { HaciendaFault } from "../hacienda/fault";
import type { Reception, Submission, Verdict } from "../hacienda/reception";
import type { Job, JobRun } from "../jobs/job";
import { accountOf, currentCredentials, noteRefused } from "./accounts";

const RETRY_MS = 15 * MINUTE_MS;

/** What a delivery remembers between steps. Keep it in the job's payload. */
export interface DeliveryStage {
	/** Hacienda may already hold the file, so it is asked before the file is sent again. */
	maybeSent: boolean;
	polls: number;
}

export const FIRST_STAGE: DeliveryStage = { maybeSent: false, polls: 0 };
const ASK_FIRST: DeliveryStage = { maybeSent: true, polls: 0 };

export interface DeliveryStep {
	/** Null when the step changed nothing: keep the status and message as they are. */
	status: Exclude<DocumentStatus, "draft" | "pending"> | null;
	/** Hacienda's findings, or why the file could not be delivered, in Spanish. */
	message: string | null;
	/** The MensajeHacienda, with a verdict. */
	replyXml: string | null;
	/** Null once there is nothing more to do. */
	again: { inMs: number; stage: DeliveryStage } | null;
}

const tryLater = (
	status: DeliveryStep["status"],
	message: string | null,
	inMs = RETRY_MS,
	stage = ASK_FIRST,
): DeliveryStep => ({ status, message, replyXml: null, again: { inMs, stage } });

async function exchange(reception: Reception, submission: Submission, maybeSent: boolean): Promise<Verdict> {
	if (maybeSent) {
		const verdict = await reception.query(submission);
		if (verdict.state !== "unknown" && verdict.state !== "error") return verdict;
		// `error` is a failure inside Hacienda. Sending again is harmless, and is the only remedy.
		if (verdict.state === "error") return reception.submit(submission).then(() => verdict);
	}
	await reception.submit(submission);
	// The real service never has a verdict this soon.
	return reception.account.endpoints.real ? { state: "processing" } : reception.query(submission);
}

function afterVerdict(verdict: Verdict, { polls }: DeliveryStage, real: boolean): DeliveryStep {
	switch (verdict.state) {
		case "accepted":
		case "rejected":
			return { status: verdict.state, message: verdict.message, replyXml: verdict.replyXml, again: null };
		case "error":
			return tryLater("error", verdict.message ?? wordRefusal("hacienda_failed", undefined, "es"));
		default: {
			const inMs = Math.min((real ? 3000 : 100) * 2 ** polls, RETRY_MS);
			return tryLater("sent", null, inMs, { maybeSent: true, polls: polls + 1 });
		}
	}
}

function afterFault(fault: HaciendaFault, stage: DeliveryStage): DeliveryStep {
	switch (fault.kind) {
		case "unreachable":
			return tryLater("contingency", null);
		case "throttled":
			// A file that is being polled was taken in, and only its verdict is late.
			return tryLater(stage.polls === 0 ? "contingency" : null, null, fault.retryInMs, stage);
		case "heldBack":
			return tryLater(null, null, fault.retryInMs, stage);
		case "credentials":
			return tryLater("error", wordRefusal("wrong_api_credentials", undefined, "es"));
		case "refused":
			return tryLater("error", fault.message, HOUR_MS);
	}
}

/** One step of getting a signed file to Hacienda and a verdict back. Call it from a job; the same step may be repeated. */
export async function deliver(
	context: Context,
	submission: Submission & { env: Environment },
	stage: DeliveryStage,
	{ attempt }: Pick<JobRun, "attempt">,
): Promise<DeliveryStep> {
	// What was still waiting when the shop went live was practice, and the sandbox is closed.
	if (submission.env === "sandbox" && (await currentCompany(context))?.env === "production") {
		return { status: null, message: null, replyXml: null, again: null };
	}
	const row = await currentCredentials(context, submission.env);
	if (!row) return tryLater("error", wordRefusal("signing_key_missing", undefined, "es"));
	const from = { ...stage, maybeSent: stage.maybeSent || attempt > 1 };
	try {
		const { reception } = accountOf(context, row);
		const verdict = await exchange(reception, submission, from.maybeSent);
		await noteRefused(context, row, false);
		return afterVerdict(verdict, from, reception.account.endpoints.real);
	} catch (error) {
		if (error instanceof Refusal) return tryLater("error", wordRefusal(error.code, error.details, "es"));
		if (!(error instanceof HaciendaFault)) throw error;
		if (error.kind !== "heldBack")
			context.log.warn({ err: error, key: submission.key }, "Hacienda took nothing");
		if (error.kind === "credentials") await noteRefused(context, row, true);
		return afterFault(error, from);
	}
}

const deliveryKinds = perServer(() => new Set<string>());

/** Names a job that calls `deliver`, so that what waits on bad credentials runs as soon as the owner mends them. */
export function resumeOnNewCredentials(context: Context, job: Pick<Job<unknown>, "kind">): void {
	deliveryKinds(context).add(job.kind);
}

export async function resumeDeliveries(context: Context, tx: Tx): Promise<void> {
	for (const kind of deliveryKinds(context)) {
		await tx.db
			.updateTable("jobs")
			.set({ runAt: tx.now })
			.where("kind", "=", kind)
			.where("runAt", ">", tx.now)
			.execute();
	}
	tx.announce("jobs");
}
