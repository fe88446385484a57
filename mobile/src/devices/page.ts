import type { Page } from "./page.types";

export const page: Page = {
	origin: null,
	isSecure: true,
	setLanguage: () => undefined,
	askBeforeClosing: () => () => undefined,
};
