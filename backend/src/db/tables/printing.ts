import type { PrintTemplate } from "@pos/core/api/printing";
import type { Generated } from "kysely";
import type { Flag } from "../stored";

export interface PrintingTables {
	printTemplates: Omit<PrintTemplate, "showLogo" | "isDefault"> & {
		position: Generated<number>;
		showLogo: Flag;
		isDefault: Flag;
	};
}
