import type { Transaction, TransactionKind } from "./records";
import { type Month, monthOf, type Totals, totalsOf } from "./totals";

export type LedgerRow = { id: Month; totals: Totals } | Transaction;
type Kind = TransactionKind | "all";

/** Newest first. */
export function ledgerOf(entries: readonly Transaction[]): Transaction[] {
  return [...entries].sort(
    (a, b) => descending(a.date, b.date) || descending(a.createdAt ?? "", b.createdAt ?? ""),
  );
}

export function ofKind(entries: readonly Transaction[], kind: Kind): Transaction[] {
  return entries.filter((entry) => kind === "all" || entry.kind === kind);
}

/**
 * The entries of one kind, newest first, each month under the totals of both kinds. It stops at the
 * end of the month that brings it to `rows`.
 */
export function underMonths(
  entries: readonly Transaction[],
  kind: Kind,
  rows = Infinity,
): LedgerRow[] {
  const months = new Map<Month, Transaction[]>();
  for (const entry of entries) {
    const month = monthOf(entry.date);
    if (!months.get(month)?.push(entry)) months.set(month, [entry]);
  }
  let listed: LedgerRow[] = [];
  for (const [id, all] of [...months].sort(([a], [b]) => descending(a, b))) {
    if (listed.length >= rows) break;
    const shown = ledgerOf(ofKind(all, kind));
    if (shown.length > 0) listed = listed.concat({ id, totals: totalsOf(all) }, shown);
  }
  return listed;
}

function descending(a: string, b: string): number {
  return a === b ? 0 : a < b ? 1 : -1;
}
