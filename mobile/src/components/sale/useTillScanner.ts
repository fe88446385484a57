import { useFocusEffect } from "@react-navigation/native";
import { useEffect } from "react";
import { useKeyboardScanner } from "@/components/scan/useKeyboardScanner";
import { findScanned, useCatalogLoading } from "@/services/sync/catalog";
import { useCart } from "@/store/cart";
import { useTill } from "@/store/till";
import { addScanned } from "./tillActions";

const waiting: string[] = [];

/** The customer is still waiting for the product that was just created. */
function addCreated(): void {
	const { newCode } = useTill.getState();
	if (newCode === null) return;
	useTill.setState({ newCode: null });
	if (findScanned(newCode)) addScanned(newCode);
}

/** Adds what a scanner reads. While the catalogue loads or a sale is being issued, the scans wait their turn. */
export function useTillScanner(): void {
	const sending = useCart((state) => state.sending);
	const busy = useCatalogLoading() || sending;
	useKeyboardScanner((code) => (busy ? void waiting.push(code) : addScanned(code)));
	useFocusEffect(addCreated);
	useEffect(() => {
		if (!busy) waiting.splice(0).forEach(addScanned);
	}, [busy]);
}
