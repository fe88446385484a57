import type { ScreenTable } from "@/navigation/screenTable";
import { WelcomeScreen } from "./WelcomeScreen";

export type WelcomeParams = {
	Welcome: undefined;
};

export const welcomeScreens: ScreenTable<WelcomeParams> = {
	Welcome: { path: "", component: WelcomeScreen, permission: "attend" },
};
