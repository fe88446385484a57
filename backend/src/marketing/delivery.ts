import { shopName } from "@pos/core/api/company";
import { personalise } from "@pos/core/campaign";
import { marketingText } from "@pos/core/locales/marketing";
import { cleanLine, clip } from "@pos/core/text";
import { MINUTE_MS } from "@pos/core/time";
import { sql, type UpdateObject } from "kysely";
import { currentCompany, requireCompany } from "../company/company";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import type { Tables } from "../db/tables/all";
import { enqueue, type Job, type JobOutcome } from "../jobs/job";
import { writeLetter } from "../mail/letter";
import { isMailRefusedForGood, type Mail, sendMail } from "../mail/mailer";
import { addressesAfter, subscriberAt } from "./audience";
import { unsubscribeUrl } from "./unsubscribe";

/** How far the list has been turned into mail jobs. */
interface Progress {
	campaignId: string;
	after: string;
	queued: number;
}

interface Delivery {
	campaignId: string;
	email: string;
	tries: number;
}

const listJob: Job<Progress> = { kind: "campaignList", concurrency: 1 };
/** Its own kind, so that a sign-in code or a receipt never waits behind a campaign. */
const offerJob: Job<Delivery> = { kind: "campaignMail", concurrency: 4 };

const ADDRESSES_A_WRITE = 100;
const RETRY_AFTER_MINUTES = [1, 5, 15, 60, 180];
const MAX_CAUSE_LENGTH = 300;

export const scheduleCampaign = (tx: Tx, campaignId: string): Promise<void> =>
	enqueue(tx, listJob, { campaignId, after: "", queued: 0 });

async function change(tx: Tx, id: string, values: UpdateObject<Tables, "campaigns">): Promise<void> {
	await tx.db.updateTable("campaigns").set(values).where("id", "=", id).execute();
	tx.announce("campaigns");
}

const countOne = (tx: Tx, id: string, outcome: "recipients" | "failures" | "skipped"): Promise<void> =>
	change(tx, id, { [outcome]: sql`${sql.ref(outcome)} + 1` });

async function queueNextAddresses(context: Context, progress: Progress): Promise<JobOutcome<Progress>> {
	const { campaignId } = progress;
	const addresses = await addressesAfter(context.database.read, progress.after, ADDRESSES_A_WRITE);
	const queued = progress.queued + addresses.length;
	const after = addresses[ADDRESSES_A_WRITE - 1];
	return {
		async save(tx) {
			for (const email of addresses) await enqueue(tx, offerJob, { campaignId, email, tries: 0 });
			// People may have joined or left since the list was counted.
			if (!after) await change(tx, campaignId, { audience: queued });
		},
		again: after ? { inMs: 0, payload: { campaignId, after, queued } } : undefined,
	};
}

async function writeOffer(
	context: Context,
	campaignId: string,
	to: { name: string; email: string },
): Promise<Mail> {
	const campaign = await context.database.read
		.selectFrom("campaigns")
		.select(["subject", "body", "publicUrl"])
		.where("id", "=", campaignId)
		.executeTakeFirstOrThrow();
	const sender = shopName(requireCompany(await currentCompany(context)));
	const { subject, body } = personalise(campaign, to.name);
	const url = unsubscribeUrl(context, campaign.publicUrl, to.email);
	return {
		to: to.email,
		subject,
		...writeLetter({
			sender,
			paragraphs: body.split(/\n{2,}/),
			footer: { text: marketingText.mailFooter(sender), url },
		}),
		list: { unsubscribe: url },
		headers: { "List-Unsubscribe-Post": "List-Unsubscribe=One-Click" },
	};
}

async function deliver(
	context: Context,
	{ campaignId, email, tries }: Delivery,
): Promise<JobOutcome<Delivery>> {
	const subscriber = await subscriberAt(context.database.read, email);
	if (!subscriber) return { save: (tx) => countOne(tx, campaignId, "skipped") };
	const mail = await writeOffer(context, campaignId, subscriber);
	try {
		await sendMail(context, mail);
		return { save: (tx) => countOne(tx, campaignId, "recipients") };
	} catch (error) {
		const { response, message } = error as Error & { response?: string };
		const cause = clip(cleanLine(response ?? message), MAX_CAUSE_LENGTH);
		const minutes = RETRY_AFTER_MINUTES[tries];
		if (minutes && !isMailRefusedForGood(error)) {
			return {
				save: (tx) => change(tx, campaignId, { delayCause: cause }),
				again: { inMs: minutes * MINUTE_MS, payload: { campaignId, email, tries: tries + 1 } },
			};
		}
		return {
			async save(tx) {
				await tx.db
					.insertInto("campaignFailures")
					.values({ campaignId, ...subscriber, cause })
					.execute();
				await countOne(tx, campaignId, "failures");
			},
		};
	}
}

export function deliverCampaigns(context: Context): void {
	context.jobs.handle(listJob, (progress) => queueNextAddresses(context, progress));
	context.jobs.handle(offerJob, (delivery) => deliver(context, delivery));
}
