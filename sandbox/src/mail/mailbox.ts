import { type ParsedMail, simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from "smtp-server";
import type { Clock } from "../clock";
import { listen, loopback, megabyte } from "../loopback";
import { Recent } from "../recent";

export type Mail = {
	id: number;
	receivedAt: string;
	from: string;
	/** The envelope's recipients, separated by commas. */
	to: string;
	subject: string;
	text: string;
	html: string;
	headers: Record<string, string>;
	attachments: { filename: string; contentType: string; base64: string }[];
};

const largestMail = 25 * megabyte;

function smtpError(responseCode: number, message: string): Error {
	return Object.assign(new Error(message), { responseCode });
}

function headersOf(parsed: ParsedMail): Record<string, string> {
	return Object.fromEntries(
		parsed.headerLines.map(({ key, line }) => [
			key,
			line
				.slice(key.length + 1)
				.replace(/\r?\n/g, "")
				.trim(),
		]),
	);
}

export class Mailbox {
	mode: "up" | "down" = "up";
	refuse: string[] = [];
	private readonly mails = new Recent<Mail>(64 * megabyte);
	private lastId = 0;
	private readonly server = new SMTPServer({
		name: "sandbox",
		size: largestMail,
		disableReverseLookup: true,
		greetingDelay: 0,
		disabledCommands: ["STARTTLS"],
		authOptional: true,
		allowInsecureAuth: true,
		closeTimeout: 1,
		onAuth: (login, _session, done) => done(null, { user: login.username }),
		onConnect: (_session, done) => done(this.outage()),
		// A pooled connection outlives the switch.
		onMailFrom: (_address, _session, done) => done(this.outage()),
		onRcptTo: ({ address }, _session, done) =>
			done(this.refuse.includes(address.toLowerCase()) ? smtpError(550, "5.1.1 No such mailbox") : null),
		onData: (stream, session, done) => this.receive(stream, session).then(() => done(), done),
	});

	constructor(private readonly now: Clock) {}

	async start(): Promise<string> {
		// A client that hangs up mid-message is reported here, and must not end the process.
		this.server.on("error", () => {});
		return `smtp://${loopback}:${await listen(this.server.server, 0)}`;
	}

	close(): Promise<void> {
		return new Promise((resolve) => this.server.close(resolve));
	}

	find(id: number): Mail | undefined {
		return this.mails.get(String(id));
	}

	list(to?: string): Mail[] {
		const mails = this.mails.newestFirst();
		return to ? mails.filter((mail) => mail.to.toLowerCase().split(", ").includes(to.toLowerCase())) : mails;
	}

	private outage(): Error | null {
		return this.mode === "down" ? smtpError(421, "4.3.2 Service not available") : null;
	}

	private async receive(stream: SMTPServerDataStream, session: SMTPServerSession): Promise<void> {
		const chunks: Buffer[] = [];
		for await (const chunk of stream) if (!stream.sizeExceeded) chunks.push(chunk);
		if (stream.sizeExceeded) throw smtpError(552, "5.3.4 Message too big");
		const raw = Buffer.concat(chunks);
		const parsed = await simpleParser(raw, { skipTextToHtml: true, skipImageLinks: true });
		const mail: Mail = {
			id: ++this.lastId,
			receivedAt: new Date(this.now()).toISOString(),
			from: parsed.from?.text ?? "",
			to: session.envelope.rcptTo.map(({ address }) => address).join(", "),
			subject: parsed.subject ?? "",
			text: parsed.text ?? "",
			html: parsed.html || "",
			headers: headersOf(parsed),
			attachments: parsed.attachments.map(({ filename = "adjunto", contentType, content }) => ({
				filename,
				contentType,
				base64: content.toString("base64"),
			})),
		};
		this.mails.set(String(mail.id), mail, raw.length + 2048);
	}
}
