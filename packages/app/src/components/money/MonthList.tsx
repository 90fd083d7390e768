import type { TransactionKind } from "@nhip/shared/money/records";
import { type LedgerRow, listMonths } from "@nhip/sync/lists/money";
import type { ReactNode } from "react";
import { useListing } from "../../hooks/useListing";
import { transactions } from "../../state/money/transactions";
import { formatDay } from "../../ui/format";
import type { EmptyStateProps } from "../kit/EmptyState";
import { RecordList } from "../records/RecordList";
import { TotalsCard } from "./TotalsCard";
import { TransactionCard } from "./TransactionCard";

export interface LedgerProps {
  kind: TransactionKind | "all";
  empty: EmptyStateProps;
}

export function MonthList({ kind, empty }: LedgerProps): ReactNode {
  const ledger = useListing(listMonths, transactions, { option: kind });
  return (
    <RecordList
      source={ledger}
      items={ledger.rows}
      kindOf={(row) => ("totals" in row ? "month" : "entry")}
      recycles
      renderRow={renderRow}
      onEndReached={ledger.showMore}
      empty={empty}
    />
  );
}

function renderRow(row: LedgerRow): ReactNode {
  if (!("totals" in row)) return <TransactionCard entry={row} />;
  return <TotalsCard title={formatDay(`${row.id}-01`, "month")} totals={row.totals} />;
}
