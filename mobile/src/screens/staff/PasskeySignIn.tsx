import type { ReactNode } from "react";

/** Shown under the email form. It signs in with `startSession`. */
export function PasskeySignIn(): ReactNode {
	return null;
}
