import { ledgerOf, searchTransactions } from "@nhip/shared/money/ledger";
import { totalsOf } from "@nhip/shared/money/totals";
import { type ReactNode, useSyncExternalStore } from "react";
import { useSearch } from "../../hooks/useSearch";
import { transactions } from "../../state/money/transactions";
import { useRecords } from "../../state/records";
import { t } from "../../strings/money";
import { Skeleton } from "../kit/Skeleton";
import { RecordList } from "../records/RecordList";
import type { LedgerProps } from "./MonthList";
import { TotalsCard } from "./TotalsCard";
import { TransactionCard } from "./TransactionCard";

/** The matches from every month, under their own totals. The months in memory show first. */
export function FoundList({ kind, query, empty }: LedgerProps & { query: string }): ReactNode {
  const stored = useRecords(transactions);
  const inMemory = useSyncExternalStore(transactions.subscribe, () => transactions.all());
  const { found, isComplete } = useSearch(searchTransactions, ledgerOf(inMemory, kind), query);
  const status = stored.status === "ready" && !isComplete ? "loading" : stored.status;
  const totals =
    status === "ready" ? (
      <TotalsCard title={t("found", { count: found.length })} totals={totalsOf(found)} />
    ) : (
      <Skeleton cards={1} />
    );
  return (
    <RecordList
      source={{ status, retry: stored.retry }}
      items={found}
      filtered
      header={found.length > 0 ? totals : undefined}
      renderRow={(entry) => <TransactionCard entry={entry} />}
      empty={empty}
    />
  );
}
