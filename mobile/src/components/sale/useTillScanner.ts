import { useEffect } from "react";
import { useKeyboardScanner } from "@/components/scan/useKeyboardScanner";
import { useCatalogLoading } from "@/services/sync/catalog";
import { useCart } from "@/store/cart";
import { addScanned } from "./tillActions";

const waiting: string[] = [];

/** Adds what a scanner reads. While the catalogue loads or a sale is being issued, the scans wait their turn. */
export function useTillScanner(): void {
	const sending = useCart((state) => state.sending);
	const busy = useCatalogLoading() || sending;
	useKeyboardScanner((code) => (busy ? void waiting.push(code) : addScanned(code)));
	useEffect(() => {
		if (!busy) waiting.splice(0).forEach(addScanned);
	}, [busy]);
}
