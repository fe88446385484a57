import type { ReactNode } from "react";
import { InvoiceDetail } from "@/components/suppliers/InvoiceDetail";
import { InvoiceList } from "@/components/suppliers/InvoiceList";
import type { ScreenProps } from "@/navigation/types";

export function SupplierInvoicesScreen({ route, navigation }: ScreenProps<"SupplierInvoices">): ReactNode {
	const invoiceId = route.params?.invoiceId;
	if (invoiceId) return <InvoiceDetail id={invoiceId} key={invoiceId} />;
	return <InvoiceList onOpen={({ id }) => navigation.push("SupplierInvoices", { invoiceId: id })} />;
}
