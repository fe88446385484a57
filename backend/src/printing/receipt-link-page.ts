import { type Issuer, shopName } from "@pos/core/api/company";
import type { Document } from "@pos/core/api/documents";
import type { Language } from "@pos/core/locales/language";
import { type ReceiptWord, receiptWording } from "@pos/core/locales/receipt";
import { htmlPage, sheetMarkup, textElement } from "@pos/core/receipt/page";
import { sheetStyle } from "@pos/core/receipt/page-style";
import { writePhone } from "@pos/core/receipt/sections";
import { escapeHtml } from "@pos/core/text";
import { colors, MIN_TOUCH_SIZE, tones } from "@pos/core/tokens";
import type { PdfOrder } from "./render-pdf";

const style = `${sheetStyle}
@media screen{
body{background:${colors.page};font-size:15px;padding:16px}
main{max-width:900px;margin:0 auto}
article{background:#fff;border:1px solid ${colors.border};border-radius:8px;padding:clamp(16px,4vw,40px)}
}
@media print{.downloads{display:none}}
.downloads{display:flex;flex-wrap:wrap;align-items:center;gap:8px;margin-bottom:16px}
.status{margin-right:auto;padding:.4em .9em;border-radius:99px;font-weight:600;background:${tones.info.fill};color:${tones.info.text}}
.accepted{background:${tones.good.fill};color:${tones.good.text}}
a{display:inline-flex;align-items:center;justify-content:center;min-height:${MIN_TOUCH_SIZE}px;padding:0 16px;border:1px solid ${colors.brand};border-radius:6px;background:#fff;color:${colors.brand};font-weight:600;text-decoration:none}
a:first-of-type{background:${colors.brand};color:${colors.textOnBrand}}
a:hover,a:active{filter:brightness(.9)}
.message{display:grid;gap:1em;justify-items:start;max-width:34em;margin:10vh auto}
@media screen and (max-width:700px){
.downloads a{flex:1 1 auto}
.downloads a:first-of-type{flex-basis:100%}
.identity{text-align:left}
.sections dl{grid-template-columns:8em 1fr}
thead,td:empty{display:none}
table{border-top:1px solid ${colors.border}}
tr{display:block;padding:.7em 0;border-bottom:1px solid ${colors.border}}
td{display:flex;align-items:baseline;gap:.5em;padding:.1em 0;border:0}
td:first-child{display:block;font-weight:600}
td+td::before{content:attr(data-heading);order:-2;color:${colors.textMuted};font-weight:400}
td+td{justify-content:space-between}
td+td small{order:-1}
td+td small:last-child{margin-right:auto}
.sums div{padding-inline:0}
}`;

export interface Download {
	label: ReceiptWord;
	/** Relative, so that it holds behind a proxy that adds a folder. */
	href: string;
}

const link = (label: string, href: string): string =>
	`<a href="${escapeHtml(href)}">${escapeHtml(label)}</a>`;

export function documentPage(
	{ receipt, logoUrl }: PdfOrder,
	{ status }: Pick<Document, "status">,
	downloads: readonly Download[],
	language: Language,
): string {
	const say = receiptWording(language);
	const verdict =
		status === "accepted"
			? textElement("p", say("acceptedByAuthority"), "status accepted")
			: textElement("p", say("awaitingAuthority"), "status");
	// A quote never goes to Hacienda, and a rejection is stated on the document itself.
	const badge = status === "draft" || status === "rejected" ? "" : verdict;
	const links = downloads.map(({ label, href }) => link(say(label), href)).join("");
	return htmlPage({
		title: `${receipt.title} · ${receipt.shop}`,
		language,
		style,
		body: `<main><div class="downloads">${badge}${links}</div><article>${sheetMarkup({ ...receipt, link: null }, logoUrl)}</article></main>`,
	});
}

export function messagePage(title: string, lines: readonly string[], language: Language): string {
	const text = lines.map((line) => textElement("p", line)).join("");
	const again = link(receiptWording(language)("checkAgain"), "?");
	return htmlPage({
		title,
		language,
		style,
		body: `<main><article class="message">${textElement("h1", title)}${text}${again}</article></main>`,
	});
}

/** The same for an id that is on its way and one that never was. */
export function notYetPage(shop: Issuer | null, language: Language): string {
	const say = receiptWording(language);
	const contact = shop ? [say("notYetContact", { shop: shopName(shop), phone: writePhone(shop.phone) })] : [];
	return messagePage(say("notYetTitle"), [say("notYetText"), ...contact], language);
}
