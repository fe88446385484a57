import { cartSchema } from "@pos/core/selling/cart";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { persisted } from "@/lib/storage";
import { currentCart, startCart } from "./cart";

const storedSchema = z.object({ sales: z.array(z.object({ cart: cartSchema, parkedAt: z.number() })) });
type ParkedSales = z.output<typeof storedSchema>;
export type ParkedSale = ParkedSales["sales"][number];

/** Newest first, kept across a restart. */
export const useParkedSales = create<ParkedSales>()(
	persist((): ParkedSales => ({ sales: [] }), persisted("parkedSales", storedSchema)),
);

/** Sets the current sale aside and starts an empty one. False if there was nothing to set aside. */
export function parkCart(): boolean {
	const cart = currentCart();
	if (cart.lines.length === 0) return false;
	useParkedSales.setState(({ sales }) => ({ sales: [{ cart, parkedAt: Date.now() }, ...sales] }));
	startCart();
	return true;
}

export const dropParked = (sale: ParkedSale): void =>
	void useParkedSales.setState(({ sales }) => ({ sales: sales.filter((each) => each !== sale) }));

/** The current sale takes its place in the list. */
export function resumeParked(sale: ParkedSale): void {
	parkCart();
	startCart(sale.cart);
	dropParked(sale);
}
