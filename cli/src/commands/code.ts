import { issuePasscode, OPERATOR, PASSCODE_MINUTES } from "@pos/backend/auth/passcodes";
import { Problem } from "@pos/backend/operations/problem";
import { unlockSecrets } from "@pos/backend/operations/secret-key";
import { withShopData } from "@pos/backend/operations/shop-data";
import type { Settings } from "../settings";

export async function printCode(settings: Settings, address: string): Promise<void> {
	const email = address.trim().toLowerCase();
	const code = await withShopData(settings, async (database) => {
		const secrets = await unlockSecrets(settings, database);
		return database.write((tx) => issuePasscode(secrets, tx, { email, caller: OPERATOR }));
	});
	if (!code) throw new Problem(`${email} is not an active member of the staff.`);
	console.log(`Sign-in code for ${email}, good for ${PASSCODE_MINUTES} minutes: ${code}`);
}
