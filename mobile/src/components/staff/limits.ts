import type { User } from "@pos/core/api/access";
import { formatMoney, formatQuantity } from "@pos/core/format";
import type { Currency } from "@pos/core/money";
import { i18n } from "@/lib/i18n";

/** Only a cashier has limits: an owner has none, and a clerk does not sell. */
export const limitsText = (
	{ role, maxDiscountPct, maxRefundAmount }: User,
	currency: Currency,
): string | null =>
	role === "cashier"
		? i18n.t("staff:limits", {
				percent: formatQuantity(maxDiscountPct),
				amount: formatMoney(maxRefundAmount, currency),
			})
		: null;
