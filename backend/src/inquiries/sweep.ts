import { addDays } from "@pos/core/calendar";
import { isActive } from "@pos/core/inquiries/states";
import { HOUR_MS, shopDay } from "@pos/core/time";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { noticeArrivals } from "./arrivals";
import { mailNews } from "./news";
import { answerOf, type InquiryRecord, withLines } from "./records";
import { moveTo, nextDueAt, scheduleSweep, sweepJob } from "./transitions";

const INQUIRIES_PER_WRITE = 10;
const MISSED_SEARCHES_KEPT_DAYS = 90;

/** What was asked for stays, for the demand figures. Free text goes, since it may name the person. */
async function erasePersonalDetails(tx: Tx, inquiry: InquiryRecord): Promise<void> {
	const answer = answerOf(inquiry);
	await tx.db
		.updateTable("inquiries")
		.set({
			contact: null,
			mailbox: null,
			name: null,
			message: null,
			fingerprint: null,
			searchText: inquiry.reference.toLowerCase(),
			answer: answer && JSON.stringify({ ...answer, text: null }),
			mustTell: 0,
			dueAt: null,
		})
		.where("id", "=", inquiry.id)
		.execute();
	tx.announce("inquiries");
}

async function lapse(context: Context, tx: Tx, inquiry: InquiryRecord): Promise<void> {
	const lapsed = await moveTo(tx, inquiry, "lapsed");
	if (inquiry.status === "held") await mailNews(context, tx, lapsed);
}

async function settleDue(context: Context, tx: Tx): Promise<void> {
	const { db, now } = tx;
	const due = await db
		.selectFrom("inquiries")
		.selectAll()
		.where("dueAt", "<=", now)
		.orderBy("dueAt")
		.limit(INQUIRIES_PER_WRITE)
		.execute();
	for (const inquiry of await withLines(db, due))
		await (isActive(inquiry.status) ? lapse(context, tx, inquiry) : erasePersonalDetails(tx, inquiry));
	await db
		.deleteFrom("missedSearches")
		.where("day", "<", addDays(shopDay(now), -MISSED_SEARCHES_KEPT_DAYS))
		.execute();
	await scheduleSweep(tx, Math.min((await nextDueAt(db)) ?? Number.POSITIVE_INFINITY, now + HOUR_MS));
}

/** Runs at start, when something falls due, and hourly, which also sends any notice that a fault held back. */
export async function startSweeping(context: Context): Promise<void> {
	context.jobs.handle(sweepJob, async () => {
		await noticeArrivals(context);
		return { save: (tx) => settleDue(context, tx) };
	});
	await context.database.write((tx) => scheduleSweep(tx, tx.now));
}
