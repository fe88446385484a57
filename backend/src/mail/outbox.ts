import type { Context } from "../context";
import type { Tx } from "../db/database";
import { enqueue, type Job } from "../jobs/job";
import { isMailRefusedForGood, type Mail, sendMail } from "./mailer";

interface QueuedMail {
	/** Mail holds sign-in codes and private links, so it waits encrypted. */
	sealed: string;
	sandboxOnly?: boolean;
	/** Not worth sending after this time. */
	expiresAt?: number;
}

/** About three days of tries. */
export const MAX_MAIL_ATTEMPTS = 300;

export const mailJob: Job<QueuedMail> = { kind: "mail", concurrency: 4, maxAttempts: MAX_MAIL_ATTEMPTS };

/** Sends a mail with no attachments once the transaction commits, and retries until the mail server takes it. */
export function queueMail(
	context: Context,
	tx: Tx,
	mail: Omit<Mail, "attachments">,
	options: Omit<QueuedMail, "sealed"> = {},
): Promise<void> {
	return enqueue(tx, mailJob, { sealed: context.secrets.seal(JSON.stringify(mail)), ...options });
}

/** For a mail job: throws only what is worth another try. */
export async function sendOrGiveUp(...args: Parameters<typeof sendMail>): Promise<void> {
	try {
		await sendMail(...args);
	} catch (error) {
		if (!isMailRefusedForGood(error)) throw error;
		args[0].log.warn({ err: error }, "the mail server refused a mail for good");
	}
}
