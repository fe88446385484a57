import { XmlDocument } from "libxml2-wasm";
import { copyOf, textAt } from "../checks/element";
import { type Finding, fault } from "../checks/finding";
import type { Authority } from "./authority";
import type { Submission } from "./reception";

type Party = { name: string; idType: string; idNumber: string };
export type Verdict = {
	type: string;
	accepted: boolean;
	findings: Finding[];
	issuer: Party;
	receiver?: Party;
	tax: string;
	total: string;
};

export function judge(file: Buffer, { emisor }: Submission, _realm: string, authority: Authority): Verdict {
	const xml = XmlDocument.fromBuffer(file);
	const root = copyOf(xml.root);
	xml.dispose();
	const accepted = authority.settings.mode !== "reject";
	return {
		type: root.name,
		accepted,
		findings: accepted ? [] : [fault("El simulador está configurado para rechazar todos los comprobantes.")],
		issuer: {
			name: textAt(root, "Emisor/Nombre"),
			idType: emisor.tipoIdentificacion,
			idNumber: emisor.numeroIdentificacion,
		},
		tax: textAt(root, "ResumenFactura/TotalImpuesto") || "0",
		total: textAt(root, "ResumenFactura/TotalComprobante") || "0",
	};
}
