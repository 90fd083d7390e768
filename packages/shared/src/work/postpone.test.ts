import { expect, it } from "vitest";
import { movedDue, postponeDays } from "./postpone";
import { ZONE } from "./testTask";

it("offers days after today for late work, and after the deadline otherwise", () => {
  const days = (due) => postponeDays({ start: null, due }, "2027-01-06", ZONE);
  expect(days("2026-12-01")).toEqual(["2027-01-07", "2027-01-08", "2027-01-11", "2027-01-13"]);
  expect(days("2027-01-17")).toEqual(["2027-01-18", "2027-01-19", "2027-01-24"]);
});

it("keeps the time of day", () => {
  expect(movedDue("2027-01-06T16:30:00+07:00", "2027-01-08", ZONE)).toBe(
    "2027-01-08T09:30:00.000Z",
  );
});

it("offers only days that keep the start", () => {
  const dates = { start: "2027-02-01", due: null };
  expect(postponeDays(dates, "2027-01-06", ZONE)[0]).toBe("2027-02-02");
});
