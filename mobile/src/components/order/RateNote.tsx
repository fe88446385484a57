import { formatDay } from "@pos/core/calendar";
import { formatMoney } from "@pos/core/format";
import { r5 } from "@pos/core/money";
import { wordRefusal } from "@pos/core/refusal";
import { typedRateObstacle } from "@pos/core/selling/typed-rate";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, NumberField, Text } from "@/components/ui";
import { errorMessage } from "@/lib/errors";
import { currentLanguage } from "@/lib/i18n";
import { useUsdRate } from "@/services/sync/lookups";
import { changeCart, useCart } from "@/store/cart";

/** The day's rate; else the last known one, with a note; else a field for it. It asks again each time it appears. */
export function RateNote({ required }: { required: boolean }): ReactNode {
	const { t } = useTranslation("sale");
	const rate = useUsdRate();
	const typed = useCart((state) => state.cart.typedRate);
	const [entered, setEntered] = useState(typed);
	if (!rate) {
		const obstacle = entered !== null && typedRateObstacle(entered);
		const why = wordRefusal("rate_required", undefined, currentLanguage());
		return (
			<NumberField
				error={obstacle ? errorMessage(obstacle) : required ? why : undefined}
				hint={why}
				label={t("currency.typed")}
				onChange={(value) => {
					setEntered(value);
					changeCart({ typedRate: value === null || typedRateObstacle(value) ? null : r5(value) });
				}}
				prefix="₡"
				value={typed ?? (obstacle ? entered : null)}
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
