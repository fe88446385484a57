import { useEffect } from "react";
import { ScanBurst } from "@/components/scan/scanBurst";
import { currentScanListener } from "@/components/scan/scanListeners";
import type * as Native from "./keyboardScanner";

type Field = HTMLInputElement | HTMLTextAreaElement;

/** Some scanners end with a carriage return and a line feed, which arrive as two Enters. */
const SECOND_ENTER_MS = 25;

const isField = (target: unknown): target is Field =>
	target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

/** Ctrl with Alt is AltGr, which types characters. */
const isCharacter = ({ key, repeat, metaKey, ctrlKey, altKey }: KeyboardEvent): boolean =>
	key.length === 1 && !repeat && !metaKey && (!ctrlKey || altKey);

/** Gives back a function that puts the field as it is now. */
function remember(field: Field): () => void {
	const { value, selectionStart, selectionEnd } = field;
	return () => {
		// React ignores a value set on the element itself; through the prototype it sees an edit.
		Reflect.set(Object.getPrototypeOf(field), "value", value, field);
		field.dispatchEvent(new Event("input", { bubbles: true }));
		if (selectionStart !== null) field.setSelectionRange(selectionStart, selectionEnd);
	};
}

function listen(): () => void {
	const burst = new ScanBurst();
	const undo = new Map<Field, () => void>();
	let scannedAt = Number.NEGATIVE_INFINITY;

	const onKeyDown = (event: KeyboardEvent): void => {
		const onScan = currentScanListener();
		// Autofill sends key events with no key.
		if (!onScan || !event.key || ["Shift", "CapsLock", "AltGraph", "Alt"].includes(event.key)) return;
		if (event.key === "Enter") {
			const code = burst.enter(event.timeStamp);
			if (code === null && event.timeStamp - scannedAt > SECOND_ENTER_MS) return;
			event.preventDefault();
			event.stopImmediatePropagation();
			if (code === null) return;
			scannedAt = event.timeStamp;
			for (const restore of undo.values()) restore();
			onScan(code);
		} else if (isCharacter(event)) {
			if (burst.type(event.key, event.timeStamp)) undo.clear();
			if (isField(event.target) && !undo.has(event.target)) undo.set(event.target, remember(event.target));
		} else burst.reset();
	};

	window.addEventListener("keydown", onKeyDown, true);
	return () => window.removeEventListener("keydown", onKeyDown, true);
}

/** The page sees every key before any field does. */
export const KeyboardScanner: typeof Native.KeyboardScanner = () => {
	useEffect(listen, []);
	return null;
};

export const useScanAwareField: typeof Native.useScanAwareField = (field) => field;
