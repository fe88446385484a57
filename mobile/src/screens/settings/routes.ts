import type { ScreenTable } from "@/navigation/screenTable";
import { CompanySettingsScreen } from "./CompanySettingsScreen";
import { LanguageScreen } from "./LanguageScreen";
import { MoreScreen } from "./MoreScreen";
import { SettingsScreen } from "./SettingsScreen";

export type SettingsParams = {
	More: undefined;
	Settings: undefined;
	CompanySettings: undefined;
	Language: undefined;
};

export const settingsScreens: ScreenTable<SettingsParams> = {
	More: { path: "more", component: MoreScreen, permission: "attend" },
	Settings: { path: "settings", component: SettingsScreen, permission: "attend" },
	CompanySettings: { path: "settings/company", component: CompanySettingsScreen, permission: "manage" },
	Language: { path: "settings/language", component: LanguageScreen, permission: "attend" },
};
