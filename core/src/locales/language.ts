export const languages = ["es", "en"] as const;
export type Language = (typeof languages)[number];

export type Wording = Record<Language, string>;

/** Fills each `{{name}}` of a text. */
export const fillIn = (text: string, facts: Record<string, unknown> = {}): string =>
	text.replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) => String(facts[name] ?? ""));
