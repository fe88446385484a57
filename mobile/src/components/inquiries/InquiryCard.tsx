import type { Inquiry } from "@pos/core/api/inquiries";
import { formatDateTime } from "@pos/core/calendar";
import { describeLine } from "@pos/core/inquiries/news";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Card, Row, Text } from "@/components/ui";
import { currentLanguage } from "@/lib/i18n";
import { LineStock, StatusBadge, useTimeSince, whoAsked } from "./labels";

const LINES_SHOWN = 3;

export function InquiryCard({
	inquiry,
	selected,
	onPress,
}: {
	inquiry: Inquiry;
	selected: boolean;
	onPress: () => void;
}): ReactNode {
	const { t } = useTranslation("inquiries");
	const waited = useTimeSince(inquiry.createdAt);
	const { lines, message, status, holdUntil } = inquiry;
	const held = status === "held";
	return (
		<Card gap="xs" onPress={onPress} padding="sm" surface={selected ? "selected" : "card"}>
			<Row justify="between" wrap>
				<StatusBadge inquiry={inquiry} />
				<Text color="muted" variant="caption">
					{held && holdUntil ? t("until", { when: formatDateTime(holdUntil) }) : waited}
				</Text>
			</Row>
			{lines.slice(0, LINES_SHOWN).map((line) => (
				<Row key={line.productId}>
					<Text grow numberOfLines={2} variant="small" weight="semibold">
						{describeLine(line, currentLanguage())}
					</Text>
					{!held && status !== "sold" && <LineStock line={line} />}
				</Row>
			))}
			{lines.length > LINES_SHOWN && (
				<Text color="muted" variant="caption">
					{t("moreLines", { more: lines.length - LINES_SHOWN })}
				</Text>
			)}
			{!!message && (
				<Row>
					<Text
						color="soft"
						grow
						numberOfLines={2}
						variant="small"
						weight={lines.length === 0 ? "semibold" : "regular"}
					>
						{message}
					</Text>
					{lines.length === 0 && <Badge label={t("stock.unlisted")} tone="neutral" />}
				</Row>
			)}
			<Text color="muted" numberOfLines={1} variant="caption">
				{`${inquiry.reference} · ${whoAsked(inquiry)}`}
			</Text>
		</Card>
	);
}
