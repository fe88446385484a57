import type { Inquiry, InquiryLine } from "../api/inquiries";
import { answerShown } from "./news";

/** What a hold or a sale starts from. A product offered instead takes the place of a single one that was asked for. */
export function linesToServe(inquiry: Inquiry): Pick<InquiryLine, "productId" | "name" | "qty">[] {
	const { lines } = inquiry;
	const offered = answerShown(inquiry)?.alternative;
	if (!offered || lines.some((line) => line.productId === offered.productId)) return lines;
	// Among several, only staff know which one it replaces.
	return lines.length > 1 ? [...lines, { ...offered, qty: 1 }] : [{ ...offered, qty: lines[0]?.qty ?? 1 }];
}
