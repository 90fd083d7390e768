import fc from "fast-check";
import { expect, test } from "vitest";
import { transactionForm } from "../money/form";
import { formatVnd } from "../money/format";
import { check } from "../problems";
import { findAmounts, MAX_AMOUNT, readAmount, readVnd } from "./amounts";

test.each(
  [
    ["1500000", "1.500.000", "1,500,000", "1 500 000", "1'500'000", "１５０００００", "+1.500.000"],
    ["1500k", "1500K", "1.500k", "1,500 k", "1500 nghìn", "1500 ngàn đồng"],
    ["1,5tr", "1.5tr", "1.5M", "1,50 triệu", "1,5 triệu".normalize("NFD"), "0,0015 tỷ"],
    ["1tr5", "1 triệu 5", "1tr500", "1tr500k", "1 triệu 500 nghìn", "1 triệu rưỡi", "1 củ 5"],
    ["1.500.000đ", "1.500.000\u00a0₫", "₫1,500,000", "VND 1,500,000", " 1500000 vnđ\n"],
    ["1.500.000,00", "1,500,000.00", "1500000.0", "\u200e1500000"],
  ].flat(),
)("%j is 1,500,000", (typed) => {
  expect(readVnd(typed)).toBe(1_500_000);
});

test.each([
  ["2 tỷ", 2_000_000_000],
  ["2 tỉ 300 triệu", 2_300_000_000],
  ["1 triệu 50 nghìn", 1_050_000],
  ["1tr05", 1_050_000],
  ["4,1tr", 4_100_000],
  ["0,125tr", 125_000],
  ["2k5", 2500],
  ["hai trăm nghìn", 200_000],
  ["1 triệu 2 trăm", 1_200_000],
  ["hai triệu rưỡi", 2_500_000],
  ["ba trăm năm mươi lăm ngàn đồng", 355_000],
  ["một triệu không trăm năm mươi", 1_050_000],
  ["hai trăm rưỡi nghìn", 250_000],
  ["năm chục nghìn", 50_000],
  ["nửa triệu", 500_000],
  ["1.500", 1500],
  ["5 trăm nghìn", 500_000],
  ["1 triệu 2 trăm nghìn", 1_200_000],
  ["999.999.999.999", MAX_AMOUNT],
])("%j is %i", (typed, amount) => {
  expect(readVnd(typed)).toBe(amount);
});

test.each([
  ["empty", ["", "  "]],
  ["ambiguous", ["1,5", "1.50", "1500,5", "1.500tr", "1,250 tỷ"]],
  ["notPositive", ["0", "0k", "-5", "−1tr", "(500)", "500-"]],
  ["tooLarge", ["1000000000000", "1000 tỷ", "9".repeat(400)]],
  ["unreadable", ["abc", "k", "đ", "1e6", "$20", "20 usd", "1.50.000", "1.500.00", "1,500.000"]],
  ["unreadable", ["5k 2tr", "1tr 1500k", "1,2345k", "5 rưỡi", "50k + 20k", "12 34", "0x10"]],
])("refuses as %s: %j", (problem, inputs) => {
  for (const typed of inputs) {
    expect([typed, readAmount(typed), readVnd(typed)]).toEqual([typed, problem, undefined]);
  }
});

test.each([
  ["Ghi 500 nghìn tiền xăng", [500_000]],
  ["chi 1tr2 mua 2 thùng sữa ngày 5/1", [1_200_000]],
  ["ăn trưa hết hai trăm năm mươi nghìn", [250_000]],
  ["trên 2.000.000đ trong năm 2026", [2_000_000]],
])("finds the amounts in %j", (text, amounts) => {
  expect(findAmounts(text).map(({ amount }) => amount)).toEqual(amounts);
});

test("reads back every amount that it shows", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_AMOUNT }),
      fc.constantFrom("vi", "en"),
      (amount, locale) => {
        expect(readVnd(formatVnd(amount, locale))).toBe(amount);
      },
    ),
    { seed: 1 },
  );
});

test("the form says in the user's language why an amount is refused", () => {
  const typed = { kind: "expense", category: "Ăn", date: "2027-01-06", amountMinor: "0" };
  expect(check(transactionForm, typed, "vi").problems).toEqual([
    { field: "amountMinor", message: "Phải lớn hơn 0" },
  ]);
});
