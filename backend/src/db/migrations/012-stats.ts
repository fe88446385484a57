import type { Migration } from "./migration";

export const stats: Migration = () => [
	`create table "dailySales" (
		env text not null, day text not null, "userId" text not null, method text not null,
		amount bigint not null, sales bigint not null, primary key (env, day, "userId", method))`,
	`create table "dailyProducts" (
		env text not null, day text not null, "productId" text not null, qty bigint not null, amount bigint not null,
		primary key (env, day, "productId"))`,
	`create index "dailyProductsByAmount" on "dailyProducts" (env, day, amount)`,
	`create index "documentsUnsettled" on documents (env, status, "createdAt")
		where status in ('contingency', 'error', 'rejected') and resolution is null`,
];
