import { CALENDAR_KINDS, type CalendarKind, TASK_STATUSES } from "@nhip/shared/records/task";
import { isOpen } from "@nhip/shared/work/rules";
import type { TaskColumns } from "../db/tables";
import { type Fact, Shelf, withRoom } from "./shelf";

export type FactRow = { n: number } & Omit<
  TaskColumns,
  "dueOrder" | "closedAt" | "firstDay" | "finalDay"
>;

/** Each task adds to one slot: its status, plus `FLAGGED` if it is overdue or was done late. */
export const SLOTS = 7;
export const FLAGGED = TASK_STATUSES.length;

const PERIOD_DAYS = 183;
const NOT_DONE = -(2 ** 31);
const DELETED = -1;

/** Gives each distinct value a small number. */
export class Dictionary<T = string | null> {
  readonly values: T[] = [];
  private readonly numbers = new Map<T, number>();

  add(value: T): number {
    if (!this.numbers.has(value)) this.numbers.set(value, this.values.push(value) - 1);
    return this.numbers.get(value)!;
  }

  /** -1 for a value that nothing has. */
  find(value: T): number {
    return this.numbers.get(value) ?? -1;
  }
}

/** The closed tasks of one kind and type, counted under `number * SLOTS + slot`. */
interface ClosedCounts {
  kind: CalendarKind;
  type: number;
  byProject: Map<number, number>;
  byPerson: Map<number, number>;
}

function placeColumns(length: number) {
  return { n: new Float64Array(length), shelf: new Int32Array(length) };
}

function withKind(key: number, kind: CalendarKind): number {
  return key * CALENDAR_KINDS.length + CALENDAR_KINDS.indexOf(kind);
}

function addTo(counts: Map<number, number>, key: number, step: number): void {
  counts.set(key, (counts.get(key) ?? 0) + step);
}

/**
 * What reports need of a company's tasks, about 50 bytes each. They are shelved by project, kind
 * and period, and closed ones are also kept counted, so that a report need not walk through past years.
 */
export class FactTable {
  readonly projects = new Dictionary();
  readonly people = new Dictionary();
  readonly types = new Dictionary();
  readonly shelves: Shelf[] = [];
  readonly closed = new Map<number, ClosedCounts>();
  private readonly shelfKeys = new Dictionary<number>();
  /** Which shelf each task is on, in order of `n`. */
  private places = placeColumns(0);
  private size = 0;

  /** Replaces a task's facts, or adds those of one that is newer than all the others. */
  put(row: FactRow): void {
    const index = this.indexOf(row.n);
    if (index === this.size) {
      this.places = withRoom(this.places, this.size++, placeColumns);
      this.places.n[index] = row.n;
    } else if (this.places.shelf[index] !== DELETED) {
      const shelf = this.shelves[this.places.shelf[index]!]!;
      this.count(shelf, shelf.take(row.n), -1);
    }
    this.places.shelf[index] = row.status ? this.shelve(row) : DELETED;
  }

  private shelve(row: FactRow): number {
    const fact: Fact = {
      n: row.n,
      slot: TASK_STATUSES.indexOf(row.status!) + FLAGGED * row.doneLate!,
      person: this.people.add(row.assigneeId),
      type: this.types.add(row.taskType),
      reportDay: row.reportDay!,
      doneDay: row.doneDay ?? NOT_DONE,
      overdueFrom: row.overdueFrom ?? Infinity,
    };
    const project = this.projects.add(row.projectId);
    const open = isOpen({ status: row.status! });
    // Dates lie within 5,000 periods of 1970, so no two shelves share a key.
    const period = open ? 5000 : Math.floor(fact.reportDay / PERIOD_DAYS);
    const number = this.shelfKeys.add(withKind(project * 10_000 + period, row.kind!));
    const shelf = (this.shelves[number] ??= new Shelf(project, row.kind!, open));
    shelf.add(fact, row.doneDay !== null);
    this.count(shelf, fact, 1);
    return number;
  }

  private count(shelf: Shelf, { type, person, slot }: Fact, step: 1 | -1): void {
    if (shelf.isOpen) return;
    const key = withKind(type, shelf.kind);
    let counts = this.closed.get(key);
    if (!counts) {
      this.closed.set(
        key,
        (counts = { kind: shelf.kind, type, byProject: new Map(), byPerson: new Map() }),
      );
    }
    addTo(counts.byProject, shelf.project * SLOTS + slot, step);
    addTo(counts.byPerson, person * SLOTS + slot, step);
  }

  private indexOf(n: number): number {
    let [low, high] = [0, this.size];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.places.n[middle]! < n) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
