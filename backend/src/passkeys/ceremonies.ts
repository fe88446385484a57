import { randomUUID } from "node:crypto";
import type { Session, User } from "@pos/core/api/access";
import { shopName } from "@pos/core/api/company";
import { MAX_PASSKEYS, type Passkey, passkeyRoutes } from "@pos/core/api/passkeys";
import type { CheckedInput, RouteReply } from "@pos/core/api/route";
import { Refusal } from "@pos/core/refusal";
import { toIso } from "@pos/core/time";
import type { Selectable } from "kysely";
import { openSession } from "../auth/sessions";
import { currentCompany } from "../company/company";
import type { Context } from "../context";
import type { Db } from "../db/database";
import type { Tables } from "../db/tables/all";
import { findUser } from "../staff/users";
import { CHALLENGE_MS, expectChallenge, makeChallenge } from "./challenges";
import type { RelyingParty } from "./relying-party";

// It takes 16 MB, and many shops never use a passkey.
const webAuthn = (): Promise<typeof import("@simplewebauthn/server")> => import("@simplewebauthn/server");

type Routes = typeof passkeyRoutes;
type PasskeyRow = Selectable<Tables["passkeys"]>;

export const toPasskey = ({ id, name, createdAt, lastUsedAt }: PasskeyRow): Passkey => ({
	id,
	name,
	createdAt: toIso(createdAt),
	lastUsedAt: lastUsedAt === null ? null : toIso(lastUsedAt),
});

export const passkeysOf = (db: Db, user: User): Promise<PasskeyRow[]> =>
	db.selectFrom("passkeys").selectAll().where("userId", "=", user.id).orderBy("createdAt").execute();

function requireRoom(held: PasskeyRow[]): void {
	if (held.length >= MAX_PASSKEYS) throw new Refusal("too_many_passkeys", { max: MAX_PASSKEYS });
}

export async function creationOptions(
	context: Context,
	site: RelyingParty,
	user: User,
): Promise<RouteReply<Routes["creationOptions"]>> {
	const held = await passkeysOf(context.database.read, user);
	requireRoom(held);
	const company = await currentCompany(context);
	const options = await (await webAuthn()).generateRegistrationOptions({
		rpID: site.expectedRPID,
		rpName: company ? shopName(company) : site.expectedRPID,
		userID: new TextEncoder().encode(user.id),
		userName: user.email,
		userDisplayName: user.name,
		challenge: makeChallenge(context, `add ${user.id}`),
		timeout: CHALLENGE_MS,
		excludeCredentials: held.map(({ credentialId }) => ({ id: credentialId })),
		// A till is shared, so holding the device is not enough.
		authenticatorSelection: { residentKey: "required", userVerification: "required" },
	});
	return passkeyRoutes.creationOptions.reply.parse(options);
}

export async function addPasskey(
	context: Context,
	site: RelyingParty,
	user: User,
	{ name, credential }: CheckedInput<Routes["add"]>["body"],
): Promise<Passkey> {
	const challenge = expectChallenge(context.secrets, `add ${user.id}`);
	const outcome = await (await webAuthn())
		.verifyRegistrationResponse({
			...site,
			response: { ...credential, rawId: credential.id, clientExtensionResults: {} },
			expectedChallenge: challenge.check,
		})
		.catch((error: unknown) => context.log.info({ err: error }, "A new passkey was refused"));
	if (!outcome?.verified) throw new Refusal("passkey_not_added");
	const { id: credentialId, publicKey, counter } = outcome.registrationInfo.credential;
	return context.database.write(async (tx) => {
		requireRoom(await passkeysOf(tx.db, user));
		const row = await tx.db
			.insertInto("passkeys")
			.values({
				id: randomUUID(),
				credentialId,
				userId: user.id,
				name,
				publicKey: Buffer.from(publicKey),
				counter,
				createdAt: tx.now,
			})
			.onConflict((conflict) => conflict.doNothing())
			.returningAll()
			.executeTakeFirst();
		if (!row || !(await challenge.spend(tx))) throw new Refusal("passkey_not_added");
		tx.announce("staff");
		return toPasskey(row);
	});
}

export async function requestOptions(
	context: Context,
	site: RelyingParty,
): Promise<RouteReply<Routes["requestOptions"]>> {
	const options = await (await webAuthn()).generateAuthenticationOptions({
		rpID: site.expectedRPID,
		challenge: makeChallenge(context, "sign-in"),
		timeout: CHALLENGE_MS,
		userVerification: "required",
	});
	return passkeyRoutes.requestOptions.reply.parse(options);
}

export async function signInWithPasskey(
	context: Context,
	site: RelyingParty,
	caller: string,
	credential: CheckedInput<Routes["signIn"]>["body"],
): Promise<Session> {
	const { database } = context;
	const row = await database.read
		.selectFrom("passkeys")
		.selectAll()
		.where("credentialId", "=", credential.id)
		.executeTakeFirst();
	if (!row) throw new Refusal("wrong_passkey");
	const challenge = expectChallenge(context.secrets, "sign-in");
	const outcome = await (await webAuthn())
		.verifyAuthenticationResponse({
			...site,
			response: { ...credential, rawId: credential.id, clientExtensionResults: {} },
			credential: { id: row.credentialId, publicKey: new Uint8Array(row.publicKey), counter: row.counter },
			expectedChallenge: challenge.check,
		})
		.catch((error: unknown) => context.log.info({ err: error }, "A passkey was refused"));
	if (!outcome?.verified) throw new Refusal("wrong_passkey");
	return database.write(async (tx) => {
		const stillHeld = await tx.db
			.updateTable("passkeys")
			.set({ counter: outcome.authenticationInfo.newCounter, lastUsedAt: tx.now })
			.where("id", "=", row.id)
			.returning("id")
			.executeTakeFirst();
		const user = await findUser(tx.db, "id", row.userId);
		if (!stillHeld || !user?.active || !(await challenge.spend(tx))) throw new Refusal("wrong_passkey");
		return openSession(tx, user, caller);
	});
}
