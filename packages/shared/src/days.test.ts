import { expect, test } from "vitest";
import { addMonths, daysBetween, deviceDay, eachDay, endOfMonth, startOfWeek } from "./days";

test("counts dates, not hours, across a change of the clocks", () => {
  expect(daysBetween("2020-10-21", "2020-10-25")).toBe(4);
});

test("half past midnight belongs to the new day", () => {
  expect(deviceDay("2027-03-10T00:30:00+07:00")).toBe("2027-03-10");
});

test("a shorter month takes its last day", () => {
  expect(addMonths("2027-01-31", 1)).toBe("2027-02-28");
  expect(addMonths("2027-03-31", -13)).toBe("2026-02-28");
  expect(endOfMonth("2028-02-10")).toBe("2028-02-29");
});

test("weeks start on Monday", () => {
  expect(startOfWeek("2027-01-10")).toBe("2027-01-04");
  expect(eachDay("2026-12-31", "2027-01-01")).toEqual(["2026-12-31", "2027-01-01"]);
});
