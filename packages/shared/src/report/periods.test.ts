import { expect, test } from "vitest";
import { periodAround, previousPeriod } from "./periods";

test.each([
  ["2027-01-03", "week", "2026-12-28", "2027-01-03", "2026-12-21"],
  ["2028-02-10", "month", "2028-02-01", "2028-02-29", "2028-01-01"],
  ["2027-03-31", "month", "2027-03-01", "2027-03-31", "2027-02-01"],
  ["2027-01-06", "quarter", "2027-01-01", "2027-03-31", "2026-10-01"],
  ["2027-12-31", "quarter", "2027-10-01", "2027-12-31", "2027-07-01"],
])("%s lies in the %s from %s to %s, after the one from %s", (day, unit, from, to, earlier) => {
  const period = periodAround(day, unit);
  expect(period).toEqual({ unit, from, to });
  expect(previousPeriod(period)).toEqual(periodAround(earlier, unit));
});
