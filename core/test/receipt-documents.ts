import { priceBasket } from "../src/selling/pricing";

export const issuer = {
	legalName: "Ferretería El Ñandú Sociedad Anónima",
	idType: "legal",
	idNumber: "3101999999",
	tradeName: "Ferretería El Ñandú",
	address: { postalCode: "20301", details: "200 m norte del parque de Grecia" },
	phone: "24441234",
	email: "ventas@nandu.example",
	activityCode: "4752.1",
};

export const basketLine = (name, price, more = {}) => ({
	qty: 1,
	...more,
	item: {
		id: name,
		name,
		internalCode: "TOR-08",
		cabys: "4294400000000",
		unit: more.unit ?? "Unid",
		unitLabel: null,
		price,
		openPrice: false,
		taxRatePct: more.taxRatePct ?? 13,
		packs: [],
	},
});

/** An accepted ticket paid by card, unless `changes` says otherwise. */
export function documentOf(lines, changes = {}) {
	const priced = priceBasket({ lines, exemption: changes.exemption });
	return {
		...priced,
		id: "0b0e7c1e-5f0a-4c56-9d59-6f1f6f0c2a11",
		type: "ticket",
		env: "production",
		consecutive: "00100001040000000042",
		key: "50605012700310199999900100001040000000042112345678",
		issuer,
		customerId: null,
		customer: null,
		exemption: null,
		userId: "u",
		userName: "María Solís",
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
		createdAt: "2027-01-06T00:30:00.000Z",
		validUntil: null,
		...changes,
	};
}
