import { countOf, type Counts } from "../api/report";
import type { Workload } from "./workload";

export function ranked<Row extends Counts>(
  rows: readonly Row[],
  order: (a: Workload, b: Workload) => number,
): Row[] {
  return rows
    .map((row) => ({ row, overdue: row.overdue, open: countOf(row, "open") }))
    .sort(order)
    .map(({ row }) => row);
}
