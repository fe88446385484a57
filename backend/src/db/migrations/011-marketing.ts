import type { Migration } from "./migration";

export const marketing: Migration = ({ serialKey }) => [
	`create table campaigns (
		seq ${serialKey}, id text not null unique, subject text not null, body text not null, "publicUrl" text not null,
		"sentAt" bigint not null, audience bigint not null, recipients bigint not null, failures bigint not null,
		skipped bigint not null, "delayCause" text)`,
	`create table "campaignFailures" (
		"campaignId" text not null references campaigns (id), email text not null, name text not null,
		cause text not null, primary key ("campaignId", email))`,
	`create table "optOuts" ("contactId" text primary key references contacts (id))`,
	`create index "contactsSubscribed" on contacts (kind, "marketingOptIn", email)`,
];
