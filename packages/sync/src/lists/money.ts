import { ledgerOf, searchTransactions } from "@nhip/shared/money/ledger";
import type { Transaction, TransactionKind } from "@nhip/shared/money/records";
import { type Month, monthOf, type Totals, totalsOf } from "@nhip/shared/money/totals";
import type { ReadonlyCollection } from "../records/collection";
import { type Lists, matching, remembering, type Runs } from "./listing";

export interface MonthHead {
  id: Month;
  totals: Totals;
}

export type LedgerRow = MonthHead | Transaction;

type Ledger = ReadonlyCollection<Transaction>;
type Kind = TransactionKind | "all";

const monthFrom = remembering(([stored = []]: Lists<Transaction>) => {
  const all = ledgerOf(stored);
  const ofKind = (kind: Kind): Transaction[] => all.filter((entry) => entry.kind === kind);
  const head: MonthHead = { id: monthOf(all[0]?.date ?? ""), totals: totalsOf(all) };
  return { head, all, expense: ofKind("expense"), income: ofKind("income") };
});

/** Newest first, each month under its totals. */
export async function* listMonths(ledger: Ledger, _query: string, kind: Kind): Runs<LedgerRow> {
  for await (const month of months(ledger)) {
    yield month[kind].length > 0 ? [month.head, ...month[kind]] : [];
  }
}

export function listEntries(ledger: Ledger, query: string, kind: Kind): Runs<Transaction> {
  async function* entries(): AsyncIterable<Transaction[]> {
    for await (const month of months(ledger)) yield month[kind];
  }
  return matching(entries(), searchTransactions, query);
}

async function* months(ledger: Ledger): AsyncIterable<ReturnType<typeof monthFrom>> {
  for (const month of [...(await ledger.shelves())].reverse()) {
    yield monthFrom([await ledger.load(month)]);
  }
}
