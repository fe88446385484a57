import type { Welcome } from "@pos/core/api/welcome";
import { formatDay } from "@pos/core/calendar";
import { shopDay } from "@pos/core/time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Columns, Stack } from "@/components/ui";
import { useCatalogLoading, useStockCounts } from "@/services/sync/catalog";
import { Alerts } from "./Alerts";
import { Attention } from "./Attention";
import { Breakdowns } from "./Breakdowns";
import { FirstProduct } from "./FirstProduct";
import { MonthFigures } from "./MonthFigures";
import { SalesCard } from "./SalesCard";
import { WeekChart } from "./WeekChart";

export function Overview({ welcome, stale }: { welcome: Welcome; stale: boolean }): ReactNode {
	const { t } = useTranslation("welcome");
	const { asOf, figures, ownSales } = welcome;
	// The device's own catalogue follows every movement, and counts the sales that wait in its queue.
	const deviceStock = useStockCounts();
	const stock = useCatalogLoading() ? welcome.stock : deviceStock;
	const isPastDay = stale && shopDay(asOf) !== shopDay(Date.now());
	const when = isPastDay ? t("onDay", { day: formatDay(shopDay(asOf)) }) : t("today");
	const attention = <Attention welcome={{ ...welcome, stock }} />;
	return (
		<>
			<Alerts welcome={welcome} />
			{stock.products === 0 && welcome.stock.products === 0 && <FirstProduct />}
			{ownSales && <SalesCard sales={ownSales} title={t("ownSales", { when })} />}
			{figures ? (
				<>
					<Columns gap="md" minWidth={320}>
						<Stack gap="md">
							<SalesCard sales={figures.today} title={t("shopSales", { when })} />
							<WeekChart week={figures.week} />
						</Stack>
						{attention}
					</Columns>
					<Breakdowns figures={figures} />
					<MonthFigures asOf={asOf} month={figures.month} />
				</>
			) : (
				attention
			)}
		</>
	);
}
