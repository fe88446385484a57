import type { Migration } from "./migration";

export const catalog: Migration = ({ serialKey }) => [
	`create table products (
		id text primary key, version bigint not null, "codeKey" text not null unique, "internalCode" text not null,
		name text not null, barcode text, "extraBarcodes" text not null, cabys text, unit text not null,
		"unitLabel" text, price bigint not null, "openPrice" bigint not null, "taxRatePct" bigint not null,
		cost bigint not null, packs text not null, category text, location text, "supplierId" text,
		"minStock" bigint not null, "isService" bigint not null, hidden bigint not null, archived bigint not null,
		stock bigint not null default 0, held bigint not null default 0, sold bigint not null default 0,
		"onPaper" bigint not null default 0)`,
	`create index "productsByVersion" on products (version)`,
	`create table "removedProducts" (version bigint primary key, id text not null)`,
	`create table barcodes (key text primary key, "productId" text not null references products (id) on delete cascade)`,
	`create index "barcodesOfProduct" on barcodes ("productId")`,
	`create table "pastPrices" (
		"productId" text not null references products (id) on delete cascade, "packId" text, price bigint not null,
		"untilVersion" bigint not null, "untilTime" bigint not null)`,
	`create index "pastPricesOfProduct" on "pastPrices" ("productId", "untilVersion")`,
	`create table movements (
		id ${serialKey}, "productId" text not null references products (id) on delete cascade, kind text not null,
		qty bigint not null, balance bigint not null, "userId" text not null, "causeId" text, reason text,
		"occurredAt" bigint not null, "recordedAt" bigint not null)`,
	`create index "movementsOfProduct" on movements ("productId", id)`,
];
