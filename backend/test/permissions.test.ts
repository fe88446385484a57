import { expect, test } from "vitest";
import { testShop } from "./support/test-shop";

/**
 * Who may call what, written apart from the routes' own declarations. `GET /a` is that call, `/a` is any method on that
 * path, and `/a/*` is `/a` and all below it. The longest entry that fits decides, and a route that none fits fails.
 */
// biome-ignore format: a table reads best in rows
const table = {
	"nobody owner cashier clerk": [
		"POST /auth/passcode/request", "POST /auth/passcode/verify", "POST /auth/passkey", "POST /auth/passkey/options",
		"GET /company/logo", "GET /r/*", "/unsubscribe", "POST /stock-inquiries", "GET /storefront/shop",
		"GET /storefront/products/*", "GET /storefront/events", "POST /storefront/missed-searches", "/storefront/requests/*",
		// A browser's download carries no token: the owner asks for a signed link first.
		"GET /backups/:name/file",
	],
	// Look up products and stock, answer inquiries, keep contacts; and what every device needs.
	"owner cashier clerk": [
		"GET /products", "GET /products/:id", "GET /stock/:productId", "GET /stock/:productId/movements",
		"GET /stock/:productId/outlook", "GET /catalog/*", "/stock-inquiries/*", "/contacts/*", "GET /welcome", "GET /events",
		"GET /auth/me", "POST /auth/sign-out", "/auth/passkeys/*", "GET /company", "GET /rates/usd-crc", "GET /lookups/*",
		"GET /print-templates", "GET /print-logo", "GET /storefront/settings",
		// Whoever signs in next hands in a device's unsent sales.
		"POST /kept-sales",
	],
	// Sell, quote, see documents; discount and refund within limits.
	"owner cashier": ["/documents/*", "POST /approvals", "PUT /auth/me/supervisor-pin"],
	// Keep products and stock, purchases, expenses and supplier invoices; see cost.
	"owner clerk": [
		"/products/*", "/stock/*", "/count/*", "/reorder/*", "/purchases/*", "/expenses/*", "/supplier-invoices/*",
	],
	// Company-wide money figures, marketing, staff, company and tax settings.
	owner: [
		"GET /documents/export", "POST /documents/:id/give-up", "/kept-sales/*", "/campaigns/*", "/staff/*", "/company/*", "/lookups/cabys/catalogue",
		"PUT /catalog/synonyms", "/print-templates/*", "PUT /storefront/settings", "/backups/*", "/server/*",
	],
};

function fits(entry, { method, path }) {
	const [, onlyMethod = method, start, below] = /^(?:(\w+) )?(.+?)(\/\*)?$/.exec(entry);
	return onlyMethod === method && (path === start || (below && path.startsWith(`${start}/`)));
}

const allowedFor = (route) =>
	Object.entries(table)
		.flatMap(([callers, entries]) =>
			entries.filter((entry) => fits(entry, route)).map((entry) => ({ callers, entry })),
		)
		.sort((a, b) => b.entry.length - a.entry.length)[0]?.callers;

/** The caller is checked before the input, so a call with no valid input shows who gets in and changes little. */
async function getsIn(shop, { method, path }, token) {
	const response = await fetch(shop.url + path.replace(/:\w+/g, "x"), {
		method,
		headers: token ? { authorization: `Bearer ${token}` } : {},
	});
	const { code } = response.status === 401 || response.status === 403 ? await response.json() : {};
	if (!response.bodyUsed) await response.body?.cancel();
	expect(response.status, `${method} ${path}`).not.toBe(500);
	return code !== "signed_out" && code !== "not_allowed";
}

test("every route lets in exactly the roles of the permission table", async () => {
	const shop = await testShop();
	const callers = {
		nobody: {},
		owner: shop.owner,
		cashier: await shop.hire("cashier"),
		clerk: await shop.hire("clerk"),
	};
	const endsSession = ({ path }) => Number(path === "/auth/sign-out");
	const [seen, expected] = [{}, {}];
	for (const route of shop.server.routes.toSorted((a, b) => endsSession(a) - endsSession(b))) {
		const admitted = [];
		for (const [name, { token }] of Object.entries(callers)) {
			if (await getsIn(shop, route, token)) admitted.push(name);
		}
		seen[`${route.method} ${route.path}`] = admitted.join(" ");
		expected[`${route.method} ${route.path}`] = allowedFor(route);
	}
	expect(Object.keys(seen).length).toBeGreaterThan(100);
	expect(seen).toEqual(expected);
});
