import { ledgerOf, searchTransactions } from "@nhip/shared/money/ledger";
import { totalsOf } from "@nhip/shared/money/totals";
import { type ReactNode, useMemo } from "react";
import { transactions } from "../../state/money/transactions";
import { useRecords } from "../../state/records";
import { t } from "../../strings/money";
import { RecordList } from "../records/RecordList";
import type { LedgerProps } from "./MonthList";
import { TotalsCard } from "./TotalsCard";
import { TransactionCard } from "./TransactionCard";

/** The matches from every month, under their own totals. */
export function FoundList({ kind, query, empty }: LedgerProps & { query: string }): ReactNode {
  const source = useRecords(transactions);
  // The compiler alone would sort again at each keystroke.
  const sorted = useMemo(() => ledgerOf(source.records, kind), [source.records, kind]);
  const found = searchTransactions(sorted, query);
  return (
    <RecordList
      source={source}
      items={found}
      filtered
      header={
        found.length > 0 ? (
          <TotalsCard title={t("found", { count: found.length })} totals={totalsOf(found)} />
        ) : undefined
      }
      renderRow={(entry) => <TransactionCard entry={entry} />}
      empty={empty}
    />
  );
}
