import type { Cart } from "@pos/core/selling/cart";
import { priceCart } from "@pos/core/selling/cart-pricing";
import { mayDiscount } from "@pos/core/selling/checkout";
import { type DiscountAsked, discountAsked, isNoMoreThan } from "@pos/core/selling/cuts";
import type { ReactNode } from "react";
import { useApproval } from "@/components/approval/useApproval";
import { changeCart, currentCart, editCart } from "@/store/cart";
import { useUser } from "@/store/session";
import type { Sale } from "./useSale";

interface DiscountGate {
	/** True once a supervisor has approved that discount on this sale. */
	approve: (asked: DiscountAsked) => Promise<boolean>;
	/** Makes a change, after asking for a PIN if it gives away more past the user's limit. False if it was not made. */
	applyIfAllowed: (edit: (cart: Cart) => Cart) => Promise<boolean>;
	approvalDialog: ReactNode;
}

export function useDiscountGate({ facts, priced }: Sale): DiscountGate {
	const user = useUser();
	const { requestApproval, approvalDialog } = useApproval();

	async function approve(asked: DiscountAsked): Promise<boolean> {
		const approvedBy = await requestApproval({ documentId: currentCart().id, kind: "discount", ...asked });
		if (approvedBy !== null) changeCart({ approval: { ...asked, approvedBy, userId: user.id } });
		return approvedBy !== null;
	}

	async function applyIfAllowed(edit: (cart: Cart) => Cart): Promise<boolean> {
		const next = edit(currentCart());
		const asked = discountAsked(priceCart(next, facts).cuts, user);
		const allowed =
			isNoMoreThan(asked, discountAsked(priced.cuts, user)) ||
			mayDiscount(next, user, asked) ||
			(await approve(asked));
		if (allowed) editCart(edit);
		return allowed;
	}

	return { approve, applyIfAllowed, approvalDialog };
}
