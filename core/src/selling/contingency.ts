import { shopClock } from "../calendar";
import { DAY_MS } from "../time";

export const contingencyStages = ["inTime", "dueSoon", "overdue"] as const;

const [SUNDAY, SATURDAY] = [0, 6];

/** Holidays count as business days, so a warning can come early but never late. */
function nextBusinessDay(instant: number): number {
	const next = instant + DAY_MS;
	return [SATURDAY, SUNDAY].includes(shopClock(next).day()) ? nextBusinessDay(next) : next;
}

/** Hacienda allows two business days to send a document. It is due soon once the first has passed. */
export function contingencyTerm(
	createdAt: number,
	now: number,
): { dueAt: number; stage: (typeof contingencyStages)[number] } {
	const warnAt = nextBusinessDay(createdAt);
	const dueAt = nextBusinessDay(warnAt);
	if (now >= dueAt) return { dueAt, stage: "overdue" };
	return { dueAt, stage: now >= warnAt ? "dueSoon" : "inTime" };
}
