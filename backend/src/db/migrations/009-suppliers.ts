import type { Migration } from "./migration";

export const suppliers: Migration = ({ serialKey }) => [
	`create table "supplierInvoices" (
		seq ${serialKey}, id text not null unique, key text not null unique, type text not null,
		"supplierId" text not null references contacts (id), "supplierName" text not null,
		"supplierIdType" text not null, "supplierIdNumber" text not null,
		"xmlFileId" text not null references files (id), "issuedAt" bigint not null, "receivedAt" bigint not null,
		currency text not null, "exchangeRate" bigint not null, total bigint not null, "taxTotal" bigint not null)`,
	`create index "supplierInvoicesByArrival" on "supplierInvoices" ("receivedAt", seq)`,
	`create index "invoicesOfSupplier" on "supplierInvoices" ("supplierId", "receivedAt", seq)`,
	`create table "supplierLines" (
		"invoiceId" text not null references "supplierInvoices" (id), number bigint not null, codes text not null,
		description text not null, qty bigint not null, unit text not null, "netTotal" bigint not null,
		"purchaseId" text references purchases (id), "productId" text, "packSize" bigint,
		primary key ("invoiceId", number))`,
	`create index "supplierLinesOfPurchase" on "supplierLines" ("purchaseId")`,
	`create table "supplierMatches" (
		"supplierId" text not null references contacts (id), item text not null, "productId" text,
		"packSize" bigint not null, primary key ("supplierId", item))`,
	`create table "receiverMessages" (
		id ${serialKey}, "invoiceId" text not null references "supplierInvoices" (id), env text not null,
		answer text not null, reason text, consecutive text not null, "userId" text not null references users (id),
		"createdAt" bigint not null, delivery text not null, "authorityMessage" text, xml bytea not null,
		"replyXml" bytea)`,
	`create index "messagesOfInvoice" on "receiverMessages" ("invoiceId", env, id)`,
];
