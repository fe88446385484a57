import type { Welcome } from "@pos/core/api/welcome";
import { formatDateTime } from "@pos/core/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui";
import { useAppNavigation } from "@/navigation/types";

/** What only a person can set right. Nothing when all is well. */
export function Alerts({ welcome: { documents, keptSales } }: { welcome: Welcome }): ReactNode {
	const { t } = useTranslation("welcome");
	const navigation = useAppNavigation();
	if (!documents) return null;
	const { oldest } = documents;
	return (
		<>
			{oldest && oldest.stage !== "inTime" && (
				<Banner
					message={t(`alerts.${oldest.stage}`, { due: formatDateTime(oldest.dueAt) })}
					onPress={() => navigation.navigate("Documents", { status: oldest.status })}
					tone={oldest.stage === "overdue" ? "bad" : "warning"}
				/>
			)}
			{(["rejected", "error"] as const).map(
				(status) =>
					documents[status] > 0 && (
						<Banner
							key={status}
							message={t(`alerts.${status}`, { count: documents[status] })}
							onPress={() => navigation.navigate("Documents", { status })}
							tone="bad"
						/>
					),
			)}
			{!!keptSales && (
				<Banner
					message={t("alerts.kept", { count: keptSales })}
					onPress={() => navigation.navigate("KeptSales")}
					tone="bad"
				/>
			)}
		</>
	);
}
