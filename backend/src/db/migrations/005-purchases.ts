import type { Migration } from "./migration";

export const purchases: Migration = ({ serialKey }) => [
	`create table purchases (
		seq ${serialKey}, id text not null unique, "supplierId" text not null references contacts (id),
		date text not null, reference text, "lineCount" bigint not null, total bigint not null,
		"userId" text not null references users (id), "createdAt" bigint not null, "reversedAt" bigint,
		"reversedBy" text references users (id), "reversalReason" text)`,
	`create index "purchasesByDate" on purchases (date, seq)`,
	`create index "purchasesOfSupplier" on purchases ("supplierId", date, seq)`,
	`create table "purchaseLines" (
		id ${serialKey}, "purchaseId" text not null references purchases (id),
		"productId" text not null references products (id), qty bigint not null, "unitCost" bigint not null,
		"stockBefore" bigint not null, "costBefore" bigint not null)`,
	`create index "linesOfPurchase" on "purchaseLines" ("purchaseId", id)`,
	`create index "purchasesOfProduct" on "purchaseLines" ("productId", id)`,
];
