import fc from "fast-check";
import { expect, test } from "vitest";
import { daysLeftToAnswer, isUrgent, oldestAnswerable } from "../src/suppliers/deadline";
import { needsDayRate, unitCostOf, unitsOf } from "../src/suppliers/goods";

const seeded = { seed: 8, numRuns: 300 };
const instants = fc.integer({ min: Date.parse("2027-01-01"), max: Date.parse("2027-01-20") });

test("the warning starts on day 6, and day 8 is the last, by Costa Rica's calendar", () => {
	const left = (now) => daysLeftToAnswer("2027-01-01T23:59:00-06:00", `2027-01-${now}-06:00`);
	const days = ["06T23:59:59", "07T00:00:00", "09T23:59:59", "10T00:00:00"].map(left);
	expect(days).toEqual([3, 2, 0, -1]);
	expect(days.map(isUrgent)).toEqual([false, true, true, true]);
});

test("the bound that lists filter by agrees with the days left", () => {
	fc.assert(
		fc.property(
			instants,
			instants,
			(received, now) => received >= oldestAnswerable(now) === daysLeftToAnswer(received, now) >= 0,
		),
		seeded,
	);
});

test("whatever the pack, the units at their cost are worth what the line was billed", () => {
	const lines = fc.record({
		qty: fc.integer({ min: 1, max: 2000 }).map((halves) => halves / 2),
		packSize: fc.integer({ min: 1, max: 500 }),
		netTotal: fc.integer({ min: 0, max: 1e8 }).map((cents) => cents / 100),
	});
	fc.assert(
		fc.property(lines, (line) => {
			const units = unitsOf(line.qty, line.packSize);
			const cost = unitCostOf(
				line,
				{ currency: "USD", exchangeRate: 505.25 },
				{ currency: "CRC", usdToCrc: 999 },
			);
			expect(Math.abs(cost - (line.netTotal * 505.25) / units)).toBeLessThan(0.000006);
		}),
		seeded,
	);
});

test("a rate of 1 on a foreign invoice is not believed, and one on an invoice in colones is not used", () => {
	const line = { qty: 1, packSize: 1, netTotal: 10 };
	const costIn = (currency, exchangeRate) =>
		unitCostOf(line, { currency, exchangeRate }, { currency: "CRC", usdToCrc: 500 });
	expect([costIn("USD", 1), costIn("CRC", 505), costIn("EUR", 590), costIn("EUR", 1)]).toEqual([
		5000,
		10,
		5900,
		null,
	]);
	expect(needsDayRate({ currency: "USD", exchangeRate: 1 }, "CRC")).toBe(true);
});
