import type { contacts as spanish } from "../es/contacts";

export const contacts: typeof spanish = {
	name: "Name",
	id: "ID",
	email: "Email",
	phone: "Phone",
	activity: "Activity code",
	notGiven: "Not given",
	search: "Name, ID, email or phone",
	kind: "Kind of contact",
	kinds: {
		customer: "Customers",
		supplier: "Suppliers",
	},
	one: {
		customer: "Customer",
		supplier: "Supplier",
	},
	add: {
		customer: "New customer",
		supplier: "New supplier",
	},
	empty: {
		customer: "No customers yet",
		supplier: "No suppliers yet",
	},
	emptyHint: {
		customer: "Add a customer to invoice them without typing their details again.",
		supplier: "Add one, or upload their invoice's XML and they are added for you.",
	},
	notFound: "Nobody matches the search",
	notFoundHint: "Try part of the name, or add the contact.",
	exempt: "Exempt",
	subscribed: "Offers",
	optIn: {
		label: "Gets offers",
		hint: "Turn it on only if the customer agreed.",
		needsEmail: "They need an email address to get them.",
	},
	exemption: {
		title: "Exemption",
		valid: "Valid",
		notValid: "Not valid",
		number: "Number",
		institution: "Institution",
		removes: "Removes",
		pct: "{{amount}} % of the VAT",
		points: "{{amount}} points of the rate",
		until: "Valid until",
	},
	history: {
		customer: "Their documents",
		supplier: "Purchases from this supplier",
	},
	noDocuments: "No documents yet",
	noDocumentsHint: "Pick this customer in a sale, and their documents will show here.",
	noPurchases: "No purchases yet",
	noPurchasesHint: "Record them in Purchases, and they will show here.",
};
