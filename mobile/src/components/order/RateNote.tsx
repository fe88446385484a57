import { documentRequestSchema } from "@pos/core/api/documents";
import { formatDay } from "@pos/core/calendar";
import { formatMoney } from "@pos/core/format";
import { wordRefusal } from "@pos/core/refusal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, NumberField, Text } from "@/components/ui";
import { currentLanguage } from "@/lib/i18n";
import { useUsdRate } from "@/services/sync/lookups";
import { changeCart, useCart } from "@/store/cart";

/** The day's rate; else the last known one, with a note; else a field for it. It asks again each time it appears. */
export function RateNote({ required }: { required: boolean }): ReactNode {
	const { t } = useTranslation("sale");
	const rate = useUsdRate();
	const typed = useCart((state) => state.cart.typedRate);
	if (!rate) {
		const why = wordRefusal("rate_required", undefined, currentLanguage());
		return (
			<NumberField
				error={required ? why : undefined}
				hint={why}
				label={t("currency.typed")}
				onChange={(value) =>
					changeCart({ typedRate: documentRequestSchema.shape.usdToCrc.safeParse(value).data ?? null })
				}
				prefix="₡"
				value={typed}
			/>
		);
	}
	const facts = { rate: formatMoney(rate.usdToCrc, "CRC"), day: formatDay(rate.date) };
	return rate.stale ? (
		<Banner message={t("currency.stale", facts)} tone="warning" />
	) : (
		<Text color="muted" variant="caption">
			{t("currency.rate", facts)}
		</Text>
	);
}
