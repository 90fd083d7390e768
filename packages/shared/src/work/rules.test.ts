import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "../days";
import { isDoneLate, isOverdue, percentDone } from "./rules";
import { dayIn, DEFAULT_TIME_ZONE as VN, shiftDays, startOf } from "./when";

const task = (due, rest) => ({ status: "todo", calendarKind: "task", due, ...rest });
const at = (time) => Date.parse(`2027-01-06T${time}+07:00`);

test("a plain due date lasts its whole day, and an instant until it has passed", () => {
  expect(isOverdue(task("2027-01-06"), at("15:00"), VN)).toBe(false);
  expect(isOverdue(task("2027-01-05"), at("00:00"), VN)).toBe(true);
  expect(isOverdue(task("2027-01-05"), at("00:00"), "Europe/Berlin")).toBe(false);
  expect(isOverdue(task("2027-01-06T08:00:00Z"), at("15:00"), VN)).toBe(false);
  expect(isOverdue(task("2027-01-06T08:00:00Z"), at("15:00:01"), VN)).toBe(true);
});

test("undated and closed tasks, meetings and trips are never overdue", () => {
  for (const rest of [
    { due: null },
    { status: "done" },
    { calendarKind: "meeting" },
    { calendarKind: "trip" },
  ]) {
    expect(isOverdue(task("2020-01-01", rest), at("15:00"), VN)).toBe(false);
  }
});

test("done late goes by the moment of completion", () => {
  expect(isDoneLate(task("2027-01-06", { completedAt: "2027-01-06T16:59:59Z" }), VN)).toBe(false);
  expect(isDoneLate(task("2027-01-06", { completedAt: "2027-01-06T17:00:00Z" }), VN)).toBe(true);
});

test("halves round up, and nothing to count is no data", () => {
  expect(percentDone({ todo: 1, doing: 0, done: 2 })).toBe(67);
  expect(percentDone({ todo: 4, doing: 3, done: 1 })).toBe(13);
  expect(percentDone({ todo: 0, doing: 0, done: 8 })).toBe(100);
  expect(percentDone({ todo: 0, doing: 0, done: 0 })).toBeNull();
});

test("a day starts at its first millisecond, also where clocks change at midnight", () => {
  for (const zone of [
    VN,
    "America/Santiago",
    "America/Havana",
    "Asia/Beirut",
    "Australia/Lord_Howe",
  ]) {
    for (let offset = 0; offset < 365; offset++) {
      const day = addDays("2027-01-01", offset);
      const start = startOf(day, zone);
      expect([dayIn(start - 1, zone), dayIn(start, zone)]).toEqual([addDays(day, -1), day]);
    }
  }
});

test("dayIn agrees with Intl", () => {
  const instants = fc.integer({ min: Date.parse("2020-01-01"), max: Date.parse("2035-01-01") });
  const zones = fc.constantFrom(VN, "Europe/Berlin", "Asia/Kathmandu", "America/St_Johns");
  fc.assert(
    fc.property(instants, zones, (time, timeZone) => {
      expect(dayIn(time, timeZone)).toBe(new Date(time).toLocaleDateString("sv", { timeZone }));
    }),
    { seed: 1 },
  );
});

test("a shifted instant keeps its time on the wall across a clock change", () => {
  expect(shiftDays("2027-03-26T09:00:00+01:00", 7, "Europe/Berlin")).toBe(
    "2027-04-02T07:00:00.000Z",
  );
});
