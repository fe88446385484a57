import { adoptNewKey, keyLocation } from "@pos/backend/operations/secret-key";
import { withClaimedShopData } from "@pos/backend/operations/shop-data";
import type { Settings } from "../settings";

export async function newKey(settings: Settings): Promise<void> {
	await withClaimedShopData(settings, (database) => adoptNewKey(settings, database));
	console.log(`The data now belongs to the key in ${keyLocation(settings)}. Keep a copy of it.
Start the server. In Settings, the owner enters the tax credentials, the mail server and the supervisor PINs again.
Until mail works, hardware-pos code EMAIL prints a sign-in code.`);
}
