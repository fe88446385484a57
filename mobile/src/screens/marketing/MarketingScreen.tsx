import { type Campaign, campaignRoutes } from "@pos/core/api/campaigns";
import { formatDateTime } from "@pos/core/calendar";
import Megaphone from "lucide-react-native/icons/megaphone";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SendingBlock, useSendingBlock } from "@/components/marketing/SendingBlock";
import { Badge, type Column, ListRow, QueryList, Screen, TitleCell } from "@/components/ui";
import { useRoutePages, useRouteQuery } from "@/lib/routeHooks";
import type { ScreenProps } from "@/navigation/types";

function Outcome({ campaign: { waiting, recipients, failures } }: { campaign: Campaign }): ReactNode {
	const { t } = useTranslation("marketing");
	if (waiting > 0) return <Badge dot label={t("sending")} tone="info" />;
	const sent = t("sent", { count: recipients });
	if (failures === 0) return <Badge label={sent} tone="good" />;
	return <Badge label={`${sent} · ${t("failed", { count: failures })}`} tone="warning" />;
}

export function MarketingScreen({ navigation }: ScreenProps<"Marketing">): ReactNode {
	const { t } = useTranslation(["marketing", "common"]);
	const campaigns = useRoutePages("campaigns", campaignRoutes.list, { query: {} });
	const audience = useRouteQuery("contacts", campaignRoutes.audience).data;
	const block = useSendingBlock(audience);
	const open = ({ id }: Campaign): void => navigation.navigate("Campaign", { campaignId: id });
	const columns: Column<Campaign>[] = [
		{ title: t("date"), cell: ({ sentAt }) => formatDateTime(sentAt), width: 150 },
		{ title: t("subject"), cell: ({ subject }) => <TitleCell title={subject} /> },
		{ title: t("outcome"), cell: (row) => <Outcome campaign={row} />, width: 220, align: "right" },
	];
	return (
		<Screen
			mainAction={{ icon: Plus, label: t("add"), onPress: () => navigation.navigate("CampaignForm") }}
			scroll={false}
			subtitle={audience && t("audience", { count: audience.count })}
			title={t("common:screens.Marketing")}
		>
			<SendingBlock block={block} />
			<QueryList
				empty={{ icon: Megaphone, title: t("empty"), message: t("emptyHint") }}
				keyOf={(campaign) => campaign.id}
				query={campaigns}
				renderItem={(campaign) => (
					<ListRow
						onPress={() => open(campaign)}
						subtitle={formatDateTime(campaign.sentAt)}
						title={campaign.subject}
						trailing={<Outcome campaign={campaign} />}
					/>
				)}
				table={{ columns, onPress: open }}
			/>
		</Screen>
	);
}
