import { z } from "zod";
import { because, text } from "../api/fields";
import { type Paper, type PrintTemplate, papers } from "../api/printing";

/** `system` is a browser's print dialog. */
const printerKinds = ["ethernet", "bluetooth", "system"] as const;
export type PrinterKind = (typeof printerKinds)[number];

/** A printer as one device keeps it. */
export const printerSchema = z.object({
	id: z.string(),
	name: text(60),
	kind: z.enum(printerKinds),
	/** An IP address or host name, or the Bluetooth device's id. Empty for the print dialog. */
	address: z.string(),
	port: z.number().nullable(),
	templateId: z.string(),
	/** The paper of that template when it was chosen, for the day that the template is gone. */
	paper: z.enum(papers),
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
	.omit({ id: true, port: true, paper: true })
	.refine(
		({ kind, address }) => kind !== "ethernet" || parsePrinterAddress(address),
		because("invalid_printer_address", { field: "address" }),
	)
	.refine(
		({ kind, address }) => kind !== "bluetooth" || address,
		because("bluetooth_printer_needed", { field: "address" }),
	);

/** Thermal printers take rolls. The print dialog takes any paper. */
export const templatesFor = (kind: PrinterKind, templates: readonly PrintTemplate[]): PrintTemplate[] =>
	templates.filter(({ paper }) => kind === "system" || paper !== "A4");

export type PaperDesign = Pick<PrintTemplate, "paper" | "header" | "footer" | "showLogo">;

/** Printing must go on even on a device that has never fetched a template. */
const plainDesign: PaperDesign = { paper: "80mm", header: "", footer: "", showLogo: true };

export const defaultTemplate = (templates: readonly PrintTemplate[]): PrintTemplate | undefined =>
	templates.find(({ isDefault }) => isDefault) ?? templates[0];

/** A template made for this paper, or else the default's texts on it. */
export function designForPaper(paper: Paper, templates: readonly PrintTemplate[]): PaperDesign {
	const fitting = templates.filter((template) => template.paper === paper);
	return { ...(defaultTemplate(fitting) ?? defaultTemplate(templates) ?? plainDesign), paper };
}

export const designForPrinter = (printer: Printer, templates: readonly PrintTemplate[]): PaperDesign =>
	templatesFor(printer.kind, templates).find(({ id }) => id === printer.templateId) ??
	designForPaper(printer.paper, templates);
