import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, daysBetween, eachDay, monthsBetween, startOfWeek, weekdayOf } from "../days";
import { applyChanges, checkChanges, outgoingChanges } from "../records/edits";
import { repeat } from "../records/repeat";
import { movedEnd } from "./form";
import { finalDay, occurrences } from "./repeats";
import { createTaskSearch } from "./search";
import { expectedOf, occurrenceOn } from "./series";
import { scopesOf, seriesPatch } from "./seriesEdits";
import { ME, testTask, ZONE } from "./testTask";

const BY = { userId: ME, stamp: "2027-01-06T00:00:00.000Z" };
const meeting = (start, rule) =>
  testTask({ calendarKind: "meeting", start, repeat: repeat.parse(rule) });
const daysOf = (task, to, from = "2026-01-01") =>
  occurrences(task, from, to, ZONE).map(({ firstDay }) => firstDay);
const editOf = (task, day, changes) => ({
  task,
  shown: occurrenceOn(task, day, ZONE),
  changes,
  timeZone: ZONE,
});

/** The calendar after an edit, as MM-DD. */
function after(task, day, changes, scope, to) {
  const checked = checkChanges("tasks", seriesPatch(editOf(task, day, changes), scope), "en").value;
  const patch = outgoingChanges("tasks", task, checked);
  const series = applyChanges("tasks", task, patch, BY);
  const part = expectedOf(task, series, patch.split, BY, ZONE);
  return [series, part]
    .flatMap((one) => (one ? daysOf(one, to) : []))
    .sort()
    .map((one) => one.slice(5))
    .join(" ");
}

test("every-N repeats agree with a walk through the calendar", () => {
  const rule = fc.record({
    every: fc.constantFrom("day", "week", "month", "year"),
    interval: fc.integer({ min: 1, max: 4 }),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
  });
  const cases = fc.tuple(rule, fc.nat(800), fc.nat(500));
  for (const [{ every, interval, weekdays }, offset, later] of fc.sample(cases, {
    seed: 1,
    numRuns: 80,
  })) {
    const start = addDays("2027-01-01", offset);
    const until = addDays(start, 1500);
    const falls = (day) => {
      if (every === "day") return daysBetween(start, day) % interval === 0;
      if (every === "week") {
        const isWeekday = (weekdays.length > 0 ? weekdays : [weekdayOf(start)]).includes(
          weekdayOf(day),
        );
        return (
          isWeekday && daysBetween(startOfWeek(start), startOfWeek(day)) % (7 * interval) === 0
        );
      }
      const isShortMonth = addDays(day, 1).endsWith("-01") && day.slice(8) < start.slice(8);
      const isMonth = monthsBetween(start, day) % (interval * (every === "year" ? 12 : 1)) === 0;
      return isMonth && (isShortMonth || day.slice(8) === start.slice(8));
    };
    const task = meeting(start, { every, interval, weekdays, until });
    const from = addDays(start, later);
    expect(daysOf(task, until, from)).toEqual(eachDay(from, until).filter(falls));
    expect(finalDay(task, ZONE)).toBe(eachDay(start, until).findLast(falls));
  }
});

test("a weekly meeting moves for one day, from that day, or always, and its days off go along", () => {
  const task = meeting("2027-01-04", {
    every: "week",
    weekdays: [1],
    skipped: ["2027-01-25"],
    until: "2027-02-01",
  });
  const moved = (scope) => after(task, "2027-01-18", { start: "2027-01-19" }, scope, "2027-03-01");
  expect(moved("one")).toBe("01-04 01-11 01-19 02-01");
  expect(moved("following")).toBe("01-04 01-11 01-19 02-02");
  expect(moved("all")).toBe("01-05 01-12 01-19 02-02");
});

test("a monthly meeting takes the day of the month that it is moved to, and else keeps its own", () => {
  const task = meeting("2027-01-31", { every: "month" });
  const edited = (changes, scope) => after(task, "2027-02-28", changes, scope, "2027-04-30");
  expect(edited({ start: "2027-02-27" }, "all")).toBe("01-27 02-27 03-27 04-27");
  for (const scope of ["following", "all"]) {
    expect(edited({ start: "2027-02-28T09:00:00+07:00" }, scope)).toBe("01-31 02-28 03-31 04-30");
  }
});

test("another rhythm passes through the day that was shown", () => {
  const task = meeting("2027-01-04", { every: "week" });
  const changes = { repeat: repeat.parse({ every: "week", interval: 2 }) };
  expect(after(task, "2027-01-25", changes, "all", "2027-02-10")).toBe("01-11 01-25 02-08");
  expect(after(task, "2027-01-25", changes, "following", "2027-02-10")).toBe(
    "01-04 01-11 01-18 01-25 02-08",
  );
});

test("only what the user could mean is asked", () => {
  const task = meeting("2027-01-04", { every: "week" });
  const scopes = (day, changes, of = task) => scopesOf(editOf(of, day, changes), ME);
  expect(scopes("2027-01-11", { title: "B" })).toEqual(["one", "following", "all"]);
  expect(scopes("2027-01-04", { title: "B" })).toEqual(["one", "all"]);
  expect(scopes("2027-01-11", { repeat: null })).toEqual(["following", "all"]);
  expect(scopes("2027-01-11", { repeat: { ...task.repeat, until: "2027-06-01" } })).toEqual([]);
  expect(scopes("2027-01-04", { title: "B" }, { ...task, calendarKind: "task" })).toEqual([
    "one",
    "following",
  ]);
});

test("moving a start keeps the length", () => {
  const at = (time) => `2027-01-04T${time}:00.000Z`;
  expect(movedEnd(at("03:30"), at("02:00"), at("07:00"), ZONE)).toBe(at("08:30"));
  expect(movedEnd("2027-01-06", "2027-01-04", "2027-02-01", ZONE)).toBe("2027-02-03");
});

test("search reads the card's names, and codes with or without prefix and punctuation", () => {
  const tasks = ["xe 30A-123.45", "PO20260915", "51G67890"].map((title) => testTask({ title }));
  const search = createTaskSearch(({ title }) => [
    title.startsWith("xe") ? "Đặng Lan" : "Hùng",
    null,
  ]);
  const found = (query) => search(tasks, query).map(({ title }) => title);
  for (const query of ["dang", "30A12345", "12345", "30a-123.45 lan"])
    expect(found(query)).toEqual(["xe 30A-123.45"]);
  expect(found("20260915")).toEqual(["PO20260915"]);
  expect(found("51G-678.90")).toEqual(["51G67890"]);
  expect(found("0260915")).toEqual([]);
});
