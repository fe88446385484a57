import { createRequire } from "node:module";
import type { Receipt } from "@pos/core/receipt/receipt";
import pdfmake from "pdfmake";
import { pdfDefinition } from "./pdf-definition";

const { resolve } = createRequire(import.meta.url);
const normal = resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf");
const bold = resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf");

pdfmake.setFonts({ Inter: { normal, bold } });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => path === normal || path === bold);

export interface PdfOrder {
	receipt: Receipt;
	logoUrl: string | null;
}

/** Holds its thread for up to seconds, so the server calls it through a worker. */
export const renderDocumentPdf = ({ receipt, logoUrl }: PdfOrder): Promise<Uint8Array> =>
	pdfmake.createPdf(pdfDefinition(receipt, logoUrl)).getBuffer();
