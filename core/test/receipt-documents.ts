import { sampleDocument } from "../src/receipt/sample";
import { priceBasket } from "../src/selling/pricing";

const issuer = {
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
		...sampleDocument({ ...issuer, branch: "001", terminal: "00001" }, "2027-01-06T00:30:00Z"),
		...priced,
		id: "0b0e7c1e-5f0a-4c56-9d59-6f1f6f0c2a11",
		consecutive: "00100001040000000042",
		key: "50605012700310199999900100001040000000042112345678",
		userName: "María Solís",
		payments: [{ method: "card", amount: priced.total }],
		...changes,
	};
}
