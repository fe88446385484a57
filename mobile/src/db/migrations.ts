/**
 * Step N takes the file from `user_version` N to N + 1. Never edit a released step, and never drop
 * `queue`: it holds sales that exist nowhere else.
 */
export const migrations: readonly (readonly string[])[] = [
	[
		`create table queue (
			seq integer primary key autoincrement,
			id text not null unique,
			shop_id text not null,
			created_at integer not null,
			job text not null,
			effects text not null,
			tried integer not null,
			refusal text
		)`,
		`create table catalog_log (
			seq integer primary key autoincrement,
			epoch text not null,
			version integer not null,
			size integer not null,
			changes text not null
		)`,
		`create table rate_cache (
			date text primary key,
			usd_to_crc real not null,
			fetched_at integer not null,
			stale integer not null
		)`,
		"create table saved_values (key text primary key, value text not null)",
	],
];
