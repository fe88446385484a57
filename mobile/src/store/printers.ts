import { type Printer, printerSchema } from "@pos/core/receipt/printers";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { persisted } from "@/lib/storage";

const storedSchema = z.object({ printers: z.array(printerSchema) });

type PrintersState = z.output<typeof storedSchema> & {
	/** As last found. It hides the Bluetooth printers. */
	bluetoothDenied: boolean;
};

/** This device's printers, whoever is signed in. The first is the main one. */
export const usePrinters = create<PrintersState>()(
	persist(
		(): PrintersState => ({ printers: [], bluetoothDenied: false }),
		persisted("printers", storedSchema),
	),
);

const change = (next: (printers: Printer[]) => Printer[]): void => {
	usePrinters.setState(({ printers }) => ({ printers: next(printers) }));
};

const without = (printers: Printer[], printer: Printer): Printer[] =>
	printers.filter(({ id }) => id !== printer.id);

export const savePrinter = (printer: Printer): void =>
	change((printers) =>
		printers.some(({ id }) => id === printer.id)
			? printers.map((kept) => (kept.id === printer.id ? printer : kept))
			: [...printers, printer],
	);

export const removePrinter = (printer: Printer): void => change((printers) => without(printers, printer));

export const makeMainPrinter = (printer: Printer): void =>
	change((printers) => [printer, ...without(printers, printer)]);

export function useUsablePrinters(): Printer[] {
	const { printers, bluetoothDenied } = usePrinters();
	return printers.filter(({ kind }) => kind !== "bluetooth" || !bluetoothDenied);
}
