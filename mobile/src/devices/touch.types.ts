import type { ComponentType, PropsWithChildren } from "react";

/** What an on-screen keyboard and finger gestures need. A browser does this by itself. */
export interface Touch {
	Root: ComponentType<PropsWithChildren>;
	/** Fills its parent, less the part that the keyboard covers. */
	AboveKeyboard: ComponentType<PropsWithChildren>;
	/** Scrolls, and keeps the focused field clear of the keyboard. */
	FormScroll: ComponentType<PropsWithChildren>;
	/** A sheet's head, which a swipe down closes. */
	SheetHandle: ComponentType<PropsWithChildren<{ onSwipeDown: () => void }>>;
	/** Drops in from above when it appears. */
	DropIn: ComponentType<PropsWithChildren>;
}
