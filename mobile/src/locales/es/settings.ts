export const settings = {
	appLanguage: "Idioma de la aplicación",
	languageHint: "Vale solo para este dispositivo.",
	languages: { es: "Español", en: "English" },
};
