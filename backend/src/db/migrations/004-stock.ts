import type { Migration } from "./migration";

export const stock: Migration = () => [
	`create table "stockCorrections" (id text primary key)`,
	`create table "countLines" (
		"productId" text primary key references products (id) on delete cascade, seq bigint not null unique,
		counted bigint not null, "countedAt" bigint not null, "userId" text not null references users (id),
		"stockThen" bigint not null, "lastMovementId" bigint not null)`,
];
