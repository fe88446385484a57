import { formatQuantity } from "@pos/core/format";
import type { Shortage } from "@pos/core/selling/cart-pricing";
import { i18n } from "@/lib/i18n";

export const wordShortage = (shortage: Shortage | undefined): string | undefined =>
	shortage && i18n.t(`sale:stock.${shortage.code}`, { quantity: formatQuantity(shortage.available) });
