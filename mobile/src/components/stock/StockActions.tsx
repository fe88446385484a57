import type { CatalogItem } from "@pos/core/api/products";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { useAppNavigation } from "@/navigation/types";
import { useMay } from "@/store/session";
import { AdjustDialog } from "./AdjustDialog";
import { RecountDialog } from "./RecountDialog";

/** Count, adjust and sell: those that the user's role allows. */
export function StockActions({ item }: { item: CatalogItem }): ReactNode {
	const { t } = useTranslation("inventory");
	const navigation = useAppNavigation();
	const [dialog, setDialog] = useState<"count" | "adjust">();
	const corrects = useMay("keepStock") && !item.isService;
	const sells = useMay("sell") && !item.archived;
	const close = (): void => setDialog(undefined);
	return (
		<>
			{corrects && (
				<Button grow label={t("stock.count")} onPress={() => setDialog("count")} variant="secondary" />
			)}
			{corrects && (
				<Button grow label={t("stock.adjust")} onPress={() => setDialog("adjust")} variant="secondary" />
			)}
			{sells && (
				<Button
					grow
					label={t("stock.sell")}
					onPress={() => navigation.navigate("Sale", { addProductId: item.id })}
				/>
			)}
			{dialog === "count" && <RecountDialog item={item} onClose={close} />}
			{dialog === "adjust" && <AdjustDialog item={item} onClose={close} />}
		</>
	);
}
