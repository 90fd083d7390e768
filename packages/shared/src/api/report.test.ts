import { expect, test } from "vitest";
import { periodBefore } from "./report";

test.each([
  ["2027-01-04", "2027-01-10", "2026-12-28", "2027-01-03"],
  ["2027-03-01", "2027-03-31", "2027-02-01", "2027-02-28"],
  ["2027-02-01", "2027-02-28", "2027-01-01", "2027-01-31"],
  ["2027-04-01", "2027-06-30", "2027-01-01", "2027-03-31"],
])("the period before %s to %s", (start, end, from, to) => {
  expect(periodBefore(start, end)).toEqual({ from, to });
});
