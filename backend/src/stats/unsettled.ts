import type { Environment } from "@pos/core/api/company";
import type { DocumentStatus } from "@pos/core/api/documents";
import type { Unsettled } from "@pos/core/api/welcome";
import { contingencyTerm } from "@pos/core/selling/contingency";
import { MINUTE_MS, toIso } from "@pos/core/time";
import { type RawBuilder, type SqlBool, sql } from "kysely";
import type { Db } from "../db/database";

/** A document on its usual way to a verdict is no cause for worry before this. */
const GRACE_MS = 15 * MINUTE_MS;

interface StatusGroup {
	status: DocumentStatus;
	count: number;
	oldestAt: number;
}

function describeOldest(groups: StatusGroup[], now: number): Unsettled["oldest"] {
	const [oldest] = groups
		.filter(
			({ status, oldestAt }) =>
				status === "contingency" || (status !== "rejected" && oldestAt <= now - GRACE_MS),
		)
		.sort((a, b) => a.oldestAt - b.oldestAt);
	if (!oldest) return null;
	const { dueAt, stage } = contingencyTerm(oldest.oldestAt, now);
	return { status: oldest.status, createdAt: toIso(oldest.oldestAt), dueAt: toIso(dueAt), stage };
}

export async function readUnsettled(db: Db, env: Environment, now: number): Promise<Unsettled> {
	const groupsWhere = (condition: RawBuilder<SqlBool>): Promise<StatusGroup[]> =>
		db
			.selectFrom("documents")
			.select(["status", sql<number>`count(*)`.as("count"), sql<number>`min("createdAt")`.as("oldestAt")])
			.where("env", "=", env)
			.where(condition)
			.groupBy("status")
			.execute();
	// Each is spelled as a partial index spells it, so that the planner can use that index.
	const groups = [
		...(await groupsWhere(sql`status in ('contingency', 'error', 'rejected') and resolution is null`)),
		...(await groupsWhere(sql`status <> 'accepted' and status in ('pending', 'sent')`)),
	];
	const countOf = (status: DocumentStatus): number =>
		groups.find((group) => group.status === status)?.count ?? 0;
	return {
		contingency: countOf("contingency"),
		oldest: describeOldest(groups, now),
		error: countOf("error"),
		rejected: countOf("rejected"),
	};
}

export async function countKeptSales(db: Db, env: Environment): Promise<number> {
	const { count } = await db
		.selectFrom("keptSales")
		.select(sql<number>`count(*)`.as("count"))
		.where("env", "=", env)
		.where("discarded", "=", 0)
		.executeTakeFirstOrThrow();
	return count;
}
