import { type CatalogChanges, type LiveEvents, liveRoutes, type Topic, topics } from "@pos/core/api/live";
import { toIso } from "@pos/core/time";
import { readChanges, type StoredChanges } from "../catalog/changes";
import { withoutCost } from "../catalog/product-rows";
import { bearerToken } from "../http/caller";
import { EventStreams, encodeEvent } from "../http/event-streams";
import type { Feature } from "../http/feature";

const HEARTBEAT_MS = 15_000;
/** In a rush of writes, events go out in bunches this far apart, so that devices redraw once for several. */
const FLUSH_GAP_MS = 40;
/** Past this many products an event only says that there is something to fetch. */
const MAX_PUSHED_ITEMS = 100;

const event = <Name extends keyof LiveEvents>(name: Name, data: LiveEvents[Name]): string =>
	encodeEvent(name, data);

export const live: Feature = ({ context, handle }) => {
	const { catalog, database } = context;
	const streams = new EventStreams<{ token: string }>();

	const hello = (): string =>
		event("hello", {
			epoch: catalog.epoch,
			version: catalog.version,
			serverTime: toIso(context.clock.now()),
		});

	const forDevices = ({ products, ...changes }: StoredChanges): CatalogChanges => ({
		...changes,
		epoch: catalog.epoch,
		items: products.map(withoutCost),
		total: catalog.products.size,
	});

	// Events go out after the reply to the write that caused them, together with any others of that turn.
	let unsent = "";
	const changedTopics = new Set<Topic>();
	let flushing = false;
	let flushedAt = 0;
	function flush(): void {
		flushedAt = performance.now();
		streams.send(unsent + (changedTopics.size > 0 ? event("changed", [...changedTopics]) : ""));
		unsent = "";
		changedTopics.clear();
		flushing = false;
	}
	function flushSoon(): void {
		if (flushing) return;
		flushing = true;
		const waitMs = flushedAt + FLUSH_GAP_MS - performance.now();
		if (waitMs > 0) setTimeout(flush, waitMs);
		else setImmediate(flush);
	}

	catalog.onChange((changes) => {
		if (streams.size === 0) return;
		const stock = changes.products.map(({ id, stock, quantitySold }) => ({
			productId: id,
			quantityRemaining: stock,
			quantitySold,
		}));
		const tooLarge = stock.length > MAX_PUSHED_ITEMS;
		const pushed = tooLarge
			? { ...changes, version: changes.since, products: [], removedIds: [], more: true }
			: changes;
		unsent += (stock.length > 0 ? event("stock", stock) : "") + event("catalog", forDevices(pushed));
		flushSoon();
	});

	for (const topic of topics) {
		database.onSignal(topic, () => {
			if (streams.size === 0) return;
			changedTopics.add(topic);
			flushSoon();
		});
	}

	database.onSignal("sessions", async () => {
		for (const token of new Set(streams.listeners().map((listener) => listener.token))) {
			if (!(await context.sessions.userOf(token))) streams.end((listener) => listener.token === token);
		}
	});

	const heartbeat = setInterval(() => streams.send(hello()), HEARTBEAT_MS);
	context.onClose(() => clearInterval(heartbeat));

	handle(
		liveRoutes.events,
		({ request, reply }) => void streams.add(reply, { token: bearerToken(request) }, hello()),
	);
	handle(liveRoutes.changes, async ({ query }) =>
		forDevices(await readChanges(database.read, query.since, query.limit)),
	);
};
