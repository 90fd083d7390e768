import { createSearch } from "../search";
import { groupDigits } from "./format";
import type { Transaction, TransactionKind } from "./records";

/** One kind, or both, newest first. */
export function ledgerOf(
  entries: readonly Transaction[],
  kind: TransactionKind | "all",
): Transaction[] {
  return entries
    .filter((entry) => kind === "all" || entry.kind === kind)
    .sort((a, b) => descending(a.date, b.date) || descending(a.createdAt ?? "", b.createdAt ?? ""));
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
