import { type Checkout, type Closing, checkOut, mayDiscount } from "@pos/core/selling/checkout";
import { type DiscountAsked, discountAsked } from "@pos/core/selling/cuts";
import type { ReactNode } from "react";
import { useDiscountGate } from "@/components/sale/useDiscountGate";
import type { Sale } from "@/components/sale/useSale";
import { haptics } from "@/devices/haptics";
import { isRefusal } from "@/lib/errors";
import { catchUp } from "@/services/sync/catalog";
import { engine } from "@/services/sync/engine";
import { submitDocument } from "@/services/sync/queue";
import { currentCart, useCart } from "@/store/cart";
import { useUser } from "@/store/session";
import { type FinishedSale, finishSale } from "@/store/till";

/** What the server would say of the sale, for when it does not answer. */
const expectedWarnings = ({ shortages, priced, facts }: Sale): FinishedSale["warnings"] => [
	...[...shortages].map(([productId, { code }]) => ({ code, productId })),
	...(priced.needsRate && facts.rate?.stale ? [{ code: "stale_rate" as const }] : []),
];

async function send({ request, preview }: Checkout, expected: FinishedSale["warnings"]): Promise<void> {
	useCart.setState({ sending: true });
	try {
		const outcome = await submitDocument(request, preview);
		haptics.success();
		const warnings = outcome.kind === "issued" ? outcome.document.warnings : expected;
		finishSale({ document: outcome.document, warnings, queued: outcome.kind === "queued" });
	} catch (error) {
		// The till was behind the server, and must show the new total before it is charged again.
		if (isRefusal(error, "total_changed")) await Promise.all([catchUp(), engine.rates.refresh()]);
		useCart.setState({ sending: false });
		haptics.failure();
		throw error;
	}
}

interface Issuing {
	/** Issues the cart through the queue and starts the next one. A refusal is thrown, and the cart stays. */
	issue: (closing: Closing) => Promise<void>;
	sending: boolean;
	approvalDialog: ReactNode;
}

export function useIssue(sale: Sale): Issuing {
	const user = useUser();
	const sending = useCart((state) => state.sending);
	const { approve, approvalDialog } = useDiscountGate(sale);

	async function issue(closing: Closing): Promise<void> {
		const { cart, priced, facts } = sale;
		if (useCart.getState().sending || currentCart().id !== cart.id) return;
		const checkout = (): Checkout =>
			checkOut(
				{ ...cart, approval: currentCart().approval },
				priced,
				closing,
				{ ...facts, now: engine.link.now() },
				user,
			);
		const expected = expectedWarnings(sale);
		// A line scanned while the PIN was being typed is not in this total, so the cashier confirms again.
		const approved = async (asked: DiscountAsked): Promise<boolean> =>
			(await approve(asked)) && currentCart().lines === cart.lines;

		const asked = discountAsked(priced.cuts, user);
		if (!mayDiscount(cart, user, asked) && !(await approved(asked))) return;
		try {
			await send(checkout(), expected);
		} catch (error) {
			// The owner may have lowered the limit a moment ago.
			if (!isRefusal(error, "discount_over_limit")) throw error;
			const { upTo, givenAway } = error.details ?? {};
			if (await approved({ upTo: Number(upTo), givenAway: Number(givenAway) }))
				await send(checkout(), expected);
		}
	}

	return { issue, sending, approvalDialog };
}
