import { createServer, type Socket } from "node:net";
import type { Clock } from "../clock";
import { listen, megabyte } from "../loopback";
import { Recent } from "../recent";
import { decodeEscPos } from "./escpos";
import { bitmapOf } from "./paper";

export const printerModes = ["up", "off", "drop"] as const;
type PrinterMode = (typeof printerModes)[number];

/** Everything that one connection sent. */
export type Job = { id: number; receivedAt: string; chunks: Buffer[] };

const largestJob = megabyte;

/** `DLE EOT n` asks for a status. A printer answers as the bytes arrive, whatever command they are inside. */
const statusRequests = ["\x10\x04\x01", "\x10\x04\x02", "\x10\x04\x03", "\x10\x04\x04"];
const allIsWell = 0x12;

const countStatusRequests = (received: string): number =>
	statusRequests.reduce((count, request) => count + received.split(request).length - 1, 0);

export function describeJob({ id, receivedAt, chunks }: Job): object {
	const bytes = Buffer.concat(chunks);
	const { marks, commands } = decodeEscPos(bytes);
	return {
		id,
		receivedAt,
		base64: bytes.toString("base64"),
		lines: marks.flatMap((mark) =>
			mark.kind === "text" ? [mark.runs.map(({ text }) => text).join("")] : [],
		),
		commands,
		qr: marks.flatMap((mark) => (mark.kind === "qr" ? [mark.data] : [])),
		images: marks
			.flatMap((mark) => (mark.kind === "image" ? [mark.picture] : []))
			.map((picture) => ({
				width: picture.width,
				height: picture.height,
				bmpBase64: bitmapOf(picture).toString("base64"),
			})),
	};
}

/** A network receipt printer: raw TCP, as on port 9100. */
export class Printer {
	mode: PrinterMode = "up";
	readonly jobs = new Recent<Job>(4 * megabyte);
	private readonly sockets = new Set<Socket>();
	private readonly server = createServer((socket) => this.receive(socket));
	port = 0;
	private lastId = 0;

	constructor(private readonly now: Clock) {}

	async start(): Promise<number> {
		this.port = await listen(this.server, this.port);
		return this.port;
	}

	async switchTo(mode: PrinterMode): Promise<void> {
		const wasOff = this.mode === "off";
		this.mode = mode;
		if (mode === "off") this.close();
		else if (wasOff) await this.start();
	}

	close(): void {
		this.server.close();
		for (const socket of this.sockets) socket.destroy();
	}

	private receive(socket: Socket): void {
		const job: Job = { id: ++this.lastId, receivedAt: new Date(this.now()).toISOString(), chunks: [] };
		let tail = "";
		this.sockets.add(socket);
		socket.on("close", () => this.sockets.delete(socket));
		socket.on("error", () => socket.destroy());
		socket.on("data", (chunk) => {
			const drops = this.mode === "drop" || socket.bytesRead > largestJob;
			job.chunks.push(drops ? chunk.subarray(0, chunk.length >> 1) : chunk);
			this.jobs.set(String(job.id), job, socket.bytesRead + 1024);
			// A request can be split between two packets.
			const received = tail + chunk.toString("latin1");
			tail = received.slice(-2);
			if (drops) socket.resetAndDestroy();
			else socket.write(Buffer.alloc(countStatusRequests(received), allIsWell));
		});
	}
}
