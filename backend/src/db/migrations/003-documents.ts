import type { Migration } from "./migration";

export const documents: Migration = ({ serialKey }) => [
	`create table documents (
		seq ${serialKey}, id text not null unique, env text not null, type text not null, number bigint not null,
		"createdAt" bigint not null, "customerId" text, "refDocId" text, "rootId" text, status text not null,
		"authorityMessage" text, resolution text, "usdToCrc" bigint, head text not null)`,
	`create index "documentsByTime" on documents ("createdAt", seq)`,
	`create index "documentsByType" on documents (type, "createdAt", seq)`,
	`create index "documentsUnaccepted" on documents (status, "createdAt", seq) where status <> 'accepted'`,
	`create unique index "documentsByNumber" on documents (number, type, env)`,
	`create index "documentsOfCustomer" on documents ("customerId", "createdAt", seq) where "customerId" is not null`,
	`create index "documentsReferring" on documents ("refDocId") where "refDocId" is not null`,
	`create table "documentBodies" (seq integer primary key references documents (seq), body text not null, xml bytea)`,
	`create table "documentReplies" (seq integer primary key references documents (seq), xml bytea not null)`,
	`create table "documentMails" ("requestId" text primary key)`,
	`create table "keptSales" (
		seq ${serialKey}, id text not null unique, env text not null, request text not null,
		"sellerId" text not null references users (id), "sentBy" text, cause text not null, "keptAt" bigint not null,
		discarded bigint not null)`,
];
