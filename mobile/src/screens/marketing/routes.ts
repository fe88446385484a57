import type { ScreenTable } from "@/navigation/screenTable";
import { CampaignFormScreen } from "./CampaignFormScreen";
import { CampaignScreen } from "./CampaignScreen";
import { MarketingScreen } from "./MarketingScreen";

export type MarketingParams = {
	Marketing: undefined;
	CampaignForm: undefined;
	Campaign: { campaignId: string };
};

export const marketingScreens: ScreenTable<MarketingParams> = {
	Marketing: { path: "marketing", component: MarketingScreen, permission: "manage" },
	CampaignForm: { path: "marketing/new", component: CampaignFormScreen, permission: "manage" },
	Campaign: { path: "marketing/:campaignId", component: CampaignScreen, permission: "manage" },
};
