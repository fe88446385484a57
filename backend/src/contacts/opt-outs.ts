import type { NewContact } from "@pos/core/api/contacts";
import { Refusal } from "@pos/core/refusal";
import type { Tx } from "../db/database";
import { nextContactVersion } from "./versions";

export async function recordOptOuts(tx: Tx, contactIds: string[]): Promise<void> {
	await tx.db
		.insertInto("optOuts")
		.values(contactIds.map((contactId) => ({ contactId })))
		.onConflict((conflict) => conflict.column("contactId").doNothing())
		.execute();
}

/** A form opened before the opt-out still has its box ticked, so only a change of the opt-in alone undoes one. */
export async function liftOptOut(tx: Tx, contactId: string, changes: Partial<NewContact>): Promise<void> {
	const { numDeletedRows } = await tx.db
		.deleteFrom("optOuts")
		.where("contactId", "=", contactId)
		.executeTakeFirstOrThrow();
	if (numDeletedRows > 0 && Object.keys(changes).length > 1)
		throw new Refusal("contact_opted_out", { field: "marketingOptIn" });
}

/** Clears the opt-in of every contact with this address. */
export async function optOutAddress(tx: Tx, email: string): Promise<void> {
	const cleared = await tx.db
		.updateTable("contacts")
		.set({ marketingOptIn: 0, version: await nextContactVersion(tx) })
		.where("email", "=", email)
		.where("marketingOptIn", "=", 1)
		.returning("id")
		.execute();
	if (cleared.length === 0) return;
	await recordOptOuts(
		tx,
		cleared.map(({ id }) => id),
	);
}
