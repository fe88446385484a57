import { useDeferredValue, useEffect, useEffectEvent } from "react";

/**
 * In place of `autoFocus`, in a dialog that opens over another. In a browser the lower dialog holds on to the focus
 * for one more render, and would take it back.
 */
export function useFocusOnOpen(focus: () => unknown): void {
	const opened = useDeferredValue(true, false);
	const takeFocus = useEffectEvent(focus);
	useEffect(() => {
		if (opened) takeFocus();
	}, [opened]);
}
