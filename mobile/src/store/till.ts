import type { Document, DocumentWarning } from "@pos/core/api/documents";
import { create } from "zustand";
import { startCart, useCart } from "./cart";

export type TillDialog =
	| { kind: "checkout" | "customer" | "parked" }
	/** `isNew` takes the line off again if no price is given. */
	| { kind: "line"; key: number; isNew?: boolean }
	/** With no key, the whole sale's. */
	| { kind: "discount"; key?: number }
	| { kind: "unknownCode"; code: string }
	| { kind: "unsellable"; productId: string };

export interface FinishedSale {
	document: Document;
	warnings: Omit<DocumentWarning, "message">[];
	/** The server did not have it yet. */
	queued: boolean;
}

interface TillState {
	dialog: TillDialog | null;
	/** The key of the line that shows its controls. */
	openLine: number | null;
	/** Charging was tried, so what stops it is shown. */
	blocked: boolean;
	finished: FinishedSale | null;
	/** An unknown code for which the cashier left to create a product. */
	newCode: string | null;
}

const idle: TillState = { dialog: null, openLine: null, blocked: false, finished: null, newCode: null };

/** What the Sale screen is showing. */
export const useTill = create<TillState>(() => idle);

useCart.subscribe(({ cart }, before) => {
	if (cart.id !== before.cart.id) useTill.setState(idle);
});

export const showDialog = (dialog: TillDialog): void => useTill.setState({ dialog });

export const closeDialog = (): void => useTill.setState({ dialog: null });

export function finishSale(finished: FinishedSale): void {
	startCart();
	useTill.setState({ finished });
}

export const dismissFinished = (): void => useTill.setState({ finished: null });
