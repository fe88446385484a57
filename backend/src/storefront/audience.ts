import { setTimeout as delay } from "node:timers/promises";
import type { StorefrontEvents } from "@pos/core/api/storefront";
import { MINUTE_MS } from "@pos/core/time";
import type { FastifyReply } from "fastify";
import { EventStreams, encodeEvent } from "../http/event-streams";
import { tooManyRequests } from "../http/rate-limiter";
import type { Shelf } from "./shelf";

const MAX_LISTENERS = 5000;
const MAX_LISTENERS_PER_CALLER = 2000;
/** Writing to one group takes well under a millisecond, and a sale can run between any two groups. */
const GROUP_SIZE = 16;
const GROUP_PAUSE_MS = 2;
const GATHER_MS = 400;
/** Past this many products an event only says to load again. */
const MAX_PUSHED_PRODUCTS = 100;
/** Keeps proxies from closing a quiet stream. */
const HEARTBEAT_MS = 25_000;
const COMMENT = ":\n\n";

const event = <Name extends keyof StorefrontEvents>(name: Name, data: StorefrontEvents[Name]): string =>
	encodeEvent(name, data);

/** The customers who have the page open. They hear only of what the page shows: most sales send them nothing. */
export class Audience {
	private readonly groups: EventStreams<string>[] = [];
	private readonly changed = new Set<string>();
	private readonly heartbeat = setInterval(() => this.sendSoon(), HEARTBEAT_MS);
	private sending = false;

	constructor(private readonly shelf: Shelf) {
		shelf.onChange((productId, looksDifferent) => {
			if (this.groups.length === 0 || this.changed.size > MAX_PUSHED_PRODUCTS || !looksDifferent()) return;
			this.changed.add(productId);
			void this.sendSoon();
		});
	}

	add(reply: FastifyReply, caller: string): void {
		const callers = this.groups.flatMap((group) => group.listeners());
		if (
			callers.length >= MAX_LISTENERS ||
			callers.filter((other) => other === caller).length >= MAX_LISTENERS_PER_CALLER
		)
			throw tooManyRequests(MINUTE_MS);
		const group = this.groups.find(({ size }) => size < GROUP_SIZE) ?? new EventStreams<string>();
		if (!this.groups.includes(group)) this.groups.push(group);
		group.add(reply, caller, COMMENT);
	}

	dismiss(): void {
		for (const group of this.groups.splice(0)) group.end();
	}

	close(): void {
		clearInterval(this.heartbeat);
		this.dismiss();
	}

	private async sendSoon(): Promise<void> {
		if (this.sending) return;
		this.sending = true;
		do {
			await delay(GATHER_MS, null, { ref: false });
			const news = this.takeNews();
			for (const group of this.groups.filter(({ size }) => size > 0)) {
				group.send(news);
				await delay(GROUP_PAUSE_MS);
			}
		} while (this.changed.size > 0);
		this.sending = false;
	}

	private takeNews(): string {
		const ids = [...this.changed];
		this.changed.clear();
		if (ids.length === 0) return COMMENT;
		if (ids.length > MAX_PUSHED_PRODUCTS) return event("reload", {});
		return event("products", {
			items: ids.flatMap((id) => this.shelf.product(id) ?? []),
			removedIds: ids.filter((id) => !this.shelf.product(id)),
		});
	}
}
