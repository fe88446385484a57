import { type CatalogItem, productRoutes } from "@pos/core/api/products";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ProductPicker } from "@/components/catalog/ProductPicker";
import { Button, Dialog, Text, toast, toastError } from "@/components/ui";
import { api } from "@/lib/api";
import { useAppNavigation } from "@/navigation/types";
import { catchUp } from "@/services/sync/catalog";
import { useMay } from "@/store/session";
import { closeDialog, useTill } from "@/store/till";
import { addProduct } from "./tillActions";
import { useEnterKey } from "./useEnterKey";

export function UnknownCodeDialog({ code }: { code: string }): ReactNode {
	const { t } = useTranslation("sale");
	const navigation = useAppNavigation();
	const mayEdit = useMay("keepStock");
	const [linking, setLinking] = useState(false);
	useEnterKey(closeDialog, 1);

	function create(): void {
		useTill.setState({ dialog: null, newCode: code });
		navigation.navigate("ProductForm", { barcode: code });
	}

	async function link(item: CatalogItem): Promise<void> {
		const body = item.barcode ? { extraBarcodes: [...item.extraBarcodes, code] } : { barcode: code };
		await api(productRoutes.update, { params: { id: item.id }, body });
		await catchUp();
		// A second tap on the product finds the dialog already closed.
		if (useTill.getState().dialog?.kind !== "unknownCode") return;
		closeDialog();
		toast(t("unknownCode.linked", { name: item.name }));
		addProduct(item);
	}

	return (
		<Dialog
			footer={
				mayEdit && (
					<>
						<Button grow label={t("unknownCode.link")} onPress={() => setLinking(true)} variant="secondary" />
						<Button grow label={t("product.create")} onPress={create} />
					</>
				)
			}
			onClose={closeDialog}
			size="small"
			title={t("unknownCode.title")}
		>
			<Text>{t("unknownCode.message", { code })}</Text>
			{!mayEdit && <Text color="muted">{t("unknownCode.askToAdd")}</Text>}
			{linking && (
				<ProductPicker
					onClose={() => setLinking(false)}
					onPick={(item) => link(item).catch(toastError)}
					title={t("unknownCode.linkTitle", { code })}
				/>
			)}
		</Dialog>
	);
}
