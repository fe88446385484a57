import { keptSaleRoutes } from "@pos/core/api/kept-sales";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui";
import { useRoutePages } from "@/lib/routeHooks";
import { useAppNavigation } from "@/navigation/types";
import { useConnection } from "@/services/sync/connection";
import { useQueue } from "@/services/sync/queue";
import { useMay } from "@/store/session";

/** For the owner, while a paid sale waits to be issued. */
export function KeptSalesBanner(): ReactNode {
	const { t } = useTranslation("documents");
	const navigation = useAppNavigation();
	const count = useRoutePages("documents", keptSaleRoutes.list, {}, { enabled: useMay("manage") }).data
		?.length;
	if (!count) return null;
	return (
		<Banner
			message={t("kept.waiting", { count })}
			onPress={() => navigation.navigate("KeptSales")}
			tone="bad"
		/>
	);
}

/** Says where the sales are that the list cannot show yet. */
export function QueuedBanner(): ReactNode {
	const { t } = useTranslation("documents");
	const navigation = useAppNavigation();
	const count = useQueue().items.filter(({ job }) => job.kind === "document").length;
	if (useConnection().online || count === 0) return null;
	return <Banner message={t("queued", { count })} onPress={() => navigation.navigate("Queue")} />;
}
