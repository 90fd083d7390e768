import { readFileSync } from "node:fs";
import fc from "fast-check";
import { expect, test } from "vitest";
import { MAX_PASTE_LENGTH, readTimetable } from "./readTimetable";

const read = (path) => readFileSync(new URL(path, import.meta.url), "utf8");

function lessonsIn(line) {
  const [, day, parts] = /^ (\d): (.*)/.exec(line) ?? [];
  return (parts?.split("/") ?? []).flatMap((list, half) =>
    list.split(";").flatMap((name, index) => {
      const subject = name.trim();
      const part = half ? "afternoon" : "morning";
      return subject && subject !== "_"
        ? { weekday: day - 1, part, period: index + 1, subject }
        : [];
    }),
  );
}

const layouts = read("layouts.fixture.txt")
  .split("\n=== ")
  .slice(1)
  .map((block) => {
    const [pasted, ...days] = block.split("\n=>");
    const [name, ...lines] = pasted.replaceAll("⇥", "\t").split("\n");
    return { name, text: lines.join("\n"), lessons: days.flatMap(lessonsIn) };
  });
const cases = [
  ...layouts,
  ...JSON.parse(read("../../../../../bench/timetables/samples.json")).cases,
];

test.each(cases)("$name", ({ text, lessons }) => {
  expect(readTimetable(text)).toEqual(lessons);
  const untidy = `\ufeff\n${text.normalize("NFD").replaceAll(" ", "\u00a0").replaceAll("\n", "\r\n")}\r\n\r\n`;
  expect(readTimetable(untidy)).toEqual(lessons);
});

test("any shuffle of timetables gives lessons that fit the grid, and too long a text is refused", () => {
  const pieces = cases.flatMap(({ text }) => text.split(/(?<=[\n\t,:])/));
  const property = fc.property(
    fc.array(fc.constantFrom(...pieces), { maxLength: 60, size: "max" }),
    (some) => {
      for (const { weekday, period, subject } of readTimetable(some.join(""))) {
        expect([weekday >= 1 && weekday <= 7, period >= 1 && period <= 5]).toEqual([true, true]);
        expect(subject).toMatch(/^\S.{0,59}$/);
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 150 });
  expect(() => readTimetable("a".repeat(MAX_PASTE_LENGTH + 1))).toThrow("characters at most");
}, 60_000);
