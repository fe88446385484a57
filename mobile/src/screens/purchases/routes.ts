import type { ScreenTable } from "@/navigation/screenTable";
import { PurchaseFormScreen } from "./PurchaseFormScreen";
import { PurchaseScreen } from "./PurchaseScreen";
import { PurchasesScreen } from "./PurchasesScreen";

export type PurchasesParams = {
	Purchases: undefined;
	Purchase: { purchaseId: string };
	/** `copyOf` starts from the lines of an earlier purchase. */
	PurchaseForm: { copyOf?: string } | undefined;
};

export const purchasesScreens: ScreenTable<PurchasesParams> = {
	Purchases: { path: "purchases", component: PurchasesScreen, permission: "keepStock" },
	Purchase: { path: "purchases/:purchaseId", component: PurchaseScreen, permission: "keepStock" },
	PurchaseForm: { path: "purchases/new", component: PurchaseFormScreen, permission: "keepStock" },
};
