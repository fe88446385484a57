import { expect, test } from "vitest";
import { ambiguousAmount, parseTypedAmount, parseTypedNumber, toTypedAmount } from "../src/format";

test("an amount that could be thousands or decimals is not guessed, and both ways to type it are read", () => {
	const doubtful = { "12.500": [12_500, 12.5], "₡5,000": [5000, 5], "884,956": [884_956, 884.956] };
	for (const [typed, readings] of Object.entries(doubtful)) {
		expect(parseTypedAmount(typed)).toBeNull();
		expect(Object.values(ambiguousAmount(typed)).map(parseTypedAmount)).toEqual(readings);
	}
	const plain = ["0,125", "1234.500", "12.500,50", "1.250.000", "12 500"];
	expect(plain.map(parseTypedAmount)).toEqual([0.125, 1234.5, 12_500.5, 1_250_000, 12_500]);
	expect(parseTypedAmount(toTypedAmount(884.956))).toBe(884.956);
	expect(parseTypedNumber("1.238")).toBe(1.238);
});
