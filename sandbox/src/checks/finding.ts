/** One row of Hacienda's reply. */
export type Finding = { code: number; text: string; isWarning?: boolean };

/** Hacienda's codes. Faults whose real code is not known take `invalid`. */
export const codes = {
	invalid: -1,
	late: -16,
	issuerAddress: -37,
	futureDate: -53,
	usedConsecutive: -99,
	bucketTotal: -111,
	keyDate: -405,
	taxBase: -454,
	assumedTax: -476,
	missingBreakdown: -487,
	wrongBreakdown: -488,
	missingPayment: -496,
} as const;

export function fault(text: string, code: number = codes.invalid): Finding {
	return { code, text };
}

export function warning(text: string, code: number): Finding {
	return { code, text, isWarning: true };
}
