import type { Printer } from "@pos/core/receipt/printers";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { BluetoothDenied } from "@/components/printing/BluetoothDenied";
import { PrinterCard } from "@/components/printing/PrinterCard";
import { PrinterDialog } from "@/components/printing/PrinterDialog";
import { printerIcons } from "@/components/printing/printerLooks";
import { Banner, EmptyState, QueryView, Screen } from "@/components/ui";
import { printerPort } from "@/devices/printer";
import { checkBluetooth } from "@/services/printing/print";
import { useTemplates } from "@/services/printing/stationery";
import { usePrinters, useUsablePrinters } from "@/store/printers";

export function PrintersScreen(): ReactNode {
	const { t } = useTranslation(["printing", "common"]);
	const templates = useTemplates();
	const printers = useUsablePrinters();
	const { bluetoothDenied, printers: saved } = usePrinters();
	const [editing, setEditing] = useState<{ printer?: Printer } | null>(null);
	const inBrowser = printerPort.kinds.includes("system");
	const usesBluetooth = saved.some(({ kind }) => kind === "bluetooth");
	const add = { label: t("printers.add"), onPress: () => setEditing({}) };

	useEffect(() => {
		if (usesBluetooth) void checkBluetooth();
	}, [usesBluetooth]);

	return (
		<Screen
			mainAction={printers.length > 0 && { icon: Plus, ...add }}
			subtitle={t("printers.subtitle")}
			title={t("common:screens.Printers")}
			width="form"
		>
			{inBrowser && <Banner message={t("printers.browser")} />}
			{bluetoothDenied && usesBluetooth && <BluetoothDenied onRetry={checkBluetooth} />}
			<QueryView query={templates}>
				{(loaded) => (
					<>
						{printers.map((printer, place) => (
							<PrinterCard
								isMain={place === 0}
								key={printer.id}
								onEdit={() => setEditing({ printer })}
								printer={printer}
							/>
						))}
						{printers.length === 0 && (
							<EmptyState
								action={add}
								icon={printerIcons.system}
								message={t(inBrowser ? "printers.emptyInBrowser" : "printers.emptyOnPhone")}
								title={t("printers.empty")}
							/>
						)}
						{editing && (
							<PrinterDialog onClose={() => setEditing(null)} printer={editing.printer} templates={loaded} />
						)}
					</>
				)}
			</QueryView>
		</Screen>
	);
}
