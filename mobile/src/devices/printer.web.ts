import { papers } from "@pos/core/api/printing";
import { PrinterFault, type PrinterPort, within } from "./printerPort";

const LOAD_MS = 4000;

/** Kept until the next print: some browsers return from `print()` while their dialog still reads the frame. */
let frame: HTMLIFrameElement | undefined;

async function printPage(html: string): Promise<void> {
	frame?.remove();
	const page = Object.assign(document.createElement("iframe"), {
		srcdoc: html,
		tabIndex: -1,
		ariaHidden: "true",
	});
	page.setAttribute("sandbox", "allow-same-origin allow-modals");
	page.style.cssText = "position:fixed;width:0;height:0;border:0";
	const loaded = new Promise((resolve) => page.addEventListener("load", resolve));
	frame = document.body.appendChild(page);
	await within(LOAD_MS, "dialogFailed", loaded);
	page.contentWindow?.print();
}

const needsThePhoneApp = (): Promise<never> => Promise.reject(new PrinterFault("bluetoothMissing"));

/** A browser opens no sockets, so it prints on every paper through its own dialog. */
export const printerPort: PrinterPort = {
	kinds: ["system"],
	dialogPapers: papers,
	printPage,
	sendBytes: needsThePhoneApp,
	bluetoothAccess: async () => "bluetoothMissing",
	scan: needsThePhoneApp,
	pair: needsThePhoneApp,
};
