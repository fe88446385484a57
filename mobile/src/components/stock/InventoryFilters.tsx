import type { StockFilter } from "@pos/core/api/products";
import { formatQuantity } from "@pos/core/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chips } from "@/components/ui";
import { useAppNavigation } from "@/navigation/types";
import { useStockCounts } from "@/services/sync/catalog";
import { useMay } from "@/store/session";

export type InventoryFilter = StockFilter | "archived" | null;

interface InventoryFiltersProps {
	value: InventoryFilter;
	onChange: (filter: InventoryFilter) => void;
}

export function InventoryFilters({ value, onChange }: InventoryFiltersProps): ReactNode {
	const { t } = useTranslation(["inventory", "common"]);
	const navigation = useAppNavigation();
	const { belowMinimum, out } = useStockCounts();
	const forKeepers = [
		{ value: "order", label: t("order.title") },
		{ value: "archived", label: t("filters.archived") },
	] as const;
	return (
		<Chips<InventoryFilter | "order">
			label={t("filters.label")}
			onChange={(chosen) => (chosen === "order" ? navigation.navigate("OrderList") : onChange(chosen))}
			options={[
				{ value: null, label: t("common:all") },
				{ value: "low", label: t("filters.low", { amount: formatQuantity(belowMinimum) }) },
				{ value: "out", label: t("filters.out", { amount: formatQuantity(out) }) },
				...(useMay("keepStock") ? forKeepers : []),
			]}
			value={value}
		/>
	);
}
