import { type LedgerRow, underMonths } from "@nhip/shared/money/ledger";
import type { TransactionKind } from "@nhip/shared/money/records";
import { type ReactNode, useState } from "react";
import { transactions } from "../../state/money/transactions";
import { useRecords } from "../../state/records";
import { formatDay } from "../../ui/format";
import type { EmptyStateProps } from "../kit/EmptyState";
import { RecordList } from "../records/RecordList";
import { TotalsCard } from "./TotalsCard";
import { TransactionCard } from "./TransactionCard";

export interface LedgerProps {
  kind: TransactionKind | "all";
  empty: EmptyStateProps;
}

const FIRST_ROWS = 100;

export function MonthList({ kind, empty }: LedgerProps): ReactNode {
  const ledger = useRecords(transactions);
  const [wanted, setWanted] = useState(FIRST_ROWS);
  const rows = underMonths(ledger.records, kind, wanted);
  return (
    <RecordList
      source={ledger}
      items={rows}
      onEndReached={() => setWanted(Math.max(wanted, 2 * rows.length))}
      kindOf={(row) => ("totals" in row ? "month" : "entry")}
      recycles
      renderRow={renderRow}
      empty={empty}
    />
  );
}

function renderRow(row: LedgerRow): ReactNode {
  if (!("totals" in row)) return <TransactionCard entry={row} />;
  return <TotalsCard title={formatDay(`${row.id}-01`, "month")} totals={row.totals} />;
}
