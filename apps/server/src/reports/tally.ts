import { NO_PROJECT } from "@nhip/shared/api/taskQuery";
import { CALENDAR_KINDS, type CalendarKind, TASK_STATUSES } from "@nhip/shared/records/task";
import type { FactTable } from "./factTable";

/** Each task adds to one slot: its status, plus `FLAGGED` if it is overdue or was done late. */
export const SLOTS = 7;
export const FLAGGED = TASK_STATUSES.length;
const DONE = TASK_STATUSES.indexOf("done");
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

/** One pass over the packed columns. This loop is the whole cost of a report. */
export function tally(table: FactTable, scope: Scope): Tallies {
  const { kindBit, status, doneLate, project, person, type } = table.columns;
  const { reportDay, doneDay, overdueFrom } = table.columns;
  const { projectId, from, to, previousFrom, trendFrom, trendTo, now } = scope;
  const kinds = scope.kinds.reduce((bits, kind) => bits | (1 << CALENDAR_KINDS.indexOf(kind)), 0);
  const onlyType = scope.type ? table.types.find(scope.type) : ANY;
  const onlyProject = projectId
    ? table.projects.find(projectId === NO_PROJECT ? null : projectId)
    : ANY;

  const byProject = new Int32Array(table.projects.values.length * SLOTS);
  const byPerson = new Int32Array(table.people.values.length * SLOTS);
  const byType = new Int32Array(table.types.values.length * SLOTS);
  const previous = new Int32Array(SLOTS);
  const trend = new Int32Array(Math.max(0, trendTo - trendFrom + 1));
  let overdueBefore = 0;

  for (let i = 0, size = table.size; i < size; i++) {
    if (onlyProject !== ANY && project[i] !== onlyProject) continue;
    if ((kindBit[i]! & kinds) === 0 || (onlyType !== ANY && type[i] !== onlyType)) continue;
    const isOverdue = +(overdueFrom[i]! <= now);
    const slot = status[i]! + FLAGGED * (isOverdue | doneLate[i]!);
    const day = reportDay[i]!;
    if (day < from) {
      overdueBefore += isOverdue;
      if (day >= previousFrom) previous[slot]!++;
    } else if (day <= to) {
      byProject[project[i]! * SLOTS + slot]!++;
      byPerson[person[i]! * SLOTS + slot]!++;
      byType[type[i]! * SLOTS + slot]!++;
    }
    if (status[i] === DONE && doneDay[i]! >= trendFrom && doneDay[i]! <= trendTo) {
      trend[doneDay[i]! - trendFrom]!++;
    }
  }
  return { byProject, byPerson, byType, previous, overdueBefore, trend };
}
