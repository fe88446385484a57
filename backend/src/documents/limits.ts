import type { User } from "@pos/core/api/access";
import { formatMoney, formatQuantity } from "@pos/core/format";
import type { Currency } from "@pos/core/money";
import { may } from "@pos/core/permissions";
import { Refusal } from "@pos/core/refusal";
import type { Db } from "../db/database";
import { type Excess, findApprover, isWithinLimits } from "../staff/approvals";

function overLimit(user: User, { kind, upTo }: Excess, currency: Currency): Refusal {
	if (!may(user.role, "sell")) return new Refusal("sender_may_not_sell");
	return kind === "discount"
		? new Refusal("discount_over_limit", {
				upTo,
				percent: formatQuantity(upTo),
				limit: formatQuantity(user.maxDiscountPct),
			})
		: new Refusal("refund_over_limit", {
				upTo,
				amount: formatMoney(upTo, currency),
				limit: formatMoney(user.maxRefundAmount, currency),
			});
}

/**
 * Refuses a discount or refund past the limit of the seller or of the sender, unless a supervisor's PIN approved
 * it. Returns the approver's name, or null when no one was needed.
 */
export async function enforceLimit(
	db: Db,
	people: { seller: User; sender: User },
	excess: Excess,
	currency: Currency,
): Promise<string | null> {
	const short = [people.seller, people.sender].find((user) => !isWithinLimits(user, excess));
	if (!short) return null;
	const approver = await findApprover(db, people.seller.id, excess);
	if (!approver) throw overLimit(short, excess, currency);
	return approver.name;
}
