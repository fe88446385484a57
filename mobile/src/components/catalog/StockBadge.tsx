import type { CatalogItem } from "@pos/core/api/products";
import { stockLevel } from "@pos/core/catalog/stock-level";
import { formatQuantity } from "@pos/core/format";
import { unitSuffix } from "@pos/core/locales/units";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui";
import { currentLanguage } from "@/lib/i18n";

type Stocked = Pick<CatalogItem, "stock" | "minStock" | "isService" | "unit" | "unitLabel">;

/** `86 unid.`, `Quedan 9` under the minimum, or `Agotado`. */
export function StockBadge({ item }: { item: Stocked }): ReactNode {
	const { t } = useTranslation("sale");
	if (item.isService) return <Badge label={t("stock.service")} />;
	const quantity = formatQuantity(item.stock);
	switch (stockLevel(item)) {
		case "in":
			return <Badge label={`${quantity} ${unitSuffix(item, currentLanguage())}`} tone="good" />;
		case "low":
			return <Badge label={t("stock.left", { count: item.stock, quantity })} tone="warning" />;
		case "out":
			return <Badge label={item.stock < 0 ? t("stock.below", { quantity }) : t("stock.out")} tone="bad" />;
	}
}
