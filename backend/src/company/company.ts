import type { Company, Issuer } from "@pos/core/api/company";
import { Refusal } from "@pos/core/refusal";
import { type Context, perServer } from "../context";
import { cachedUntil } from "../db/cached";
import type { Db, Tx } from "../db/database";
import { setting } from "../db/settings";

const companySetting = setting<Company>("company");

export const findCompany = (db: Db): Promise<Company | null> => companySetting.read(db);

export function requireCompany(company: Company | null): Company {
	if (!company) throw new Refusal("company_missing");
	return company;
}

/** The company as the database has it now. Use this inside a transaction. */
export const readCompany = async (db: Db): Promise<Company> => requireCompany(await findCompany(db));

export async function saveCompany(tx: Tx, company: Company): Promise<Company> {
	await companySetting.write(tx, company);
	tx.announce("company");
	return company;
}

const cachedCompany = perServer(({ database }) =>
	cachedUntil(database, "company", () => findCompany(database.read)),
);

/** The company from memory, or null before setup. */
export const currentCompany = (context: Context): Promise<Company | null> => cachedCompany(context)();

/** The start of every link that a customer gets, with no slash at its end; null when there is none to give. */
export const publicUrlOf = (context: Context, company: Pick<Company, "env"> | null): string | null =>
	context.config.publicUrl ?? (company?.env === "production" ? null : context.localUrl);

export function toIssuer(company: Company): Issuer {
	const { legalName, idType, idNumber, tradeName, address, phone, email, activityCode } = company;
	return { legalName, idType, idNumber, tradeName, address, phone, email, activityCode };
}
