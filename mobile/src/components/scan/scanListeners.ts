import { create } from "zustand";

export type OnScan = (code: string) => void;

/** Whoever asked last gets the scans, so a dialog takes them over from the screen behind it. */
export const useScanListeners = create<{ listeners: OnScan[] }>(() => ({ listeners: [] }));

export const currentScanListener = (): OnScan | undefined => useScanListeners.getState().listeners.at(-1);

export function addScanListener(listener: OnScan): () => void {
	useScanListeners.setState(({ listeners }) => ({ listeners: [...listeners, listener] }));
	return () =>
		useScanListeners.setState(({ listeners }) => ({
			listeners: listeners.filter((each) => each !== listener),
		}));
}
