import { type RawBuilder, sql } from "kysely";

/** The name, or else the email, of the user whose id is in `column`. */
export const userNameOf = (column: string): RawBuilder<string> =>
	sql<string>`(select coalesce(users.name, users.email) from users where users.id = ${sql.ref(column)})`;
