import { expect, test } from "vitest";
import { nextOccurrence, toLunar } from "./index";

test("a date that cannot exist is refused, not moved to another", () => {
  expect(() => toLunar("2027-02-30")).toThrow("not a real date");
  expect(() => nextOccurrence({ day: 1, month: 13, lunar: false }, "2027-01-06")).toThrow(
    "no day 1 of month 13",
  );
});
