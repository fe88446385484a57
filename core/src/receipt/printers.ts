import { z } from "zod";
import { because, text } from "../api/fields";
import type { PrintTemplate } from "../api/printing";

/** `system` is the device's own print dialog. */
export const printerKinds = ["ethernet", "bluetooth", "system"] as const;
export type PrinterKind = (typeof printerKinds)[number];

/** A printer as one device keeps it. */
export const printerSchema = z.object({
	id: z.string(),
	name: text(60),
	kind: z.enum(printerKinds),
	/** An IP address or host name, or the Bluetooth device's id. Empty for the print dialog. */
	address: z.string(),
	port: z.number().nullable(),
	templateId: z.string().nullable(),
	hasDrawer: z.boolean(),
	/** Prints each new sale without being asked. */
	automatic: z.boolean(),
});
export type Printer = z.output<typeof printerSchema>;

export const RAW_PRINTING_PORT = 9100;

const portSchema = z.coerce.number<string>().int().min(1).max(65_535);
const hostSchema = z.union([z.ipv4(), z.hostname().regex(/[a-z]/i)]);

/** Reads `192.168.1.50:9100`, or a host alone on the usual port. */
export function parsePrinterAddress(typed: string): { address: string; port: number } | null {
	const [, host, port = String(RAW_PRINTING_PORT)] = /^([^:]+)(?::(\d+))?$/.exec(typed.trim()) ?? [];
	const address = hostSchema.safeParse(host).data;
	const number = portSchema.safeParse(port).data;
	return address && number ? { address, port: number } : null;
}

export const printerFormSchema = printerSchema
	.pick({ name: true, kind: true, address: true, templateId: true, hasDrawer: true, automatic: true })
	.refine(
		({ kind, address }) => kind !== "ethernet" || parsePrinterAddress(address),
		because("invalid_printer_address", { field: "address" }),
	)
	.refine(
		({ kind, address }) => kind !== "bluetooth" || address,
		because("bluetooth_printer_needed", { field: "address" }),
	);
export type PrinterForm = z.output<typeof printerFormSchema>;

/** Thermal printers take rolls. The print dialog takes any paper. */
export const templatesFor = (kind: PrinterKind, templates: readonly PrintTemplate[]): PrintTemplate[] =>
	templates.filter(({ paper }) => kind === "system" || paper !== "A4");

/** The template that was asked for if it is among these, else the default, else the first. */
export const pickTemplate = (
	templates: readonly PrintTemplate[],
	wantedId?: string | null,
): PrintTemplate | undefined =>
	templates.find(({ id }) => id === wantedId) ?? templates.find(({ isDefault }) => isDefault) ?? templates[0];

/** A full sheet takes the texts of an A4 template, or of the default when there is none. */
export const sheetTemplate = (templates: readonly PrintTemplate[]): PrintTemplate | undefined =>
	pickTemplate(templates.filter(({ paper }) => paper === "A4")) ?? pickTemplate(templates);
