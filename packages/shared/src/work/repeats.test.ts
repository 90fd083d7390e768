import { expect, test } from "vitest";
import { currentOccurrence } from "./placement";
import { finalDay, nextDates, occurrences } from "./repeats";
import { DEFAULT_TIME_ZONE as VN } from "./when";
import { isInWindow } from "./window";

const entry = (fields, repeat) => ({
  status: "todo",
  calendarKind: "meeting",
  start: null,
  due: null,
  completedAt: null,
  repeat: repeat ? { weekdays: [], until: null, ...repeat } : null,
  ...fields,
});
const days = (task, from, to) => occurrences(task, from, to, VN).map(({ firstDay }) => firstDay);

test("a weekly meeting falls on its chosen days until its end, at the same hour", () => {
  const meeting = entry(
    { start: "2027-01-04T23:30:00Z" },
    { every: "week", weekdays: [2, 5], until: "2027-01-14" },
  );
  expect(days(meeting, "2027-01-01", "2027-01-31")).toEqual([
    "2027-01-05",
    "2027-01-08",
    "2027-01-12",
  ]);
  expect(occurrences(meeting, "2027-01-08", "2027-01-08", VN)[0].start).toBe(
    "2027-01-07T23:30:00.000Z",
  );
  expect(finalDay(meeting, VN)).toBe("2027-01-12");
});

test("a monthly trip keeps its length, and takes the last day of a short month", () => {
  const trip = entry(
    { calendarKind: "trip", start: "2027-01-31", due: "2027-02-02" },
    { every: "month" },
  );
  expect(days(trip, "2027-03-02", "2027-03-31")).toEqual(["2027-02-28", "2027-03-31"]);
  expect(days(trip, "2027-03-03", "2027-03-30")).toEqual([]);
  expect(finalDay(trip, VN)).toBeNull();
});

test("a task, or a closed meeting, shows only on its own day", () => {
  for (const fields of [{ calendarKind: "task" }, { status: "cancelled" }]) {
    const daily = entry({ due: "2027-01-06", ...fields }, { every: "day" });
    expect(days(daily, "2027-01-01", "2027-01-31")).toEqual(["2027-01-06"]);
  }
});

test("the next task counts from the completed one's own date, else from its completion", () => {
  const next = (fields, repeat) =>
    nextDates(entry({ calendarKind: "task", ...fields }, repeat), "2027-03-01T18:00:00Z", VN);
  expect(next({ start: "2027-01-04", due: "2027-01-06" }, { every: "week" })).toMatchObject({
    start: "2027-01-11",
    due: "2027-01-13",
  });
  expect(next({ due: "2027-01-08" }, { every: "week", weekdays: [1, 5] }).due).toBe("2027-01-11");
  expect(next({ due: "2027-02-28" }, { every: "month", monthDay: 30 }).due).toBe("2027-03-30");
  expect(next({ due: "2027-02-10" }, { every: "month", monthDay: 30 }).due).toBe("2027-03-10");
  expect(next({}, { every: "day" }).due).toBe("2027-03-03");
  expect(next({ due: "2027-01-06" }, { every: "day", until: "2027-01-06" })).toBeUndefined();
});

test("a meeting leaves the phone 90 days after its last occurrence", () => {
  const meeting = entry({ start: "2027-01-01" }, { every: "day", until: "2027-01-10" });
  expect(isInWindow(meeting, Date.parse("2027-04-10T12:00:00+07:00"), VN)).toBe(true);
  expect(isInWindow(meeting, Date.parse("2027-04-11T12:00:00+07:00"), VN)).toBe(false);
});

test("a weekly meeting that starts on none of its weekdays begins on the first of them", () => {
  const meeting = entry({ start: "2027-01-04" }, { every: "week", weekdays: [3, 5] });
  expect(days(meeting, "2027-01-01", "2027-01-10")).toEqual(["2027-01-06", "2027-01-08"]);
  expect(currentOccurrence(meeting, "2027-01-04", VN).firstDay).toBe("2027-01-06");
});
