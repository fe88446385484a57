import { costaRicanTime } from "../clock";
import type { AuthorityMode } from "../hacienda/authority";

/** Each mode's name, and what it does. */
export type ModeWords = Record<string, [name: string, effect: string]>;

export const authorityWords = {
	accept: ["Acepta", "Acepta los comprobantes correctos y rechaza los que tienen errores."],
	reject: ["Rechaza", "Rechaza todos los comprobantes nuevos."],
	timeout: ["No responde", "Recibe el comprobante pero nunca contesta: queda en contingencia."],
	offline: ["Caída", "Corta todas las conexiones: los comprobantes quedan en contingencia."],
	error: ["Error interno", "Recibe el comprobante y lo deja en estado de error."],
	rateLimited: ["Saturada", "Contesta que hay demasiadas solicitudes (429)."],
	badRequest: ["Envío inválido", "Devuelve cada envío sin recibirlo (400)."],
} satisfies Record<AuthorityMode, ModeWords[string]>;

export const mailWords: ModeWords = {
	up: ["Recibe", "Todo correo llega a este buzón y no sale de la computadora."],
	down: ["Caído", "El servidor no recibe correos, ni los códigos de ingreso."],
};

export const printerWords: ModeWords = {
	up: ["Lista", "Imprime todo lo que recibe."],
	off: ["Apagada", "No acepta conexiones."],
	drop: ["Se corta", "Pierde la conexión a media impresión."],
};

export const rateWords: ModeWords = {
	up: ["Disponible", "Publica el tipo de cambio del día."],
	down: ["Caído", "La tienda usa el último tipo de cambio que guardó."],
};

export const documentNames = new Map([
	["FacturaElectronica", "Factura"],
	["TiqueteElectronico", "Tiquete"],
	["NotaCreditoElectronica", "Nota de crédito"],
	["NotaDebitoElectronica", "Nota de débito"],
	["MensajeReceptor", "Respuesta a proveedor"],
]);

export function timeInWords(instant: number | string): string {
	const time = costaRicanTime(new Date(instant).getTime());
	return `${time.slice(8, 10)}/${time.slice(5, 7)} ${time.slice(11, 16)}`;
}

const amountFormat = new Intl.NumberFormat("es-CR", { minimumFractionDigits: 2, maximumFractionDigits: 2 });
const symbols = new Map([
	["CRC", "₡"],
	["USD", "$"],
]);

export function moneyInWords(amount: number | string, currency: string): string {
	return `${symbols.get(currency) ?? ""}${amountFormat.format(Number(amount))}`;
}
