import { type Expression, type SqlBool, sql } from "kysely";

/** `column` holds `text`, in which `%`, `_` and `\` are plain characters. Fold both to one case first. */
export const contains = (column: string, text: string): Expression<SqlBool> =>
	sql<SqlBool>`${sql.ref(column)} like ${`%${text.replace(/[%_!]/g, "!$&")}%`} escape '!'`;
