import type { OfflineApp } from "./offlineApp.types";

let registration: ServiceWorkerRegistration | undefined;

export const offlineApp: OfflineApp = {
	keep(onNewRelease) {
		// The development server has no such file.
		if (process.env.NODE_ENV !== "production") return;
		const { serviceWorker } = navigator;
		let controlled = serviceWorker.controller !== null;
		serviceWorker.addEventListener("controllerchange", () => {
			if (controlled) onNewRelease();
			controlled = true;
		});
		serviceWorker.register("/app/sw.js").then((registered) => {
			registration = registered;
		}, console.warn);
	},
	// With no connection the stored release simply stays.
	checkForRelease: () => void registration?.update().catch(() => undefined),
	restart: () => window.location.reload(),
};
