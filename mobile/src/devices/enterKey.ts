/** A phone reports Enter only to the focused text field, whose `onSubmitEditing` then moves the sale on. */
export const listenForEnter =
	(_onEnter: () => boolean): (() => void) =>
	() =>
		undefined;

/** True where a field can take the focus unasked, since no keyboard will rise over the screen. */
export const isDesktop: boolean = false;
