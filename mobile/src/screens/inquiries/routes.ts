import type { ScreenTable } from "@/navigation/screenTable";
import { InquiriesScreen } from "./InquiriesScreen";
import { StorefrontSettingsScreen } from "./StorefrontSettingsScreen";

export type InquiriesParams = {
	Inquiries: { productId?: string } | undefined;
	StorefrontSettings: undefined;
};

export const inquiriesScreens: ScreenTable<InquiriesParams> = {
	Inquiries: { path: "inquiries", component: InquiriesScreen, permission: "attend" },
	StorefrontSettings: {
		path: "settings/storefront",
		component: StorefrontSettingsScreen,
		permission: "manage",
	},
};
