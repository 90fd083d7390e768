import { expect, test } from "vitest";
import { withContact, withoutContact } from "./contactLog";
import { duePeople, isDue } from "./keepInTouch";

const TODAY = "2027-01-06";
const weekly = (lastContactAt) => ({ reminderDays: 7, lastContactAt, createdAt: "2026-12-30" });

test("contact is due once the interval has passed, counted from the day added if never", () => {
  expect(isDue(weekly("2026-12-31"), TODAY)).toBe(false);
  expect(isDue(weekly("2026-12-30"), TODAY)).toBe(true);
  expect(isDue(weekly(null), TODAY)).toBe(true);
  expect(isDue({ ...weekly("2020-01-01"), reminderDays: 0 }, TODAY)).toBe(false);
});

test("the longest waiting come first", () => {
  const people = ["2026-12-20", "2027-01-05", "2026-11-01"].map(weekly);
  expect(duePeople(people, TODAY)).toEqual([people[2], people[0]]);
});

test("an older contact never moves the last one back, and a mistaken one can be taken back", () => {
  const logged = withContact({ log: [], lastContactAt: null }, { date: TODAY, note: null });
  const both = withContact(logged, { date: "2026-12-01", note: "cà phê" });
  expect(both.lastContactAt).toBe(TODAY);
  expect(withoutContact(both, both.log[0]).lastContactAt).toBe("2026-12-01");
  expect(withoutContact(both, both.log[1]).lastContactAt).toBe(TODAY);
});
