import type { Finding } from "../checks/finding";
import { Markup, markup } from "../markup";
import type { Received } from "./authority";

const practiceNotice =
	"Este comprobante fue recibido en el ambiente de pruebas, por lo cual no tiene validez para fines tributarios.";

/** DetalleMensaje as Hacienda writes it: a table inside brackets, on accepted documents too. */
export function detailOf(findings: Finding[]): string {
	if (findings.length === 0) return practiceNotice;
	const rows = findings.map(({ code, text }) => `${code}, ""${text}"", 0, 0`).join("\n");
	return `${practiceNotice}\n\nEl comprobante electrónico tiene los siguientes errores: \n[\ncodigo, mensaje, fila, columna\n${rows}\n]`;
}

export function replyXml({ key, issuer, receiver, accepted, findings, tax, total }: Received): string {
	const receiverId =
		receiver?.idNumber &&
		markup`
	<TipoIdentificacionReceptor>${receiver.idType}</TipoIdentificacionReceptor>
	<NumeroCedulaReceptor>${receiver.idNumber}</NumeroCedulaReceptor>`;
	// Hacienda leaves the quotes of its rows unescaped.
	const detail = new Markup(markup`${detailOf(findings)}`.text.replaceAll("&quot;", '"'));
	return markup`<?xml version="1.0" encoding="UTF-8"?>
<MensajeHacienda xmlns="https://cdn.comprobanteselectronicos.go.cr/xml-schemas/v4.4/mensajeHacienda">
	<Clave>${key.slice(0, 50)}</Clave>
	<NombreEmisor>${issuer.name}</NombreEmisor>
	<TipoIdentificacionEmisor>${issuer.idType}</TipoIdentificacionEmisor>
	<NumeroCedulaEmisor>${issuer.idNumber}</NumeroCedulaEmisor>
	${receiver && markup`<NombreReceptor>${receiver.name}</NombreReceptor>${receiverId}`}
	<Mensaje>${accepted ? 1 : 3}</Mensaje>
	<EstadoMensaje>${accepted ? "Aceptado" : "Rechazado"}</EstadoMensaje>
	<DetalleMensaje>${detail}</DetalleMensaje>
	<MontoTotalImpuesto>${tax}</MontoTotalImpuesto>
	<TotalFactura>${total}</TotalFactura>
</MensajeHacienda>`.text;
}
