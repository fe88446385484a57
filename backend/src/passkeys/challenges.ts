import { randomBytes, timingSafeEqual } from "node:crypto";
import { MINUTE_MS } from "@pos/core/time";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import type { Secrets } from "../secrets";

export const CHALLENGE_MS = 5 * MINUTE_MS;

/** Signing in, or adding a passkey for that user. */
type Purpose = "sign-in" | `add ${string}`;

const sign = (secrets: Secrets, purpose: Purpose, expiresAt: string, nonce: string): string =>
	secrets.digest(`challenge ${purpose} ${expiresAt} ${nonce}`);

/** Signed and not stored: any process can check it, and a stranger's request writes nothing. */
export function makeChallenge({ secrets, clock }: Context, purpose: Purpose): string {
	const expiresAt = String(clock.now() + CHALLENGE_MS);
	const nonce = randomBytes(16).toString("base64url");
	return [expiresAt, nonce, sign(secrets, purpose, expiresAt, nonce)].join(".");
}

interface Challenge {
	signature: string;
	expiresAt: number;
}

/** Reads a challenge as a device returns it. Null unless this server made it for that purpose. */
function readChallenge(secrets: Secrets, purpose: Purpose, returned: string): Challenge | null {
	const [expiresAt = "", nonce = "", claimed = ""] = Buffer.from(returned, "base64url").toString().split(".");
	const signature = sign(secrets, purpose, expiresAt, nonce);
	const [ours, theirs] = [Buffer.from(signature), Buffer.from(claimed)];
	const isOurs = ours.length === theirs.length && timingSafeEqual(ours, theirs);
	return isOurs ? { signature, expiresAt: Number(expiresAt) } : null;
}

async function spendChallenge(tx: Tx, challenge: Challenge): Promise<boolean> {
	if (challenge.expiresAt <= tx.now) return false;
	// Kept past its end, for a process whose clock is behind.
	await tx.db
		.deleteFrom("spentChallenges")
		.where("expiresAt", "<", tx.now - CHALLENGE_MS)
		.execute();
	const spent = await tx.db
		.insertInto("spentChallenges")
		.values(challenge)
		.onConflict((conflict) => conflict.doNothing())
		.returning("signature")
		.executeTakeFirst();
	return spent !== undefined;
}

interface ExpectedChallenge {
	/** For the verifier, which calls it with the challenge that the device signed. */
	check(returned: string): boolean;
	/** Uses up the challenge that passed `check`. False if it was used before, or is too old. */
	spend(tx: Tx): Promise<boolean>;
}

export function expectChallenge(secrets: Secrets, purpose: Purpose): ExpectedChallenge {
	let challenge: Challenge | null = null;
	return {
		check(returned) {
			challenge = readChallenge(secrets, purpose, returned);
			return challenge !== null;
		},
		spend: async (tx) => challenge !== null && spendChallenge(tx, challenge),
	};
}
