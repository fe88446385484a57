import type { DocumentStatus, DocumentType } from "@pos/core/api/documents";
import type { ScreenTable } from "@/navigation/screenTable";
import { DocumentScreen } from "./DocumentScreen";
import { DocumentsScreen } from "./DocumentsScreen";
import { KeptSalesScreen } from "./KeptSalesScreen";

export type DocumentsParams = {
	Documents: { status?: DocumentStatus; type?: DocumentType; customerId?: string } | undefined;
	Document: { documentId: string };
	KeptSales: undefined;
};

export const documentsScreens: ScreenTable<DocumentsParams> = {
	Documents: { path: "documents", component: DocumentsScreen, permission: "sell" },
	Document: { path: "documents/:documentId", component: DocumentScreen, permission: "sell" },
	KeptSales: { path: "kept-sales", component: KeptSalesScreen, permission: "manage" },
};
