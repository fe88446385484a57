import { randomInt, randomUUID } from "node:crypto";
import type { Session, User } from "@pos/core/api/access";
import { Refusal } from "@pos/core/refusal";
import { HOUR_MS, MINUTE_MS } from "@pos/core/time";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import type { Secrets } from "../secrets";
import { findUser, hasStaff, toUser } from "../staff/users";
import { openSession } from "./sessions";
import { countTry, forgetTries, requireTriesLeft, type TryLimit } from "./tries";

export const PASSCODE_MINUTES = 10;
const LOCK_MS = 15 * MINUTE_MS;

export interface Applicant {
	email: string;
	caller: string;
}

/** The caller of a code made on the server's command line. It works from anywhere, whatever strangers have tried. */
export const OPERATOR = "operator";

/**
 * Each caller has its own limit, so a stranger cannot lock anyone out. Callers that the user never signed in from
 * also share one, so that many addresses together still cannot guess a code or flood a mailbox.
 */
export async function limitsFor(
	tx: Tx,
	action: "request" | "guess",
	{ email, caller }: Applicant,
): Promise<[TryLimit, ...TryLimit[]]> {
	const own = { key: `${action} ${email} ${caller}`, max: action === "guess" ? 5 : 20, windowMs: LOCK_MS };
	const familiar = await tx.db
		.selectFrom("sessions")
		.innerJoin("users", "users.id", "sessions.userId")
		.select("caller")
		.where("email", "=", email)
		.where("caller", "=", caller)
		.executeTakeFirst();
	return familiar ? [own] : [own, { key: `${action} ${email}`, max: 100, windowMs: HOUR_MS }];
}

/** Makes a code for someone who may sign in, in place of the caller's earlier one. Null for anyone else. */
export async function issuePasscode(
	secrets: Secrets,
	tx: Tx,
	{ email, caller }: Applicant,
): Promise<string | null> {
	if (!(await findUser(tx.db, "email", email))?.active && (await hasStaff(tx.db))) return null;
	const code = String(randomInt(1_000_000)).padStart(6, "0");
	const stored = {
		codeHash: secrets.digest(`${email} ${code}`),
		expiresAt: tx.now + PASSCODE_MINUTES * MINUTE_MS,
	};
	await tx.db.deleteFrom("passcodes").where("expiresAt", "<=", tx.now).execute();
	await tx.db
		.insertInto("passcodes")
		.values({ email, caller, ...stored })
		.onConflict((conflict) => conflict.columns(["email", "caller"]).doUpdateSet(stored))
		.execute();
	if (caller === OPERATOR) await forgetTries(tx, { key: `guess ${email}` });
	return code;
}

/** A guess is held against the caller's own code, or the newest if its network changed, and the operator's. */
async function isRightCode(
	secrets: Secrets,
	tx: Tx,
	{ email, caller }: Applicant,
	code: string,
): Promise<boolean> {
	const open = await tx.db
		.selectFrom("passcodes")
		.selectAll()
		.where("email", "=", email)
		.where("expiresAt", ">", tx.now)
		.orderBy("expiresAt", "desc")
		.execute();
	const candidates = [
		open.find((row) => row.caller === caller) ?? open[0],
		open.find((row) => row.caller === OPERATOR),
	];
	const codeHash = secrets.digest(`${email} ${code.replace(/\s/g, "")}`);
	return candidates.some((row) => row?.codeHash === codeHash);
}

async function admit(tx: Tx, email: string): Promise<User | undefined> {
	if (await hasStaff(tx.db)) return findUser(tx.db, "email", email);
	const owner = {
		id: randomUUID(),
		email,
		role: "owner",
		maxDiscountPct: 100,
		maxRefundAmount: 0,
		active: 1,
	} as const;
	return toUser(await tx.db.insertInto("users").values(owner).returningAll().executeTakeFirstOrThrow());
}

export async function signInWithPasscode(
	context: Context,
	applicant: Applicant,
	code: string,
): Promise<Session> {
	const session = await context.database.write(async (tx) => {
		const limits = await limitsFor(tx, "guess", applicant);
		await requireTriesLeft(tx, limits);
		const user = (await isRightCode(context.secrets, tx, applicant, code))
			? await admit(tx, applicant.email)
			: undefined;
		if (!user?.active) return countTry(tx, limits);
		await forgetTries(tx, limits[0]);
		await tx.db.deleteFrom("passcodes").where("email", "=", applicant.email).execute();
		return openSession(tx, user, applicant.caller);
	});
	if (!session) throw new Refusal("wrong_passcode", { field: "code" });
	return session;
}
