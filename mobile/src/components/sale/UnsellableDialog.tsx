import { itemObstacle } from "@pos/core/selling/cart-pricing";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Dialog, Text } from "@/components/ui";
import { errorMessage } from "@/lib/errors";
import { useAppNavigation } from "@/navigation/types";
import { getCatalogItem } from "@/services/sync/catalog";
import { currentCart } from "@/store/cart";
import { useMay } from "@/store/session";
import { closeDialog } from "@/store/till";
import { useEnterKey } from "./useEnterKey";

export function UnsellableDialog({ productId }: { productId: string }): ReactNode {
	const { t } = useTranslation("sale");
	const navigation = useAppNavigation();
	const mayEdit = useMay("keepStock");
	const item = getCatalogItem(productId);
	const obstacle = item && itemObstacle(item, currentCart().type);
	useEnterKey(closeDialog, 1);

	function edit(): void {
		closeDialog();
		navigation.navigate("ProductForm", { productId });
	}

	return (
		<Dialog
			footer={mayEdit && <Button grow label={t("product.edit")} onPress={edit} />}
			onClose={closeDialog}
			size="small"
			title={t("product.blocked")}
		>
			{obstacle && <Text>{errorMessage(obstacle)}</Text>}
			{!mayEdit && <Text color="muted">{t("product.askToFix")}</Text>}
		</Dialog>
	);
}
