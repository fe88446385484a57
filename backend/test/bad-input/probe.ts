import { fileURLToPath } from "node:url";
import { createLog } from "../../src/log";
import { checkShop } from "../../src/operations/check/check";
import { testShop } from "../support/test-shop";

/** For a longer search: `BAD_INPUT_SEED=7 BAD_INPUT_SCALE=10 npx vitest run bad-input`. */
export const SEED = Number(process.env.BAD_INPUT_SEED ?? 506);
export const SCALE = Number(process.env.BAD_INPUT_SCALE ?? 1);

/** Far above any honest answer: these catch a hang or a bomb that went off, and measure nothing. */
const HANG_MS = 45_000;
const MAX_GROWTH_MB = 1200;

/** A shop that notes every 5xx, hang, malformed refusal and logged error. `faults()` adds what is wrong with its data. */
export async function probedShop() {
	const noted = new Map<string, string>();
	const note = (kind: string, example = "") => noted.set(kind, noted.get(kind) ?? example.slice(0, 700));
	const log = createLog("error");
	log.error = ({ err, route }, message) =>
		note(`${message} ${route ?? ""}: ${err?.message?.slice(0, 80)}`, err?.stack);
	// The page's source has the same head as its build, and is always there.
	const storefrontDir = fileURLToPath(new URL("../../../storefront", import.meta.url));
	const shop = await testShop({ config: { log, storefrontDir } });
	const startMb = process.memoryUsage.rss() / 2 ** 20;

	async function probe(label: string, path: string, { token = shop.owner.token, headers = {}, ...init }) {
		const example = `${path.slice(0, 200)} ${typeof init.body === "string" ? init.body : ""}`;
		try {
			const response = await fetch(shop.url + path, {
				...init,
				headers: { authorization: `Bearer ${token}`, ...headers },
				redirect: "manual",
				signal: AbortSignal.timeout(HANG_MS),
			});
			const { status } = response;
			const type = response.headers.get("content-type") ?? "";
			const bytes = await (type.includes("event-stream") ? response.body.cancel() : response.arrayBuffer());
			const body = type.includes("json") ? JSON.parse(Buffer.from(bytes).toString()) : undefined;
			const isExplained = type.includes("html") || (body?.code && body.message);
			if (status >= 500 || (status >= 400 && !isExplained))
				note(`${label}: ${status} ${body?.code}`, example);
			return { status, body };
		} catch (error) {
			note(`${label}: ${error.cause ?? error}`, example);
			return { status: 0 };
		}
	}

	async function faults() {
		await shop.context.jobs.settle();
		await checkShop(shop.settings, shop.context.database, ({ claim, faults: found }) => {
			if (found.length > 0) note(claim, found.join("; "));
		});
		const growthMb = process.resourceUsage().maxRSS / 1024 - startMb;
		if (growthMb > MAX_GROWTH_MB) note("memory", `grew by ${growthMb} MB`);
		return Object.fromEntries(noted);
	}

	return { shop, probe, faults };
}
