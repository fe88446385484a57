import type { ScreenTable } from "@/navigation/screenTable";
import { BackupsScreen } from "./BackupsScreen";
import { ConnectPhoneScreen } from "./ConnectPhoneScreen";

export type OperationsParams = {
	Backups: undefined;
	ConnectPhone: undefined;
};

export const operationsScreens: ScreenTable<OperationsParams> = {
	Backups: { path: "settings/backups", component: BackupsScreen, permission: "manage" },
	ConnectPhone: { path: "settings/connect", component: ConnectPhoneScreen, permission: "manage" },
};
