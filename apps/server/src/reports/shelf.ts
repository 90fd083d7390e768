import type { CalendarKind } from "@nhip/shared/records/task";

/** What a report needs of one task. Days are epoch days, and names are dictionary numbers. */
export type Fact = Record<keyof ReturnType<typeof factColumns>, number>;

type Columns = Record<string, Float64Array | Int32Array | Uint8Array>;

function factColumns(length: number) {
  return {
    n: new Float64Array(length),
    slot: new Uint8Array(length),
    person: new Int32Array(length),
    type: new Int32Array(length),
    reportDay: new Int32Array(length),
    doneDay: new Int32Array(length),
    overdueFrom: new Float64Array(length),
  };
}

/** The same columns, or longer copies if they hold only `size` entries. */
export function withRoom<C extends Columns & { n: Float64Array }>(
  columns: C,
  size: number,
  make: (length: number) => C,
): C {
  if (size < columns.n.length) return columns;
  const longer = make(Math.ceil(size * 1.25) + 16);
  for (const name in columns) longer[name]!.set(columns[name]!);
  return longer;
}

/** A project's tasks of one kind, open or else closed in one period, packed and in no order. */
export class Shelf {
  columns = factColumns(0);
  size = 0;
  /** Bounds on the days of all that it has held, by which a report passes it over. */
  firstDay = Infinity;
  lastDay = -Infinity;
  firstDoneDay = Infinity;
  lastDoneDay = -Infinity;

  constructor(
    readonly project: number,
    readonly kind: CalendarKind,
    readonly isOpen: boolean,
  ) {}

  add(fact: Fact, isDone: boolean): void {
    const columns = (this.columns = withRoom(this.columns, this.size, factColumns));
    const at = this.size++;
    columns.n[at] = fact.n;
    columns.slot[at] = fact.slot;
    columns.person[at] = fact.person;
    columns.type[at] = fact.type;
    columns.reportDay[at] = fact.reportDay;
    columns.doneDay[at] = fact.doneDay;
    columns.overdueFrom[at] = fact.overdueFrom;
    this.firstDay = Math.min(this.firstDay, fact.reportDay);
    this.lastDay = Math.max(this.lastDay, fact.reportDay);
    if (!isDone) return;
    this.firstDoneDay = Math.min(this.firstDoneDay, fact.doneDay);
    this.lastDoneDay = Math.max(this.lastDoneDay, fact.doneDay);
  }

  take(n: number): Fact {
    const [at, last] = [this.columns.n.indexOf(n), --this.size];
    const fact = {} as Fact;
    for (const [name, column] of Object.entries(this.columns)) {
      fact[name as keyof Fact] = column[at]!;
      column[at] = column[last]!;
    }
    return fact;
  }
}
