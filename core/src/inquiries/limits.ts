/** Lengths of a request's parts. Kept apart from the schemas so that the public page ships no validator. */
export const inquiryLimits = { contact: 160, name: 80, message: 500, answer: 1000, lines: 30 } as const;
