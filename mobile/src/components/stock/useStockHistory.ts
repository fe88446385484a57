import type { CatalogItem } from "@pos/core/api/products";
import { type StockMovement, type StockOutlook, stockRoutes } from "@pos/core/api/stock";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { type PagedQuery, useRoutePages, useRouteQuery } from "@/lib/routeHooks";

const MOVEMENTS_PER_PAGE = 15;

interface StockHistory {
	outlook: StockOutlook | undefined;
	movements: PagedQuery<StockMovement>;
}

/** What only the server knows of a product. It is read again when that product changes, not at every sale. */
export function useStockHistory(item: CatalogItem): StockHistory {
	const params = { productId: item.id };
	// A tab that was left stays mounted, and must not spend the till's connection.
	const enabled = useIsFocused() && !item.isService;
	const outlook = useRouteQuery("counts", stockRoutes.outlook, { params }, { enabled });
	const movements = useRoutePages(
		"counts",
		stockRoutes.movements,
		{ params, query: { limit: MOVEMENTS_PER_PAGE } },
		{ enabled },
	);
	const seen = useRef(item);
	useEffect(() => {
		if (enabled && seen.current !== item) void Promise.all([outlook.refetch(), movements.refetch()]);
		seen.current = item;
	}, [enabled, item, outlook.refetch, movements.refetch]);
	return { outlook: outlook.data, movements };
}
