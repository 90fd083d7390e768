import { expect, test } from "vitest";
import { dueTimes } from "./dueTimes";

const at = (time) => Date.parse(`2027-01-${time}:00+07:00`);
const when = (time) => new Date(at(time)).toISOString();
const weekly = { every: "week", weekdays: [1, 4], until: "2027-01-12" };

test.each([
  ["a plain due date", { due: "2027-01-07" }, ["07T08:00"]],
  ["a timed deadline", { due: when("07T17:00") }, ["07T16:00"]],
  [
    "a meeting",
    { calendarKind: "meeting", start: when("07T09:00"), due: when("07T10:00") },
    ["07T08:45"],
  ],
  ["a trip", { calendarKind: "trip", start: "2027-01-11", due: "2027-01-13" }, ["11T08:00"]],
  [
    "a weekly meeting",
    { calendarKind: "meeting", start: when("04T09:00"), repeat: weekly },
    ["07T08:45", "11T08:45"],
  ],
  ["a task whose morning has passed", { due: "2027-01-06" }, []],
  ["a done task", { due: "2027-01-07", status: "done" }, []],
  ["an undated task", {}, []],
])("reminds of %s", (_, fields, times) => {
  const task = {
    status: "todo",
    calendarKind: "task",
    start: null,
    due: null,
    repeat: null,
    ...fields,
  };
  expect(dueTimes(task, at("06T12:00"), "Asia/Ho_Chi_Minh").map((time) => time.at)).toEqual(
    times.map(at),
  );
});
