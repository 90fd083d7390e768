import { expect, test } from "vitest";
import { weekAround } from "./agenda";
import { busyTimes, clashesOf } from "./busy";
import { peopleByDays } from "./peopleWeek";
import { ME, testTask, ZONE } from "./testTask";

const at = (time, day = "06") => `2027-01-${day}T${time}:00+07:00`;
const meeting = (fields) => testTask({ calendarKind: "meeting", ...fields });
const trip = (fields) => testTask({ calendarKind: "trip", ...fields });
const times = (...tasks) => busyTimes(tasks, { from: "2027-01-04", to: "2027-01-31" }, () => ZONE);
const weekly = { every: "week", weekdays: [], until: null };

test.each([
  ["an overlap", meeting({ start: at("09:30"), due: at("11:00") }), true],
  ["one that follows at once", meeting({ start: at("10:00"), due: at("11:00") }), false],
  ["an hour, where no end is given", meeting({ start: at("08:30") }), true],
  ["no more than an hour", meeting({ start: at("08:00") }), false],
  ["a trip's last day", trip({ start: "2027-01-04", due: "2027-01-06" }), true],
  ["the day after a trip", trip({ start: "2027-01-04", due: "2027-01-05" }), false],
  ["a cancelled meeting", meeting({ start: at("09:00"), status: "cancelled" }), false],
  ["a deadline", testTask({ due: at("09:30") }), false],
  ["someone else's meeting", meeting({ start: at("09:00"), assigneeId: "lan" }), false],
  [
    "a guest's place",
    meeting({ start: at("09:00"), assigneeId: "lan", participantIds: [ME] }),
    true,
  ],
  ["a later repeat", meeting({ start: at("09:00", "20") }), true],
])("a weekly meeting from 9 to 10 and %s", (_, other, clashes) => {
  const planned = meeting({ start: at("09:00"), due: at("10:00"), repeat: weekly });
  expect([...clashesOf(times(planned), times(other)).keys()]).toEqual(clashes ? [ME] : []);
});

test("a person's week has a trip on each of its days, and only open work as load", () => {
  const busy = times(trip({ start: "2027-01-05", due: at("08:00", "07") }));
  const tasks = [{}, { status: "done" }, { review: "waiting" }].map((fields) =>
    testTask({ due: at("00:30", "08"), ...fields }),
  );
  const week = peopleByDays([ME], weekAround("2027-01-06"), { busy, tasks }, ZONE).get(ME);
  expect(week.map((day) => day.busy.length)).toEqual([0, 1, 1, 1, 0, 0, 0]);
  expect(week.map((day) => day.due.length)).toEqual([0, 0, 0, 0, 1, 0, 0]);
});
