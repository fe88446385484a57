import type { ScreenTable } from "@/navigation/screenTable";
import { MailSettingsScreen } from "./MailSettingsScreen";
import { TaxSettingsScreen } from "./TaxSettingsScreen";
import { TaxSetupScreen } from "./TaxSetupScreen";

export type TaxParams = {
	TaxSetup: undefined;
	TaxSettings: undefined;
	MailSettings: undefined;
};

export const taxScreens: ScreenTable<TaxParams> = {
	TaxSetup: { path: "setup/tax", component: TaxSetupScreen, permission: "manage" },
	TaxSettings: { path: "settings/tax", component: TaxSettingsScreen, permission: "manage" },
	MailSettings: { path: "settings/mail", component: MailSettingsScreen, permission: "manage" },
};
