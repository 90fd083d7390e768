import { CALENDAR_KINDS, TASK_STATUSES } from "@nhip/shared/records/task";
import type { TaskColumns } from "../db/tables";

export type FactRow = { n: number } & Omit<
  TaskColumns,
  "dueOrder" | "closedAt" | "firstDay" | "finalDay"
>;

/** Gives each distinct value a small number. */
export class Dictionary {
  readonly values: (string | null)[] = [];
  private readonly numbers = new Map<string | null, number>();

  add(value: string | null): number {
    if (!this.numbers.has(value)) this.numbers.set(value, this.values.push(value) - 1);
    return this.numbers.get(value)!;
  }

  /** -1 for a value that nothing has. */
  find(value: string | null): number {
    return this.numbers.get(value) ?? -1;
  }
}

function makeColumns(size: number) {
  return {
    n: new Float64Array(size),
    /** One bit for each calendar kind; none for a deleted task. */
    kindBit: new Uint8Array(size),
    status: new Uint8Array(size),
    doneLate: new Uint8Array(size),
    project: new Int32Array(size),
    person: new Int32Array(size),
    type: new Int32Array(size),
    reportDay: new Int32Array(size),
    doneDay: new Int32Array(size),
    overdueFrom: new Float64Array(size),
  };
}

/** What reports need of a company's tasks, as packed columns in order of `n`: 39 bytes a task. */
export class FactTable {
  readonly projects = new Dictionary();
  readonly people = new Dictionary();
  readonly types = new Dictionary();
  columns = makeColumns(1024);
  size = 0;

  /** Replaces a task's facts, or adds those of one that is newer than all the others. */
  put(row: FactRow): void {
    const index = this.indexOf(row.n);
    if (index === this.size) this.grow();
    const { columns } = this;
    columns.n[index] = row.n;
    columns.kindBit[index] = row.kind ? 1 << CALENDAR_KINDS.indexOf(row.kind) : 0;
    if (!row.status) return;
    columns.status[index] = TASK_STATUSES.indexOf(row.status);
    columns.doneLate[index] = row.doneLate!;
    columns.project[index] = this.projects.add(row.projectId);
    columns.person[index] = this.people.add(row.assigneeId);
    columns.type[index] = this.types.add(row.taskType);
    columns.reportDay[index] = row.reportDay!;
    columns.doneDay[index] = row.doneDay ?? 0;
    columns.overdueFrom[index] = row.overdueFrom ?? Infinity;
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

  private grow(): void {
    if (this.size++ < this.columns.n.length) return;
    const larger = makeColumns(Math.ceil(this.size * 1.5));
    for (const [name, column] of Object.entries(this.columns)) {
      larger[name as keyof typeof larger].set(column);
    }
    this.columns = larger;
  }
}
