import { type CatalogItem, type Pack, productRoutes } from "@pos/core/api/products";
import Link from "lucide-react-native/icons/link";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ProductPicker } from "@/components/catalog/ProductPicker";
import type { OnScan } from "@/components/scan/scanListeners";
import { useKeyboardScanner } from "@/components/scan/useKeyboardScanner";
import { Button, Dialog, Text, toast, toastError, useDialogOpen } from "@/components/ui";
import { haptics } from "@/devices/haptics";
import { api } from "@/lib/api";
import { useAppNavigation } from "@/navigation/types";
import { catchUp, findScanned } from "@/services/sync/catalog";
import { useMay } from "@/store/session";

interface UnknownCodeProps {
	code: string;
	onLinked: () => void;
	onClose: () => void;
}

function UnknownCodeDialog({ code, onLinked, onClose }: UnknownCodeProps): ReactNode {
	const { t } = useTranslation("inventory");
	const navigation = useAppNavigation();
	const keepsStock = useMay("keepStock");
	const [linking, setLinking] = useState(false);

	function create(): void {
		onClose();
		navigation.navigate("ProductForm", { barcode: code });
	}

	async function link({ id, name, barcode, extraBarcodes }: CatalogItem): Promise<void> {
		setLinking(false);
		const body = barcode ? { extraBarcodes: [...extraBarcodes, code] } : { barcode: code };
		await api(productRoutes.update, { params: { id }, body });
		await catchUp();
		toast(t("unknownCode.linked", { name }), "good");
		onClose();
		onLinked();
	}

	return (
		<Dialog onClose={onClose} size="small" title={t("unknownCode.title")}>
			<Text>{t("unknownCode.message", { code })}</Text>
			{keepsStock ? (
				<>
					<Button icon={Plus} label={t("unknownCode.create")} onPress={create} />
					<Button
						icon={Link}
						label={t("unknownCode.link")}
						onPress={() => setLinking(true)}
						variant="secondary"
					/>
				</>
			) : (
				<Text color="muted">{t("unknownCode.askStaff")}</Text>
			)}
			{linking && (
				<ProductPicker onClose={() => setLinking(false)} onPick={(item) => link(item).catch(toastError)} />
			)}
		</Dialog>
	);
}

/**
 * Turns scans into products. It hears a keyboard-style scanner by itself; give `onScan` to the camera button, and
 * render `unknownCode`, which offers to create or link a product for a code that none has.
 */
export function useProductScan(onFound: (item: CatalogItem, pack: Pack | null) => void): {
	onScan: OnScan;
	unknownCode: ReactNode;
} {
	const [unknown, setUnknown] = useState<string>();
	const covered = useDialogOpen();

	function onScan(code: string): void {
		const found = findScanned(code);
		if (found) onFound(found.item, found.pack);
		else setUnknown(code);
	}
	// Under a dialog the scan is still taken, or its digits would be typed and saved as a quantity.
	useKeyboardScanner((code) => (covered ? haptics.failure() : onScan(code)));

	return {
		onScan,
		unknownCode: unknown !== undefined && (
			<UnknownCodeDialog
				code={unknown}
				onClose={() => setUnknown(undefined)}
				onLinked={() => onScan(unknown)}
			/>
		),
	};
}
