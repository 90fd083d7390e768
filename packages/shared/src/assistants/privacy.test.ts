import { expect, test } from "vitest";
import { covers, widened } from "./consent";
import { maskedRecords, withoutContactDetails } from "./contactDetails";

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

test("a number in any kind of record is taken out, and its amounts, codes and dates stay", () => {
  const id = "00000000-0000-4000-8000-000000000001";
  const entry = { id, date: "2027-01-06", amount: 91_234_567 };
  const place = { id, name: "Quán Sen" };
  expect(
    maskedRecords({
      transactions: [{ ...entry, note: "cọc 15.000.000 PO20260915, SĐT0912345678" }],
      places: [{ ...place, address: "12 Hàng Bè (024 3822 1234)", note: "sen@quan.vn" }],
    }),
  ).toEqual({
    transactions: [{ ...entry, note: "cọc 15.000.000 PO20260915, SĐT…" }],
    places: [{ ...place, address: "12 Hàng Bè …)", note: "…" }],
  });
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

test("an instant is no phone number", () => {
  expect(withoutContactDetails("2026-10-09T09:00:00.000Z")).toBe("2026-10-09T09:00:00.000Z");
});
