import { expect, it } from "vitest";
import { agendaOf, inDayOrder, monthAround, nextAfter } from "./agenda";
import { testTask, ZONE } from "./testTask";

const briefing = testTask({
  title: "briefing",
  calendarKind: "meeting",
  start: "2026-06-01T06:30:00+07:00",
  repeat: { every: "week", weekdays: [1, 4], until: null },
});
const trip = testTask({
  title: "trip",
  calendarKind: "trip",
  start: "2027-01-02",
  due: "2027-01-05",
});

it("fills a month out to whole weeks from Monday", () => {
  expect(monthAround("2027-02-14")).toHaveLength(28);
  expect(monthAround("2027-01-06").at(0)).toBe("2026-12-28");
});

it("shows a repeating meeting on each of its days, and a trip on all of its", () => {
  const days = (task) => [...agendaOf([task], "2027-01-04", "2027-01-10", () => ZONE).keys()];
  expect(days(briefing)).toEqual(["2027-01-04", "2027-01-07"]);
  expect(days(trip)).toEqual(["2027-01-04", "2027-01-05"]);
  expect(days(testTask())).toEqual([]);
});

it("orders a day: timed, then untimed, then finished", () => {
  const done = testTask({ title: "done", due: "2027-01-04T05:00:00+07:00", status: "done" });
  const entries = agendaOf([done, trip, briefing], "2027-01-04", "2027-01-04", () => ZONE);
  const ordered = inDayOrder(entries.get("2027-01-04"), ZONE);
  expect(ordered.map(({ task }) => task.title)).toEqual(["briefing", "trip", "done"]);
});

it("looks ahead to what has not begun", () => {
  const next = nextAfter([trip, briefing], "2027-01-04", ZONE);
  expect(next.map(({ id }) => id)).toEqual(["briefing/2027-01-07"]);
});
