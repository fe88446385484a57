import { shopName } from "@pos/core/api/company";
import type { Inquiry } from "@pos/core/api/inquiries";
import { formatDateTime } from "@pos/core/calendar";
import { whatsAppLink } from "@pos/core/inquiries/links";
import { newsMessage, newsOf } from "@pos/core/inquiries/news";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Text } from "@/components/ui";
import { files } from "@/devices/files";
import { currentLanguage } from "@/lib/i18n";
import { useCompany } from "@/store/session";
import { ActionButton } from "./ActionButton";
import { markTold } from "./actions";

/** What the customer has been told, or has yet to be told by WhatsApp. */
export function Standing({ inquiry }: { inquiry: Inquiry }): ReactNode {
	const { t } = useTranslation("inquiries");
	const company = useCompany();
	const { contact, mustTell, handledBy, language, link } = inquiry;
	if (inquiry.status === "open") return null;
	const { title, paragraphs } = newsOf(inquiry, currentLanguage());

	async function sendByWhatsApp(phone: string): Promise<void> {
		await files.openUrl(whatsAppLink(phone, newsMessage(inquiry, language, shopName(company), link)));
		await markTold(inquiry);
	}

	return (
		<Card gap="xs" surface="cream">
			<Text color="muted" variant="caption">
				{t(mustTell ? "whatsApp.title" : "customerSees")}
			</Text>
			<Text variant="subheading">{title}</Text>
			<Text color="soft" selectable variant="small">
				{paragraphs.join("\n")}
			</Text>
			{!!handledBy && (
				<Text color="muted" variant="caption">
					{t("handled", { name: handledBy, when: formatDateTime(inquiry.updatedAt) })}
				</Text>
			)}
			{mustTell && contact !== null && (
				<>
					<ActionButton icon={MessageCircle} label={t("whatsApp.send")} run={() => sendByWhatsApp(contact)} />
					<ActionButton
						label={t("whatsApp.told")}
						run={() => markTold(inquiry)}
						size="small"
						variant="ghost"
					/>
				</>
			)}
		</Card>
	);
}
