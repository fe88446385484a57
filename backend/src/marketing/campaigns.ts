import { randomUUID } from "node:crypto";
import type { Campaign, CampaignFailure, campaignRoutes } from "@pos/core/api/campaigns";
import type { Page } from "@pos/core/api/fields";
import type { CheckedInput } from "@pos/core/api/route";
import { Refusal } from "@pos/core/refusal";
import { MINUTE_MS, toIso } from "@pos/core/time";
import type { Selectable } from "kysely";
import { publicUrlOf, readCompany } from "../company/company";
import type { Context } from "../context";
import type { Db, Tx } from "../db/database";
import { numberKey, readCursor, textKey, toPage } from "../db/paging";
import type { Tables } from "../db/tables/all";
import { found } from "../http/errors";
import { countAddresses } from "./audience";
import { scheduleCampaign } from "./delivery";

type Request = CheckedInput<typeof campaignRoutes.send>["body"];
type PageQuery = CheckedInput<typeof campaignRoutes.list>["query"];

function toCampaign(row: Selectable<Tables["campaigns"]>): Campaign {
	const { id, subject, body, recipients, failures, skipped } = row;
	const waiting = Math.max(0, row.audience - recipients - failures - skipped);
	const delayCause = waiting > 0 ? row.delayCause : null;
	return { id, subject, body, sentAt: toIso(row.sentAt), recipients, failures, skipped, waiting, delayCause };
}

export const readCampaign = async (db: Db, id: string): Promise<Campaign> =>
	toCampaign(found(await db.selectFrom("campaigns").selectAll().where("id", "=", id).executeTakeFirst()));

export async function listCampaigns(db: Db, { cursor, limit }: PageQuery): Promise<Page<Campaign>> {
	const before = readCursor(cursor, numberKey);
	let select = db.selectFrom("campaigns").selectAll();
	if (before) select = select.where("seq", "<", before);
	const rows = await select
		.orderBy("seq", "desc")
		.limit(limit + 1)
		.execute();
	return toPage(rows, limit, (row) => row.seq, toCampaign);
}

export async function listFailures(
	db: Db,
	id: string,
	{ cursor, limit }: PageQuery,
): Promise<Page<CampaignFailure>> {
	const rows = await db
		.selectFrom("campaignFailures")
		.select(["name", "email", "cause"])
		.where("campaignId", "=", id)
		.where("email", ">", readCursor(cursor, textKey) ?? "")
		.orderBy("email")
		.limit(limit + 1)
		.execute();
	return toPage(
		rows,
		limit,
		(row) => row.email,
		(row) => row,
	);
}

function findRepeat({ db, now }: Tx, { id, subject, body }: Request): Promise<{ id: string } | undefined> {
	const select = db.selectFrom("campaigns").select("id");
	if (id) return select.where("id", "=", id).executeTakeFirst();
	return select
		.where("sentAt", ">", now - MINUTE_MS)
		.where("subject", "=", subject)
		.where("body", "=", body)
		.executeTakeFirst();
}

/** Returns the campaign's id. */
export async function startCampaign(context: Context, tx: Tx, request: Request): Promise<string> {
	const repeat = await findRepeat(tx, request);
	if (repeat) return repeat.id;
	const publicUrl = publicUrlOf(context, await readCompany(tx.db));
	if (!publicUrl) throw new Refusal("campaign_needs_public_url");
	const id = request.id ?? randomUUID();
	const counts = { audience: await countAddresses(tx.db), recipients: 0, failures: 0, skipped: 0 };
	await tx.db
		.insertInto("campaigns")
		.values({ ...request, ...counts, id, publicUrl, sentAt: tx.now, delayCause: null })
		.execute();
	await scheduleCampaign(tx, id);
	tx.announce("campaigns");
	return id;
}
