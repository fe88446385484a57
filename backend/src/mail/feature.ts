import type { Feature } from "../http/feature";
import type { Mail } from "./mailer";
import { mailJob, sendOrGiveUp } from "./outbox";

export const mail: Feature = ({ context }) => {
	// Mail to one address goes in order, so that the newest sign-in code is the one on top.
	const lastTo = new Map<string, Promise<void>>();

	context.jobs.handle(mailJob, async ({ sealed, sandboxOnly, expiresAt }) => {
		if (expiresAt && context.clock.now() > expiresAt) return;
		const message: Mail = JSON.parse(context.secrets.open(sealed));
		const through = sandboxOnly ? { smtpUrl: context.config.sandbox.smtpUrl } : undefined;
		const send = (): Promise<void> => sendOrGiveUp(context, message, through);
		const sending = lastTo.get(message.to)?.then(send, send) ?? send();
		lastTo.set(message.to, sending);
		await sending.finally(() => lastTo.get(message.to) === sending && lastTo.delete(message.to));
	});
};
