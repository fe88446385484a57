import type { ScreenTable } from "@/navigation/screenTable";
import { SupplierInvoicesScreen } from "./SupplierInvoicesScreen";

export type SuppliersParams = {
	SupplierInvoices: undefined;
};

export const suppliersScreens: ScreenTable<SuppliersParams> = {
	SupplierInvoices: { path: "supplier-invoices", component: SupplierInvoicesScreen, permission: "keepStock" },
};
