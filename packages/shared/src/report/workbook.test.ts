import { read } from "@e965/xlsx";
import { expect, test } from "vitest";
import { workbookBytes } from "./workbook";

test("users' text stays text, and numbers and dates can be calculated with", () => {
  const texts = ["=1+1", "+84 912 345 678", "@SUM(A1)", "0912", "1/2", "<b>Đ&D</b>", " a\nb "];
  const rows = [texts, [7, { day: "2027-01-06" }, null]];
  const book = read(workbookBytes([{ name: "Việc", rows }]), { dense: true });
  const [first, second] = book.Sheets["Việc"]["!data"];
  expect(first.map(({ t, v, f }) => [t, v, f])).toEqual(
    texts.map((text) => ["s", text, undefined]),
  );
  expect(second.map(({ t, w }) => [t, w])).toEqual([
    ["n", "7"],
    ["n", "06/01/2027"],
  ]);
});
