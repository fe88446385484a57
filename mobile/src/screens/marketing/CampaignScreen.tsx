import { type Campaign, campaignRoutes } from "@pos/core/api/campaigns";
import { formatDateTime } from "@pos/core/calendar";
import { formatQuantity } from "@pos/core/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OfferPreview } from "@/components/marketing/OfferPreview";
import {
	Banner,
	Button,
	Columns,
	ListRow,
	ProgressBar,
	QueryView,
	Screen,
	Section,
	StatCard,
} from "@/components/ui";
import { useRoutePages, useRouteQuery } from "@/lib/routeHooks";
import type { ScreenProps } from "@/navigation/types";

function Failures({ id }: { id: string }): ReactNode {
	const { t } = useTranslation("marketing");
	const failures = useRoutePages("campaigns", campaignRoutes.failures, { params: { id }, query: {} });
	return (
		<Section hint={t("failuresHint")} plain title={t("failuresTitle")}>
			<QueryView query={failures}>
				{(items) =>
					items.map(({ name, email, cause }) => (
						<ListRow key={email} subtitle={cause} title={`${name} · ${email}`} />
					))
				}
			</QueryView>
			{failures.hasNextPage && (
				<Button
					label={t("more")}
					loading={failures.isFetchingNextPage}
					onPress={failures.fetchNextPage}
					variant="neutral"
				/>
			)}
		</Section>
	);
}

function Report({ campaign }: { campaign: Campaign }): ReactNode {
	const { t } = useTranslation("marketing");
	const { recipients, failures, skipped, waiting, delayCause } = campaign;
	const done = recipients + failures + skipped;
	return (
		<>
			{waiting > 0 && (
				<ProgressBar label={t("progress", { count: waiting })} value={done / (done + waiting)} />
			)}
			{!!delayCause && <Banner message={delayCause} title={t("delayed")} tone="warning" />}
			<Columns minWidth={100}>
				<StatCard
					color="good"
					label={t("counts.sent")}
					testID="campaign-sent"
					value={formatQuantity(recipients)}
				/>
				<StatCard
					color={failures > 0 ? "bad" : "text"}
					label={t("counts.failed")}
					value={formatQuantity(failures)}
				/>
				{skipped > 0 && <StatCard label={t("counts.skipped")} value={formatQuantity(skipped)} />}
			</Columns>
			{failures > 0 && <Failures id={campaign.id} />}
			<OfferPreview body={campaign.body} subject={campaign.subject} />
		</>
	);
}

export function CampaignScreen({ route }: ScreenProps<"Campaign">): ReactNode {
	const { t } = useTranslation("marketing");
	const campaign = useRouteQuery("campaigns", campaignRoutes.get, {
		params: { id: route.params.campaignId },
	});
	return (
		<Screen subtitle={campaign.data && formatDateTime(campaign.data.sentAt)} title={t("one")} width="form">
			<QueryView query={campaign}>{(shown) => <Report campaign={shown} />}</QueryView>
		</Screen>
	);
}
