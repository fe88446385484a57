import type { Migration } from "./migration";

export const expenses: Migration = ({ serialKey }) => [
	`create table expenses (
		seq ${serialKey}, id text not null unique, date text not null, category text not null,
		amount bigint not null, note text, "userId" text not null references users (id), "createdAt" bigint not null)`,
	`create index "expensesByDate" on expenses (date, seq)`,
];
