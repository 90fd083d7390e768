import { totalsOf } from "@nhip/shared/money/totals";
import { listEntries } from "@nhip/sync/lists/money";
import type { ReactNode } from "react";
import { useListing } from "../../hooks/useListing";
import { transactions } from "../../state/money/transactions";
import { t } from "../../strings/money";
import { Skeleton } from "../kit/Skeleton";
import { RecordList } from "../records/RecordList";
import type { LedgerProps } from "./MonthList";
import { TotalsCard } from "./TotalsCard";
import { TransactionCard } from "./TransactionCard";

/** The matches from every month, under their own totals. The newest show first, and the totals last. */
export function FoundList({ kind, query, empty }: LedgerProps & { query: string }): ReactNode {
  const source = useListing(listEntries, transactions, { query, option: kind });
  const found = source.rows;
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
