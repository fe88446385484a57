import type { Environment } from "@pos/core/api/company";
import { type Series, seriesCodes } from "@pos/core/selling/numbering";
import { sql } from "kysely";
import { readCounter } from "../../db/counters";
import { seriesCounter } from "../../db/series";
import { deliveryJob } from "../../documents/delivery";
import { unpackXml } from "../../documents/store";
import { messageJob } from "../../suppliers/delivery";
import { type SkippedNumbers, skippedSetting } from "../numbering";
import { MAX_FAULTS, PAGE_SIZE, type Subject } from "./subject";

interface Numbered {
	env: Environment;
	type: Series;
	number: number;
}

const seriesByCode = Object.entries(seriesCodes).map(
	([series, code]) => sql`when ${sql.lit(code)} then ${sql.lit(series)}`,
);

/** All that takes a number: documents, and answers to suppliers. */
const numbered = sql`(
	select env, type, number, status, cast(${deliveryJob.kind} as text) || ':' || id as "jobKey" from documents
	union all select env, case substr(consecutive, 9, 2) ${sql.join(seriesByCode, sql` `)} end,
		cast(substr(consecutive, 11) as bigint), delivery, cast(${messageJob.kind} as text) || ':' || id
	from "receiverMessages") as numbered`;

const nameOf = ({ env, type, number }: Numbered): string =>
	`${env === "sandbox" ? "practice " : ""}${type} ${number}`;

/** The first number after `number` that was not skipped on purpose. Skips are recorded in rising order. */
function nextExpected(skipped: SkippedNumbers[], { env, type, number }: Numbered): number {
	return skipped
		.filter(({ counter }) => counter === seriesCounter(env, type))
		.reduce((next, { first, last }) => (first === next ? last + 1 : next), number + 1);
}

export async function* numbers({ db }: Subject): AsyncGenerator<string> {
	const skipped = (await skippedSetting.read(db)) ?? [];
	// Both ends of each series, and every document that does not follow the one before it.
	const { rows } = await sql<Numbered & { before: number | null; after: number | null }>`
		select * from (
			select env, type, number, lag(number) over series as before, lead(number) over series as after
			from ${numbered} window series as (partition by env, type order by number)) as steps
		where before is null or after is null or number <> before + 1
		limit ${PAGE_SIZE + skipped.length}`.execute(db);
	for (const { before, after, ...document } of rows) {
		// A shop that goes live continues the numbers of its earlier software.
		const previous = before ?? (document.env === "production" ? null : 0);
		const expected =
			previous === null ? document.number : nextExpected(skipped, { ...document, number: previous });
		if (document.number < expected) yield `${nameOf(document)} is used twice`;
		if (document.number > expected) yield `${nameOf({ ...document, number: expected })} is missing`;
		if (after !== null) continue;
		const next = (await readCounter(db, seriesCounter(document.env, document.type))) + 1;
		if (next !== nextExpected(skipped, document))
			yield `${nameOf(document)} is the last, and the next will be ${next}`;
	}
}

/** Practice documents that were unsettled when the shop went live stay so. */
export async function* deliveries({ db, company }: Subject): AsyncGenerator<string> {
	const { rows } = await sql<Numbered & { status: string }>`
		select env, type, number, status from ${numbered}
		where status <> 'accepted' and status not in ('rejected', 'draft') and env = ${company?.env ?? ""}
			and not exists (select 1 from jobs where key = "jobKey")
		limit ${MAX_FAULTS}`.execute(db);
	for (const row of rows) yield `${nameOf(row)} is ${row.status} and has no job: resend it in the app`;
}

function isSignedFile(packed: Buffer | null, head: string): boolean {
	try {
		const xml = packed ? unpackXml(packed) : "";
		return xml.includes(`<Clave>${JSON.parse(head).key}</Clave>`) && xml.includes("SignatureValue>");
	} catch {
		return false;
	}
}

export async function* signedFiles({ db }: Subject): AsyncGenerator<string> {
	for (let after: number | undefined = 0; after !== undefined; ) {
		const page: (Numbered & { seq: number; head: string; xml: Buffer | null })[] = await db
			.selectFrom("documents")
			.leftJoin("documentBodies", "documentBodies.seq", "documents.seq")
			.select(["documents.seq", "env", "type", "number", "head", "xml"])
			.where("documents.seq", ">", after)
			.orderBy("documents.seq")
			.limit(PAGE_SIZE)
			.execute();
		for (const row of page) {
			if (row.type !== "quote" && !isSignedFile(row.xml, row.head))
				yield `${nameOf(row)} has none, or a damaged one`;
		}
		after = page.at(-1)?.seq;
	}
}
