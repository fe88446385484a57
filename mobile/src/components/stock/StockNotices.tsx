import { type CatalogItem, productRoutes } from "@pos/core/api/products";
import { saleObstacle } from "@pos/core/selling/pricing";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, toast, toastError } from "@/components/ui";
import { api } from "@/lib/api";
import { useAppNavigation } from "@/navigation/types";
import { catchUp } from "@/services/sync/catalog";
import { useMay } from "@/store/session";

/** Why the product cannot be sold, or why its figures need a look, with the way to mend it. */
export function StockNotices({ item }: { item: CatalogItem }): ReactNode {
	const { t } = useTranslation(["inventory", "common"]);
	const navigation = useAppNavigation();
	const keepsStock = useMay("keepStock");
	const obstacle = saleObstacle(item);

	async function restore(): Promise<void> {
		await api(productRoutes.update, { params: { id: item.id }, body: { archived: false } });
		await catchUp();
		toast(t("stock.restored"), "good");
	}

	if (obstacle === "product_archived") {
		const action = { label: t("stock.restore"), onPress: () => restore().catch(toastError) };
		return <Banner action={keepsStock ? action : undefined} message={t("stock.archived")} tone="neutral" />;
	}
	const edit = {
		label: t("common:edit"),
		onPress: () => navigation.navigate("ProductForm", { productId: item.id }),
	};
	return (
		<>
			{obstacle && (
				<Banner action={keepsStock ? edit : undefined} message={t(`stock.${obstacle}`)} tone="warning" />
			)}
			{item.isService && <Banner message={t("stock.service")} tone="neutral" />}
			{!item.isService && item.stock < 0 && <Banner message={t("stock.negative")} tone="warning" />}
		</>
	);
}
