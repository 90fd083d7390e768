import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, eachDay } from "../days";
import { trendBars, trendDays } from "./trend";

const today = "2027-01-06";
const empty = (from, to) => ({ trend: [], trendRange: { from, to } });

test("the bars cover the range up to today without gap or overlap, and lose no task", () => {
  const property = fc.property(fc.nat(400), fc.nat(365), (ago, length) => {
    const from = addDays(today, -ago);
    const to = addDays(from, length);
    const past = eachDay(from, to).filter((day) => day <= today);
    const trend = past.map((day) => ({ day, done: 2 }));
    const { bars } = trendBars({ trend, trendRange: { from, to } }, today);
    const covered = bars.flatMap((bar) => eachDay(bar.from, bar.to));
    expect(covered).toEqual(eachDay(from, to).slice(0, covered.length));
    expect(bars.reduce((sum, { done }) => sum + done, 0)).toBe(2 * past.length);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test("a week shows all its days, and a month its weeks from Monday", () => {
  expect(trendBars(empty("2027-01-04", "2027-01-10"), today).bars).toHaveLength(7);
  const { bars } = trendBars(empty("2027-01-01", "2027-01-31"), today);
  expect(bars.map(({ from }) => from.slice(8))).toEqual(["01", "04", "11", "18", "25"]);
});

test("the strip is a whole month, or the days that lead up to today", () => {
  expect(trendDays(empty("2027-02-01", "2027-02-28"), today)).toHaveLength(28);
  const days = trendDays(empty("2026-10-01", "2027-03-31"), today);
  expect([days[0].from, days.at(-1).from]).toEqual(["2026-12-07", today]);
});
