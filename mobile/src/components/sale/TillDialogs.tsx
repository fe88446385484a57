import type { Contact } from "@pos/core/api/contacts";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { CustomerPicker } from "@/components/contacts/CustomerPicker";
import { DiscountDialog } from "@/components/order/DiscountDialog";
import { LineDialog } from "@/components/order/LineDialog";
import { ParkedSalesDialog } from "@/components/order/ParkedSalesDialog";
import { PaymentDialog } from "@/components/payment/PaymentDialog";
import { QuoteDialog } from "@/components/payment/QuoteDialog";
import { changeCart } from "@/store/cart";
import { closeDialog, useTill } from "@/store/till";
import { UnknownCodeDialog } from "./UnknownCodeDialog";
import { UnsellableDialog } from "./UnsellableDialog";
import type { Sale } from "./useSale";

/** The one dialog that the till has open, drawn by the screen in front. */
export function TillDialogs({ sale }: { sale: Sale }): ReactNode {
	const dialog = useTill((till) => till.dialog);
	if (!useIsFocused() || !dialog) return null;

	function chooseCustomer(customer: Contact | null): void {
		const same = customer?.id === sale.cart.customerId;
		changeCart({
			customerId: customer?.id ?? null,
			useExemption: same && !!customer?.exemption && sale.cart.useExemption,
		});
		closeDialog();
	}

	switch (dialog.kind) {
		case "checkout":
			return sale.cart.type === "quote" ? <QuoteDialog sale={sale} /> : <PaymentDialog sale={sale} />;
		case "customer":
			return <CustomerPicker chosenId={sale.cart.customerId} onClose={closeDialog} onPick={chooseCustomer} />;
		case "parked":
			return <ParkedSalesDialog facts={sale.facts} />;
		case "line": {
			const row = sale.priced.rows.find(({ line }) => line.key === dialog.key);
			return (
				row?.priced && (
					<LineDialog isNew={dialog.isNew} key={dialog.key} priced={row.priced} row={row} sale={sale} />
				)
			);
		}
		case "discount":
			return <DiscountDialog lineKey={dialog.key} sale={sale} />;
		case "unknownCode":
			return <UnknownCodeDialog code={dialog.code} />;
		case "unsellable":
			return <UnsellableDialog productId={dialog.productId} />;
	}
}
