import type { CompanyReply } from "@pos/core/api/company";
import type { Document } from "@pos/core/api/documents";
import { encodeSlip } from "@pos/core/receipt/escpos";
import { layOutReceipt } from "@pos/core/receipt/layout";
import { receiptPage } from "@pos/core/receipt/page";
import type { PaperDesign, Printer } from "@pos/core/receipt/printers";
import type { Receipt } from "@pos/core/receipt/receipt";
import { sampleReceipt } from "@pos/core/receipt/sample";
import { printerPort } from "@/devices/printer";
import { type BluetoothAccess, PrinterFault } from "@/devices/printerPort";
import { usePrinters } from "@/store/printers";
import { useStationery } from "./stationery";

/** Where a print goes, and how it looks. With no printer it goes to the system's print dialog. */
export interface PrintTarget {
	printer: Printer | null;
	design: PaperDesign;
}

export async function checkBluetooth(): Promise<BluetoothAccess> {
	const access = await printerPort.bluetoothAccess();
	usePrinters.setState({ bluetoothDenied: access === "bluetoothDenied" });
	return access;
}

export async function requireBluetooth(): Promise<void> {
	const access = await checkBluetooth();
	if (access !== "ready") throw new PrinterFault(access);
}

const lastJobs = new Map<string, Promise<unknown>>();

/** One job at a time for each printer, or two slips would be woven into one. */
function sendInTurn(printer: Printer, bytes: Uint8Array): Promise<void> {
	const job = Promise.allSettled([lastJobs.get(printer.address)]).then(async () => {
		if (printer.kind === "bluetooth") await requireBluetooth();
		await printerPort.sendBytes(printer, bytes);
	});
	lastJobs.set(printer.address, job);
	return job;
}

async function printReceipt(
	receipt: Receipt,
	{ printer, design }: PrintTarget,
	cashMoves: boolean,
): Promise<void> {
	const { paper, showLogo } = design;
	const logo = showLogo ? useStationery.getState().logo : null;
	if (!printer || printer.kind === "system" || paper === "A4") {
		return printerPort.printPage(receiptPage(receipt, paper, logo?.dataUrl ?? null));
	}
	const openDrawer = cashMoves && printer.hasDrawer;
	return sendInTurn(printer, encodeSlip(receipt, { paper, logo: logo?.raster ?? null, openDrawer }));
}

/** The number that each document was last printed with: a provisional slip and its official document are each an original. */
const printedAs = new Map<string, string>();

/** Only the first print of a new sale opens the drawer. Printing it again makes a copy. */
export async function printDocument(
	document: Document,
	target: PrintTarget,
	{ publicUrl, copy }: { publicUrl: string | null; copy: boolean },
): Promise<void> {
	const isCopy = document.type !== "quote" && (copy || printedAs.get(document.id) === document.consecutive);
	const receipt = layOutReceipt(document, { template: target.design, publicUrl, copy: isCopy });
	await printReceipt(
		receipt,
		target,
		!copy && !printedAs.has(document.id) && document.payments.some(({ method }) => method === "cash"),
	);
	printedAs.set(document.id, document.consecutive);
}

export const exampleReceipt = (company: CompanyReply, design: PaperDesign): Receipt =>
	sampleReceipt(company, Date.now(), { template: design, publicUrl: company.publicUrl });

export const printTest = (company: CompanyReply, target: PrintTarget): Promise<void> =>
	printReceipt(exampleReceipt(company, target.design), target, true);
