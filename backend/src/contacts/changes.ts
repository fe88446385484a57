import type { ContactChanges } from "@pos/core/api/contacts";
import { sql } from "kysely";
import { z } from "zod";
import { epochSetting } from "../catalog/changes";
import type { Db } from "../db/database";
import { numberKey, readCursor, textKey, writeCursor } from "../db/paging";
import { toContact } from "./contacts";
import { latestContactVersion } from "./versions";

const PAGE_SIZE = 1000;
const place = z.object({ epoch: textKey.nullable(), version: numberKey, id: textKey });

/** Contacts are never deleted, so the changed ones are the whole difference. */
export async function readContactChanges(db: Db, cursor: string | undefined): Promise<ContactChanges> {
	const epoch = await epochSetting.read(db);
	const asked = readCursor(cursor, place);
	const known = asked?.epoch === epoch && asked.version <= (await latestContactVersion(db));
	const after = known ? asked : { version: 0, id: "" };
	const rows = await db
		.selectFrom("contacts")
		.selectAll()
		.where(sql<boolean>`(version, id) > (${after.version}, ${after.id})`)
		.orderBy("version")
		.orderBy("id")
		.limit(PAGE_SIZE)
		.execute();
	const { version, id } = rows.at(-1) ?? after;
	return {
		items: rows.map(toContact),
		fromStart: !known,
		cursor: writeCursor({ epoch, version, id }),
		more: rows.length === PAGE_SIZE,
	};
}
