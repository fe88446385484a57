import type { DocumentType } from "@pos/core/api/documents";
import { defaultTemplate, designForPaper, designForPrinter } from "@pos/core/receipt/printers";
import { printerPort } from "@/devices/printer";
import type { PrintTarget } from "@/services/printing/print";
import { useStationery } from "@/services/printing/stationery";
import { useUsablePrinters } from "@/store/printers";

/** Every place that this device can print on: its printers, then the print dialog with each paper that it takes. */
export function usePrintTargets(): PrintTarget[] {
	const { templates } = useStationery();
	return [
		...useUsablePrinters().map((printer) => ({ printer, design: designForPrinter(printer, templates) })),
		...printerPort.dialogPapers.map((paper) => ({ printer: null, design: designForPaper(paper, templates) })),
	];
}

/** A quote goes on a sheet. Anything else goes to the main printer, or to the dialog with the default template. */
export function useUsualTarget(type: DocumentType): PrintTarget {
	const { templates } = useStationery();
	const targets = usePrintTargets();
	const sheet = { printer: null, design: designForPaper("A4", templates) };
	if (type === "quote") return sheet;
	const defaultPaper = defaultTemplate(templates)?.paper;
	return targets.find(({ printer, design }) => printer || design.paper === defaultPaper) ?? sheet;
}
