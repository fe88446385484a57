import { type Cart, cartSchema, emptyCart } from "@pos/core/selling/cart";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { page } from "@/devices/page";
import { newId } from "@/lib/ids";
import { persisted } from "@/lib/storage";

const storedSchema = z.object({
	cart: cartSchema,
	/** The cart is being issued. Found true at start-up, the app was closed before it knew the outcome. */
	sending: z.boolean(),
});

// A browser makes no ids over plain HTTP, where the app shows only its notice about HTTPS.
const firstId = page.isSecure ? newId() : "";

/** The sale being built, kept across a restart. */
export const useCart = create<z.output<typeof storedSchema>>()(
	persist(
		(): z.output<typeof storedSchema> => ({ cart: emptyCart(firstId), sending: false }),
		persisted("cart", storedSchema),
	),
);

export const currentCart = (): Cart => useCart.getState().cart;

export const editCart = (edit: (cart: Cart) => Cart): void =>
	void useCart.setState({ cart: edit(currentCart()) });

export const changeCart = (changes: Partial<Cart>): void => editCart((cart) => ({ ...cart, ...changes }));

export const startCart = (cart: Cart = emptyCart(newId())): void =>
	void useCart.setState({ cart, sending: false });
