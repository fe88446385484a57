import type { ScreenTable } from "@/navigation/screenTable";
import { SupplierInvoicesScreen } from "./SupplierInvoicesScreen";

export type SuppliersParams = {
	/** The inbox, or with `invoiceId` one of its invoices. */
	SupplierInvoices: { invoiceId?: string } | undefined;
};

export const suppliersScreens: ScreenTable<SuppliersParams> = {
	SupplierInvoices: { path: "supplier-invoices", component: SupplierInvoicesScreen, permission: "keepStock" },
};
