import { renderSVG } from "uqr";
import type { Language } from "../locales/language";
import { escapeHtml } from "../text";
import { colors } from "../tokens";
import { inquiryWord } from "./news";

/** One sheet for the shop's door. It fits both A4 and Letter, and needs no background ink. */
export function posterHtml(shop: string, url: string, language: Language): string {
	const words = (word: Parameters<typeof inquiryWord>[0]): string => escapeHtml(inquiryWord(word, language));
	return `<!doctype html><html lang="${language}"><meta charset="utf-8"><title>${escapeHtml(shop)}</title>
<style>
@page { margin: 12mm }
body { margin: 0; font: 18pt/1.3 "DM Sans", Helvetica, Arial, sans-serif; color: ${colors.text}; text-align: center; overflow-wrap: anywhere }
main { border: 3mm solid ${colors.brand}; border-radius: 8mm; padding: 12mm }
h1, h2 { color: ${colors.brand}; margin: 0 }
h1 { font-size: 58pt }
h2 { font-size: 24pt }
p { margin: 5mm 0 0 }
svg { display: block; width: 110mm; margin: 4mm auto 0 }
small { font-size: 14pt; color: ${colors.textSoft} }
</style>
<main><h2>${escapeHtml(shop)}</h2><h1>${words("posterTitle")}</h1><p>${words("previewShop")}</p>
${renderSVG(url, { ecc: "Q", border: 4 })}
<p><b>${escapeHtml(url.replace(/^https?:\/\//, ""))}</b></p><p><small>${words("posterHint")}</small></p></main></html>`;
}
