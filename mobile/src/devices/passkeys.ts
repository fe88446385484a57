import type { Session } from "@pos/core/api/access";
import { passkeyRoutes } from "@pos/core/api/passkeys";
import * as authenticator from "react-native-passkeys";
import { api } from "@/lib/api";
import { DeviceError } from "@/lib/errors";
import { i18n } from "@/lib/i18n";

// The library has its own browser twin.

export const supportsPasskeys = (): boolean => authenticator.isSupported();

/** A browser will not say whether the user cancelled or has no passkey, so the words cover both. */
async function answerOf<Answer>(
	asking: Promise<Answer | null>,
	failure: "notMade" | "notUsed",
): Promise<Answer> {
	const answer = await asking.catch((cause: Error) => {
		throw new DeviceError(
			i18n.t(`staff:passkeys.${cause.name === "InvalidStateError" ? "alreadyHere" : failure}`),
			{ cause },
		);
	});
	if (!answer) throw new DeviceError(i18n.t(`staff:passkeys.${failure}`));
	return answer;
}

export async function addPasskey(name: string): Promise<void> {
	const credential = await answerOf(
		authenticator.create(await api(passkeyRoutes.creationOptions)),
		"notMade",
	);
	await api(passkeyRoutes.add, { body: { name, credential } });
}

export async function signInWithPasskey(): Promise<Session> {
	const body = await answerOf(authenticator.get(await api(passkeyRoutes.requestOptions)), "notUsed");
	return api(passkeyRoutes.signIn, { body });
}
