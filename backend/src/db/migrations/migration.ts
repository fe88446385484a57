import type { Engine } from "../engine";

/**
 * Statements that both databases take: `text`, `bigint`, `double precision`, `bytea`, quoted camel-case names.
 * Times are milliseconds since 1970. A released migration never changes; add another.
 */
export type Migration = (engine: Pick<Engine, "serialKey">) => string[];
