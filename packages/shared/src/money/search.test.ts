import { expect, test } from "vitest";
import { closestMatches, searchTransactions } from "./search";

const entries = [
  { id: "meal", category: "Ăn uống", note: null, amountMinor: 500_000 },
  { id: "guard", category: "An ninh", note: "tháng 12", amountMinor: 2_500_000 },
  { id: "fuel", category: "Xang xe", note: null, amountMinor: 500_000 },
  { id: "rent", category: "Nhà", note: null, amountMinor: 5_000_000 },
];

test.each([
  ["ăn", ["meal"]],
  ["an", ["meal", "guard"]],
  ["xăng", ["fuel"]],
  ["500.000", ["meal", "fuel"]],
  ["500000", ["meal", "fuel"]],
  ["500k", ["meal", "fuel"]],
  ["năm trăm nghìn", ["meal", "fuel"]],
  ["2,5 triệu", ["guard"]],
  ["xang 500k", ["fuel"]],
  ["500", ["meal", "fuel", "rent"]],
  ["tháng 12", ["guard"]],
])("%s finds %j", (query, ids) => {
  const found = closestMatches(searchTransactions(entries, query), query);
  expect(found.map(({ id }) => id)).toEqual(ids);
});
