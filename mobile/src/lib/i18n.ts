import type { Language } from "@pos/core/locales/language";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { page } from "@/devices/page";
import { en } from "@/locales/en";
import { es } from "@/locales/es";
import { useSettings } from "@/store/settings";

declare module "i18next" {
	interface CustomTypeOptions {
		defaultNS: "common";
		resources: typeof es;
	}
}

export const currentLanguage = (): Language => useSettings.getState().language;

void i18next.use(initReactI18next).init({
	resources: { es, en },
	lng: currentLanguage(),
	fallbackLng: "es",
	defaultNS: "common",
	initAsync: false,
	// React shows text as text.
	interpolation: { escapeValue: false },
});
page.setLanguage(currentLanguage());

useSettings.subscribe(({ language }, before) => {
	if (language === before.language) return;
	void i18next.changeLanguage(language);
	page.setLanguage(language);
});

/** For words outside a component. Components call `useTranslation`, which follows a change of language. */
export const i18n = i18next;
