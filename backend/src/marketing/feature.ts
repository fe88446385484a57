import { setTimeout as delay } from "node:timers/promises";
import { type Campaign, campaignRoutes } from "@pos/core/api/campaigns";
import type { Db } from "../db/database";
import type { Feature } from "../http/feature";
import { mailServerOf } from "../mail/mailer";
import { addressesAfter, countAddresses, subscriberAt } from "./audience";
import { listCampaigns, listFailures, readCampaign, startCampaign } from "./campaigns";
import { deliverCampaigns } from "./delivery";
import { serveUnsubscribing } from "./unsubscribe";

const SHORT_LIST = 25;
const MAX_WAIT_MS = 5000;
const POLL_MS = 25;

/** A short list is waited for, so that the reply carries its final counts. */
async function awaitShortList(db: Db, id: string): Promise<Campaign> {
	const timeout = AbortSignal.timeout(MAX_WAIT_MS);
	for (;;) {
		const campaign = await readCampaign(db, id);
		const { waiting, delayCause } = campaign;
		if (waiting === 0 || waiting > SHORT_LIST || delayCause || timeout.aborted) return campaign;
		await delay(POLL_MS);
	}
}

export const marketing: Feature = ({ context, handle }) => {
	const { database } = context;
	deliverCampaigns(context);
	serveUnsubscribing(context, handle);

	handle(campaignRoutes.send, async ({ body }) =>
		awaitShortList(database.read, await database.write((tx) => startCampaign(context, tx, body))),
	);
	handle(campaignRoutes.list, ({ query }) => listCampaigns(database.read, query));
	handle(campaignRoutes.get, ({ params }) => readCampaign(database.read, params.id));
	handle(campaignRoutes.failures, ({ params, query }) => listFailures(database.read, params.id, query));
	handle(campaignRoutes.audience, async () => {
		const [first] = await addressesAfter(database.read, "", 1);
		return {
			count: await countAddresses(database.read),
			sample: first ? await subscriberAt(database.read, first) : null,
			toPracticeMailbox: (await mailServerOf(context)) === null,
		};
	});
};
