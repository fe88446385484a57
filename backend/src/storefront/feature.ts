import { storefrontRoutes } from "@pos/core/api/storefront";
import { Refusal } from "@pos/core/refusal";
import { findCompany } from "../company/company";
import { callerOf } from "../http/caller";
import type { Feature } from "../http/feature";
import { countMissedSearch } from "../inquiries/demand";
import { Audience } from "./audience";
import { guardPublicRoutes } from "./door";
import { servePages } from "./pages";
import { openCompany, readSettings, saveSettings } from "./settings";
import { Shelf } from "./shelf";

export const storefront: Feature = async ({ context, handle, app }) => {
	const { database } = context;
	const shelf = new Shelf(context);
	const audience = new Audience(shelf);
	context.onClose(() => audience.close());
	database.onSignal("company", async () => {
		if (!(await findCompany(database.read))?.storefrontEnabled) audience.dismiss();
	});
	guardPublicRoutes(app, context, storefrontRoutes);

	handle(storefrontRoutes.shop, async () => shelf.shop(await openCompany(context)));
	handle(storefrontRoutes.products, async ({ query }) => {
		await openCompany(context);
		return shelf.search(query);
	});
	handle(storefrontRoutes.product, async ({ params }) => {
		await openCompany(context);
		const product = shelf.product(params.id);
		if (!product) throw new Refusal("product_not_listed");
		return product;
	});
	handle(storefrontRoutes.events, async ({ request, reply }) => {
		await openCompany(context);
		return void audience.add(reply, callerOf(request));
	});
	handle(storefrontRoutes.reportMiss, async ({ body: { q } }) => {
		await openCompany(context);
		if (shelf.search({ q, limit: 1 }).items.length === 0)
			await database.write((tx) => countMissedSearch(tx, q));
		return { ok: true as const };
	});

	handle(storefrontRoutes.settings, () => readSettings(database.read));
	handle(storefrontRoutes.saveSettings, ({ body }) => database.write((tx) => saveSettings(tx, body)));

	await servePages(app, context, shelf);
};
