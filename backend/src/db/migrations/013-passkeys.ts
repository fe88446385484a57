import type { Migration } from "./migration";

export const passkeys: Migration = () => [
	`create table passkeys (
		id text primary key, "credentialId" text not null unique, "userId" text not null references users (id),
		name text not null, "publicKey" bytea not null, counter bigint not null, "createdAt" bigint not null,
		"lastUsedAt" bigint)`,
	`create index "passkeysOfUser" on passkeys ("userId")`,
	`create table "spentChallenges" (signature text primary key, "expiresAt" bigint not null)`,
];
