import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { addScanListener } from "@/components/scan/scanListeners";
import { NumberField } from "@/components/ui";
import { listenForEnter } from "@/devices/enterKey";
import { KeyboardScanner } from "@/devices/keyboardScanner";

let scans;
let submitted;
let stopListening;

function Cash() {
	const [value, onChange] = useState(4000);
	return <NumberField label="Efectivo" onChange={onChange} onSubmitEditing={submitted} value={value} />;
}

const cash = () => screen.getByLabelText("Efectivo");

/** Types after the field's text, or over it as when it is selected, and presses Enter. */
function type(text: string, { gapMs, over = false }) {
	let shown = over ? "" : cash().props.value;
	for (const character of text) {
		shown += character;
		fireEvent.changeText(cash(), shown);
		jest.advanceTimersByTime(gapMs);
	}
	fireEvent(cash(), "submitEditing", { nativeEvent: { text: shown } });
}

beforeEach(() => {
	jest.useFakeTimers();
	scans = [];
	submitted = jest.fn();
	stopListening = addScanListener((code) => scans.push(code));
});
afterEach(() => {
	act(stopListening);
	jest.useRealTimers();
});

test("case 22: a scan is taken back out of the focused field, and its Enter submits nothing", () => {
	render(<Cash />);
	type("7441000000017", { gapMs: 8 });
	type("4006381333931", { gapMs: 8, over: true });
	expect(scans).toEqual(["7441000000017", "4006381333931"]);
	expect(cash().props.value).toBe("4000");
	expect(submitted).not.toHaveBeenCalled();
});

test.each([
	["12345", 120],
	["20000", 20],
])("%s typed at %i ms a key is a person's", (text, gapMs) => {
	render(<Cash />);
	type(text, { gapMs, over: true });
	expect([scans, cash().props.value]).toEqual([[], text]);
	expect(submitted).toHaveBeenCalledTimes(1);
});

test("with no field in focus a hidden one takes the scan, only while a screen listens", () => {
	render(<KeyboardScanner />);
	const hidden = () => screen.queryByTestId("keyboard-scanner", { includeHiddenElements: true });
	expect(hidden().props.showSoftInputOnFocus).toBe(false);
	fireEvent(hidden(), "submitEditing", { nativeEvent: { text: "TOR-08" } });
	expect(scans).toEqual(["TOR-08"]);
	act(stopListening);
	expect(hidden()).toBeNull();
});

test("Enter alone moves the sale on, but not the second Enter that a scanner ends with", () => {
	render(<KeyboardScanner />);
	const hidden = screen.getByTestId("keyboard-scanner", { includeHiddenElements: true });
	const enter = (text) => fireEvent(hidden, "submitEditing", { nativeEvent: { text } });
	const stop = listenForEnter(submitted);
	enter("TOR-08");
	enter("");
	expect(submitted).not.toHaveBeenCalled();
	jest.advanceTimersByTime(300);
	enter("");
	stop();
	enter("");
	expect([scans, submitted.mock.calls.length]).toEqual([["TOR-08"], 1]);
});
