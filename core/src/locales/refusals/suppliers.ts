import type { RefusalTable } from "./table";

// biome-ignore format: a table reads best in rows
export const suppliersRefusals = {
	xml_unreadable: { status: 400, es: "No es un archivo XML completo: falla en la línea {{line}}. Descárguelo de nuevo del correo del proveedor.", en: "This is not a whole XML file: it fails at line {{line}} ({{cause}}). Download it again from the supplier's email." },
	xml_has_doctype: { status: 400, es: "El XML trae una declaración DOCTYPE, que ningún comprobante lleva. Pida el original al proveedor.", en: "The XML has a DOCTYPE declaration, which no tax document has. Ask the supplier for the original." },
	xml_is_hacienda_reply: { status: 422, es: "Esta es la respuesta de Hacienda a una factura. Suba la factura, que es el otro XML del mismo correo.", en: "This is Hacienda's reply to an invoice. Upload the invoice, the other XML in the same email." },
	xml_is_ticket: { status: 422, es: "Esto es un tiquete, que no respalda gastos ni se acepta. Pida una factura al proveedor.", en: "This is a ticket, which supports no deduction and is not answered. Ask the supplier for an invoice." },
	xml_not_invoice: { status: 422, es: "Este XML no es una factura ni una nota de crédito o débito, sino «{{root}}».", en: "This XML is not an invoice or a credit or debit note, but “{{root}}”." },
	xml_bad_field: { status: 422, es: "En el XML falta o no es válido {{element}} (línea {{line}}). Pida el original al proveedor.", en: "The XML's {{element}} is missing or not valid (line {{line}}). Ask the supplier for the original." },
	xml_too_many_lines: { status: 422, es: "El XML tiene más de {{max}} líneas, el máximo que admite Hacienda.", en: "The XML has more than {{max}} lines, the most that Hacienda takes." },
	xml_no_receiver: { status: 422, es: "El comprobante no está a nombre de nadie. Pida uno con la cédula de la empresa ({{own}}).", en: "The document is addressed to no one. Ask for one with this company's ID ({{own}})." },
	xml_other_receiver: { status: 422, es: "Está dirigida a la cédula {{receiver}}, no a esta empresa ({{own}}).", en: "It is addressed to ID {{receiver}}, not to this company ({{own}})." },
	duplicate_key: { status: 409, es: "Este comprobante ya se había subido: tiene la misma clave.", en: "This document was already uploaded: its key is a duplicate." },
	answer_needs_reason: { status: 400, es: "Escriba el motivo: Hacienda lo exige para un rechazo o una aceptación parcial.", en: "Give the reason: Hacienda requires one for a rejection or a partial acceptance." },
	supplier_invoice_expired: { status: 409, es: "Pasaron los 8 días para responder. Si llegó después, corrija la fecha de recepción.", en: "The 8 days to answer have expired. If it arrived later, correct the day it was received." },
	supplier_invoice_answered: { status: 409, es: "Este comprobante ya se respondió, y la respuesta no se puede cambiar.", en: "This document has already been answered, and the answer cannot be changed." },
	arrival_out_of_range: { status: 400, es: "Elija una fecha entre la emisión ({{from}}) y hoy.", en: "Choose a day between its issue ({{from}}) and today." },
	invoice_brings_no_goods: { status: 409, es: "Una nota o una factura rechazada no entra al inventario.", en: "A note or a rejected invoice does not go into stock." },
	no_line_matched: { status: 422, es: "Ninguna línea está lista para entrar. Indique primero a qué producto corresponde cada una.", en: "No line is ready to go in. First say which product each one is." },
	line_already_in_stock: { status: 409, es: "Esa línea ya entró al inventario. Para cambiarla, anule primero su compra.", en: "That line is already in stock. To change it, first reverse its purchase." },
	purchase_not_linkable: { status: 409, es: "Esa compra está anulada o ya corresponde a otra factura. Elija otra.", en: "That purchase is reversed or already belongs to an invoice. Choose another." },
	cost_needs_rate: { status: 424, es: "No hay tipo de cambio para calcular el costo. Intente más tarde, o digite la compra y enlácela.", en: "There is no exchange rate to work out the cost. Try later, or type the purchase in and link it." },
} satisfies RefusalTable;
