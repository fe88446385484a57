import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { InquiryDetail } from "@/components/inquiries/InquiryDetail";
import { InquiryFooter } from "@/components/inquiries/InquiryFooter";
import { useInquiry } from "@/components/inquiries/useInquiry";
import { QueryView, Screen } from "@/components/ui";
import type { ScreenProps } from "@/navigation/types";

export function InquiryScreen({ route }: ScreenProps<"Inquiry">): ReactNode {
	const { t } = useTranslation("inquiries");
	const query = useInquiry(route.params.inquiryId);
	return (
		<Screen footer={query.data && <InquiryFooter inquiry={query.data} />} title={t("one")} width="form">
			<QueryView query={query}>{(inquiry) => <InquiryDetail inquiry={inquiry} />}</QueryView>
		</Screen>
	);
}
