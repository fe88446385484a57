import { costaRicanTime, day, minute } from "../clock";
import type { Submission } from "../hacienda/submission";
import { type Element, textAt } from "./element";
import { codes, type Finding, fault, warning } from "./finding";

const typeCodes: Record<string, string> = {
	FacturaElectronica: "01",
	NotaDebitoElectronica: "02",
	NotaCreditoElectronica: "03",
	TiqueteElectronico: "04",
};
const idShapes: Record<string, RegExp> = {
	"01": /^[1-9]\d{8}$/,
	"02": /^[0-9A-Z]{10}$/i,
	"03": /^\d{11,12}$/,
	"04": /^\d{10}$/,
	"05": /^.+$/,
};
const clockSlack = 5 * minute;
const lateAfter = 2 * day;

export function sameId(one: string, other: string): boolean {
	return one.padStart(20, "0").toUpperCase() === other.padStart(20, "0").toUpperCase();
}

/** A time with no zone is Costa Rica's. */
function instantOf(dateTime: string): number {
	return Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(dateTime) ? dateTime : `${dateTime}-06:00`);
}

function* futureDate(dateTime: string, now: number): Generator<Finding> {
	if (instantOf(dateTime) > now + clockSlack)
		yield fault("La hora de emisión no coincide con la hora oficial: está en el futuro.", codes.futureDate);
}

function* envelopeFaults(root: Element, issuer: string, { clave, emisor }: Submission): Generator<Finding> {
	if (clave !== textAt(root, "Clave")) yield fault("La clave del envío no es la del archivo XML.");
	if (!sameId(emisor.numeroIdentificacion, issuer))
		yield fault("El emisor del envío no es el del archivo XML.");
}

function* keyFaults(root: Element, issuer: string): Generator<Finding> {
	const key = textAt(root, "Clave");
	const consecutive = textAt(root, "NumeroConsecutivo");
	const date = costaRicanTime(instantOf(textAt(root, "FechaEmision")));
	if (key.slice(3, 9) !== date.slice(8, 10) + date.slice(5, 7) + date.slice(2, 4))
		yield fault("La fecha de la clave numérica no coincide con la fecha de emisión.", codes.keyDate);
	if (key.slice(9, 21) !== issuer.padStart(12, "0"))
		yield fault("La cédula de la clave numérica no es la del emisor.");
	if (key.slice(21, 41) !== consecutive)
		yield fault("El consecutivo de la clave numérica no es el del comprobante.");
	if (!/^506.{38}[123]\d{8}$/.test(key))
		yield fault("El país, la situación o el código de seguridad de la clave no es válido.");
	if (consecutive.slice(8, 10) !== typeCodes[root.name])
		yield fault("El tipo de documento del consecutivo no corresponde.");
}

function* partyFaults(root: Element): Generator<Finding> {
	for (const party of ["Emisor", "Receptor"]) {
		const type = textAt(root, `${party}/Identificacion/Tipo`);
		const isForeignOnInvoice = type === "05" && root.name === "FacturaElectronica";
		if (type && (isForeignOnInvoice || !idShapes[type]?.test(textAt(root, `${party}/Identificacion/Numero`))))
			yield fault(`La identificación del ${party.toLowerCase()} no es válida para el tipo ${type}.`);
	}
}

/** Who issued a ticket, invoice or note, when, and under which key. */
export function* identityFindings(root: Element, submission: Submission, now: number): Generator<Finding> {
	const issuer = textAt(root, "Emisor/Identificacion/Numero");
	const issuedAt = textAt(root, "FechaEmision");
	yield* envelopeFaults(root, issuer, submission);
	yield* keyFaults(root, issuer);
	yield* partyFaults(root);
	yield* futureDate(issuedAt, now);
	if (now - instantOf(issuedAt) > lateAfter)
		yield warning("El comprobante electrónico fue enviado de forma extemporánea.", codes.late);
}

export function* receiverMessageFaults(
	root: Element,
	submission: Submission,
	now: number,
): Generator<Finding> {
	const answer = textAt(root, "Mensaje");
	const consecutive = textAt(root, "NumeroConsecutivoReceptor");
	yield* envelopeFaults(root, textAt(root, "NumeroCedulaEmisor"), submission);
	yield* futureDate(textAt(root, "FechaEmisionDoc"), now);
	if (!sameId(submission.receptor?.numeroIdentificacion ?? "", textAt(root, "NumeroCedulaReceptor")))
		yield fault("El receptor del envío no es el del archivo XML.");
	if (submission.consecutivoReceptor !== consecutive)
		yield fault("El consecutivoReceptor del envío no es el del archivo XML.");
	if (consecutive.slice(8, 10) !== `0${Number(answer) + 4}`)
		yield fault("El tipo de documento del consecutivo no corresponde al mensaje.");
	if (answer !== "1" && textAt(root, "DetalleMensaje").length < 5)
		yield fault("Un rechazo o una aceptación parcial requiere un DetalleMensaje de 5 a 160 caracteres.");
}
