import { cleanLine, clip } from "@pos/core/text";

// These write XML in its canonical form (C14N 1.0), so a digest is a plain hash of the string: no empty-element
// tags, no white space between elements, and only these three escapes in text.
const escapes: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;" };

export const escapeText = (text: string): string =>
	text.replace(/[&<>]/g, (found) => escapes[found] ?? found);

/** `content` is markup, a number or a code. People's text goes through `textTag`. */
export const tag = (name: string, content: string | number): string => `<${name}>${content}</${name}>`;

export const optionalTag = (name: string, content: string | number | null | undefined): string =>
	content == null ? "" : tag(name, content);

export const moneyTag = (name: string, amount: number): string => tag(name, amount.toFixed(5));

/** Text made to fit the schema's lengths, which count code points. Short text is filled with full stops. */
export function textTag(name: string, text: string, min: number, max: number): string {
	const fitted = clip(cleanLine(text), max);
	const missing = fitted.length >= 2 * min ? 0 : Math.max(0, min - [...fitted].length);
	return tag(name, escapeText(fitted) + ".".repeat(missing));
}

export const optionalTextTag = (
	name: string,
	text: string | null | undefined,
	min: number,
	max: number,
): string => (text && cleanLine(text) ? textTag(name, text, min, max) : "");
