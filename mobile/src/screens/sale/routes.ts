import type { ScreenTable } from "@/navigation/screenTable";
import { OrderScreen } from "./OrderScreen";
import { SaleScreen } from "./SaleScreen";

export type SaleParams = {
	Sale:
		| { addProductId?: string; holdId?: string; inquiryId?: string; quoteId?: string; asQuote?: boolean }
		| undefined;
	Order: undefined;
};

export const saleScreens: ScreenTable<SaleParams> = {
	Sale: {
		path: "sale",
		component: SaleScreen,
		permission: "sell",
		parse: { asQuote: (text) => text === "true" },
	},
	Order: { path: "sale/order", component: OrderScreen, permission: "sell" },
};
