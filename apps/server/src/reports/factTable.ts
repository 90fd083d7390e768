import { CALENDAR_KINDS, TASK_STATUSES } from "@nhip/shared/records/task";
import { isOpen } from "@nhip/shared/work/rules";
import type { TaskColumns } from "../db/tables";

export type FactRow = { n: number } & Omit<TaskColumns, "dueOrder" | "firstDay" | "finalDay">;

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
    /** When open work turns overdue, or an open meeting or trip is over. */
    turnsAt: new Float64Array(length),
  };
}

export type FactPart = ReturnType<typeof factColumns>;

export const COLUMN_NAMES = Object.keys(factColumns(0)) as (keyof FactPart)[];

function withSpare(size: number): number {
  return Math.ceil(size * 1.25) + 16;
}

/** What reports need of a company's tasks, 38 bytes each, in order of `n`. A report reads them all. */
export class FactTable {
  readonly projects = new Dictionary();
  readonly people = new Dictionary();
  readonly types = new Dictionary();
  columns: FactPart;
  size = 0;

  constructor(names: FactTable["names"] = [], room = 0) {
    this.columns = factColumns(withSpare(room));
    this.dictionaries.forEach((dictionary, at) =>
      names[at]?.forEach((name) => dictionary.add(name)),
    );
  }

  private get dictionaries(): Dictionary[] {
    return [this.projects, this.people, this.types];
  }

  get names(): (string | null)[][] {
    return this.dictionaries.map(({ values }) => values);
  }

  part(start: number, end: number): FactPart {
    const part = factColumns(end - start);
    for (const name of COLUMN_NAMES) part[name].set(this.columns[name].subarray(start, end));
    return part;
  }

  /** There must be room for it. */
  append(part: FactPart): void {
    for (const name of COLUMN_NAMES) this.columns[name].set(part[name], this.size);
    this.size += part.n.length;
  }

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
    const overFrom = isOpen({ status: row.status }) ? row.closedAt : null;
    columns.turnsAt[at] = row.overdueFrom ?? overFrom ?? Infinity;
  }

  private grow(): void {
    if (this.size++ < this.columns.n.length) return;
    const longer = factColumns(withSpare(this.size));
    for (const name of COLUMN_NAMES) longer[name].set(this.columns[name]);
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
