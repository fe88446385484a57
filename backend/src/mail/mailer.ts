import { shopName } from "@pos/core/api/company";
import { createTransport, type SendMailOptions } from "nodemailer";
import { currentCompany } from "../company/company";
import { type Context, perServer } from "../context";
import { cachedUntil } from "../db/cached";
import { setting } from "../db/settings";

export type Mail = Pick<SendMailOptions, "attachments" | "headers" | "list"> & {
	to: string;
	subject: string;
	text: string;
	html?: string;
};

export interface MailServer {
	smtpUrl: string;
	/** The sender's address. Without it, the company's. */
	from?: string | null;
}

/** The mail server typed in Settings: a sealed `MailServer`, since its address holds a password. */
export const mailServerSetting = setting<string>("mailServer");

const savedMailServer = perServer(({ database, secrets }) =>
	cachedUntil(database, "settings", async (): Promise<MailServer | null> => {
		const sealed = await mailServerSetting.read(database.read);
		return sealed ? JSON.parse(secrets.open(sealed)) : null;
	}),
);

/** The shop's own mail server, or null while mail goes to the sandbox. `SMTP_URL` wins over Settings. */
export async function mailServerOf(context: Context): Promise<MailServer | null> {
	return context.config.smtpUrl ? { smtpUrl: context.config.smtpUrl } : savedMailServer(context)();
}

const TIMEOUT_MS = 20_000;

/** Sends now, and throws if the server refuses. Call it from a job. */
export async function sendMail(context: Context, mail: Mail, through?: MailServer): Promise<void> {
	const server = through ?? (await mailServerOf(context)) ?? { smtpUrl: context.config.sandbox.smtpUrl };
	const company = await currentCompany(context);
	const transport = createTransport({
		url: server.smtpUrl,
		connectionTimeout: TIMEOUT_MS,
		greetingTimeout: TIMEOUT_MS,
		socketTimeout: TIMEOUT_MS,
	});
	await transport.sendMail({
		...mail,
		from: {
			name: company ? shopName(company) : "Hardware POS",
			address: server.from ?? company?.email ?? "pos@localhost",
		},
		replyTo: company?.email,
		disableFileAccess: true,
		disableUrlAccess: true,
	});
}

/** A 5xx to the recipient or the message: trying again would get the same answer. */
export function isMailRefusedForGood(error: unknown): boolean {
	const { responseCode = 0, command } = error as { responseCode?: number; command?: string };
	return responseCode >= 500 && (command === "RCPT TO" || command === "DATA");
}
