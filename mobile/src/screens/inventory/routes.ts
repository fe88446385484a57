import type { ScreenTable } from "@/navigation/screenTable";
import { InventoryScreen } from "./InventoryScreen";
import { ProductFormScreen } from "./ProductFormScreen";
import { ProductStockScreen } from "./ProductStockScreen";

export type InventoryParams = {
	Inventory: undefined;
	ProductStock: { productId: string };
	ProductForm: { productId?: string; barcode?: string } | undefined;
};

export const inventoryScreens: ScreenTable<InventoryParams> = {
	Inventory: { path: "inventory", component: InventoryScreen, permission: "attend" },
	ProductStock: { path: "inventory/stock/:productId", component: ProductStockScreen, permission: "attend" },
	ProductForm: { path: "inventory/product", component: ProductFormScreen, permission: "keepStock" },
};
