import type { SupplierInvoice } from "@pos/core/api/supplier-invoices";

export interface InvoiceDialogProps {
	invoice: SupplierInvoice;
	onClose: () => void;
}
