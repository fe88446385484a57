import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ListRow, Row, Spinner, Stack, Text } from "@/components/ui";
import { printerPort } from "@/devices/printer";
import type { NearbyPrinter } from "@/devices/printerPort";
import { usePrinters } from "@/store/printers";
import { BluetoothDenied } from "./BluetoothDenied";
import { PrintFailure } from "./PrintFailure";
import { printerIcons } from "./printerLooks";
import { useBluetoothScan } from "./useBluetoothScan";

/** Lists what is nearby, and gives a device once it has taken a connection. */
export function BluetoothPicker({ onPaired }: { onPaired: (printer: NearbyPrinter) => void }): ReactNode {
	const { t } = useTranslation("printing");
	const { found, scanning, error, start, stop } = useBluetoothScan();
	const { bluetoothDenied } = usePrinters();
	const pairing = useMutation({
		mutationFn(printer: NearbyPrinter) {
			// Android connects badly while it scans.
			stop();
			return printerPort.pair(printer.id);
		},
		onSuccess: (_result, printer) => onPaired(printer),
	});

	if (bluetoothDenied) return <BluetoothDenied onRetry={start} />;
	if (error) return <PrintFailure error={error} onRetry={start} />;
	return (
		<Stack gap="xs">
			{pairing.isError && (
				<PrintFailure error={pairing.error} onRetry={() => pairing.mutate(pairing.variables)} />
			)}
			{found.map((printer) => (
				<ListRow
					disabled={pairing.isPending}
					icon={printerIcons.bluetooth}
					key={printer.id}
					onPress={() => pairing.mutate(printer)}
					title={printer.name}
					trailing={pairing.isPending && pairing.variables.id === printer.id ? <Spinner /> : undefined}
				/>
			))}
			<Row>
				{scanning && <Spinner />}
				<Text color="muted" grow variant="small">
					{t(scanning ? "bluetooth.scanning" : "bluetooth.notListed")}
				</Text>
			</Row>
			{!scanning && (
				<Button
					disabled={pairing.isPending}
					label={t("bluetooth.scanAgain")}
					onPress={start}
					variant="secondary"
				/>
			)}
		</Stack>
	);
}
