const listeners = new Set<() => boolean>();

/** Hears Enter while no field on the screen has the focus. `onEnter` says whether it took the key. */
export function listenForEnter(onEnter: () => boolean): () => void {
	listeners.add(onEnter);
	return () => void listeners.delete(onEnter);
}

/** A phone reports Enter only to a text field, so the scanner's hidden one passes it on. */
export const reportEnter = (): boolean => [...listeners].some((onEnter) => onEnter());

/** True where a field can take the focus unasked, since no keyboard will rise over the screen. */
export const isDesktop: boolean = false;
