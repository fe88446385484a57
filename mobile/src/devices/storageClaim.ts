/** `otherTab`: it becomes `ours` when that tab closes. */
export type StorageClaim = "ours" | "otherTab";

/** A phone runs one copy of the app, and its database is always its own. */
export function claimStorage(report: (claim: StorageClaim) => void): void {
	report("ours");
}
