import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const printingRefusals = {
	too_many_text_lines: { status: 400, es: "Use {{max}} líneas o menos.", en: "Use at most {{max}} lines." },
	too_many_templates: { status: 422, es: "Ya hay {{max}} plantillas. Elimine una para crear otra.", en: "There are already {{max}} templates. Delete one to add another." },
	default_template_needed: { status: 422, es: "Esta es la plantilla predeterminada. Primero elija otra como predeterminada.", en: "This is the default template. Make another one the default first." },
	invalid_printer_address: { status: 400, es: "Escriba la dirección IP y el puerto, como 192.168.1.50:9100.", en: "Enter the IP address and the port, like 192.168.1.50:9100." },
	bluetooth_printer_needed: { status: 400, es: "Busque la impresora y elíjala en la lista.", en: "Search for the printer and choose it from the list." },
} satisfies RefusalTable;
