import type { ScreenTable } from "@/navigation/screenTable";
import { SaleScreen } from "./SaleScreen";

export type SaleParams = {
	Sale:
		| { addProductId?: string; holdId?: string; inquiryId?: string; quoteId?: string; asQuote?: boolean }
		| undefined;
};

export const saleScreens: ScreenTable<SaleParams> = {
	Sale: {
		path: "sale",
		component: SaleScreen,
		permission: "sell",
		parse: { asQuote: (text) => text === "true" },
	},
};
