import { expect, test } from "vitest";
import { carriedOver, typedEvent } from "./form";

const blank = typedEvent(undefined);
const tet = { day: "1", month: "1", year: "2027", leap: false };

test("changing the calendar converts a date, and never replaces one that was typed", () => {
  expect(carriedOver({ ...blank, lunar: true, date: "2027-02-06" }).lunarDate).toEqual(tet);
  expect(carriedOver({ ...blank, lunarDate: tet }).date).toBe("2027-02-06");
  const both = { date: "2020-05-05", lunarDate: tet };
  for (const lunar of [true, false])
    expect(carriedOver({ ...blank, ...both, lunar })).toEqual(both);
  expect(carriedOver({ ...blank, lunar: true, date: "1950-01-01" }).lunarDate.day).toBe("");
});
