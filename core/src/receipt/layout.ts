import { shopName } from "../api/company";
import type { Document } from "../api/documents";
import { type PrintTemplate, receiptLinkRoutes } from "../api/printing";
import { fillPath } from "../api/route";
import { formatMoney } from "../format";
import type { Language } from "../locales/language";
import { type ReceiptWord, receiptWording, type Say } from "../locales/receipt";
import { itemsOf, settlementOf, sumsOf } from "./amounts";
import type { Notice, Receipt } from "./receipt";
import { issuerLines, sectionsOf } from "./sections";

export interface ReceiptOptions {
	template?: Pick<PrintTemplate, "header" | "footer"> | undefined;
	/** Where customers reach the server. Without it the paper carries no link. */
	publicUrl: string | null;
	/** A reprint. */
	copy?: boolean | undefined;
	/** Spanish unless said: a Costa Rican tax document is read in Spanish whatever the till's language. */
	language?: Language;
}

/** Still waiting on a device, under a provisional number in place of the server's 20 digits. */
export const isQueued = (document: Pick<Document, "consecutive">): boolean =>
	!/^\d{20}$/.test(document.consecutive);

const isProvisional = (document: Document): boolean => document.type !== "quote" && isQueued(document);

export const receiptUrl = (publicUrl: string, documentId: string): string =>
	publicUrl.replace(/\/$/, "") + fillPath(receiptLinkRoutes.page.path, { documentId });

/** Hacienda's name for a document's files, without the ending. A quote has no key. */
export const documentFileName = (document: Pick<Document, "key" | "consecutive">): string =>
	document.key ?? `proforma-${document.consecutive}`;

function noticesOf(document: Document, copy: boolean, say: Say): Notice[] {
	const provisional = isProvisional(document);
	const notices: [applies: boolean, title: ReceiptWord, text: ReceiptWord][] = [
		[document.env === "sandbox", "practiceTitle", "practiceText"],
		[provisional, "contingencyTitle", "provisionalText"],
		[document.key !== null && document.status === "contingency", "contingencyTitle", "contingencyText"],
		[document.status === "rejected", "rejectedTitle", "rejectedText"],
		[copy, "copyTitle", "copyText"],
	];
	return notices
		.filter(([applies]) => applies)
		.map(([, title, text]) => ({ title: say(title), text: say(text) }));
}

const linesOf = (text: string | undefined): string[] => (text ? text.split("\n") : []);

/** The one layout of a document, for slips, pages and PDFs. */
export function layOutReceipt(document: Document, options: ReceiptOptions): Receipt {
	const { template, publicUrl, copy = false, language = "es" } = options;
	const say = receiptWording(language);
	const { key, currency } = document;
	const provisional = isProvisional(document);
	const unsignedNumber = isQueued(document) ? "provisionalNumber" : "number";
	return {
		title: say(provisional ? "provisional" : document.type),
		shop: shopName(document.issuer),
		issuerLines: issuerLines(document.issuer, say),
		headerLines: linesOf(template?.header),
		notices: noticesOf(document, copy, say),
		number: { label: say(key ? "consecutive" : unsignedNumber), value: document.consecutive },
		key: key ? { label: say("key"), value: key } : null,
		sections: sectionsOf(document, language),
		headings: {
			description: say("description"),
			quantity: say("quantity"),
			unitPrice: say("unitPrice"),
			discount: say("discount"),
			tax: say("tax"),
			total: say("total"),
		},
		items: itemsOf(document.lines, language),
		sums: sumsOf(document, say),
		total: { label: `${say("total")} ${currency}`, value: formatMoney(document.total, currency) },
		settlement: settlementOf(document, say),
		footerLines: linesOf(template?.footer),
		link: publicUrl
			? {
					url: receiptUrl(publicUrl, document.id),
					caption: say(provisional ? "provisionalLinkCaption" : "linkCaption"),
				}
			: null,
		legend: provisional ? null : say(key ? "legend" : "quoteLegend"),
	};
}
