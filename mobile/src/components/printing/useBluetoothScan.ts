import { useEffect, useState } from "react";
import { printerPort } from "@/devices/printer";
import type { NearbyPrinter } from "@/devices/printerPort";
import { requireBluetooth } from "@/services/printing/print";

const SCAN_MS = 15_000;

interface Scan {
	found: NearbyPrinter[];
	scanning: boolean;
	error: unknown;
	start: () => void;
	stop: () => void;
}

/** Scans from the moment it is used, for a while. */
export function useBluetoothScan(): Scan {
	const [run, setRun] = useState(() => new AbortController());
	const [state, setState] = useState<Omit<Scan, "start" | "stop">>({
		found: [],
		scanning: true,
		error: null,
	});

	useEffect(() => {
		const add = (printer: NearbyPrinter): void =>
			setState((before) =>
				before.found.some(({ id }) => id === printer.id)
					? before
					: { ...before, found: [...before.found, printer] },
			);
		let timer: ReturnType<typeof setTimeout> | undefined;
		setState({ found: [], scanning: true, error: null });
		requireBluetooth()
			.then(() => {
				if (run.signal.aborted) return;
				timer = setTimeout(() => run.abort(), SCAN_MS);
				return printerPort.scan(add, run.signal);
			})
			.catch((error: unknown) => setState((before) => ({ ...before, error })))
			.finally(() => {
				clearTimeout(timer);
				setState((before) => ({ ...before, scanning: false }));
			});
		return () => run.abort();
	}, [run]);

	return { ...state, start: () => setRun(new AbortController()), stop: () => run.abort() };
}
