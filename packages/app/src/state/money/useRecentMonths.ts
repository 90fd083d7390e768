import { ledgerOf } from "@nhip/shared/money/ledger";
import type { Transaction, TransactionKind } from "@nhip/shared/money/records";
import { type Month, type Totals, totalsOf } from "@nhip/shared/money/totals";
import { useEffect, useState } from "react";
import type { LoadStatus } from "../records";
import { transactions } from "./transactions";

export interface MonthHead {
  id: Month;
  totals: Totals;
}

export type LedgerRow = MonthHead | Transaction;

interface Ledger {
  rows: LedgerRow[];
  status: LoadStatus;
  retry(): void;
  showMore(): void;
}

/** More than fill a screen, so that scrolling to the end can ask for the next months. */
const ROWS_AT_A_TIME = 30;

const heads = new WeakMap<readonly Transaction[], MonthHead>();

/** The newest whole months, each under its totals. Older ones stay on the disk until asked for. */
export function useRecentMonths(kind: TransactionKind | "all"): Ledger {
  const [wanted, setWanted] = useState(ROWS_AT_A_TIME);
  const [rows, setRows] = useState<LedgerRow[]>();
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    return followMonths(kind, wanted, setRows, () => setFailed(true));
  }, [kind, wanted, hasFailed]);

  return {
    rows: rows ?? [],
    status: hasFailed ? "failed" : rows ? "ready" : "loading",
    retry: () => setFailed(false),
    showMore: () => setWanted((rows?.length ?? 0) + ROWS_AT_A_TIME),
  };
}

/** Loading a month is itself reported as a change, so changes during a read ask for one more. */
function followMonths(
  kind: TransactionKind | "all",
  wanted: number,
  onRows: (rows: LedgerRow[]) => void,
  onFailure: () => void,
): () => void {
  let isQueued = false;
  let isStopped = false;
  let last = Promise.resolve();
  async function read(): Promise<void> {
    isQueued = false;
    const rows = await readMonths(kind, wanted);
    if (!isStopped) onRows(rows);
  }
  function queue(): void {
    if (!isQueued) last = last.then(read).catch(onFailure);
    isQueued = true;
  }
  queue();
  const unsubscribe = transactions.subscribe(queue);
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

async function readMonths(kind: TransactionKind | "all", wanted: number): Promise<LedgerRow[]> {
  let rows: LedgerRow[] = [];
  for (const month of (await transactions.shelves()).reverse()) {
    if (rows.length >= wanted) break;
    const stored = await transactions.load(month);
    const head = heads.get(stored) ?? { id: month, totals: totalsOf(stored) };
    heads.set(stored, head);
    const entries = ledgerOf(stored, kind);
    if (entries.length > 0) rows = rows.concat(head, entries);
  }
  return rows;
}
