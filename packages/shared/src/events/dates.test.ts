import { expect, test } from "vitest";
import { check } from "../problems";
import { eventNotices, nextEventDate, upcomingEvents, yearsOn } from "./dates";
import { eventFormSchema, typedEvent } from "./form";
import { nextOccurrence } from "./nextOccurrence";
import { lifeEventSchema } from "./records";

const TODAY = "2027-01-06";

function event(fields) {
  const base = { id: crypto.randomUUID(), kind: "birthday", personName: "Lan", repeatYearly: true };
  return lifeEventSchema.parse({ ...base, ...fields });
}

function enter([day, month, year = ""], fields) {
  const lunarDate = { day, month, year, leap: false, ...fields?.lunarDate };
  const typed = { ...typedEvent(), personName: "Ông nội", lunar: true, ...fields, lunarDate };
  return check(eventFormSchema, typed, "en");
}

test.each([
  [{ day: 29, month: 2, lunar: false }, TODAY, "2027-02-28"],
  [{ day: 29, month: 2, lunar: false }, "2027-03-01", "2028-02-29"],
  [{ day: 6, month: 1, lunar: false }, TODAY, TODAY],
  [{ day: 30, month: 12, lunar: true }, TODAY, "2027-02-05"],
  [{ day: 15, month: 6, lunar: true }, TODAY, "2027-07-18"],
  [{ day: 1, month: 1, lunar: true }, TODAY, "2027-02-06"],
  // 2025 has a sixth month and a leap sixth: the date is kept once, in the first.
  [{ day: 10, month: 6, lunar: true, leap: true }, "2025-01-01", "2025-07-04"],
  [{ day: 10, month: 6, lunar: true, leap: true }, "2025-07-05", "2026-07-23"],
])("%j on %s next falls on %s", (date, today, expected) => {
  expect(nextOccurrence(date, today)).toBe(expected);
});

test("a yearly lunar 30/12 stays stored as the 30th", () => {
  const { value } = enter(["30", "12"]);
  expect(value.lunarDate).toEqual({ day: 30, month: 12, year: null, leap: false });
  expect(nextEventDate(value, TODAY)).toBe("2027-02-05");
});

test("a memorial from 1950 is entered by its lunar day and month", () => {
  const { value } = enter(["15", "6", "1950"]);
  expect(nextEventDate(value, TODAY)).toBe("2027-07-18");
  expect(yearsOn(value, "2027-07-18")).toBe(77);
  expect(typedEvent(value).lunarDate).toEqual({ day: "15", month: "6", year: "1950", leap: false });
});

test.each([
  [["30", "9", "2023"], {}, "Lunar month 9 of 2023 has only 29 days"],
  [["1", "3", "2027"], { leap: true }, "The lunar year 2027 has no leap month 3"],
  [["15", "6", "1950"], {}, "Lunar dates can be converted only for 1968 to 2100"],
  [["15", "6"], {}, "An event that happens once needs its year"],
  [["31", "6", "2027"], {}, expect.stringContaining("a day from 1 to 30")],
  [["15", "6", "98"], {}, expect.stringContaining("four digits")],
])("the one-off lunar date %j %j gets a message", (date, lunarDate, message) => {
  const { problems } = enter(date, { repeatYearly: false, lunarDate });
  expect(problems[0]).toEqual({ field: "lunarDate", message });
});

test("with only a date and the lunar flag, the date's numbers are lunar", () => {
  expect(nextEventDate(event({ date: "1990-06-15", lunar: true }), TODAY)).toBe("2027-07-18");
});

test("upcoming events leave out what is over, and start no earlier than their own date", () => {
  const events = [
    event({ date: "2029-01-10" }),
    event({ date: "2027-01-05", repeatYearly: false }),
    event({ date: "1980-01-05" }),
    event({ date: "1980-01-06" }),
  ];
  expect(upcomingEvents(events, TODAY).map(({ date }) => date)).toEqual([
    TODAY,
    "2028-01-05",
    "2029-01-10",
  ]);
});

test("reminders come ahead and on the day, unless turned off", () => {
  const events = [event({ date: "1980-01-20" }), event({ date: "1980-01-21", remindDays: null })];
  expect(eventNotices(events, TODAY).map(({ on }) => on)).toEqual(["2027-01-17", "2027-01-20"]);
});
