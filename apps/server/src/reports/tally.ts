import { NO_PROJECT } from "@nhip/shared/api/taskQuery";
import { type CalendarKind, TASK_STATUSES } from "@nhip/shared/records/task";
import { type FactTable, FLAGGED, kindBit, SLOTS } from "./factTable";

/** Epoch days beyond any date. */
export const EARLIEST = -1_000_000;
export const LATEST = 4_000_000;
const ANY = -2;
const EVENTS = kindBit("meeting") | kindBit("trip");
const DONE = TASK_STATUSES.indexOf("done");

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
  /** For each person, whatever the range. */
  overdueNow: Int32Array;
  trend: Int32Array;
}

/** `isCounted` has a flag for each of the table's people. */
export function tally(table: FactTable, filter: TallyFilter, isCounted: Uint8Array): Tallies {
  const { projectId, from, to, previousFrom, trendFrom, trendTo, now } = filter;
  const kinds = filter.kinds.reduce((bits, kind) => bits | kindBit(kind), 0);
  const onlyType = filter.type ? table.types.find(filter.type) : ANY;
  const onlyProject = projectId
    ? table.projects.find(projectId === NO_PROJECT ? null : projectId)
    : ANY;
  const byProject = new Int32Array(table.projects.values.length * SLOTS);
  const byPerson = new Int32Array(table.people.values.length * SLOTS);
  const byType = new Int32Array(table.types.values.length * SLOTS);
  const previous = new Int32Array(SLOTS);
  const trend = new Int32Array(Math.max(0, trendTo - trendFrom + 1));
  const overdueNow = new Int32Array(table.people.values.length);
  let overdueBefore = 0;

  const { kind, slot, project, person, type, reportDay, doneDay, turnsAt } = table.columns;
  for (let i = 0, size = table.size; i < size; i++) {
    if (onlyProject !== ANY) i = project.indexOf(onlyProject, i);
    if (i < 0 || i >= size) break;
    if (onlyType !== ANY && type[i] !== onlyType) continue;
    if (!(kind[i]! & kinds) || !isCounted[person[i]!]) continue;
    const doneOn = doneDay[i]!;
    if (doneOn >= trendFrom && doneOn <= trendTo) trend[doneOn - trendFrom]!++;
    const hasTurned = turnsAt[i]! <= now;
    const isHeld = hasTurned && (kind[i]! & EVENTS) !== 0;
    const isOverdue = hasTurned && !isHeld ? 1 : 0;
    const counted = isHeld ? DONE : slot[i]! + FLAGGED * isOverdue;
    if (isOverdue) overdueNow[person[i]!]!++;
    const day = reportDay[i]!;
    if (day < from) {
      overdueBefore += isOverdue;
      if (day >= previousFrom) previous[counted]!++;
    } else if (day <= to) {
      byProject[project[i]! * SLOTS + counted]!++;
      byPerson[person[i]! * SLOTS + counted]!++;
      byType[type[i]! * SLOTS + counted]!++;
    }
  }
  return { byProject, byPerson, byType, previous, overdueBefore, overdueNow, trend };
}
