import type { Page } from "./page.types";

export const page: Page = {
	origin: window.location.origin,
	isSecure: window.isSecureContext,
	setLanguage(language) {
		document.documentElement.lang = language;
	},
	askBeforeClosing() {
		const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
		window.addEventListener("beforeunload", ask);
		return () => window.removeEventListener("beforeunload", ask);
	},
};
