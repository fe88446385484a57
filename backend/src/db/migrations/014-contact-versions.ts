import type { Migration } from "./migration";

export const contactVersions: Migration = () => [
	`alter table contacts add column version bigint not null default 0`,
	`create index "contactsByVersion" on contacts (version, id)`,
];
