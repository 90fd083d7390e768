import { expect, test } from "vitest";
import { member, MONDAY, session } from "./samples.fixture";
import { gridRows, weekBands } from "./weekGrid";

const members = [..."ABCDEF"].map((name) => member(name));
const [an, huy] = members;
const subjects = (runs) =>
  runs.map(({ lessons }) => lessons.map((each) => each.session.subject).join("+"));

function monday(classes, now) {
  const [{ columns }] = weekBands({ members, classes, exams: [] }, [an, huy], MONDAY);
  return gridRows(columns, now && { date: MONDAY, time: now }).map((row) =>
    row.kind === "lessons" ? row.cells.map(subjects) : [row.kind, ...subjects(row.runs ?? [])],
  );
}

test.each([
  [1, [3, 3, 1]],
  [3, [3, 3, 3]],
  [4, [2, 2, 2]],
  [5, [3, 2, 3]],
])("%i members never need more than three columns", (count, widths) => {
  const bands = weekBands({ members, classes: [], exams: [] }, members.slice(0, count), MONDAY);
  expect(bands.slice(0, 3).map(({ columns }) => columns.length)).toEqual(widths);
  expect(bands.flatMap(({ columns }) => columns)).toHaveLength(count * 7);
});

test("periods join into one block, an extra class stands alone, and now cuts between lessons", () => {
  const classes = [
    session(an, "Toán", "07:00 07:45"),
    session(an, "Văn", "07:50 08:35"),
    session(an, "Bơi", "09:00 10:00", { kind: "extra" }),
    session(huy, "Piano", "18:00 19:00", { kind: "extra" }),
  ];
  const evening = [[], ["Piano"]];
  expect(monday(classes)).toEqual([[["Toán+Văn", "Bơi"], []], evening]);
  expect(monday(classes, "07:49")).toEqual([
    [["Toán"], []],
    ["now"],
    [["Văn", "Bơi"], []],
    evening,
  ]);
  expect(monday(classes, "23:59").at(-1)).toEqual(["now"]);
});

test("a member's overlapping classes sit side by side in a row of their own", () => {
  const classes = [session(an, "Bơi", "17:00 18:00"), session(an, "Piano", "17:30 18:30")];
  expect(monday(classes)).toEqual([["overlap", "Bơi", "Piano"]]);
});

test("a morning cut by now keeps its finishing time, and its collector at the end alone", () => {
  const classes = ["07:00 07:45", "07:50 08:35"].map((times) =>
    session(an, "Toán", times, { collector: "Bố" }),
  );
  const [{ columns }] = weekBands({ members, classes, exams: [] }, [an], MONDAY);
  expect(
    gridRows(columns, { date: MONDAY, time: "07:10" }).flatMap(({ cells }) => cells?.[0] ?? []),
  ).toMatchObject([
    { startTime: "07:00", endTime: "08:35", collector: null },
    { startTime: "07:50", endTime: "08:35", collector: "Bố" },
  ]);
});
