import { NO_PROJECT } from "@nhip/shared/api/taskQuery";
import type { CalendarKind } from "@nhip/shared/records/task";
import { type FactTable, FLAGGED, SLOTS } from "./factTable";
import type { Shelf } from "./shelf";

/** Epoch days beyond any date. */
export const EARLIEST = -1_000_000;
export const LATEST = 4_000_000;
const ANY = -2;

/** Days are epoch days, and both ends of a range are included. */
export interface TallyFilter {
  projectId?: string;
  type?: string;
  kinds: readonly CalendarKind[];
  from: number;
  to: number;
  previousFrom: number;
  trendFrom: number;
  trendTo: number;
  now: number;
}

/** `SLOTS` counts for each entry of the table's dictionaries. */
export interface Tallies {
  byProject: Int32Array;
  byPerson: Int32Array;
  byType: Int32Array;
  previous: Int32Array;
  overdueBefore: number;
  trend: Int32Array;
}

export function tally(table: FactTable, filter: TallyFilter): Tallies {
  const { projectId, kinds, from, to, previousFrom, trendFrom, trendTo } = filter;
  const onlyType = filter.type ? table.types.find(filter.type) : ANY;
  const project = projectId
    ? table.projects.find(projectId === NO_PROJECT ? null : projectId)
    : ANY;
  const tallies: Tallies = {
    byProject: new Int32Array(table.projects.values.length * SLOTS),
    byPerson: new Int32Array(table.people.values.length * SLOTS),
    byType: new Int32Array(table.types.values.length * SLOTS),
    previous: new Int32Array(SLOTS),
    overdueBefore: 0,
    trend: new Int32Array(Math.max(0, trendTo - trendFrom + 1)),
  };

  const takesAllClosed = project === ANY && from === EARLIEST && to === LATEST;
  if (takesAllClosed) addClosed(tallies, table, kinds, onlyType);
  const since = Math.min(from, previousFrom);
  for (const shelf of table.shelves) {
    if (project !== ANY && shelf.project !== project) continue;
    if (!kinds.includes(shelf.kind)) continue;
    if (shelf.isOpen || (!takesAllClosed && shelf.lastDay >= since && shelf.firstDay <= to)) {
      addShelf(tallies, shelf, onlyType, filter);
    }
    if (shelf.lastDoneDay >= trendFrom && shelf.firstDoneDay <= trendTo) {
      addTrend(tallies, shelf, onlyType, filter);
    }
  }
  return tallies;
}

function addClosed(
  tallies: Tallies,
  table: FactTable,
  kinds: TallyFilter["kinds"],
  onlyType: number,
): void {
  for (const { kind, type, byProject, byPerson } of table.closed.values()) {
    if (!kinds.includes(kind) || (onlyType !== ANY && type !== onlyType)) continue;
    byPerson.forEach((count, key) => (tallies.byPerson[key]! += count));
    byProject.forEach((count, key) => {
      tallies.byProject[key]! += count;
      tallies.byType[type * SLOTS + (key % SLOTS)]! += count;
    });
  }
}

function addShelf(tallies: Tallies, shelf: Shelf, onlyType: number, filter: TallyFilter): void {
  const { byProject, byPerson, byType, previous } = tallies;
  const { slot: slots, person, type, reportDay, overdueFrom } = shelf.columns;
  const { from, to, previousFrom, now } = filter;
  const projectAt = shelf.project * SLOTS;
  for (let i = 0, size = shelf.size; i < size; i++) {
    if (onlyType !== ANY && type[i] !== onlyType) continue;
    const isOverdue = overdueFrom[i]! <= now ? 1 : 0;
    const slot = slots[i]! + FLAGGED * isOverdue;
    const day = reportDay[i]!;
    if (day < from) {
      tallies.overdueBefore += isOverdue;
      if (day >= previousFrom) previous[slot]!++;
    } else if (day <= to) {
      byProject[projectAt + slot]!++;
      byPerson[person[i]! * SLOTS + slot]!++;
      byType[type[i]! * SLOTS + slot]!++;
    }
  }
}

function addTrend({ trend }: Tallies, shelf: Shelf, onlyType: number, filter: TallyFilter): void {
  const { type, doneDay } = shelf.columns;
  const { trendFrom, trendTo } = filter;
  for (let i = 0, size = shelf.size; i < size; i++) {
    if (onlyType !== ANY && type[i] !== onlyType) continue;
    const day = doneDay[i]!;
    if (day >= trendFrom && day <= trendTo) trend[day - trendFrom]!++;
  }
}
