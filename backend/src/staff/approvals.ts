import type { User } from "@pos/core/api/access";
import { coversDiscount, coversRefund, may } from "@pos/core/permissions";
import { Refusal } from "@pos/core/refusal";
import { MINUTE_MS } from "@pos/core/time";
import { countTry, requireTriesLeft } from "../auth/tries";
import type { Context } from "../context";
import type { Db } from "../db/database";
import type { Secrets } from "../secrets";
import { toUser } from "./users";

export interface Excess {
	documentId: string;
	kind: "discount" | "refund";
	upTo: number;
}

export const hashPin = (secrets: Secrets, userId: string, pin: string): string =>
	secrets.digest(`pin ${userId} ${pin}`);

export const isWithinLimits = (user: User, { kind, upTo }: Pick<Excess, "kind" | "upTo">): boolean =>
	may(user.role, "sell") && (kind === "discount" ? coversDiscount(user, upTo) : coversRefund(user, upTo));

/** Records that the holder of a PIN allows one action on one document. Wrong tries lock only who typed them. */
export async function approveWithPin(
	context: Context,
	requester: User,
	excess: Excess,
	pin: string,
): Promise<User> {
	const limits = [{ key: `pin ${requester.id}`, max: 5, windowMs: 15 * MINUTE_MS }];
	const approver = await context.database.write(async (tx) => {
		await requireTriesLeft(tx, limits);
		const holders = await tx.db.selectFrom("users").selectAll().where("active", "=", 1).execute();
		const holder = holders
			.filter((row) => row.supervisorPinHash === hashPin(context.secrets, row.id, pin))
			.map(toUser)
			.find((user) => isWithinLimits(user, excess));
		// A right PIN does not reset the count: a cashier could type their own between guesses.
		if (!holder) return countTry(tx, limits);
		const approval = {
			upTo: excess.upTo,
			requestedBy: requester.id,
			approvedBy: holder.id,
			createdAt: tx.now,
		};
		await tx.db
			.insertInto("approvals")
			.values({ ...excess, ...approval })
			.onConflict((conflict) => conflict.columns(["documentId", "kind"]).doUpdateSet(approval))
			.execute();
		return holder;
	});
	if (!approver) throw new Refusal("wrong_supervisor_pin", { field: "pin" });
	return approver;
}

export async function findApprover(
	db: Db,
	requesterId: string,
	{ documentId, kind, upTo }: Excess,
): Promise<User | undefined> {
	const row = await db
		.selectFrom("approvals")
		.innerJoin("users", "users.id", "approvals.approvedBy")
		.selectAll("users")
		.where("documentId", "=", documentId)
		.where("kind", "=", kind)
		.where("requestedBy", "=", requesterId)
		.where("upTo", ">=", upTo)
		.executeTakeFirst();
	return row && toUser(row);
}
