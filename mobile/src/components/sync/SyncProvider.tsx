import type { PropsWithChildren, ReactNode } from "react";

/** Wraps the app while a user is signed in and the company exists. */
export function SyncProvider({ children }: PropsWithChildren): ReactNode {
	return children;
}
