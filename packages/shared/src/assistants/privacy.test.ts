import { expect, test } from "vitest";
import { covers, widened } from "./consent";
import { withoutContactDetails } from "./sentPerson";

test.each([
  ["Hùng 0912 345 678 thợ điện", "Hùng … thợ điện"],
  ["gọi +84.91.234.5678 hoặc (028) 3822-1234", "gọi … hoặc …"],
  ["tổng đài 19001234, thư an.le@công-ty.vn", "tổng đài …, thư …"],
  [
    "gặp 2026-09-03 và 15.01.2027, lớp 10, xe 16 chỗ",
    "gặp 2026-09-03 và 15.01.2027, lớp 10, xe 16 chỗ",
  ],
])("numbers and addresses are taken out of “%s”", (text, sent) => {
  expect(withoutContactDetails(text)).toBe(sent);
});

test("consent covers only its own kinds and destination", () => {
  const finding = { destination: "built-in", kinds: ["persons"] };
  const money = { destination: "built-in", kinds: ["transactions"] };
  expect(covers(null, { destination: "built-in", kinds: [] })).toBe(false);
  expect(covers(finding, money)).toBe(false);
  expect(covers(widened(finding, money), finding)).toBe(true);
  const elsewhere = widened(finding, { ...money, destination: "a model" });
  expect(elsewhere.kinds).toEqual(["transactions"]);
  expect(covers(elsewhere, money)).toBe(false);
});
