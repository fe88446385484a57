import type { ScreenTable } from "@/navigation/screenTable";
import { DemandScreen } from "./DemandScreen";
import { InquiriesScreen } from "./InquiriesScreen";
import { InquiryScreen } from "./InquiryScreen";
import { StorefrontSettingsScreen } from "./StorefrontSettingsScreen";

export type InquiriesParams = {
	/** With `productId`, the customers who wait for that product. */
	Inquiries: { productId?: string } | undefined;
	Inquiry: { inquiryId: string };
	Demand: undefined;
	StorefrontSettings: undefined;
};

export const inquiriesScreens: ScreenTable<InquiriesParams> = {
	Inquiries: { path: "inquiries", component: InquiriesScreen, permission: "attend" },
	Demand: { path: "inquiries/demand", component: DemandScreen, permission: "attend" },
	Inquiry: { path: "inquiries/:inquiryId", component: InquiryScreen, permission: "attend" },
	StorefrontSettings: {
		path: "settings/storefront",
		component: StorefrontSettingsScreen,
		permission: "manage",
	},
};
