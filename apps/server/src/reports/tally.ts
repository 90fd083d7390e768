import { NO_PROJECT } from "@nhip/shared/api/taskQuery";
import { CALENDAR_KINDS, type CalendarKind } from "@nhip/shared/records/task";
import { type FactTable, FLAGGED, SLOTS } from "./factTable";
import type { Shelf } from "./shelf";

/** Epoch days beyond any date. */
export const EARLIEST = -1_000_000;
export const LATEST = 4_000_000;
const ANY = -2;

/** Days are epoch days, and both ends of a range are included. */
export interface Scope {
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

interface Sieve {
  kindBits: number;
  onlyType: number;
}

export function tally(table: FactTable, scope: Scope): Tallies {
  const { projectId, from, to, previousFrom, trendFrom, trendTo } = scope;
  const sieve = {
    kindBits: scope.kinds.reduce((bits, kind) => bits | (1 << CALENDAR_KINDS.indexOf(kind)), 0),
    onlyType: scope.type ? table.types.find(scope.type) : ANY,
  };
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
  if (takesAllClosed) addClosed(tallies, table, sieve);
  const since = Math.min(from, previousFrom);
  for (const shelf of table.shelves) {
    if (project !== ANY && shelf.project !== project) continue;
    if (shelf.isOpen || (!takesAllClosed && shelf.lastDay >= since && shelf.firstDay <= to)) {
      addShelf(tallies, shelf, sieve, scope);
    }
    if (shelf.lastDoneDay >= trendFrom && shelf.firstDoneDay <= trendTo) {
      addTrend(tallies, shelf, sieve, scope);
    }
  }
  return tallies;
}

/** 1 or 0, without a branch: kinds come in no order, so the processor would guess wrong. */
function weightOf({ kindBits, onlyType }: Sieve, kindBit: number, type: number): number {
  return +((kindBit & kindBits) !== 0) & (+(onlyType === ANY) | +(type === onlyType));
}

function addClosed(tallies: Tallies, table: FactTable, sieve: Sieve): void {
  for (const { kindBit, type, byProject, byPerson } of table.closed.values()) {
    if (!weightOf(sieve, kindBit, type)) continue;
    byPerson.forEach((count, key) => (tallies.byPerson[key]! += count));
    byProject.forEach((count, key) => {
      tallies.byProject[key]! += count;
      tallies.byType[type * SLOTS + (key % SLOTS)]! += count;
    });
  }
}

function addShelf(tallies: Tallies, shelf: Shelf, sieve: Sieve, scope: Scope): void {
  const { byProject, byPerson, byType, previous } = tallies;
  const { kindBit, slot: slots, person, type, reportDay, overdueFrom } = shelf.columns;
  const { from, to, previousFrom, now } = scope;
  const projectAt = shelf.project * SLOTS;
  for (let i = 0, size = shelf.size; i < size; i++) {
    const weight = weightOf(sieve, kindBit[i]!, type[i]!);
    const isOverdue = +(overdueFrom[i]! <= now);
    const slot = slots[i]! + FLAGGED * isOverdue;
    const day = reportDay[i]!;
    if (day < from) {
      tallies.overdueBefore += isOverdue & weight;
      if (day >= previousFrom) previous[slot]! += weight;
    } else if (day <= to) {
      byProject[projectAt + slot]! += weight;
      byPerson[person[i]! * SLOTS + slot]! += weight;
      byType[type[i]! * SLOTS + slot]! += weight;
    }
  }
}

function addTrend({ trend }: Tallies, shelf: Shelf, sieve: Sieve, scope: Scope): void {
  const { kindBit, type, doneDay } = shelf.columns;
  const { trendFrom, trendTo } = scope;
  for (let i = 0, size = shelf.size; i < size; i++) {
    const day = doneDay[i]!;
    if (day < trendFrom || day > trendTo) continue;
    trend[day - trendFrom]! += weightOf(sieve, kindBit[i]!, type[i]!);
  }
}
