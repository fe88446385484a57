import type { Company } from "@pos/core/api/company";
import type { Config } from "../../config";
import type { Db } from "../../db/database";

export const MAX_FAULTS = 20;
export const PAGE_SIZE = 500;

export interface Subject extends Pick<Config, "clock" | "log"> {
	db: Db;
	company: Company | null;
}

/** Yields one line for each fault. It reads in pages, or lets the database add up. */
export type Check = (subject: Subject) => AsyncGenerator<string>;
