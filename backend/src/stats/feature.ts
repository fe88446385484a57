import { type PendingInvoices, welcomeRoute } from "@pos/core/api/welcome";
import { may } from "@pos/core/permissions";
import { shopDay, toIso } from "@pos/core/time";
import { currentCompany, requireCompany } from "../company/company";
import type { Db } from "../db/database";
import type { Feature } from "../http/feature";
import { countInbox } from "../inquiries/inbox";
import { pendingSupplierInvoices } from "../suppliers/pending";
import { readFigures, readOwnSales } from "./figures";
import { countKeptSales, readUnsettled } from "./unsettled";

/** Without their amounts, because a device keeps this reply and must never keep cost. */
async function readPendingInvoices(db: Db, now: number): Promise<PendingInvoices> {
	const { count, urgent } = await pendingSupplierInvoices(db, now);
	return { count, soonest: urgent.map(({ id, supplierName, daysLeft }) => ({ id, supplierName, daysLeft })) };
}

export const stats: Feature = ({ context, handle }) => {
	handle(welcomeRoute, async ({ user }) => {
		const db = context.database.read;
		const { env } = requireCompany(await currentCompany(context));
		const now = context.clock.now();
		const today = shopDay(now);
		const [manages, sells] = [may(user.role, "manage"), may(user.role, "sell")];
		const [inbox, figures, keptSales, ownSales, documents, supplierInvoices] = await Promise.all([
			countInbox(db),
			manages ? readFigures(db, env, today) : undefined,
			manages ? countKeptSales(db, env) : undefined,
			sells && !manages ? readOwnSales(db, env, today, user.id) : undefined,
			sells ? readUnsettled(db, env, now) : undefined,
			may(user.role, "keepStock") ? readPendingInvoices(db, now) : undefined,
		]);
		const { products } = context.catalog;
		return {
			asOf: toIso(now),
			stock: { products: products.size, ...products.counts() },
			waitingInquiries: inbox.pending,
			figures,
			keptSales,
			ownSales,
			documents,
			supplierInvoices,
		};
	});
};
