import type { ScreenTable } from "@/navigation/screenTable";
import { AssignCabysScreen } from "./AssignCabysScreen";
import { ImportScreen } from "./ImportScreen";

export type ImportingParams = {
	Import: undefined;
	AssignCabys: undefined;
};

export const importingScreens: ScreenTable<ImportingParams> = {
	Import: { path: "inventory/import", component: ImportScreen, permission: "keepStock" },
	AssignCabys: { path: "inventory/cabys", component: AssignCabysScreen, permission: "keepStock" },
};
