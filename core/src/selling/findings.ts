/** What a shop can do about a finding of Hacienda's. */
export type Remedy =
	| "late"
	| "address"
	| "clock"
	| "number"
	| "cabys"
	| "ownActivity"
	| "customerActivity"
	| "customer"
	| "key"
	| "amounts"
	| "payment";

// Hacienda publishes no list of its codes. These come from replies that other programs' users reported.
// biome-ignore format: a table reads best in rows
const remediesByCode: Record<string, Remedy> = {
	"-16": "late", "-37": "address", "-53": "clock", "-405": "clock", "-99": "number", "-400": "cabys",
	"-408": "ownActivity", "-410": "customerActivity", "-496": "payment",
	"-48": "amounts", "-111": "amounts", "-454": "amounts", "-476": "amounts", "-487": "amounts", "-488": "amounts",
};

/** Findings that come with no code of their own. */
const remediesByText: [RegExp, Remedy][] = [
	[/OUT_OF_BOUNDS_NO_POE|\bfirma\b.*(no es v[aá]lida|inv[aá]lida)/i, "key"],
	[/identificaci[oó]n.*receptor|receptor.*identificaci[oó]n/i, "customer"],
];

export interface Finding {
	text: string;
	/** A line with no code is a remark, such as that the document went to the test service. */
	code: string | undefined;
	remedy: Remedy | undefined;
}

/** Reads a document's `authorityMessage`: one finding a line, with its code in brackets at the end. */
export const readFindings = (message: string | null): Finding[] =>
	[...new Set(message?.split("\n"))].map((text) => {
		const code = /\((-?\d+)\)$/.exec(text)?.[1];
		const remedy = remediesByCode[code ?? ""] ?? remediesByText.find(([pattern]) => pattern.test(text))?.[1];
		return { text, code, remedy };
	});

export const isNumberTaken = (message: string | null): boolean =>
	readFindings(message).some(({ remedy }) => remedy === "number");
