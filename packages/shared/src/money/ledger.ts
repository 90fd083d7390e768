import { createSearch } from "../search";
import { groupDigits } from "./format";
import type { Transaction } from "./records";

/** Newest first. */
export function ledgerOf(entries: readonly Transaction[]): Transaction[] {
  return [...entries].sort(
    (a, b) => descending(a.date, b.date) || descending(a.createdAt ?? "", b.createdAt ?? ""),
  );
}

export const searchTransactions = createSearch(({ category, note, amountMinor }: Transaction) => [
  category,
  note,
  String(amountMinor),
  groupDigits(amountMinor, "vi"),
]);

function descending(a: string, b: string): number {
  return a === b ? 0 : a < b ? 1 : -1;
}
