import type TcpSockets from "react-native-tcp-socket";
import { inChunks, PrinterFault, within } from "./printerPort";

const CONNECT_MS = 3000;
const STALL_MS = 4000;
/** Some print servers never answer, so the first question waits only this long. */
const FIRST_ANSWER_MS = 600;
/** About what a slow printer gets through: it answers only when it has read all that came before. */
const BYTES_PER_MS = 2.5;
const CHUNK_BYTES = 4096;

/** ESC/POS `DLE EOT 2`: "what stops you?". The answer is one byte, 0xx1xx10 in binary. */
const ASK_STATUS = Uint8Array.of(0x10, 0x04, 0x02);
const isStatus = (byte: number): boolean => (byte & 0x93) === 0x12;
const COVER_OPEN = 0x04;
const PAPER_END = 0x20;
/** A printer says a few bytes at most. A web or mail server says a sentence. */
const LONGEST_PRINTER_REPLY = 8;

function checkReply(reply: Uint8Array): void {
	if (reply.length > LONGEST_PRINTER_REPLY) throw new PrinterFault("notAPrinter");
	const status = reply.find(isStatus) ?? 0;
	if (status & COVER_OPEN) throw new PrinterFault("coverOpen");
	if (status & PAPER_END) throw new PrinterFault("noPaper");
}

/** Prints on a network printer's raw port, over a connection that lasts for this one job. */
export async function sendOverEthernet(host: string, port: number, bytes: Uint8Array): Promise<void> {
	// The library reaches for its native half as it loads, so it is loaded on first use.
	const { Socket }: typeof TcpSockets = require("react-native-tcp-socket");
	const socket = new Socket();
	const lost = new Promise<never>((_resolve, reject) => {
		socket.on("error", reject).on("close", () => reject(new Error("The printer closed the connection.")));
	});
	const step = <Result>(ms: number, work: Promise<Result>): Promise<Result> =>
		within(ms, "interrupted", Promise.race([work, lost]));
	const write = (chunk: Uint8Array): Promise<void> =>
		new Promise((resolve, reject) => {
			socket.write(chunk, undefined, (error) => (error ? reject(error) : resolve()));
		});
	const askStatus = (): Promise<Uint8Array> =>
		new Promise((resolve, reject) => {
			// With no encoding set, the data are bytes.
			socket.once("data", (reply) => resolve(reply as Uint8Array));
			write(ASK_STATUS).catch(reject);
		});
	const silence = (): Promise<null> =>
		new Promise((resolve) => setTimeout(() => resolve(null), FIRST_ANSWER_MS));

	try {
		const connected = new Promise<void>((resolve) =>
			socket.connect({ host, port, connectTimeout: CONNECT_MS }, resolve),
		);
		await within(CONNECT_MS, "unreachable", Promise.race([connected, lost]));
		const greeting = await step(STALL_MS, Promise.race([askStatus(), silence()]));
		if (greeting) checkReply(greeting);
		for (const chunk of inChunks(bytes, CHUNK_BYTES)) await step(STALL_MS, write(chunk));
		// A write only fills this device's buffer. An answer after it shows that the printer got it all.
		if (greeting) checkReply(await step(Math.max(STALL_MS, bytes.length / BYTES_PER_MS), askStatus()));
		else await step(STALL_MS, silence());
		socket.end();
	} catch (fault) {
		socket.destroy();
		throw fault;
	}
}
