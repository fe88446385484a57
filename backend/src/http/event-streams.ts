import type { ServerResponse } from "node:http";
import type { FastifyReply } from "fastify";

/** A listener this far behind is dropped. It catches up when it reconnects. */
const MAX_UNSENT_BYTES = 1024 * 1024;

export const encodeEvent = (name: string, data: unknown): string =>
	`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;

/** Open server-sent event streams. An event is encoded once, however many listen. */
export class EventStreams<Listener = undefined> {
	private readonly open = new Map<ServerResponse, Listener>();

	get size(): number {
		return this.open.size;
	}

	add(reply: FastifyReply, listener: Listener, greeting: string): void {
		const stream = reply.hijack().raw;
		if (reply.request.raw.socket.destroyed) return;
		for (const [name, value] of Object.entries(reply.getHeaders())) if (value) stream.setHeader(name, value);
		stream.writeHead(200, {
			"content-type": "text/event-stream",
			"cache-control": "no-store",
			"x-accel-buffering": "no",
		});
		stream.write(greeting);
		this.open.set(stream, listener);
		stream.once("close", () => this.open.delete(stream));
	}

	/** Sends encoded events to everyone, or what a function picks for each listener. */
	send(events: string | ((listener: Listener) => string | undefined)): void {
		const forAll = typeof events === "string" ? Buffer.from(events) : undefined;
		for (const [stream, listener] of this.open) {
			const chunk = typeof events === "string" ? forAll : events(listener);
			if (stream.writableLength > MAX_UNSENT_BYTES) stream.destroy();
			else if (chunk) stream.write(chunk);
		}
	}

	listeners(): Listener[] {
		return [...this.open.values()];
	}

	end(which: (listener: Listener) => boolean = () => true): void {
		for (const [stream, listener] of this.open) {
			if (!which(listener)) continue;
			this.open.delete(stream);
			stream.end();
		}
	}
}
