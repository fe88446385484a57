import { randomUUID } from "node:crypto";
import { fillPath } from "@pos/core/api/route";
import { isRefusalCode, Refusal } from "@pos/core/refusal";
import { priceBasket } from "@pos/core/selling/pricing";
import Database from "better-sqlite3";
import { until } from "../../../backend/test/support/client";
import { createLocalDatabase } from "../../src/db/database";
import { SyncEngine } from "../../src/services/sync/SyncEngine";

export function runSql(file, sql, params) {
	const statement = file.prepare(sql);
	if (statement.reader) return statement.raw().all(params);
	statement.run(params);
	return [];
}

/** Timers fire only when the test moves the time on. */
function createManualClock(skewMs) {
	let elapsed = 0;
	const timers = new Set<{ at: number; run: () => void }>();
	return {
		now: () => Date.now() + skewMs,
		after(ms, run) {
			const timer = { at: elapsed + ms, run };
			timers.add(timer);
			return () => void timers.delete(timer);
		},
		advance(ms) {
			elapsed += ms;
			for (const timer of [...timers].sort((a, b) => a.at - b.at)) {
				if (timer.at <= elapsed && timers.delete(timer)) timer.run();
			}
		},
	};
}

/**
 * The app's sync engine on its own SQLite file, talking HTTP to a real server.
 * `device.tamper(route, send, input)` stands between each call and the network; `device.connected` cuts it.
 */
export async function openDevice(
	shop,
	{ as = shop.owner, file = new Database(":memory:"), skewMs = 0, connected = true } = {},
) {
	const streams = new Set<AbortController>();

	async function send(route, { params, query = {}, body }, token) {
		const search = new URLSearchParams(JSON.parse(JSON.stringify(query)));
		const response = await fetch(`${shop.url}${fillPath(route.path, params)}?${search}`, {
			method: route.method,
			headers: { authorization: `Bearer ${token}`, ...(body && { "content-type": "application/json" }) },
			body: JSON.stringify(body),
		});
		const reply = await response.json();
		if (response.ok) return reply;
		throw isRefusalCode(reply.code) ? new Refusal(reply.code, reply.details) : new Error(reply.message);
	}

	const transport = {
		async call(route, input) {
			if (!device.connected) throw new Error("No network");
			return device.tamper(route, () => send(route, input, device.user.token), input);
		},
		async openEvents(signal) {
			if (!device.connected || device.streamBlocked) throw new Error("No network");
			const cut = new AbortController();
			streams.add(cut);
			signal.addEventListener("abort", () => cut.abort());
			const response = await fetch(`${shop.url}/events`, {
				headers: { authorization: `Bearer ${device.user.token}` },
				signal: cut.signal,
			});
			if (!response.ok) throw new Error(`Status ${response.status}`);
			return response.body.pipeThrough(
				new TransformStream({ transform: (chunk, out) => device.hear(chunk, (bytes) => out.enqueue(bytes)) }),
			);
		},
	};

	const device = {
		file,
		user: as,
		connected,
		streamBlocked: false,
		diskFull: false,
		changed: [],
		engine: undefined as SyncEngine,
		clock: undefined,
		tamper: (_route, deliver, _input) => deliver(),
		hear: (chunk, deliver) => deliver(chunk),

		status: () => device.engine.link.state.getState().status,
		queued: () => device.engine.outbox.state.getState().items,
		stockOf: (product) => device.engine.replica.shown.get(product.id)?.stock,
		storedIds: () => file.prepare("select id from queue order by seq").pluck().all(),

		async signIn(user) {
			device.user = user;
			const { id, env } = await shop.owner.get("/company");
			await device.engine.start({ shopId: id, env, userId: user.user.id, role: user.user.role });
		},

		/** As if killed: the old engine can no longer write, and its timers never fire. */
		async restart() {
			device.engine?.stop();
			device.clock = createManualClock(skewMs);
			const engine = new SyncEngine({
				transport,
				clock: device.clock,
				newId: randomUUID,
				onChanged: (topics) => device.changed.push(topics),
				db: createLocalDatabase(async () => async (sql, params) => {
					if (device.engine !== engine) return new Promise(() => {});
					if (device.diskFull && /^(insert|update|delete)/.test(sql)) throw new Error("The disk is full");
					return runSql(file, sql, params);
				}),
			});
			device.engine = engine;
			if (file.inTransaction) file.exec("rollback");
			await device.signIn(device.user);
		},

		async disconnect() {
			device.connected = false;
			for (const stream of streams) stream.abort();
			streams.clear();
			await device.engine.catchUp();
		},

		async reconnect() {
			device.connected = true;
			device.engine.link.reconnect();
			await device.settled();
		},

		/** Live, with nothing left to send. */
		settled: () =>
			until(() => {
				const stuck = device.queued().filter((item) => item.refusal);
				return device.status() === "live" && device.storedIds().length === stuck.length;
			}),

		/** A cash ticket priced from the device's own catalogue. */
		sell(lines, fields = {}) {
			const request = {
				id: randomUUID(),
				type: "ticket",
				paymentMethod: "cash",
				lines: lines.map(([product, qty]) => ({ productId: product.id, qty })),
				...fields,
			};
			const basket = lines.map(([product, qty]) => ({
				item: device.engine.replica.shown.get(product.id),
				qty,
			}));
			const preview = {
				id: request.id,
				type: request.type,
				currency: "CRC",
				...priceBasket({ lines: basket }),
			};
			return device.engine.submitDocument(request, preview);
		},

		close: () => device.engine.stop(),
	};

	await device.restart();
	if (connected) await device.settled();
	return device;
}

export const isSale = (route) => route.method === "POST" && route.path === "/documents";

export async function loseReply(deliver) {
	await deliver().catch(() => {});
	throw new Error("The reply was lost");
}

export async function readAll(client, path) {
	const items = [];
	for (let cursor = ""; cursor !== null; ) {
		const page = await client.get(`${path}?limit=200${cursor && `&cursor=${encodeURIComponent(cursor)}`}`);
		items.push(...page.items);
		cursor = page.nextCursor;
	}
	return items;
}
