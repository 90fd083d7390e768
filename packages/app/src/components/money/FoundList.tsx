import { ledgerOf } from "@nhip/shared/money/ledger";
import { closestMatches, searchTransactions } from "@nhip/shared/money/search";
import { totalsOf } from "@nhip/shared/money/totals";
import type { ReactNode } from "react";
import { useSearch } from "../../hooks/useSearch";
import { transactions } from "../../state/money/transactions";
import { useRecords } from "../../state/records";
import { t } from "../../strings/money";
import { Skeleton } from "../kit/Skeleton";
import { RecordList } from "../records/RecordList";
import type { LedgerProps } from "./MonthList";
import { TotalsCard } from "./TotalsCard";
import { TransactionCard } from "./TransactionCard";

/** The matches from every month and page, under their own totals. The newest show first, and the totals last. */
export function FoundList({
  query,
  empty,
}: Pick<LedgerProps, "empty"> & { query: string }): ReactNode {
  const loaded = useRecords(transactions);
  const entries = ledgerOf(loaded.records);
  const source = useSearch(loaded, entries, searchTransactions, query);
  const found = closestMatches(source.rows, source.query ?? "");
  const totals = source.isWhole ? (
    <TotalsCard title={t("found", { count: found.length })} totals={totalsOf(found)} />
  ) : (
    <Skeleton cards={1} />
  );
  return (
    <RecordList
      source={source}
      items={found}
      filtered
      recycles
      header={found.length > 0 ? totals : undefined}
      renderRow={(entry) => <TransactionCard entry={entry} />}
      empty={empty}
    />
  );
}
