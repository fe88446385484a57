import type { Inquiry } from "@pos/core/api/inquiries";
import { isServable } from "@pos/core/inquiries/states";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { useAppNavigation } from "@/navigation/types";
import { useMay } from "@/store/session";
import { ActionButton } from "./ActionButton";
import { holdStock } from "./actions";
import { HoldDialog } from "./HoldDialog";

/** The steps toward a sale: hold, then sell. */
export function InquiryFooter({ inquiry }: { inquiry: Inquiry }): ReactNode {
	const { t } = useTranslation("inquiries");
	const navigation = useAppNavigation();
	const maySell = useMay("sell");
	const [holding, setHolding] = useState(false);
	const { id, kind, status, documentId } = inquiry;
	const held = status === "held";
	const asksHold = status === "open" && kind === "hold";
	const servable = isServable(status);
	return (
		<>
			{servable && (
				<Button
					grow
					label={t(held ? "hold.change" : asksHold ? "hold.adjust" : "hold.start")}
					onPress={() => setHolding(true)}
					variant="secondary"
				/>
			)}
			{asksHold && <ActionButton grow label={t("hold.confirm")} run={() => holdStock(inquiry)} />}
			{servable && !asksHold && maySell && (
				<Button
					grow
					label={t("sell")}
					onPress={() => navigation.navigate("Sale", held ? { holdId: id } : { inquiryId: id })}
					variant={held ? "primary" : "secondary"}
				/>
			)}
			{documentId !== null && maySell && (
				<Button
					grow
					label={t("seeSale")}
					onPress={() => navigation.navigate("Document", { documentId })}
					variant="secondary"
				/>
			)}
			{holding && <HoldDialog inquiry={inquiry} onClose={() => setHolding(false)} />}
		</>
	);
}
