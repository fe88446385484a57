import type { Migration } from "./migration";

export const tax: Migration = () => [
	`create table "taxCredentials" (
		env text primary key, target text not null, sealed text not null, refused bigint not null)`,
	`create table rates (
		env text not null, date text not null, "usdToCrc" bigint not null, "fetchedAt" bigint not null,
		primary key (env, date))`,
	`create table lookups (
		env text not null, question text not null, answer text not null, "fetchedAt" bigint not null,
		primary key (env, question))`,
	`create index "lookupsByAge" on lookups ("fetchedAt")`,
];
