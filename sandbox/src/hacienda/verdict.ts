import { type XmlDocument, XmlParseError } from "libxml2-wasm";
import { amountFaults } from "../checks/amounts";
import { all, copyOf, type Element, textAt, withXml } from "../checks/element";
import { codes, type Finding, fault, warning } from "../checks/finding";
import { identityFindings, receiverMessageFaults } from "../checks/identity";
import { signatureFaults } from "../checks/signature";
import { structureFaults } from "../checks/structure";
import type { Authority } from "./authority";
import type { Submission } from "./submission";

type Party = { name: string; idType: string; idNumber: string };
type Summary = {
	type: string;
	issuer: Party;
	receiver?: Party;
	currency: string;
	tax: string;
	total: string;
};
export type Verdict = Summary & { accepted: boolean; findings: Finding[] };
type Examined = { summary: Summary; findings: Finding[]; series?: string };

const mostFindings = 20;

function partyOf(party: Element): Party {
	return {
		name: textAt(party, "Nombre"),
		idType: textAt(party, "Identificacion/Tipo"),
		idNumber: textAt(party, "Identificacion/Numero"),
	};
}

/** What the reply says when the file tells nothing, as after a schema failure. */
function blankSummary({ emisor }: Submission, type = "Desconocido"): Summary {
	const issuer = {
		name: "DESCONOCIDO",
		idType: emisor.tipoIdentificacion,
		idNumber: emisor.numeroIdentificacion,
	};
	return { type, issuer, currency: "", tax: "0", total: "0" };
}

function summaryOf(root: Element, submission: Submission): Summary {
	const blank = blankSummary(submission, root.name);
	return {
		...blank,
		issuer: all(root, "Emisor").map(partyOf)[0] ?? blank.issuer,
		receiver: all(root, "Receptor").map(partyOf)[0],
		currency: textAt(root, "ResumenFactura/CodigoTipoMoneda/CodigoMoneda"),
		tax: textAt(root, "ResumenFactura/TotalImpuesto") || textAt(root, "MontoTotalImpuesto") || "0",
		total: textAt(root, "ResumenFactura/TotalComprobante") || textAt(root, "TotalFactura"),
	};
}

function examine(file: Buffer, xml: XmlDocument, submission: Submission, now: number): Examined {
	const root = copyOf(xml.root);
	const misshapen = structureFaults(root, xml.root.namespaceUri);
	if (misshapen.length > 0) return { summary: blankSummary(submission, root.name), findings: misshapen };
	const isMessage = root.name === "MensajeReceptor";
	const signer = textAt(root, isMessage ? "NumeroCedulaReceptor" : "Emisor/Identificacion/Numero");
	const content = isMessage
		? receiverMessageFaults(root, submission, now)
		: [...identityFindings(root, submission, now), ...amountFaults(root)];
	return {
		summary: summaryOf(root, submission),
		findings: [...signatureFaults(file, xml, signer, now), ...content],
		series: `${signer}/${textAt(root, isMessage ? "NumeroConsecutivoReceptor" : "NumeroConsecutivo")}`,
	};
}

function examineFile(file: Buffer, submission: Submission, now: number): Examined {
	try {
		return withXml(file, (xml) => examine(file, xml, submission, now));
	} catch (error) {
		if (!(error instanceof XmlParseError)) throw error;
		return { summary: blankSummary(submission), findings: [fault("El archivo no es un XML bien formado.")] };
	}
}

export function judge(file: Buffer, submission: Submission, realm: string, authority: Authority): Verdict {
	const { summary, findings, series } = examineFile(file, submission, authority.now());
	const { settings, consecutives } = authority;
	if (series) {
		const number = `${realm}/${series}`;
		if (consecutives.get(number))
			findings.push(
				fault(
					"La numeración consecutiva del comprobante ya existe en nuestras bases de datos.",
					codes.usedConsecutive,
				),
			);
		consecutives.set(number, true);
	}
	if (settings.mode === "reject")
		findings.push(fault("El simulador está configurado para rechazar todos los comprobantes."));
	if (settings.warning)
		findings.push(
			warning(
				"La ubicación del emisor no coincide con la registrada en la Dirección General de Tributación.",
				codes.issuerAddress,
			),
		);
	return {
		...summary,
		accepted: findings.every(({ isWarning }) => isWarning),
		findings: findings.slice(0, mostFindings),
	};
}
