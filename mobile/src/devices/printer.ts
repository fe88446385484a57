import { RAW_PRINTING_PORT } from "@pos/core/receipt/printers";
import { printAsync } from "expo-print";
import { bluetoothAccess, scanForPrinters, sendOverBluetooth } from "./bluetoothPrinter";
import { sendOverEthernet } from "./ethernetPrinter";
import { PrinterFault, type PrinterPort } from "./printerPort";

/** In points. The library's default is US Letter, and iOS takes its margins from here, not from the page. */
const A4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** How iOS reports that the person closed the dialog. */
const CLOSED = "ERR_PRINT_INCOMPLETE";

export const printerPort: PrinterPort = {
	kinds: ["ethernet", "bluetooth"],
	dialogPapers: ["A4"],
	printPage: (html) =>
		printAsync({ html, ...A4 }).catch((error: { code?: string }) => {
			if (error.code !== CLOSED) throw new PrinterFault("dialogFailed", error);
		}),
	sendBytes: ({ kind, address, port }, bytes) =>
		kind === "bluetooth"
			? sendOverBluetooth(address, bytes)
			: sendOverEthernet(address, port ?? RAW_PRINTING_PORT, bytes),
	bluetoothAccess,
	scan: scanForPrinters,
	pair: (deviceId) => sendOverBluetooth(deviceId, new Uint8Array()),
};
