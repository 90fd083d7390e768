import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { addDays } from "../days";
import { toLunar, toSolar } from "./convert";

const months = readFileSync(new URL("months.fixture.csv", import.meta.url), "utf8")
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map((line) => line.split(","));

test("every day of the table converts to lunar and back", () => {
  const wrong = [];
  let days = 0;
  for (const [start, year, month, leap, length] of months) {
    for (let day = 1; day <= length; day++, days++) {
      const lunar = { year: +year, month: +month, day, leap: leap === "1" };
      const solar = addDays(start, day - 1);
      const isRight = JSON.stringify(toLunar(solar)) === JSON.stringify(lunar);
      if (!isRight || toSolar(lunar) !== solar) wrong.push(solar);
    }
  }
  expect(wrong).toEqual([]);
  expect(days).toBe(48_578);
}, 60_000);

test("Tết falls on the Vietnamese day where China's differs", () => {
  expect(toSolar({ year: 2007, month: 1, day: 1, leap: false })).toBe("2007-02-17");
  expect(toSolar({ year: 1985, month: 1, day: 1, leap: false })).toBe("1985-01-21");
});

test.each(["1950-07-01", "1968-01-28", "2101-01-29"])(
  "%s is outside the table, and says so",
  (date) => {
    expect(() => toLunar(date)).toThrow(/known from 1968-01-29 to 2101-01-28/);
  },
);

test("a day that did not exist has no solar date", () => {
  expect(toSolar({ year: 2023, month: 9, day: 30, leap: false })).toBeUndefined();
  expect(toSolar({ year: 2024, month: 2, day: 1, leap: true })).toBeUndefined();
});
