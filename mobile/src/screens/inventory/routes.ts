import type { StockFilter } from "@pos/core/api/products";
import type { ScreenTable } from "@/navigation/screenTable";
import { CountScreen } from "./CountScreen";
import { InventoryScreen } from "./InventoryScreen";
import { OrderListScreen } from "./OrderListScreen";
import { ProductFormScreen } from "./ProductFormScreen";
import { ProductStockScreen } from "./ProductStockScreen";
import { SynonymsScreen } from "./SynonymsScreen";

export type InventoryParams = {
	Inventory: { stock?: StockFilter } | undefined;
	ProductStock: { productId: string };
	ProductForm: { productId?: string; barcode?: string } | undefined;
	Count: undefined;
	OrderList: undefined;
	Synonyms: undefined;
};

export const inventoryScreens: ScreenTable<InventoryParams> = {
	Inventory: { path: "inventory", component: InventoryScreen, permission: "attend" },
	ProductStock: { path: "inventory/stock/:productId", component: ProductStockScreen, permission: "attend" },
	ProductForm: { path: "inventory/product", component: ProductFormScreen, permission: "keepStock" },
	Count: { path: "inventory/count", component: CountScreen, permission: "keepStock" },
	OrderList: { path: "inventory/order", component: OrderListScreen, permission: "keepStock" },
	Synonyms: { path: "inventory/synonyms", component: SynonymsScreen, permission: "manage" },
};
