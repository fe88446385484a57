import { type KeptSale, keptSaleRoutes } from "@pos/core/api/kept-sales";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeptSaleCard } from "@/components/documents/KeptSaleCard";
import { KeptSaleDialog } from "@/components/documents/KeptSaleDialog";
import { QueryList, Screen } from "@/components/ui";
import { useRoutePages } from "@/lib/routeHooks";
import type { ScreenProps } from "@/navigation/types";

export function KeptSalesScreen({ navigation }: ScreenProps<"KeptSales">): ReactNode {
	const { t } = useTranslation("documents");
	const [reviewing, setReviewing] = useState<KeptSale | null>(null);
	return (
		<Screen scroll={false} subtitle={t("kept.hint")} title={t("kept.title")} width="form">
			<QueryList
				empty={{ icon: CircleCheck, title: t("kept.empty"), message: t("kept.emptyMessage") }}
				keyOf={(sale) => sale.id}
				query={useRoutePages("documents", keptSaleRoutes.list)}
				renderItem={(sale) => <KeptSaleCard onReview={() => setReviewing(sale)} sale={sale} />}
			/>
			{reviewing && (
				<KeptSaleDialog
					onClose={() => setReviewing(null)}
					onIssued={({ id }) => {
						setReviewing(null);
						navigation.navigate("Document", { documentId: id });
					}}
					sale={reviewing}
				/>
			)}
		</Screen>
	);
}
