import { v4 } from "uuid";
import { expect, test } from "vitest";
import { check } from "../problems";
import { afterEdit, classEdit, classFormSchema, formOf } from "./classEdits";
import { lessonsOn } from "./lessons";
import { bellsAfter, CELLS_PER_PART, gridEdit, readGrid } from "./periodGrid";
import { moveBell, resizePeriods, USUAL_PERIODS } from "./periods";
import { classSchema } from "./records";
import { member, MONDAY, session, subjectsOn } from "./samples.fixture";
import { copyToTerm, termAfter, termsOf, termToFill } from "./terms";

const an = member("An");
const OPEN = { termStart: null, termEnd: null };
const cancelled = [{ date: MONDAY, movedTo: null }];

test("one class takes several weekdays, and editing it keeps each day's changes", () => {
  const swim = session(an, "Bơi", "17:00 18:00", { kind: "extra", changes: cancelled });
  const form = formOf(swim, [swim]);
  const { saved } = classEdit({ ...form, weekdays: [3, 1] }, [swim], v4);
  expect(saved).toMatchObject([
    { weekday: 3, changes: [], groupId: saved[1].groupId },
    { weekday: 1, changes: cancelled, id: swim.id, groupId: expect.any(String) },
  ]);
  expect(classEdit({ ...form, weekdays: [3] }, saved, v4).removed).toEqual([swim.id]);
});

test("an end before a start, and a class for nobody, are both named", () => {
  const swim = session(an, "Bơi", "17:00 18:00");
  const typed = { ...formOf(swim, [swim]), memberId: "", endTime: "16:00" };
  expect(check(classFormSchema, typed, "en").problems).toEqual([
    { field: "memberId", message: "Choose who this is for" },
    { field: "endTime", message: "The end must be after the start" },
  ]);
});

test("the grid writes only what changed, and keeps what it does not show", () => {
  const own = [
    session(an, "Toán", "07:00 07:45", { teacher: "Cô Lan", changes: cancelled }),
    session(an, "Văn", "07:50 08:35"),
    session(an, "Sử", "12:00 12:30"),
  ];
  const grid = readGrid(an, own, OPEN);
  expect(grid.subjects.filter(Boolean)).toEqual(["Toán", "Văn"]);
  expect(gridEdit(an, own, OPEN, grid, v4)).toEqual({ saved: [], removed: [] });

  const subjects = grid.subjects.with(1, null).with(CELLS_PER_PART + 5, "Tin");
  const edit = gridEdit(an, own, OPEN, { ...grid, subjects, place: "Trường" }, v4);
  expect(edit.removed).toEqual([own[1].id]);
  expect(edit.saved).toMatchObject([
    { ...own[0], place: "Trường" },
    { subject: "Tin", weekday: 2, startTime: "13:30", place: "Trường" },
  ]);
});

test("changed bells move the member's lessons", () => {
  const own = [session(an, "Văn", "07:50 08:35")];
  const morning = resizePeriods(moveBell(USUAL_PERIODS.morning, 0, "startTime", "07:30"), 35);
  const grid = { ...readGrid(an, own, OPEN), periods: { ...USUAL_PERIODS, morning } };
  expect(gridEdit(an, own, OPEN, grid, v4).saved).toEqual([
    { ...own[0], startTime: "08:10", endTime: "08:45" },
  ]);
});

test("new bells leave the other terms' lessons and grids alone, and pass to the next copy", () => {
  const first = { termStart: null, termEnd: "2027-01-17" };
  const second = { termStart: "2027-01-18", termEnd: null };
  const morning = moveBell(USUAL_PERIODS.morning, 0, "startTime", "07:30");
  const periods = { ...USUAL_PERIODS, morning };
  const own = [first, second].map((term) => session(an, "Văn", "07:00 07:45", term));
  for (const [term, starts] of [
    [first, ["07:00", "07:30"]],
    [second, ["07:30", "07:00"]],
  ]) {
    const grid = { ...readGrid(an, own, term), periods };
    const classes = afterEdit(own, gridEdit(an, own, term, grid, v4));
    const after = { ...an, bells: bellsAfter(an, own, term, grid) };
    const grids = [second, first].map((each) => readGrid(after, classes, each));
    expect(grids.map(({ subjects }) => subjects[0])).toEqual(["Văn", "Văn"]);
    expect(grids.map((each) => each.periods.morning[0].startTime)).toEqual(starts);
    const third = readGrid(after, classes, { termStart: "2027-09-05", termEnd: null });
    expect(third.periods).toEqual(grids[0].periods);
  }
});

test("new bells from the middle of a term leave its earlier weeks as they were", () => {
  const term = { termStart: "2026-09-07", termEnd: "2027-05-31" };
  const changes = [MONDAY, "2027-01-18"].map((date) => ({ date, movedTo: null }));
  const own = [
    session(an, "Văn", "07:00 07:45", { ...term, changes }),
    session(an, "Sử", "12:00 12:30", term),
  ];
  const morning = moveBell(USUAL_PERIODS.morning, 0, "startTime", "07:30");
  const unchanged = { ...readGrid(an, own, term), periodsFrom: "2027-01-11" };
  expect(gridEdit(an, own, term, unchanged, v4)).toEqual({ saved: [], removed: [] });

  const grid = { ...unchanged, periods: { ...USUAL_PERIODS, morning } };
  const classes = afterEdit(own, gridEdit(an, own, term, grid, v4));
  const startsOn = (date) =>
    lessonsOn({ members: [an], classes }, date).map(({ startTime }) => startTime);
  expect(["2026-12-28", MONDAY, "2027-01-11", "2027-01-18", "2027-06-07"].map(startsOn)).toEqual([
    ["07:00", "12:00"],
    ["12:00"],
    ["07:30", "12:00"],
    ["12:00"],
    [],
  ]);
  const after = { ...an, bells: bellsAfter(an, own, term, grid) };
  const grids = termsOf(classes).map((each) => readGrid(after, classes, each));
  expect(grids.map(({ subjects, periods }) => [subjects[0], periods])).toEqual([
    ["Văn", grid.periods],
    ["Văn", USUAL_PERIODS],
  ]);
});

test("the grid holds Sunday's lessons", () => {
  const own = [session(an, "Giáo lý", "07:00 07:45", { weekday: 7 })];
  expect(readGrid(an, own, OPEN).subjects.indexOf("Giáo lý")).toBe(30);
});

test("a copy starts the new term and ends the old one, so no lesson is doubled", () => {
  const own = [
    session(an, "Toán", "07:00 07:45", { changes: [{ date: "2027-01-25", movedTo: null }] }),
    session(an, "Bơi", "17:00 18:00", { kind: "extra" }),
  ];
  const term = { termStart: "2027-01-18", termEnd: "2027-05-31" };
  const classes = afterEdit(own, copyToTerm(own, OPEN, { ...term, withExtra: true }, v4));
  const on = (date) => subjectsOn({ members: [an], classes }, date);
  expect(classes.map((each) => classSchema.parse(each))).toHaveLength(3);
  expect([on("2027-01-11"), on("2027-01-18")]).toEqual([
    ["Toán", "Bơi"],
    ["Toán", "Bơi"],
  ]);
  expect([on("2027-01-25"), on("2027-06-07")]).toEqual([["Bơi"], ["Bơi"]]);
  expect(termToFill(classes, "2027-02-01")).toEqual(term);
  expect(check(termAfter(term), { ...term, withExtra: true }, "en").ok).toBe(false);
});
