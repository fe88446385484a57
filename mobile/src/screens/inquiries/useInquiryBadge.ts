/** How many inquiries wait for an answer: the number on the tab. */
export const useInquiryBadge = (): number => 0;
