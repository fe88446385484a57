export const inquiryKinds = ["ask", "notify", "hold"] as const;
export type InquiryKind = (typeof inquiryKinds)[number];

/** `open` waits for staff, `waiting` for stock, and `held` for the customer. */
export const activeStatuses = ["open", "waiting", "held"] as const;

export const inquiryStatuses = [
	...activeStatuses,
	"answered",
	"arrived",
	"sold",
	"lapsed",
	"cancelled",
] as const;
export type InquiryStatus = (typeof inquiryStatuses)[number];

export const isActive = (status: InquiryStatus): boolean =>
	activeStatuses.some((active) => active === status);

/** Staff can still hold or sell after an answer or a lapse: the customer often comes later. */
export const isServable = (status: InquiryStatus): boolean => status !== "sold" && status !== "cancelled";

export const isAnswerable = (status: InquiryStatus): boolean => isServable(status) && status !== "held";
