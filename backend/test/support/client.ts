import { setTimeout as delay } from "node:timers/promises";

/** Repeats until `read` gives something truthy without throwing, and returns that. */
export async function until(read, timeoutMs = 20_000) {
	const deadline = Date.now() + timeoutMs;
	for (;;) {
		let failure: unknown;
		try {
			const value = await read();
			if (value) return value;
		} catch (error) {
			failure = error;
		}
		if (Date.now() > deadline) throw failure ?? new Error(`Timed out waiting for ${read}`);
		await delay(15);
	}
}

/**
 * Plain HTTP, as an outside program would call. `get`, `post` and the rest give the body, or throw an error with the
 * refusal's `status`, `code` and `details`. `send` gives `{status, body, headers}`. Bytes are sent as a file.
 */
export function createClient(baseUrl: string, token?: string) {
	async function send(method: string, path: string, body?, extraHeaders = {}) {
		const isFile = body instanceof Uint8Array;
		const response = await fetch(baseUrl + path, {
			method,
			headers: {
				...(token && { authorization: `Bearer ${token}` }),
				...(body !== undefined && {
					"content-type": isFile ? "application/octet-stream" : "application/json",
				}),
				...extraHeaders,
			},
			body: isFile ? body : JSON.stringify(body),
		});
		const isJson = response.headers.get("content-type")?.includes("json");
		const reply = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
		return { status: response.status, body: reply, headers: response.headers };
	}
	const call = (method: string) => async (path: string, body?) => {
		const { status, body: reply } = await send(method, path, body);
		if (status < 400) return reply;
		throw Object.assign(new Error(), reply, {
			status,
			message: `${method} ${path}: ${status} ${reply.message ?? reply}`,
		});
	};
	return {
		token,
		send,
		get: call("GET"),
		post: call("POST"),
		put: call("PUT"),
		patch: call("PATCH"),
		delete: call("DELETE"),
	};
}

/** Collects a server-sent event stream into `events` as `{name, data}`. */
export async function listen(url: string, token?: string) {
	const stop = new AbortController();
	const response = await fetch(url, {
		headers: token ? { authorization: `Bearer ${token}` } : {},
		signal: stop.signal,
	});
	const stream = { status: response.status, events: [], ended: false, close: () => stop.abort() };
	(async () => {
		let unread = "";
		for await (const text of response.body.pipeThrough(new TextDecoderStream())) {
			const blocks = (unread + text).split("\n\n");
			unread = blocks.pop();
			for (const block of blocks) {
				const [, name, data] = /^event: (.*)\ndata: (.*)$/.exec(block) ?? [];
				if (name) stream.events.push({ name, data: JSON.parse(data) });
			}
		}
	})()
		.catch(() => {})
		.finally(() => Object.assign(stream, { ended: true }));
	return stream;
}
