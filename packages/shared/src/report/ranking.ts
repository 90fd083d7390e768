import { countOf, type Counts } from "../api/report";
import { mostBehindFirst } from "./workload";

/** Most overdue first, then most open. */
export function rankedByDelay<Row extends Counts>(rows: readonly Row[]): Row[] {
  return rows
    .map((row) => ({ row, overdue: row.overdue, open: countOf(row, "open") }))
    .sort(mostBehindFirst)
    .map(({ row }) => row);
}
