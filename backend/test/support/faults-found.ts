import { checkShop } from "../../src/operations/check/check";
import { withShopData } from "../../src/operations/shop-data";

/** What `hardware-pos check` would complain of. */
export async function faultsFound(settings) {
	const found = [];
	await withShopData(settings, (database) =>
		checkShop(settings, database, ({ faults }) => found.push(...faults)),
	);
	return found;
}
