import { authRoutes } from "@pos/core/api/access";
import { api } from "@/lib/api";
import { endSession } from "@/store/session";

async function signOut(): Promise<void> {
	// With no connection the token cannot be ended on the server, but it still leaves this device.
	await api(authRoutes.signOut, {}, { timeoutMs: 2000 }).catch(() => undefined);
	endSession("signedOut");
}

export const useSignOut = (): (() => Promise<void>) => signOut;
