// Control characters, line separators, lone surrogates and the two code points that XML forbids.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u2028\u2029\ufffe\uffff]+/gu;

/** One printable line, safe for XML, a header or a printer. */
export const cleanLine = (text: string): string => text.replace(UNPRINTABLE, " ").trim();

export const cleanParagraphs = (text: string): string =>
	text
		.split(/\r\n?|\n/)
		.map(cleanLine)
		.join("\n")
		.trim();

/** Cuts to a length without splitting a surrogate pair. */
export const clip = (text: string, max: number): string =>
	text.length <= max ? text : cleanLine(text.slice(0, max));

/** Lower case with no accents, for comparing what people type. */
export const foldText = (text: string): string =>
	text
		.normalize("NFD")
		.replace(/[\u0300-\u036f]/g, "")
		.toLowerCase();

const markupEscapes: Record<string, string> = {
	"&": "&amp;",
	"<": "&lt;",
	">": "&gt;",
	'"': "&quot;",
	"'": "&#39;",
};

export const escapeHtml = (text: string): string =>
	text.replace(/[&<>"']/g, (found) => markupEscapes[found] ?? found);
