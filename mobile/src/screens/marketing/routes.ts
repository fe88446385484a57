import type { ScreenTable } from "@/navigation/screenTable";
import { MarketingScreen } from "./MarketingScreen";

export type MarketingParams = {
	Marketing: undefined;
};

export const marketingScreens: ScreenTable<MarketingParams> = {
	Marketing: { path: "marketing", component: MarketingScreen, permission: "manage" },
};
