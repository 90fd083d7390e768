import { CALENDAR_KINDS, TASK_STATUSES } from "@nhip/shared/records/task";
import type { TaskColumns } from "../db/tables";

export type FactRow = { n: number } & Omit<
  TaskColumns,
  "dueOrder" | "closedAt" | "firstDay" | "finalDay"
>;

/** Each task adds to one slot: its status, plus `FLAGGED` if it is overdue or was done late. */
export const SLOTS = 7;
export const FLAGGED = TASK_STATUSES.length;

const NOT_DONE = -(2 ** 31);

/** Gives each distinct value a small number. */
export class Dictionary {
  readonly values: (string | null)[] = [];
  private readonly numbers = new Map<string | null, number>();

  add(value: string | null): number {
    return this.numbers.getOrInsertComputed(value, () => this.values.push(value) - 1);
  }

  /** -1 for a value that nothing has. */
  find(value: string | null): number {
    return this.numbers.get(value) ?? -1;
  }
}

/** A bit for each kind, so that a set of kinds is one number. A deleted task has none. */
export function kindBit(kind: TaskColumns["kind"]): number {
  return kind ? 1 << CALENDAR_KINDS.indexOf(kind) : 0;
}

/** Days are epoch days, and names are dictionary numbers. */
function factColumns(length: number) {
  return {
    n: new Float64Array(length),
    kind: new Uint8Array(length),
    slot: new Uint8Array(length),
    project: new Int32Array(length),
    person: new Int32Array(length),
    type: new Int32Array(length),
    reportDay: new Int32Array(length),
    doneDay: new Int32Array(length),
    overdueFrom: new Float64Array(length),
  };
}

type Columns = ReturnType<typeof factColumns>;

/** What reports need of a company's tasks, 38 bytes each, in order of `n`. A report reads them all. */
export class FactTable {
  readonly projects = new Dictionary();
  readonly people = new Dictionary();
  readonly types = new Dictionary();
  columns = factColumns(0);
  size = 0;

  /** Replaces a task's facts, or adds those of one that is newer than all the others. */
  put(row: FactRow): void {
    const at = this.indexOf(row.n);
    if (at === this.size) this.grow();
    const { columns } = this;
    columns.n[at] = row.n;
    columns.kind[at] = kindBit(row.kind);
    if (!row.status) return;
    columns.slot[at] = TASK_STATUSES.indexOf(row.status) + FLAGGED * row.doneLate!;
    columns.project[at] = this.projects.add(row.projectId);
    columns.person[at] = this.people.add(row.assigneeId);
    columns.type[at] = this.types.add(row.taskType);
    columns.reportDay[at] = row.reportDay!;
    columns.doneDay[at] = row.doneDay ?? NOT_DONE;
    columns.overdueFrom[at] = row.overdueFrom ?? Infinity;
  }

  private grow(): void {
    if (this.size++ < this.columns.n.length) return;
    const longer = factColumns(Math.ceil(this.size * 1.25) + 16);
    for (const name of Object.keys(longer) as (keyof Columns)[])
      longer[name].set(this.columns[name]);
    this.columns = longer;
  }

  private indexOf(n: number): number {
    let [low, high] = [0, this.size];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.columns.n[middle]! < n) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
