import { useCallback, useLayoutEffect, useRef } from "react";

/** One function that always calls the newest `handler`, so that a memoised child is not drawn again for it. */
export function useLasting<Args extends unknown[]>(
	handler: (...args: Args) => void,
): (...args: Args) => void {
	const newest = useRef(handler);
	useLayoutEffect(() => {
		newest.current = handler;
	});
	return useCallback((...args: Args) => newest.current(...args), []);
}
