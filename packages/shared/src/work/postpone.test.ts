import { expect, it } from "vitest";
import { applyChanges } from "../records/edits";
import { currentOccurrence } from "./placement";
import { postponeDays, postponedTo } from "./postpone";
import { finalDay, nextDates, occurrences } from "./repeats";
import { testTask, ZONE } from "./testTask";

it("offers days after today for late work, and after the deadline otherwise", () => {
  const days = (due) => postponeDays({ start: null, due }, "2027-01-06", ZONE);
  expect(days("2026-12-01")).toEqual(["2027-01-07", "2027-01-08", "2027-01-11", "2027-01-13"]);
  expect(days("2027-01-17")).toEqual(["2027-01-18", "2027-01-19", "2027-01-24"]);
});

it("keeps the time of day", () => {
  const task = testTask({ due: "2027-01-06T16:30:00+07:00" });
  expect(postponedTo(task, "2027-01-08", ZONE)).toEqual({ due: "2027-01-08T09:30:00.000Z" });
});

it("offers only days that keep the start", () => {
  const dates = { start: "2027-02-01", due: null };
  expect(postponeDays(dates, "2027-01-06", ZONE)[0]).toBe("2027-02-02");
});

const repeating = (every, fields, until = null) =>
  testTask({ repeat: { every, weekdays: [], until }, ...fields });
const postpone = (task, day) =>
  applyChanges("tasks", task, postponedTo(task, day, ZONE), { stamp: task.updatedAt });
const next = (task) => nextDates(task, "2027-01-06T00:00:00Z", ZONE);

it("leaves the later repeats of a postponed task on their usual days", () => {
  const weekly = repeating("week", { start: "2027-01-06", due: "2027-01-08" });
  const twice = postpone(postpone(weekly, "2027-01-09"), "2027-01-11");
  expect(next(twice)).toEqual({ start: "2027-01-13", due: "2027-01-15", repeat: weekly.repeat });
  const monthly = repeating("month", { due: "2027-01-31" });
  expect(next(postpone(monthly, "2027-02-02"))).toMatchObject({
    due: "2027-02-28",
    repeat: { monthDay: 31 },
  });
  expect(next(postpone(repeating("day", { due: "2027-01-06" }), "2027-01-09")).due).toBe(
    "2027-01-10",
  );
  expect(next(postpone(weekly, "2027-01-07")).due).toBe("2027-01-15");
});

it("moves the series when the due date is edited after a postponement", () => {
  const postponed = postpone(repeating("week", { due: "2027-01-08" }), "2027-01-11");
  expect(next({ ...postponed, due: "2027-01-12" }).due).toBe("2027-01-19");
});

it("never starts the next task after it is due", () => {
  const postponed = postpone(repeating("week", { due: "2027-01-08" }), "2027-01-11");
  expect(next({ ...postponed, start: "2027-01-11" })).toMatchObject({
    start: "2027-01-15",
    due: "2027-01-15",
  });
});

it("skips single occurrences of a meeting, the first and the last too", () => {
  const series = repeating("week", { calendarKind: "meeting", start: "2027-01-04" }, "2027-02-01");
  const skipped = ["2027-01-04", "2027-01-18", "2027-02-01"];
  const meeting = { ...series, repeat: { ...series.repeat, skipped } };
  const days = occurrences(meeting, "2027-01-01", "2027-02-28", ZONE).map((one) => one.firstDay);
  expect(days).toEqual(["2027-01-11", "2027-01-25"]);
  expect(currentOccurrence(meeting, "2026-12-01", ZONE).firstDay).toBe("2027-01-11");
  expect(currentOccurrence(meeting, "2027-01-18", ZONE).firstDay).toBe("2027-01-25");
  expect(finalDay(meeting, ZONE)).toBe("2027-02-01");
});
