import { v4 } from "uuid";
import { expect, test } from "vitest";
import { afterEdit, formOf } from "./classEdits";
import { classFormEdit } from "./classFormEdit";
import { conflictsIn } from "./conflicts";
import { plannedOn, withHandovers } from "./lessons";
import { gridEdit, readGrid } from "./periodGrid";
import { handoverOf, weeklyStay, withCollector, withLunch } from "./pickups";
import { pickupsOf } from "./runs";
import { member, MONDAY, session } from "./samples.fixture";

const [an, huy] = [member("An"), member("Huy")];
const school = (...times) =>
  times.map((span) => session(an, "Toán", span, { place: "Trường", collector: "Bố" }));
const MORNING = ["07:00 07:45", "07:50 08:35", "09:40 10:25"];
const lessons = (classes, date = MONDAY, handovers = []) =>
  plannedOn({ members: withHandovers([an, huy], handovers), classes }, date);
const pickups = (...day) =>
  pickupsOf(lessons(...day)).map(({ collector, endTime }) => `${collector} ${endTime}`);
const saved = (classes, changed) => afterEdit(classes, { saved: changed, removed: [] });

test("a free period and lunch at school are no pick-ups, and lunch at home is one", () => {
  expect(pickups(school(...MORNING))).toEqual(["Bố 10:25"]);
  const day = school(...MORNING, "13:30 14:15");
  expect(pickups(day)).toEqual(["Bố 14:15"]);
  let home = saved(day, withLunch(weeklyStay(day, day[0]), false));
  home = saved(home, withCollector(weeklyStay(home, day[0]), "Bà"));
  expect(pickups(home)).toEqual(["Bà 10:25", "Bố 14:15"]);
  expect(pickups(saved(home, withLunch(weeklyStay(home, day[0]), true)))).toEqual(["Bố 14:15"]);
});

test("a child leaves at noon for another place, or when the afternoon is off", () => {
  const [morning, afternoon] = school("07:00 07:45", "13:30 14:15");
  expect(pickups([morning, { ...afternoon, place: "Sân vận động" }])).toEqual([
    "Bố 07:45",
    "Bố 14:15",
  ]);
  expect(pickups([morning, { ...afternoon, changes: [{ date: MONDAY, movedTo: null }] }])).toEqual([
    "Bố 07:45",
  ]);
});

test("a collector set on a stay's first lesson holds for the stay, and for a lesson added later", () => {
  const classes = school(...MORNING, "13:30 14:15");
  expect(pickups(classes.with(0, { ...classes[0], collector: "Mẹ" }))).toEqual(["Mẹ 14:15"]);
  const opened = formOf(classes[0], [classes[0]]);
  const named = (collector) =>
    afterEdit(
      classes,
      classFormEdit({ classes, group: [classes[0]], opened }, { ...opened, collector }, v4),
    );
  expect(pickups(named(null))).toEqual(["null 14:15"]);

  const tuesday = school(...MORNING, "10:30 11:15", "13:30 14:15").map((each) => ({
    ...each,
    weekday: 2,
  }));
  const own = [...named("Mẹ"), ...tuesday];
  const term = { termStart: null, termEnd: null };
  const grid = readGrid(an, own, term);
  const edit = gridEdit(an, own, term, { ...grid, subjects: grid.subjects.with(4, "Văn") }, v4);
  expect(pickups(afterEdit(own, edit))).toEqual(["Mẹ 14:15"]);
});

test("a hand-over holds for its date alone, has one id on every phone, and outlasts new classes", () => {
  const classes = school(...MORNING);
  const [pickup] = pickupsOf(lessons(classes));
  const handover = handoverOf(pickup, "Mẹ");
  expect(handoverOf(pickup, "Bà").id).toBe(handover.id);
  expect(handoverOf(pickupsOf(lessons(classes, "2027-01-11"))[0], "Mẹ").id).not.toBe(handover.id);
  expect(pickups(classes, "2027-01-11", [handover])).toEqual(["Bố 10:25"]);
  expect(pickups(school("07:30 11:00"), MONDAY, [handover])).toEqual(["Mẹ 11:00"]);
});

test("two pick-ups at once with no places are a conflict, until one is handed over", () => {
  const classes = [an, huy].map((child) =>
    session(child, "Bơi", "18:00 19:00", { kind: "extra", collector: "Mẹ" }),
  );
  const [conflict] = conflictsIn(lessons(classes));
  expect(conflict.kind).toBe("pickup");
  expect(conflictsIn(lessons(classes, MONDAY, [handoverOf(conflict.runs[1], "Bố")]))).toEqual([]);
});
