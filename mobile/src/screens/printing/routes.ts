import type { ScreenTable } from "@/navigation/screenTable";
import { PrintersScreen } from "./PrintersScreen";
import { TemplateScreen } from "./TemplateScreen";
import { TemplatesScreen } from "./TemplatesScreen";

export type PrintingParams = {
	Printers: undefined;
	Templates: undefined;
	Template: { templateId: string } | undefined;
};

export const printingScreens: ScreenTable<PrintingParams> = {
	Printers: { path: "settings/printers", component: PrintersScreen, permission: "attend" },
	Templates: { path: "settings/templates", component: TemplatesScreen, permission: "manage" },
	Template: { path: "settings/template", component: TemplateScreen, permission: "manage" },
};
