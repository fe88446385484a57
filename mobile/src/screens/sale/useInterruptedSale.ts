import { documentRoutes } from "@pos/core/api/documents";
import { useEffect } from "react";
import { finishSale } from "@/components/payment/useIssue";
import { api } from "@/lib/api";
import { useCatalogLoading } from "@/services/sync/catalog";
import { engine } from "@/services/sync/engine";
import { currentCart, useCart } from "@/store/cart";

const WAIT_MS = 2000;

/** Read at start-up, before this run of the app can have sent anything. */
let interrupted = useCart.getState().sending;

async function findOutcome(): Promise<void> {
	const { id } = currentCart();
	const job = engine.outbox.state.getState().items.find((item) => item.id === id)?.job;
	if (job?.kind === "document") return finishSale({ document: job.slip, warnings: [], queued: true });
	const document = await api(documentRoutes.get, { params: { id } }, { timeoutMs: WAIT_MS }).catch(
		() => null,
	);
	if (document) finishSale({ document, warnings: [], queued: false });
	else useCart.setState({ sending: false });
}

/** If the app was closed while a sale was being issued, shows that sale. Its cart must not be added to. */
export function useInterruptedSale(): void {
	const loading = useCatalogLoading();
	useEffect(() => {
		if (loading || !interrupted) return;
		interrupted = false;
		void findOutcome();
	}, [loading]);
}
