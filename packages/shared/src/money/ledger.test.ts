import { expect, test } from "vitest";
import { underMonths } from "./ledger";

test("a month shows one kind of entry, newest first, under the totals of both", () => {
  const entries = [
    { id: "a", kind: "expense", amountMinor: 1000, date: "2026-12-01" },
    { id: "b", kind: "income", amountMinor: 5000, date: "2026-12-05" },
    { id: "c", kind: "expense", amountMinor: 2000, date: "2026-12-09" },
    { id: "d", kind: "income", amountMinor: 7000, date: "2027-01-02" },
  ];
  const ids = (kind) => underMonths(entries, kind).map(({ id }) => id);
  expect(ids("all")).toEqual(["2027-01", "d", "2026-12", "c", "b", "a"]);
  expect(underMonths(entries, "all", 2)).toHaveLength(2);
  expect(ids("expense")).toEqual(["2026-12", "c", "a"]);
  expect(underMonths(entries, "expense")[0].totals).toEqual({
    income: 5000,
    expense: 3000,
    balance: 2000,
  });
});
