import { type ReactNode, useEffect, useRef, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { ScanBurst } from "@/components/scan/scanBurst";
import { currentScanListener, useScanListeners } from "@/components/scan/scanListeners";
import { reportEnter } from "./enterKey";

// On a phone React Native reports hardware keys only to the focused text field. So every field watches its own
// text for a scan, and a hidden one holds the focus while no other does.

type FieldProps = Pick<TextInputProps, "value" | "onChangeText" | "onSubmitEditing">;

const REFOCUS_MS = 400;
/** Some scanners end with two Enters, and the second must not open the payment. Keys reach JavaScript late here. */
const SECOND_ENTER_MS = 150;

/** What was typed to turn one text into the other, wherever the caret was. */
function inserted(before: string, after: string): string {
	// A number field selects its text on focus, so the first key replaces all of it.
	if (after.length === 1) return after;
	let start = 0;
	while (start < before.length && before[start] === after[start]) start++;
	let kept = 0;
	while (kept < Math.min(before.length, after.length) - start && before.at(-1 - kept) === after.at(-1 - kept))
		kept++;
	return after.slice(start, after.length - kept);
}

/** Wraps a text field's props so that a scan typed into it goes to the screen's listener instead. */
export function useScanAwareField(field: FieldProps): FieldProps {
	const [burst] = useState(() => new ScanBurst());
	const text = useRef({ beforeBurst: "", latest: "" });
	return {
		value: field.value,
		onChangeText: (next) => {
			const now = Date.now();
			// Within a burst `value` lags behind the keys, so the last text seen is the one to compare with.
			const previous = burst.continues(now) ? text.current.latest : (field.value ?? "");
			const characters = inserted(previous, next);
			if (characters === "") burst.reset();
			else if (burst.type(characters, now)) text.current.beforeBurst = previous;
			text.current.latest = next;
			field.onChangeText?.(next);
		},
		onSubmitEditing: (event) => {
			const code = burst.enter(Date.now());
			const onScan = currentScanListener();
			if (code === null || !onScan) return field.onSubmitEditing?.(event);
			field.onChangeText?.(text.current.beforeBurst);
			onScan(code);
		},
	};
}

function HiddenField(): ReactNode {
	const input = useRef<TextInput>(null);
	const scannedAt = useRef(0);
	const [value, setValue] = useState("");

	useEffect(() => {
		const takeFreeFocus = (): void => {
			if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
		};
		takeFreeFocus();
		const timer = setInterval(takeFreeFocus, REFOCUS_MS);
		return () => clearInterval(timer);
	}, []);

	return (
		<TextInput
			accessibilityElementsHidden
			autoCapitalize="none"
			autoCorrect={false}
			caretHidden
			importantForAccessibility="no"
			onChangeText={setValue}
			// Only a hardware keyboard can type here, so whatever ends in Enter is a code, at any pace.
			onSubmitEditing={({ nativeEvent }) => {
				setValue("");
				const code = nativeEvent.text.trim();
				if (code) {
					scannedAt.current = Date.now();
					currentScanListener()?.(code);
				} else if (Date.now() - scannedAt.current > SECOND_ENTER_MS) reportEnter();
			}}
			ref={input}
			showSoftInputOnFocus={false}
			style={{ position: "absolute", width: 1, height: 1, opacity: 0 }}
			submitBehavior="submit"
			testID="keyboard-scanner"
			value={value}
		/>
	);
}

/** Mounted once, at the root. */
export function KeyboardScanner(): ReactNode {
	return useScanListeners((state) => state.listeners.length > 0) && <HiddenField />;
}
