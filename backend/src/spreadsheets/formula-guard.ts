// Text that already looks guarded is guarded again, so that reading undoes exactly what writing did.
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

/** Puts an apostrophe before text that a spreadsheet would run as a formula. */
export const guardFormula = (text: string): string => (FORMULA.test(text) ? `'${text}` : text);

export const unguardFormula = (text: string): string =>
	text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
