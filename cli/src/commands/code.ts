import { issuePasscode, OPERATOR, PASSCODE_MINUTES } from "@pos/backend/auth/passcodes";
import { openDatabase } from "@pos/backend/db/database";
import { createSecrets, loadSecretKey } from "@pos/backend/secrets";
import { Problem } from "../problem";
import type { Settings } from "../settings";

export async function printCode(settings: Settings, address: string): Promise<void> {
	const email = address.trim().toLowerCase();
	const secrets = createSecrets(settings.secretKey ?? loadSecretKey(settings.dataDir));
	const database = await openDatabase(settings);
	const code = await database
		.write((tx) => issuePasscode(secrets, tx, { email, caller: OPERATOR }))
		.finally(() => database.close());
	if (!code) throw new Problem(`${email} is not an active member of the staff.`);
	console.log(`Sign-in code for ${email}, good for ${PASSCODE_MINUTES} minutes: ${code}`);
}
