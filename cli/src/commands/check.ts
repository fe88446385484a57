import { checkShop } from "@pos/backend/operations/check/check";
import { Problem } from "@pos/backend/operations/problem";
import { withShopData } from "@pos/backend/operations/shop-data";
import type { Settings } from "../settings";

export async function check(settings: Settings): Promise<void> {
	let failed = 0;
	await withShopData(settings, (database) =>
		checkShop(settings, database, ({ claim, faults }) => {
			if (faults.length > 0) failed++;
			console.log([`${faults.length > 0 ? "FAULT" : "ok   "} ${claim}`, ...faults].join("\n        "));
		}),
	);
	if (failed > 0)
		throw new Problem(
			`${failed} of the checks failed. Copy the data and its backups before you change anything.`,
		);
}
