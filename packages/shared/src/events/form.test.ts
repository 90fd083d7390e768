import { expect, test } from "vitest";
import { withoutYear } from "./dates";
import { carriedOver, eventFormSchema, typedEvent } from "./form";

const blank = typedEvent(undefined);
const tet = { day: "1", month: "1", year: "2027", leap: false };

test("changing the calendar converts the date that was typed last", () => {
  const solar = { ...blank, lunar: true, date: "2027-02-06" };
  const both = carriedOver(solar, blank);
  expect(both.lunarDate).toEqual(tet);
  expect(carriedOver({ ...blank, lunarDate: tet }, blank).date).toBe("2027-02-06");
  const corrected = { ...solar, ...both, date: "2027-02-07" };
  expect(carriedOver(corrected, both).lunarDate).toEqual({ ...tet, day: "2" });
  const lunarDate = { ...tet, day: "3" };
  expect(carriedOver({ ...blank, ...both, lunarDate }, both).date).toBe("2027-02-08");
  expect(carriedOver({ ...corrected, date: "1950-01-01" }, both).lunarDate.day).toBe("");
});

test("a look at the other calendar changes nothing", () => {
  const yearless = { ...blank, lunarDate: { ...tet, year: "" } };
  const both = carriedOver(yearless, yearless);
  expect(carriedOver({ ...blank, ...both, lunar: true }, both).lunarDate.year).toBe("");
});

test("a date without a year is kept, but cannot happen once or be converted", () => {
  const birthday = { ...blank, personName: "Hà", date: withoutYear("2028-02-29") };
  expect(eventFormSchema.parse(birthday).date).toBe("1604-02-29");
  expect(eventFormSchema.safeParse({ ...birthday, repeatYearly: false }).success).toBe(false);
  expect(carriedOver({ ...birthday, lunar: true }, blank).lunarDate.day).toBe("");
});
