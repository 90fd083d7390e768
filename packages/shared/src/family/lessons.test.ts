import { expect, test } from "vitest";
import { eachDay } from "../days";
import { sharedBreaks, withBreak } from "./breaks";
import { changeLesson } from "./classEdits";
import { lessonsOn, plannedOn } from "./lessons";
import { member, MONDAY, session, subjectsOn } from "./samples.fixture";

const an = member("An");

function datesOf(held, members = [an]) {
  return eachDay("2026-12-14", "2027-01-31").filter(
    (date) => lessonsOn({ members, classes: [held] }, date).length > 0,
  );
}

test("a term includes its first and last day", () => {
  const held = session(an, "Toán", "07:00 07:45", { termStart: MONDAY, termEnd: "2027-01-18" });
  expect(datesOf(held)).toEqual([MONDAY, "2027-01-11", "2027-01-18"]);
});

test("every other week keeps its step across a year of 53 weeks, from any day of the week", () => {
  const held = session(an, "Bơi", "17:00 18:00", { alternateFrom: "2027-01-10" });
  expect(datesOf(held)).toEqual(["2026-12-21", MONDAY, "2027-01-18"]);
});

test("one lesson is cancelled or moved, and can be put back", () => {
  let held = session(an, "Toán", "07:00 07:45", { termStart: MONDAY, termEnd: "2027-01-18" });
  const movedTo = { date: "2027-01-13", startTime: "15:00", endTime: "15:45" };
  held = { ...held, changes: changeLesson(held, MONDAY, "cancelled") };
  held = { ...held, changes: changeLesson(held, "2027-01-11", movedTo) };
  const timetable = { members: [an], classes: [held] };
  expect(datesOf(held)).toEqual(["2027-01-13", "2027-01-18"]);
  expect(lessonsOn(timetable, "2027-01-13")).toMatchObject([
    { ...movedTo, usualDate: "2027-01-11" },
  ]);
  expect(plannedOn(timetable, MONDAY)).toMatchObject([{ state: "cancelled" }]);
  expect(datesOf({ ...held, changes: changeLesson(held, MONDAY, "usual") })).toContain(MONDAY);
});

test("a break stops its members' classes, but not one-offs, nor extra classes if it keeps them", () => {
  const huy = member("Huy");
  const classes = [
    session(an, "Toán", "07:00 07:45"),
    session(huy, "Sử", "08:00 08:45"),
    session(an, "Bù", "15:00 16:00", { onlyOn: MONDAY }),
    session(an, "Bơi", "17:00 18:00", { kind: "extra" }),
  ];
  const pause = { id: "b", name: "Tết", from: MONDAY, to: MONDAY, memberIds: [an.id] };
  const during = (keepsExtra) =>
    subjectsOn(
      { members: [...withBreak([an, huy], { ...pause, keepsExtra }), huy], classes },
      MONDAY,
    );
  expect(during(false)).toEqual(["Sử", "Bù"]);
  expect(during(true)).toEqual(["Sử", "Bù", "Bơi"]);
});

test("a shared break is listed once, and leaves those who are taken off it", () => {
  const huy = member("Huy");
  const pause = { id: "b", name: "Tết", from: MONDAY, to: MONDAY, memberIds: [an.id, huy.id] };
  const both = withBreak([an, huy], pause);
  expect(sharedBreaks(both)).toEqual([pause]);
  expect(withBreak(both, { ...pause, memberIds: [] })).toEqual([an, huy]);
});
