import { cleanLine } from "../text";

// biome-ignore format: a table reads best in rows
const lookAlikes: Record<string, string> = {
	"₡": "¢", "€": "EUR", "⁄": "/", "′": "'", "‘": "'", "’": "'", "″": '"', "“": '"', "”": '"',
	"‐": "-", "–": "-", "—": "-", "−": "-", "•": "·", "⌀": "Ø", "∅": "Ø", "μ": "µ", "Ω": "Ohm",
	"§": "S", "¶": "P",
};

/** Code page 850 has all of Latin-1, but the encoder writes § and ¶ as control bytes. */
const UNSAFE = /[^ -~¡-ÿ]|[§¶]/gu;

const nearest = (character: string): string =>
	lookAlikes[character] ??
	character
		.normalize("NFKD")
		.replace(/[\p{M}\p{Cf}]/gu, "")
		.replace(UNSAFE, (part) => lookAlikes[part] ?? "?");

/**
 * Text in letters that every printer has. Nothing else may reach the encoder: it would turn a symbol such as ←
 * into the byte that starts a command.
 */
export const printerText = (text: string): string =>
	cleanLine(text)
		.normalize("NFC")
		.replace(/(\d)([⅐-⅞])/g, "$1 $2")
		.replace(UNSAFE, nearest);
