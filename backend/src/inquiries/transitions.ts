import type { InquiryStatus } from "@pos/core/inquiries/states";
import { DAY_MS } from "@pos/core/time";
import type { Db, Tx } from "../db/database";
import { storeFlag } from "../db/stored";
import { enqueue, type Job } from "../jobs/job";
import { changeHeld } from "../stock/ledger";
import type { InquiryRecord, InquiryRow } from "./records";

/** How long an inquiry stays active with no change, and how long a closed one keeps its personal details. */
export const KEPT_MS = 90 * DAY_MS;

/** One job does all that falls due. It has one key, so asking again only moves its time. */
export const sweepJob: Job<null> = { kind: "inquirySweep", concurrency: 1 };

export const scheduleSweep = (tx: Tx, runAt: number): Promise<void> =>
	enqueue(tx, sweepJob, null, { key: "all", runAt });

export async function nextDueAt(db: Db): Promise<number | null> {
	const first = await db
		.selectFrom("inquiries")
		.select("dueAt")
		.where("dueAt", "is not", null)
		.orderBy("dueAt")
		.limit(1)
		.executeTakeFirst();
	return first?.dueAt ?? null;
}

type Changes = Partial<Pick<InquiryRow, "answer" | "holdUntil" | "mustTell" | "handledBy" | "documentId">>;

export const freeHeldStock = (tx: Tx, { status, lines }: InquiryRecord): Promise<void> =>
	changeHeld(tx, status === "held" ? lines.map(({ productId, qty }) => ({ productId, qty: -qty })) : []);

/** Every change of an inquiry passes here, so stock that leaves a hold is freed exactly once. */
export async function moveTo(
	tx: Tx,
	before: InquiryRecord,
	status: InquiryStatus,
	changes: Changes = {},
): Promise<InquiryRecord> {
	if (status !== "held") await freeHeldStock(tx, before);
	if ((before.status === "waiting") !== (status === "waiting")) {
		await tx.db
			.updateTable("inquiryLines")
			.set({ waiting: storeFlag(status === "waiting") })
			.where("inquiryId", "=", before.id)
			.execute();
	}
	const columns = {
		handledBy: null,
		mustTell: storeFlag(false),
		...changes,
		status,
		dueAt: status === "held" ? (changes.holdUntil ?? before.holdUntil) : tx.now + KEPT_MS,
		updatedAt: tx.now,
		version: before.version + 1,
	};
	await tx.db.updateTable("inquiries").set(columns).where("id", "=", before.id).execute();
	if (status === "held") await scheduleSweep(tx, tx.now);
	tx.announce("inquiries");
	return { ...before, ...columns };
}
