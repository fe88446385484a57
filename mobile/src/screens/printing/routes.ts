import type { ScreenTable } from "@/navigation/screenTable";
import { PrintersScreen } from "./PrintersScreen";
import { TemplatesScreen } from "./TemplatesScreen";

export type PrintingParams = {
	Printers: undefined;
	Templates: undefined;
};

export const printingScreens: ScreenTable<PrintingParams> = {
	Printers: { path: "settings/printers", component: PrintersScreen, permission: "attend" },
	Templates: { path: "settings/templates", component: TemplatesScreen, permission: "manage" },
};
