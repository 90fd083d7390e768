import { expect, test } from "vitest";
import { ledgerOf, searchTransactions } from "./ledger";
import { monthOf, totalsOf } from "./totals";

const entry = (category, kind, amountMinor, date, createdAt = null) => ({
  category,
  kind,
  amountMinor,
  date,
  createdAt,
  note: null,
});
const entries = [
  entry("Lương", "income", 20_000_000, "2027-01-01"),
  entry("Ăn sáng", "expense", 45_000, "2027-01-31", "2027-01-31T00:00:00Z"),
  entry("Điện", "expense", 1_500_000, "2026-12-31"),
  entry("Ăn tối", "expense", 300_000, "2027-01-31", "2027-01-31T12:00:00Z"),
];
const monthTotals = (list, month) => totalsOf(list.filter(({ date }) => monthOf(date) === month));
const categories = (list) => list.map(({ category }) => category);

test("a month's totals count its first and last day, and no other month", () => {
  expect(monthTotals(entries, "2027-01")).toEqual({
    income: 20_000_000,
    expense: 345_000,
    balance: 19_655_000,
  });
  expect(monthTotals(entries, "2026-12").balance).toBe(-1_500_000);
});

test("the newest comes first, within a day too", () => {
  expect(categories(ledgerOf(entries))).toEqual(["Ăn tối", "Ăn sáng", "Lương", "Điện"]);
});

test.each(["dien", "1500000", "1.500.000", "1,500,000"])(
  "%j finds the electricity bill",
  (query) => {
    expect(categories(searchTransactions(entries, query))).toEqual(["Điện"]);
  },
);
