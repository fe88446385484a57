import type { Excess, User } from "@pos/core/api/access";
import { formatMoney, formatQuantity } from "@pos/core/format";
import type { Currency } from "@pos/core/money";
import { may } from "@pos/core/permissions";
import { Refusal } from "@pos/core/refusal";
import type { Db } from "../db/database";
import { isWithinLimits, spendApproval } from "../staff/approvals";
import type { Order } from "./draft";

function overLimit(user: User, { kind, upTo, givenAway, saleId }: Excess, currency: Currency): Refusal {
	if (!may(user.role, "sell")) return new Refusal("sender_may_not_sell");
	return kind === "discount"
		? new Refusal("discount_over_limit", {
				upTo,
				givenAway,
				percent: formatQuantity(upTo),
				limit: formatQuantity(user.maxDiscountPct),
			})
		: new Refusal("refund_over_limit", {
				upTo,
				saleId,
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
	{ seller, sender, now }: Pick<Order, "seller" | "sender" | "now">,
	excess: Excess,
	currency: Currency,
): Promise<string | null> {
	const short = [seller, sender].find((user) => !isWithinLimits(user, excess));
	if (!short) return null;
	const approver = await spendApproval(db, seller.id, excess, now);
	if (!approver) throw overLimit(short, excess, currency);
	return approver.name;
}
