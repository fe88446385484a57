import AxeBuilder from "@axe-core/playwright";
import {
	type BrowserContext,
	type BrowserContextOptions,
	test as base,
	expect,
	type Page,
} from "@playwright/test";
import { openShop } from "../../backend/test/support/shop";
import { OTHER_MACHINE } from "./chromium";

export { expect };

type Shop = Awaited<ReturnType<typeof openShop>>;

interface Opening {
	/** A role, a client from `shop.hire` or `shop.signIn`, or null for nobody. The owner by default. */
	as?: "owner" | "cashier" | "clerk" | { token?: string; user: unknown } | null;
	page?: Page;
	/** Passkeys need `localhost`. */
	host?: string;
}

interface Fixtures {
	/** Options for `openShop`: `test.use({ shopOptions: { stage: "empty" } })`. */
	shopOptions: Parameters<typeof openShop>[0];
	shop: Shop;
	/** Uncaught page errors and requests that left loopback. Any fails the test. */
	problems: string[];
	/** Opens a path of the app, such as `"inventory"`, already signed in. */
	open: (path?: string, opening?: Opening) => Promise<Page>;
	/** A page in a second browser, with its own storage. */
	newDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

const LOOPBACK = ["127.0.0.1", "localhost", OTHER_MACHINE, ""];

function watch(context: BrowserContext, problems: string[]) {
	context.on("weberror", (failure) => problems.push(`Page error: ${failure.error().stack}`));
	context.on("request", (request) => {
		if (!LOOPBACK.includes(new URL(request.url()).hostname)) problems.push(`Left loopback: ${request.url()}`);
	});
}

export const test = base.extend<Fixtures>({
	shopOptions: [{}, { option: true }],
	shop: async ({ shopOptions }, use) => {
		const shop = await openShop(shopOptions);
		await use(shop);
		await shop.close();
	},
	// biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
	problems: async ({}, use) => {
		const problems: string[] = [];
		await use(problems);
		expect(problems).toEqual([]);
	},
	// Naming the shop makes the browser close first, so that the server has no open stream to wait for.
	context: async ({ shop: _shop, context, problems }, use) => {
		watch(context, problems);
		await use(context);
	},
	newDevice: async ({ shop: _shop, browser, problems }, use) => {
		const contexts: BrowserContext[] = [];
		await use(async (options) => {
			const context = await browser.newContext(options);
			contexts.push(context);
			watch(context, problems);
			return context.newPage();
		});
		await Promise.all(contexts.map((context) => context.close()));
	},
	open: async ({ shop, page: firstPage }, use) => {
		await use(async (path = "", { as = "owner", page = firstPage, host = "127.0.0.1" } = {}) => {
			const origin = shop.url.replace("127.0.0.1", host);
			const person = as === "owner" ? shop.owner : typeof as === "string" ? await shop.hire(as) : as;
			if (person) {
				const session = { state: { token: person.token, user: person.user, company: null }, version: 0 };
				await page.goto(`${origin}/health`);
				await page.evaluate(
					(stored) => localStorage.setItem("pos\\session", stored),
					JSON.stringify(session),
				);
			}
			await page.goto(`${origin}/app/${path.replace(/^\//, "")}`);
			return page;
		});
	},
});

/** Text on the screen that is showing. Screens beneath it and other tabs stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const button = (page: Pick<Page, "getByRole">, name: string | RegExp) =>
	page.getByRole("button", { name, exact: true });

export const field = (page: Pick<Page, "getByRole">, name: string | RegExp) =>
	page.getByRole("textbox", { name, exact: true });

export const tab = (page: Page, name: string) => page.getByRole("tab", { name });

/** Presses what opens a file picker, and picks. */
export async function pickFiles(page: Page, opener, files) {
	const [chooser] = await Promise.all([page.waitForEvent("filechooser"), opener.click()]);
	await chooser.setFiles(files);
}

export async function expectAccessible(page: Page) {
	const { violations } = await new AxeBuilder({ page })
		.withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
		.analyze();
	expect(
		violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`)),
	).toEqual([]);
}
