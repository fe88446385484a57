export interface Fact {
	label: string;
	value: string;
}

export interface Notice {
	title: string;
	text: string;
}

export interface Section {
	title: string;
	facts: Fact[];
}

export interface ReceiptItem {
	description: string;
	/** The shop's code and the CABYS code. */
	codes: string;
	quantity: string;
	unitPrice: string;
	/** Quantity times price. */
	gross: string;
	/** The rate is the label. */
	discount: Fact | null;
	tax: Fact;
	exemption: Fact | null;
	/** After discount, with tax. */
	total: string;
}

/** Everything that a document's paper says, already worded. Slips, pages and PDFs only draw it. */
export interface Receipt {
	title: string;
	shop: string;
	issuerLines: string[];
	headerLines: string[];
	notices: Notice[];
	/** The number, and with it the key: Hacienda wants both next to the title. */
	number: Fact;
	key: Fact | null;
	sections: Section[];
	headings: Record<"description" | "quantity" | "unitPrice" | "discount" | "tax" | "total", string>;
	items: ReceiptItem[];
	sums: Fact[];
	total: Fact;
	/** What follows the total: tax that was not charged, payments and change. */
	settlement: Fact[];
	footerLines: string[];
	link: { url: string; caption: string } | null;
	legend: string | null;
}

export const factLine = ({ label, value }: Fact): string => `${label}: ${value}`;

/** Keeps the facts that have a value. */
export const knownFacts = (...pairs: [label: string, value: string | false | null | undefined][]): Fact[] =>
	pairs.flatMap(([label, value]) => (value ? [{ label, value }] : []));
