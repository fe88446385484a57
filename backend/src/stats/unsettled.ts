import type { Environment } from "@pos/core/api/company";
import type { DocumentStatus } from "@pos/core/api/documents";
import type { Unsettled } from "@pos/core/api/welcome";
import { contingencyTerm } from "@pos/core/selling/contingency";
import { toIso } from "@pos/core/time";
import { type SqlBool, sql } from "kysely";
import type { Db } from "../db/database";

function describeOldest(createdAt: number, now: number): Unsettled["oldest"] {
	const { dueAt, stage } = contingencyTerm(createdAt, now);
	return { createdAt: toIso(createdAt), dueAt: toIso(dueAt), stage };
}

export async function readUnsettled(db: Db, env: Environment, now: number): Promise<Unsettled> {
	const rows = await db
		.selectFrom("documents")
		.select(["status", sql<number>`count(*)`.as("count"), sql<number>`min("createdAt")`.as("oldestAt")])
		.where("env", "=", env)
		// Spelled as the partial index spells it, so that the planner can use that index.
		.where(sql<SqlBool>`status in ('contingency', 'error', 'rejected') and resolution is null`)
		.groupBy("status")
		.execute();
	const withStatus = (status: DocumentStatus): (typeof rows)[number] | undefined =>
		rows.find((row) => row.status === status);
	const waiting = withStatus("contingency");
	return {
		contingency: waiting?.count ?? 0,
		oldest: waiting ? describeOldest(waiting.oldestAt, now) : null,
		error: withStatus("error")?.count ?? 0,
		rejected: withStatus("rejected")?.count ?? 0,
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
