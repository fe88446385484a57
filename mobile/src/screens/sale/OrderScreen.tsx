import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Order } from "@/components/order/Order";
import { OrderActions } from "@/components/order/OrderActions";
import { TillDialogs } from "@/components/sale/TillDialogs";
import { charge } from "@/components/sale/tillActions";
import { useEnterKey } from "@/components/sale/useEnterKey";
import { useSale } from "@/components/sale/useSale";
import { useTillScanner } from "@/components/sale/useTillScanner";
import { Screen } from "@/components/ui";
import type { ScreenProps } from "@/navigation/types";
import { useCart } from "@/store/cart";

/** The order on a phone, where it does not fit beside the catalogue. */
export function OrderScreen({ navigation }: ScreenProps<"Order">): ReactNode {
	const { t } = useTranslation("sale");
	const sale = useSale();
	useTillScanner();
	useEnterKey(() => charge(sale), 0);

	// Once the order is issued, parked or cleared, the next one starts at the catalogue.
	useEffect(
		() =>
			useCart.subscribe(({ cart }, before) => {
				if (cart.id !== before.cart.id && cart.lines.length === 0) navigation.navigate("Sale");
			}),
		[navigation],
	);

	return (
		<Screen
			actions={<OrderActions />}
			scroll={false}
			title={t(sale.cart.type === "quote" ? "order.quoteTitle" : "order.title")}
			width="form"
		>
			<Order sale={sale} />
			<TillDialogs sale={sale} />
		</Screen>
	);
}
