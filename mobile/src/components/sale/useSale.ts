import type { Cart } from "@pos/core/selling/cart";
import {
	type PricedCart,
	priceCart,
	type Shortage,
	shortagesOf,
	type TillFacts,
} from "@pos/core/selling/cart-pricing";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { getCatalogItem } from "@/services/sync/catalog";
import { engine } from "@/services/sync/engine";
import { getCustomer, useUsdRate } from "@/services/sync/lookups";
import { useCart } from "@/store/cart";
import { useCompany } from "@/store/session";

export interface Sale {
	cart: Cart;
	facts: TillFacts;
	priced: PricedCart;
	shortages: Map<string, Shortage>;
}

/** The current cart, priced again whenever it, one of its products, its customer or the rate changes. */
export function useSale(): Sale {
	const cart = useCart((state) => state.cart);
	const company = useCompany();
	const rate = useUsdRate();
	const customer = useStore(engine.customers.state, () => getCustomer(cart.customerId ?? "") ?? null);
	const items = useStore(
		engine.replica.state,
		useShallow(() => cart.lines.map((line) => getCatalogItem(line.productId))),
	);
	// `items` is a dependency because it is what `getCatalogItem` will answer
	return useMemo(() => {
		const facts = { company, customer, rate, now: engine.link.now(), itemOf: getCatalogItem };
		const priced = priceCart(cart, facts);
		return { cart, facts, priced, shortages: shortagesOf(cart, priced.rows) };
	}, [cart, company, customer, rate, items]);
}
