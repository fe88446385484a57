/** The app's own files, which a browser must keep to open with no connection. A phone has them installed. */
export interface OfflineApp {
	/** Stores them. `onNewRelease` is called when a newer release has been stored and needs only `restart`. */
	keep(onNewRelease: () => void): void;
	checkForRelease(): void;
	restart(): void;
}
