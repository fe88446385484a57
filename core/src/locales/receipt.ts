import { fillIn, type Language, type Wording } from "./language";

// biome-ignore format: a table reads best in rows
const receiptWords = {
	ticket: { es: "Tiquete electrónico", en: "Electronic ticket" },
	invoice: { es: "Factura electrónica", en: "Electronic invoice" },
	creditNote: { es: "Nota de crédito electrónica", en: "Electronic credit note" },
	debitNote: { es: "Nota de débito electrónica", en: "Electronic debit note" },
	quote: { es: "Proforma", en: "Quote" },
	provisional: { es: "Comprobante provisional", en: "Provisional receipt" },

	practiceTitle: { es: "PRÁCTICA", en: "PRACTICE" },
	practiceText: { es: "Documento de práctica, sin valor tributario.", en: "A practice document, with no tax value." },
	contingencyTitle: { es: "CONTINGENCIA", en: "CONTINGENCY" },
	contingencyText: { es: "Emitido en contingencia. Se enviará a Hacienda en cuanto su servicio responda.", en: "Issued in contingency. It will be sent to Hacienda as soon as its service answers." },
	provisionalText: { es: "Venta sin conexión, con número provisional. El comprobante electrónico se emitirá al volver la conexión.", en: "Sold with no connection, under a provisional number. The electronic document will be issued when the connection is back." },
	rejectedTitle: { es: "RECHAZADO", en: "REJECTED" },
	rejectedText: { es: "Hacienda rechazó este documento. No tiene valor tributario.", en: "Hacienda rejected this document. It has no tax value." },
	copyTitle: { es: "COPIA", en: "COPY" },
	copyText: { es: "Reimpresión del documento original.", en: "A reprint of the original document." },
	testTitle: { es: "PRUEBA DE IMPRESIÓN", en: "TEST PRINT" },
	testText: { es: "Esto es un ejemplo. No es una venta.", en: "This is an example. It is not a sale." },

	physical: { es: "Cédula física", en: "Personal ID" },
	legal: { es: "Cédula jurídica", en: "Company ID" },
	DIMEX: { es: "DIMEX", en: "DIMEX" },
	NITE: { es: "NITE", en: "NITE" },
	place: { es: "{{province}}, código postal {{postalCode}}", en: "{{province}}, postal code {{postalCode}}" },
	phone: { es: "Teléfono", en: "Phone" },
	email: { es: "Correo", en: "Email" },
	activity: { es: "Actividad económica", en: "Economic activity" },

	consecutive: { es: "Consecutivo", en: "Consecutive" },
	number: { es: "Número", en: "Number" },
	provisionalNumber: { es: "Número provisional", en: "Provisional number" },
	key: { es: "Clave", en: "Key" },
	details: { es: "Detalles", en: "Details" },
	date: { es: "Fecha", en: "Date" },
	validUntil: { es: "Válida hasta", en: "Valid until" },
	terms: { es: "Condición de venta", en: "Terms of sale" },
	paidAtOnce: { es: "Contado", en: "Paid at once" },
	onCredit: { es: "Crédito a {{days}} días", en: "Credit for {{days}} days" },
	onCreditOneDay: { es: "Crédito a 1 día", en: "Credit for 1 day" },
	dueOn: { es: "Vence", en: "Due" },
	currency: { es: "Moneda", en: "Currency" },
	exchangeRate: { es: "Tipo de cambio", en: "Exchange rate" },
	servedBy: { es: "Le atendió", en: "Served by" },
	customer: { es: "Cliente", en: "Customer" },
	name: { es: "Nombre", en: "Name" },

	exemption: { es: "Exoneración", en: "Exemption" },
	kind: { es: "Tipo", en: "Type" },
	institution: { es: "Institución", en: "Institution" },
	article: { es: "Artículo", en: "Article" },
	clause: { es: "Inciso", en: "Clause" },
	reference: { es: "Documento de referencia", en: "Referenced document" },
	purpose: { es: "Efecto", en: "Effect" },
	reason: { es: "Motivo", en: "Reason" },
	cancels: { es: "Anula el documento", en: "Cancels the document" },
	returnsGoods: { es: "Devolución de mercancía", en: "Goods returned" },
	addsCharges: { es: "Agrega cargos", en: "Adds charges" },
	replacesRejected: { es: "Sustituye un comprobante rechazado", en: "Replaces a rejected document" },

	description: { es: "Descripción", en: "Description" },
	quantity: { es: "Cantidad", en: "Quantity" },
	unitPrice: { es: "Precio sin IVA", en: "Price before VAT" },
	discount: { es: "Descuento", en: "Discount" },
	tax: { es: "IVA", en: "VAT" },
	taxFree: { es: "Exento", en: "VAT-free" },
	exemptPoints: { es: "Exonerado {{points}} %", en: "Exempted {{points}} %" },
	subtotal: { es: "Subtotal", en: "Subtotal" },
	taxTotal: { es: "Total de IVA", en: "Total VAT" },
	exemptTotal: { es: "IVA exonerado", en: "VAT exempted" },
	total: { es: "Total", en: "Total" },

	cash: { es: "Efectivo", en: "Cash" },
	card: { es: "Tarjeta", en: "Card" },
	transfer: { es: "Transferencia", en: "Transfer" },
	sinpe: { es: "SINPE Móvil", en: "SINPE Móvil" },
	rounding: { es: "Redondeo", en: "Rounding" },
	tendered: { es: "Recibido", en: "Tendered" },
	change: { es: "Vuelto", en: "Change" },

	linkCaption: { es: "Escanee el código para ver este documento en línea.", en: "Scan the code to see this document online." },
	provisionalLinkCaption: { es: "Escanee el código para obtener su comprobante electrónico cuando se emita.", en: "Scan the code to get your electronic document once it is issued." },
	legend: { es: "Autorizado mediante resolución MH-DGT-RES-0027-2024 del 13 de noviembre de 2024. Versión 4.4.", en: "Authorised by resolution MH-DGT-RES-0027-2024 of 13 November 2024. Version 4.4." },
	quoteLegend: { es: "Esta proforma no es un comprobante de venta ni reserva existencias.", en: "This quote is not a proof of sale and reserves no stock." },
	page: { es: "Página {{page}} de {{pages}}", en: "Page {{page}} of {{pages}}" },

	downloadPdf: { es: "Descargar PDF", en: "Download the PDF" },
	downloadXml: { es: "XML firmado", en: "Signed XML" },
	downloadReply: { es: "Respuesta de Hacienda", en: "Hacienda's reply" },
	acceptedByAuthority: { es: "Aceptado por Hacienda", en: "Accepted by Hacienda" },
	awaitingAuthority: { es: "Pendiente de la respuesta de Hacienda", en: "Waiting for Hacienda's answer" },
	notYetTitle: { es: "Su comprobante todavía no está aquí", en: "Your document is not here yet" },
	notYetText: { es: "Si la venta se hizo sin conexión, aparecerá en esta misma dirección cuando la tienda vuelva a conectarse. Guarde su recibo y vuelva más tarde.", en: "If the sale was made with no connection, it will appear at this same address when the shop is back online. Keep your slip and come back later." },
	notYetContact: { es: "Si pasan más de dos días hábiles, llame a {{shop}} al {{phone}}.", en: "If more than two business days pass, call {{shop}} on {{phone}}." },
	checkAgain: { es: "Revisar de nuevo", en: "Check again" },
} satisfies Record<string, Wording>;

export type ReceiptWord = keyof typeof receiptWords;
export type Say = (word: ReceiptWord, facts?: Record<string, unknown>) => string;

export const receiptWording =
	(language: Language): Say =>
	(word, facts) =>
		fillIn(receiptWords[word][language], facts);

/** By the first digit of a postal code. */
export const provinceOf = (postalCode: string): string =>
	["San José", "Alajuela", "Cartago", "Heredia", "Guanacaste", "Puntarenas", "Limón"][
		Number(postalCode[0]) - 1
	] ?? "";
