import type * as Native from "./network";

export const watchNetwork: typeof Native.watchNetwork = (onChange) => {
	const report = (): void => onChange(navigator.onLine);
	window.addEventListener("online", report);
	window.addEventListener("offline", report);
	return () => {
		window.removeEventListener("online", report);
		window.removeEventListener("offline", report);
	};
};
