import { type Company, shopName } from "@pos/core/api/company";
import { formatContact, isEmailContact, requestPath } from "@pos/core/inquiries/links";
import { inquiryWord, listLines, newsOf } from "@pos/core/inquiries/news";
import { publicUrlOf, readCompany } from "../company/company";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { type Flag, storeFlag } from "../db/stored";
import { writeLetter } from "../mail/letter";
import { queueMail } from "../mail/outbox";
import { type InquiryRecord, type InquiryRow, toCustomerRequest } from "./records";

export function linkOf(context: Context, company: Company | null, { token }: InquiryRow): string | null {
	const publicUrl = publicUrlOf(context, company);
	return publicUrl && publicUrl + requestPath(token);
}

/** No service sends WhatsApp for the shop, so news for a phone number waits in the inbox for a person. */
export const toldByHand = ({ contact }: InquiryRow): Flag =>
	storeFlag(contact !== null && !isEmailContact(contact));

/** Nobody confirmed the address, so the mail holds only the shop's words: never the name or message typed. */
export async function mailNews(context: Context, tx: Tx, record: InquiryRecord): Promise<void> {
	const { contact, language, lines } = record;
	if (contact === null || !isEmailContact(contact)) return;
	const company = await readCompany(tx.db);
	const shop = shopName(company);
	const link = linkOf(context, company, record);
	const { title, paragraphs } = newsOf(toCustomerRequest(record), language);
	const products = listLines(lines, language);
	const signature = `${shop}\n${company.address.details} · ${formatContact(company.phone)}`;
	await queueMail(context, tx, {
		to: contact,
		subject: `${title} · ${lines.length === 1 ? lines[0]?.name : shop}`,
		...writeLetter({
			sender: shop,
			paragraphs: [`${title}.`, ...paragraphs, products, signature].filter(Boolean),
			...(record.status === "held" && { highlight: record.reference }),
			...(link && { action: { label: inquiryWord("seeRequest", language), url: link } }),
			footer: { text: inquiryWord("whyThisMail", language, { shop }) },
		}),
	});
}
