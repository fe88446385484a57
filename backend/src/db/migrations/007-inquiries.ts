import type { Migration } from "./migration";

export const inquiries: Migration = ({ serialKey }) => [
	`create table inquiries (
		seq ${serialKey}, id text not null unique, token text not null unique, reference text not null,
		kind text not null, status text not null, source text not null, language text not null, contact text,
		mailbox text, name text, message text, fingerprint text, "searchText" text not null, answer text,
		"holdUntil" bigint, "mustTell" bigint not null, "handledBy" text, "documentId" text, "dueAt" bigint,
		"createdAt" bigint not null, "updatedAt" bigint not null, version bigint not null)`,
	`create index "inquiriesByStatus" on inquiries (status, seq)`,
	`create index "inquiriesToTell" on inquiries ("mustTell", seq)`,
	`create index "inquiriesByMailbox" on inquiries (mailbox)`,
	`create index "inquiriesByDueTime" on inquiries ("dueAt")`,
	`create index "inquiriesByAge" on inquiries ("createdAt")`,
	`create table "inquiryLines" (
		"inquiryId" text not null references inquiries (id) on delete cascade, position bigint not null,
		"productId" text not null, name text not null, unit text not null, "unitLabel" text, qty bigint not null,
		"wasShort" bigint not null, waiting bigint not null, primary key ("inquiryId", position))`,
	`create index "inquiryLinesWaiting" on "inquiryLines" (waiting, "productId", qty)`,
	`create table "missedSearches" (day text not null, term text not null, count bigint not null, primary key (day, term))`,
];
