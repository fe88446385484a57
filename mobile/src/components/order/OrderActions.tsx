import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, confirm, IconButton, Row } from "@/components/ui";
import { startCart, useCart } from "@/store/cart";
import { useParkedSales } from "@/store/parkedSales";
import { showDialog } from "@/store/till";

/** Beside the order's title: the parked sales, and starting over. */
export function OrderActions(): ReactNode {
	const { t } = useTranslation("sale");
	const parked = useParkedSales((state) => state.sales.length);
	const started = useCart(
		({ cart }) => cart.lines.length > 0 || cart.customerId !== null || cart.hold !== null,
	);

	async function clear(): Promise<void> {
		const question = {
			title: t("order.clearQuestion"),
			message: t("order.clearMessage"),
			confirmLabel: t("order.clear"),
			danger: true,
		};
		if (await confirm(question)) startCart();
	}

	return (
		<Row gap="none">
			{parked > 0 && (
				<Button
					label={t("parked.open", { count: parked })}
					onPress={() => showDialog({ kind: "parked" })}
					size="small"
					variant="ghost"
				/>
			)}
			{started && <IconButton icon={Trash2} label={t("order.clear")} onPress={clear} />}
		</Row>
	);
}
