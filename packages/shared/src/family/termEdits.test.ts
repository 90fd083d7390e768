import { v4 } from "uuid";
import { expect, test } from "vitest";
import { afterEdit, formOf } from "./classEdits";
import { classFormEdit } from "./classFormEdit";
import { pastedGrid } from "./pasting/pastedGrid";
import { readGrid } from "./periodGrid";
import { member, MONDAY, session, subjectsOn } from "./samples.fixture";
import { gridSchemaOf, termEdit, termRemoval } from "./termEdits";
import { copyToTerm, otherClasses, termsOf } from "./terms";

const an = member("An");
const today = "2027-01-06";
const FIRST = { termStart: "2026-09-07", termEnd: null };
const MONDAYS = [MONDAY, "2027-01-11", "2027-01-18", "2027-01-25", "2027-02-01"];
const on = (classes, dates = MONDAYS) =>
  dates.map((date) => subjectsOn({ members: [an], classes }, date).join());
const maths = session(an, "Toán", "07:00 07:45", FIRST);
const opening = (own, term, isPicked) => ({ member: an, own, term, today, isPicked });

function save(open, { subject, ...changes }) {
  const grid = readGrid(an, open.own, open.term);
  const subjects = subject ? grid.subjects.with(0, subject) : grid.subjects;
  return afterEdit(open.own, termEdit(open, { ...grid, subjects, ...changes }, v4));
}

test("extra classes keep their own ends through a copy, and are listed once", () => {
  const term = { ...FIRST, termEnd: "2027-01-17" };
  const extra = (subject, times, termEnd) =>
    session(an, subject, times, { kind: "extra", termEnd });
  const own = [
    { ...maths, ...term },
    extra("Bơi", "15:00 16:00", "2027-01-31"),
    extra("Cờ", "16:00 17:00", null),
    extra("Vẽ", "17:00 18:00", term.termEnd),
  ];
  const copied = (withExtra) =>
    afterEdit(
      own,
      copyToTerm(own, term, { termStart: "2027-01-18", termEnd: "2027-05-28", withExtra }, v4),
    );
  const dates = ["2027-01-25", "2027-02-01", "2027-06-07"];
  expect(on(copied(false), dates)).toEqual(["Toán,Bơi,Cờ", "Toán,Cờ", "Cờ"]);
  expect(on(copied(true), dates)).toEqual(["Toán,Bơi,Cờ,Vẽ", "Toán,Cờ,Vẽ", "Cờ"]);
  expect(
    otherClasses(copied(true), today)
      .map(({ subject }) => subject)
      .sort(),
  ).toEqual(["Bơi", "Cờ", "Vẽ"]);
});

test.each([false, true])("a later start makes a second term (picked: %s)", (isPicked) => {
  const classes = save(opening([maths], FIRST, isPicked), {
    subject: "Văn",
    termStart: "2027-01-18",
  });
  expect(on(classes)).toEqual(["Toán", "Toán", "Văn", "Văn", "Văn"]);
  expect(
    termsOf(save(opening([maths], FIRST, isPicked), { termStart: "2026-09-14" })),
  ).toHaveLength(1);
});

test("the old term's end follows the new term's start, and its deletion", () => {
  const second = { termStart: "2027-01-18", termEnd: null };
  const cancelled = [{ date: "2027-01-25", movedTo: null }];
  const own = save(opening([{ ...maths, changes: cancelled }], FIRST, false), second);
  const open = opening(save(opening(own, second, true), { subject: "Văn" }), second, true);
  expect(on(save(open, { termStart: "2027-01-11" }))).toEqual(["Toán", "Văn", "Văn", "", "Văn"]);
  expect(on(save(open, { termStart: "2027-01-25" }))).toEqual(["Toán", "Toán", "Toán", "", "Văn"]);
  const unchanged = opening(own, second, true);
  expect(on(afterEdit(own, termRemoval(unchanged)))).toEqual(["Toán", "Toán", "Toán", "", "Toán"]);

  const grid = readGrid(an, open.own, second);
  for (const termStart of [null, FIRST.termStart])
    expect(gridSchemaOf(open).safeParse({ ...grid, termStart }).success).toBe(false);
  const old = opening(open.own, { ...FIRST, termEnd: "2027-01-17" }, true);
  expect(on(save(old, { termEnd: null }))).toEqual(["Toán", "Toán", "Văn", "", "Văn"]);
});

test("a pasted timetable starts on its stated day, or the coming Monday, and leaves earlier weeks", () => {
  const open = opening([maths], FIRST, false);
  const pasted = (text) => save(open, pastedGrid(open, readGrid(an, [maths], FIRST), text));
  expect(on(pasted("Thứ 2: văn, Sử")).slice(0, 2)).toEqual(["Toán", "Văn,Sử"]);
  expect(on(pasted("Áp dụng từ 18/1\nThứ 2: Văn")).slice(0, 3)).toEqual(["Toán", "Toán", "Văn"]);
  expect(on(pasted("Chiều thứ 2: Tin")).slice(0, 2)).toEqual(["Toán", "Toán,Tin"]);
});

test("another weekday holds from today on, and a moved lesson stays", () => {
  const moved = (date, to) => ({
    date,
    movedTo: { date: to, startTime: "15:00", endTime: "16:00" },
  });
  const swim = session(an, "Bơi", "17:00 18:00", {
    kind: "extra",
    changes: [moved(MONDAY, "2027-01-09"), moved("2027-01-11", "2027-01-12")],
  });
  const opened = formOf(swim, [swim]);
  const changed = (changesFrom) =>
    afterEdit(
      [swim],
      classFormEdit(
        { classes: [swim], group: [swim], opened },
        { ...opened, weekdays: [4], changesFrom },
        v4,
      ),
    );
  const dates = [
    "2026-12-28",
    "2026-12-31",
    "2027-01-07",
    "2027-01-09",
    "2027-01-12",
    "2027-01-18",
  ];
  expect(on(changed(today), dates)).toEqual(["Bơi", "", "Bơi", "Bơi", "Bơi", ""]);
  expect(on(changed(null), dates)).toEqual(["", "Bơi", "Bơi", "Bơi", "Bơi", ""]);
});
