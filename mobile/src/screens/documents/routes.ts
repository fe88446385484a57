import type { DocumentStatus, DocumentType } from "@pos/core/api/documents";
import type { ScreenTable } from "@/navigation/screenTable";
import { DocumentScreen } from "./DocumentScreen";
import { DocumentsScreen } from "./DocumentsScreen";

export type DocumentsParams = {
	Documents: { status?: DocumentStatus; type?: DocumentType; customerId?: string } | undefined;
	Document: { documentId: string };
};

export const documentsScreens: ScreenTable<DocumentsParams> = {
	Documents: { path: "documents", component: DocumentsScreen, permission: "sell" },
	Document: { path: "documents/:documentId", component: DocumentScreen, permission: "sell" },
};
