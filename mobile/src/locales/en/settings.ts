import type { settings as spanish } from "../es/settings";

export const settings: typeof spanish = {
	appLanguage: "The app's language",
	languageHint: "It applies to this device only.",
	languages: { es: "Español", en: "English" },
};
