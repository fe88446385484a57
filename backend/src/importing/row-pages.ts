import { deflateRawSync, inflateRawSync } from "node:zlib";
import type { ProductRow } from "@pos/core/importing/rows";

/** Rows on their way from the worker. As objects they would stall the main thread, and as JSON take 30 MB in each. */
export type RowPage = Uint8Array;

export const packRows = (rows: ProductRow[]): RowPage => deflateRawSync(JSON.stringify(rows), { level: 1 });
export const unpackRows = (page: RowPage): ProductRow[] => JSON.parse(inflateRawSync(page).toString());
