import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffectEvent } from "react";
import { addScanListener, type OnScan } from "./scanListeners";

/**
 * Hears a keyboard-style scanner while the screen is in front, wherever the focus is. The scanned characters are
 * taken back out of the focused field, and the scanner's Enter submits nothing.
 */
export function useKeyboardScanner(onScan: OnScan, enabled = true): void {
	const hear = useEffectEvent(onScan);
	useFocusEffect(useCallback(() => (enabled ? addScanListener((code) => hear(code)) : undefined), [enabled]));
}
