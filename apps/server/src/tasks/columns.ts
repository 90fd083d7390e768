import { DAY_MS } from "@nhip/shared/days";
import type { Day } from "@nhip/shared/days";
import type { Task } from "@nhip/shared/records/task";
import { finalDay, firstOccurrence } from "@nhip/shared/work/repeats";
import { isDoneLate, isOpen, lateFrom, reportDay } from "@nhip/shared/work/rules";
import { dayIn, endOf } from "@nhip/shared/work/when";
import { closedAt } from "@nhip/shared/work/window";
import type { TaskColumns } from "../db/tables";

/** Later than any date or instant that a task can have. */
export const NEVER = 999_999_999_999_999;

/** Where the `dueOrder` of undated tasks is counted from. Every date is within half of it of 0. */
export const UNDATED = 600_000_000_000_000;

export function dayNumber(day: Day): number {
  return Date.parse(day) / DAY_MS;
}

export function taskColumns(task: Task, timeZone: string): TaskColumns {
  const first = firstOccurrence(task, timeZone);
  const final = finalDay(task, timeZone);
  const day = dayNumber(reportDay(task, timeZone));
  return {
    projectId: task.projectId,
    assigneeId: task.assigneeId,
    taskType: task.type,
    kind: task.calendarKind,
    status: task.status,
    reportDay: day,
    doneDay: task.completedAt === null ? null : dayNumber(dayIn(task.completedAt, timeZone)),
    doneLate: Number(isDoneLate(task, timeZone)),
    overdueFrom: isOpen(task) ? lateFrom(task, timeZone) : null,
    dueOrder: task.due === null ? UNDATED + day * DAY_MS : endOf(task.due, timeZone),
    closedAt: closedAt(task, timeZone),
    firstDay: first ? dayNumber(first.firstDay) : null,
    finalDay: first ? (final ? dayNumber(final) : NEVER) : null,
  };
}
