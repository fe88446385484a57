/** A phone reports Enter only to the focused text field, whose `onSubmitEditing` then moves the sale on. */
export const listenForEnter =
	(_onEnter: () => boolean): (() => void) =>
	() =>
		undefined;
