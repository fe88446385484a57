import type { Company } from "../api/company";
import type { Document } from "../api/documents";
import { receiptWording } from "../locales/receipt";
import { buildConsecutive } from "../selling/numbering";
import { priceBasket, type SellableItem } from "../selling/pricing";
import { type Instant, toIso } from "../time";
import { layOutReceipt, type ReceiptOptions } from "./layout";
import type { Receipt } from "./receipt";

const sampleItem = (name: string, internalCode: string, price: number): SellableItem => ({
	id: internalCode,
	name,
	internalCode,
	price,
	cabys: null,
	unit: "Unid",
	unitLabel: null,
	openPrice: false,
	taxRatePct: 13,
	packs: [],
});

export function sampleDocument(company: Company, now: Instant): Document {
	const priced = priceBasket({
		lines: [
			{ item: sampleItem('Codo para cañería ½"', "COD-12", 350), qty: 4 },
			{ item: sampleItem("Cinta métrica 5 m", "CIN-05", 3600), qty: 1, discountPct: 10 },
		],
	});
	return {
		...priced,
		id: "",
		type: "ticket",
		env: "production",
		consecutive: buildConsecutive(company, "ticket", 0),
		key: "0".repeat(50),
		issuer: company,
		customerId: null,
		customer: null,
		exemption: null,
		userId: "",
		userName: "",
		approvedBy: null,
		currency: "CRC",
		exchangeRate: 1,
		paymentMethod: "card",
		payments: [{ method: "card", amount: priced.total }],
		creditDays: null,
		cashTendered: null,
		change: null,
		refDocId: null,
		reference: null,
		status: "accepted",
		authorityMessage: null,
		resolution: null,
		offline: false,
		createdAt: toIso(now),
		validUntil: null,
	};
}

/** What a template's preview and a test print show: the shop's own details on a sale that says it is an example. */
export function sampleReceipt(company: Company, now: Instant, options: ReceiptOptions): Receipt {
	const say = receiptWording("es");
	return {
		...layOutReceipt(sampleDocument(company, now), options),
		notices: [{ title: say("testTitle"), text: say("testText") }],
	};
}
