import PackageSearch from "lucide-react-native/icons/package-search";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, SidePanel } from "@/components/ui";
import { useCatalogItem } from "@/services/sync/catalog";
import { StockActions } from "./StockActions";
import { StockDetail } from "./StockDetail";

/** The chosen row's stock page, beside the table. It does not render again at each key typed in the search. */
export const StockPanel = memo(function StockPanel({
	productId,
}: {
	productId: string | undefined;
}): ReactNode {
	const { t } = useTranslation("inventory");
	const item = useCatalogItem(productId);
	return (
		<SidePanel footer={item && <StockActions item={item} />} key={item?.id}>
			{item ? (
				<StockDetail item={item} />
			) : (
				<EmptyState icon={PackageSearch} message={t("empty.chooseHint")} title={t("empty.choose")} />
			)}
		</SidePanel>
	);
});
