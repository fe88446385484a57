import type { PrinterKind, Printer as SavedPrinter } from "@pos/core/receipt/printers";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import EthernetPort from "lucide-react-native/icons/ethernet-port";
import Printer from "lucide-react-native/icons/printer";
import type { IconShape } from "@/components/ui";

export const printerIcons: Record<PrinterKind, IconShape> = {
	ethernet: EthernetPort,
	bluetooth: Bluetooth,
	system: Printer,
};

export const writeAddress = ({ address, port }: SavedPrinter): string =>
	port ? `${address}:${port}` : address;
