import type { Day } from "../days";

/** `YYYY-MM`. */
export type Month = string;

export interface Totals {
  income: number;
  expense: number;
  balance: number;
}

interface Entry {
  kind: "income" | "expense";
  amountMinor: number;
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function totalsOf(entries: readonly Entry[]): Totals {
  const sums = { income: 0, expense: 0 };
  for (const { kind, amountMinor } of entries) sums[kind] += amountMinor;
  return { ...sums, balance: sums.income - sums.expense };
}
