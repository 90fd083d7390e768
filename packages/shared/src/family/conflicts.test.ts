import { expect, test } from "vitest";
import { comingConflicts, conflictsIn, firstWeeks } from "./conflicts";
import { plannedOn } from "./lessons";
import { familyDay, finishingTime } from "./memberDay";
import { member, MONDAY, session } from "./samples.fixture";

const [an, huy] = [member("An"), member("Huy")];
const members = [an, huy];
const kindsOf = (...classes) =>
  conflictsIn(plannedOn({ members, classes }, MONDAY)).map(({ kind }) => kind);
const pickup = (who, times, place, collector) => session(who, "Lớp", times, { place, collector });

test("only one member's lessons overlap, and touching is not overlapping", () => {
  const maths = session(an, "Toán", "07:00 07:45");
  expect(kindsOf(maths, session(an, "Văn", "07:30 08:15"))).toEqual(["overlap"]);
  expect(kindsOf(maths, session(an, "Văn", "07:45 08:30"))).toEqual([]);
  expect(kindsOf(maths, session(huy, "Văn", "07:00 07:45"))).toEqual([]);
  const cancelled = { changes: [{ date: MONDAY, movedTo: null }] };
  expect(kindsOf(maths, session(an, "Văn", "07:30 08:15", cancelled))).toEqual([]);
});

test.each([
  ["17:00 18:10", "Bể bơi", "mẹ", ["pickup"]],
  ["17:00 18:15", "Bể bơi", "Mẹ", []],
  ["17:00 18:00", "trường", "Mẹ", []],
  ["17:00 18:00", "Bể bơi", "Bố", []],
  ["17:00 18:00", "Bể bơi", null, []],
])("against Mẹ at Trường at 18:00, %s at %s with %s gives %j", (times, place, collector, kinds) => {
  const first = pickup(an, "17:00 18:00", "Trường", "Mẹ");
  expect(kindsOf(first, pickup(huy, times, place, collector))).toEqual(kinds);
});

test("nobody is collected between two periods, and Ba is not Bà", () => {
  const school = ["07:00 07:45", "07:50 08:35"].map((times) => pickup(an, times, "Trường", "Ba"));
  expect(kindsOf(...school, pickup(huy, "07:00 07:45", "Bể bơi", "Ba"))).toEqual([]);
  expect(kindsOf(...school, pickup(huy, "07:00 08:35", "Bể bơi", "Ba"))).toEqual(["pickup"]);
  expect(kindsOf(...school, pickup(huy, "07:00 08:35", "Bể bơi", "Bà"))).toEqual([]);
});

test("a cancelled last period brings the finishing time forward", () => {
  const classes = [
    session(an, "Toán", "07:00 07:45"),
    session(an, "Văn", "07:50 08:35", { changes: [{ date: MONDAY, movedTo: null }] }),
  ];
  expect(finishingTime(familyDay({ members, classes, exams: [] }, [an], MONDAY).columns[0])).toBe(
    "07:45",
  );
});

test("a weekly conflict is reported once, and classes in opposite weeks have none", () => {
  const swim = session(an, "Bơi", "17:00 18:00", { alternateFrom: MONDAY });
  const against = (alternateFrom) => {
    const piano = session(an, "Piano", "17:00 18:00", { alternateFrom });
    return comingConflicts(
      { members, classes: [swim, piano] },
      [piano],
      firstWeeks([piano], MONDAY),
    );
  };
  expect(against(null)).toHaveLength(1);
  expect(against("2027-01-11")).toEqual([]);
});
