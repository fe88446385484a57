import type { ScreenTable } from "@/navigation/screenTable";
import { AccountScreen } from "./AccountScreen";
import { StaffScreen } from "./StaffScreen";

export type StaffParams = {
	Staff: undefined;
	Account: undefined;
};

export const staffScreens: ScreenTable<StaffParams> = {
	Staff: { path: "settings/staff", component: StaffScreen, permission: "manage" },
	Account: { path: "settings/account", component: AccountScreen, permission: "attend" },
};
