import type * as Native from "./storageClaim";

const LOCK = "hardware-pos-database";
/** After a reload the page that is leaving holds the lock for a moment. */
const PATIENCE_MS = 700;

/** Only one tab can open the database file. The lock is held until the tab closes. */
export const claimStorage: typeof Native.claimStorage = (report) => {
	const waiting = setTimeout(() => report("otherTab"), PATIENCE_MS);
	void navigator.locks.request(LOCK, () => {
		clearTimeout(waiting);
		// Asks the browser not to evict unsent sales when the disk runs low.
		void navigator.storage.persist();
		report("ours");
		return new Promise(() => undefined);
	});
};
