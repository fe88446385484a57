import { contactRoutes } from "@pos/core/api/contacts";
import { sql } from "kysely";
import { readCursor, textKey, toPage } from "../db/paging";
import { found } from "../http/errors";
import type { Feature } from "../http/feature";
import { readContactChanges } from "./changes";
import { createContact, findContact, matchesContact, toContact, updateContact } from "./contacts";

export const contacts: Feature = ({ context: { database }, handle }) => {
	handle(contactRoutes.list, async ({ query }) => {
		const after = readCursor(query.cursor, textKey);
		let select = database.read.selectFrom("contacts").selectAll();
		if (query.kind) select = select.where("kind", "=", query.kind);
		if (after)
			select = select.where(
				sql<boolean>`("searchText", id) > (select "searchText", id from contacts where id = ${after})`,
			);
		if (query.q) select = select.where(matchesContact(query.q));
		const rows = await select
			.orderBy("searchText")
			.orderBy("id")
			.limit(query.limit + 1)
			.execute();
		return toPage(rows, query.limit, (row) => row.id, toContact);
	});
	handle(contactRoutes.changes, ({ query }) => readContactChanges(database.read, query.cursor));
	handle(contactRoutes.get, async ({ params }) => found(await findContact(database.read, params.id)));
	handle(contactRoutes.create, ({ body }) => database.write((tx) => createContact(tx, body)));
	handle(contactRoutes.update, ({ params, body }) =>
		database.write((tx) => updateContact(tx, params.id, body)),
	);
};
