import { type AnswerInput, type Inquiry, inquiryRoutes } from "@pos/core/api/inquiries";
import { formatDateTime } from "@pos/core/calendar";
import { isEmailContact } from "@pos/core/inquiries/links";
import { toast } from "@/components/ui";
import { api } from "@/lib/api";
import { ConnectionError } from "@/lib/errors";
import { i18n } from "@/lib/i18n";
import { refreshTopics } from "@/lib/queryClient";

export type Seen = Pick<Inquiry, "id" | "version">;
export type WantedLine = { productId: string; qty: number };

/** Ends once the screen has the new version, after a refusal too, so that the next tap acts on what is shown. */
async function refreshing(change: Promise<Inquiry>): Promise<Inquiry> {
	try {
		const changed = await change;
		await refreshTopics(["inquiries"]);
		return changed;
	} catch (error) {
		if (!(error instanceof ConnectionError)) await refreshTopics(["inquiries"]);
		throw error;
	}
}

export async function sendAnswer({ id, version }: Seen, answer: AnswerInput): Promise<void> {
	const { contact } = await refreshing(
		api(inquiryRoutes.answer, { params: { id }, body: { version, answer } }),
	);
	toast(i18n.t(contact && isEmailContact(contact) ? "inquiries:answer.mailed" : "inquiries:answer.saved"));
}

export async function holdStock(
	{ id, version }: Seen,
	terms: { hours?: number; lines?: WantedLine[] } = {},
): Promise<void> {
	const { holdUntil } = await refreshing(
		api(inquiryRoutes.hold, { params: { id }, body: { version, ...terms } }),
	);
	toast(i18n.t("inquiries:hold.done", { when: holdUntil && formatDateTime(holdUntil) }));
}

export const markTold = ({ id, version }: Seen): Promise<Inquiry> =>
	refreshing(api(inquiryRoutes.told, { params: { id }, body: { version } }));

export const cancelInquiry = ({ id, version }: Seen): Promise<Inquiry> =>
	refreshing(api(inquiryRoutes.cancel, { params: { id }, body: { version } }));
