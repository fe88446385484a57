import type { PublicProduct } from "@pos/core/api/storefront";
import { create } from "zustand";
import { persist } from "zustand/middleware";

export interface OrderLine {
	product: PublicProduct;
	qty: number;
}

interface Order {
	lines: OrderLine[];
}

export const useOrder = create<Order>()(persist((): Order => ({ lines: [] }), { name: "tienda.order" }));

/** A quantity of zero takes the product out. */
export function setOrdered(product: PublicProduct, qty: number): void {
	const { lines } = useOrder.getState();
	const changed = lines.some((line) => line.product.id === product.id)
		? lines.map((line) => (line.product.id === product.id ? { product, qty } : line))
		: [...lines, { product, qty }];
	useOrder.setState({ lines: changed.filter((line) => line.qty > 0) });
}
