import type { Language } from "@pos/core/locales/language";

/** The web page that the app runs in. A phone has none. */
export interface Page {
	origin: string | null;
	/** False over plain HTTP from another machine, where a browser withholds the database and the camera. */
	isSecure: boolean;
	setLanguage(language: Language): void;
	/** Has the browser ask before the page is closed, until the returned function is called. */
	askBeforeClosing(): () => void;
}
