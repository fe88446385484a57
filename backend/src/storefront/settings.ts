import type { Company } from "@pos/core/api/company";
import type { StorefrontSettings } from "@pos/core/api/storefront";
import { Refusal } from "@pos/core/refusal";
import { currentCompany, readCompany, saveCompany } from "../company/company";
import type { Context } from "../context";
import type { Db, Tx } from "../db/database";
import { setting } from "../db/settings";

const DEFAULT_HOLD_HOURS = 48;
const holdHoursSetting = setting<number>("holdHours");

export const readHoldHours = async (db: Db): Promise<number> =>
	(await holdHoursSetting.read(db)) ?? DEFAULT_HOLD_HOURS;

export const readSettings = async (db: Db): Promise<StorefrontSettings> => ({
	enabled: (await readCompany(db)).storefrontEnabled,
	holdHours: await readHoldHours(db),
});

export async function saveSettings(tx: Tx, settings: StorefrontSettings): Promise<StorefrontSettings> {
	await saveCompany(tx, { ...(await readCompany(tx.db)), storefrontEnabled: settings.enabled });
	await holdHoursSetting.write(tx, settings.holdHours);
	return settings;
}

/** Refuses before setup and while the owner has the public page off. */
export async function openCompany(context: Context): Promise<Company> {
	const company = await currentCompany(context);
	if (!company?.storefrontEnabled) throw new Refusal("storefront_off");
	return company;
}
