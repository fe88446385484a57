import type { Issuer } from "../api/company";
import type { Exemption } from "../api/contacts";
import type { Document } from "../api/documents";
import { addDays, formatDateTime, formatDay } from "../calendar";
import { formatMoney } from "../format";
import { exemptionTypeNames, institutionNames } from "../locales/exemption-codes";
import type { Language } from "../locales/language";
import { provinceOf, receiptWording, type Say } from "../locales/receipt";
import { shopDay } from "../time";
import { type Fact, knownFacts, type Section } from "./receipt";

export const writePhone = (phone: string): string => phone.replace(/^(\d{4})(\d{4})$/, "$1-$2");

export function issuerLines(issuer: Issuer, say: Say): string[] {
	const { postalCode, details } = issuer.address;
	return [
		...(issuer.tradeName ? [issuer.legalName] : []),
		`${say(issuer.idType)} ${issuer.idNumber}`,
		`${say("activity")} ${issuer.activityCode}`,
		details,
		say("place", { province: provinceOf(postalCode), postalCode }),
		`${say("phone")} ${writePhone(issuer.phone)}`,
		issuer.email,
	];
}

function saleFacts(document: Document, say: Say): Fact[] {
	const { creditDays: days, validUntil, createdAt } = document;
	const terms = days ? say(days === 1 ? "onCreditOneDay" : "onCredit", { days }) : say("paidAtOnce");
	return knownFacts(
		[say("date"), formatDateTime(createdAt)],
		[say("validUntil"), validUntil && formatDay(validUntil)],
		[say("terms"), document.type !== "quote" && terms],
		[say("dueOn"), days ? formatDay(addDays(shopDay(createdAt), days)) : null],
		[say("currency"), document.currency],
		[say("exchangeRate"), document.currency !== "CRC" && formatMoney(document.exchangeRate, "CRC")],
		// Staff with no name go by the address that they sign in with, which is not for customers.
		[say("servedBy"), !document.userName.includes("@") && document.userName],
	);
}

const customerFacts = (customer: NonNullable<Document["customer"]>, say: Say): Fact[] =>
	knownFacts(
		[say("name"), customer.name],
		[say(customer.idType ?? "number"), customer.idNumber],
		[say("activity"), customer.activityCode],
		[say("phone"), customer.phone && writePhone(customer.phone)],
		[say("email"), customer.email],
	);

function exemptionFacts(exemption: Exemption, say: Say, language: Language): Fact[] {
	const { docType, institution, otherDescription } = exemption;
	return knownFacts(
		[say("kind"), (docType === "99" && otherDescription) || exemptionTypeNames[docType][language]],
		[say("number"), exemption.number],
		[say("article"), exemption.article?.toString()],
		[say("clause"), exemption.clause?.toString()],
		[
			say("institution"),
			(institution === "99" && otherDescription) || institutionNames[institution][language],
		],
		[say("date"), formatDay(exemption.date)],
	);
}

const referenceFacts = (reference: NonNullable<Document["reference"]>, say: Say): Fact[] =>
	knownFacts(
		[say(reference.type), reference.consecutive],
		[say("key"), reference.key],
		[say("date"), formatDateTime(reference.createdAt)],
		[say("purpose"), say(reference.purpose)],
		[say("reason"), reference.reason],
		[say("replacesRejected"), reference.replaces?.consecutive],
	);

export function sectionsOf(document: Document, language: Language): Section[] {
	const say = receiptWording(language);
	const { customer, exemption, reference } = document;
	return [
		{ title: say("details"), facts: saleFacts(document, say) },
		{ title: say("customer"), facts: customer ? customerFacts(customer, say) : [] },
		{ title: say("exemption"), facts: exemption ? exemptionFacts(exemption, say, language) : [] },
		{ title: say("reference"), facts: reference ? referenceFacts(reference, say) : [] },
	].filter((section) => section.facts.length > 0);
}
