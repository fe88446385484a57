/** `otherTab`: it becomes `ours` when that tab closes. `insecure`: browsers store only for HTTPS or localhost. */
export type StorageClaim = "ours" | "otherTab" | "insecure";

/** A phone runs one copy of the app, and its database is always its own. */
export function claimStorage(report: (claim: StorageClaim) => void): void {
	report("ours");
}
