import { readFileSync } from "node:fs";
import type { Document } from "@pos/core/api/documents";
import { buildConsecutive, buildKey } from "@pos/core/selling/numbering";
import { priceBasket } from "@pos/core/selling/pricing";
import { signedDocumentXml } from "../src/hacienda/document-xml";

export const keyFile = (name) => readFileSync(new URL(`fixtures/keys/${name}.p12`, import.meta.url));

const issuer = {
	legalName: "Ferretería de Ejemplo S.A.",
	idType: "legal",
	idNumber: "3101999999",
	tradeName: "El Clavo",
	address: { postalCode: "20301", details: "100 m sur del parque" },
	phone: "24440000",
	email: "ventas@example.com",
	activityCode: "4752.1",
};

export const sampleLine = (item = {}, line = {}) => ({
	qty: 1,
	...line,
	item: {
		id: "p",
		name: "Tornillo",
		internalCode: "TOR-08",
		cabys: "4294401030100",
		unit: "Unid",
		unitLabel: null,
		price: 1000,
		openPrice: false,
		taxRatePct: 13,
		packs: [],
		...item,
	},
});

let sequence = 0;

/** A priced and numbered document, made without a server. */
export function sampleDocument({ type = "ticket", lines = [sampleLine()], ...rest } = {}): Document {
	const createdAt = rest.createdAt ?? new Date().toISOString();
	const consecutive = buildConsecutive({ branch: "001", terminal: "00001" }, type, ++sequence);
	const priced = priceBasket({ lines, exemption: rest.exemption, discountPct: rest.discountPct });
	return {
		type,
		consecutive,
		key: buildKey({
			issuedAt: createdAt,
			issuerIdNumber: issuer.idNumber,
			consecutive,
			offline: false,
			securityCode: 7,
		}),
		issuer,
		createdAt,
		currency: "CRC",
		exchangeRate: 1,
		payments: [{ method: "cash", amount: priced.total }],
		...priced,
		...rest,
	};
}

export async function sampleSubmission(signingKey) {
	const document = sampleDocument();
	const xml = await signedDocumentXml(document, signingKey, Date.now());
	return { key: document.key, xml, issuedAt: document.createdAt, issuer };
}
