import type { Document } from "@pos/core/api/documents";
import type { Language } from "@pos/core/locales/language";
import { layOutReceipt } from "@pos/core/receipt/layout";
import { designForPaper } from "@pos/core/receipt/printers";
import { currentCompany, publicUrlOf } from "../company/company";
import type { Context } from "../context";
import { printLogo } from "./print-logo";
import type { PdfOrder, renderDocumentPdf } from "./render-pdf";
import { listTemplates } from "./templates";

const pdfWorker = new URL("./pdf.worker.ts", import.meta.url);

/** A document laid out for a full sheet, with the shop's present template and logo. */
export async function documentSheet(
	context: Context,
	document: Document,
	language: Language,
): Promise<PdfOrder> {
	const template = designForPaper("A4", await listTemplates(context.database.read));
	const logo = template.showLogo ? await printLogo(context) : null;
	const publicUrl = publicUrlOf(context, await currentCompany(context));
	return {
		receipt: layOutReceipt(document, { template, publicUrl, language }),
		logoUrl: logo?.dataUrl ?? null,
	};
}

export async function documentPdf(context: Context, document: Document): Promise<Buffer> {
	const sheet = await documentSheet(context, document, "es");
	return Buffer.from(await context.workers.run<typeof renderDocumentPdf>(pdfWorker, sheet));
}
