import type { Migration } from "./migration";

export const base: Migration = ({ serialKey }) => [
	"create table settings (name text primary key, value text not null)",
	"create table counters (name text primary key, value bigint not null)",
	`create table files (id text primary key, "contentType" text not null, bytes bytea not null)`,
	`create table jobs (
		id ${serialKey}, kind text not null, key text unique, payload text not null, "runAt" bigint not null,
		"leasedUntil" bigint not null, attempts bigint not null, revision bigint not null, "lastError" text)`,
	`create index "jobsDue" on jobs (kind, "runAt")`,
	`create table users (
		id text primary key, email text not null unique, name text, role text not null,
		"maxDiscountPct" double precision not null, "maxRefundAmount" bigint not null,
		"supervisorPinHash" text, active bigint not null)`,
	`create table sessions (
		"tokenHash" text primary key, "userId" text not null references users (id), caller text not null,
		"expiresAt" bigint not null)`,
	`create index "sessionsOfUser" on sessions ("userId")`,
	`create table passcodes (
		email text not null, caller text not null, "codeHash" text not null, "expiresAt" bigint not null,
		primary key (email, caller))`,
	`create table tries (key text primary key, count bigint not null, "resetsAt" bigint not null)`,
	`create index "triesByReset" on tries ("resetsAt")`,
	`create table approvals (
		"documentId" text not null, kind text not null, "upTo" double precision not null,
		"givenAway" double precision not null, "saleId" text,
		"requestedBy" text not null references users (id), "approvedBy" text not null references users (id),
		"createdAt" bigint not null, primary key ("documentId", kind))`,
	`create table contacts (
		id text primary key, kind text not null, "idType" text, "idNumber" text, name text not null, email text,
		phone text, "activityCode" text, "marketingOptIn" bigint not null, exemption text, "searchText" text not null)`,
	`create index "contactsByName" on contacts ("searchText", id)`,
	`create index "contactsByIdNumber" on contacts ("idNumber")`,
	`create index "contactsByEmail" on contacts (email)`,
	`create index "contactsByPhone" on contacts (phone)`,
];
