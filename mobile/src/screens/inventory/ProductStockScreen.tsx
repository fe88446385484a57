import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StockActions } from "@/components/stock/StockActions";
import { StockDetail } from "@/components/stock/StockDetail";
import { StaleBanner } from "@/components/sync/StaleBanner";
import { SyncPill } from "@/components/sync/SyncPill";
import { EmptyState, Screen, Skeleton } from "@/components/ui";
import type { ScreenProps } from "@/navigation/types";
import { useCatalogItem, useCatalogLoading } from "@/services/sync/catalog";

export function ProductStockScreen({ route }: ScreenProps<"ProductStock">): ReactNode {
	const { t } = useTranslation(["inventory", "common"]);
	const item = useCatalogItem(route.params.productId);
	const loading = useCatalogLoading();
	return (
		<Screen
			actions={<SyncPill />}
			footer={item && <StockActions item={item} />}
			title={t("columns.stock")}
			width="form"
		>
			<StaleBanner />
			{item && <StockDetail item={item} key={item.id} />}
			{!item &&
				(loading ? (
					<Skeleton rows={5} />
				) : (
					<EmptyState message={t("empty.goneHint")} title={t("empty.gone")} />
				))}
		</Screen>
	);
}
