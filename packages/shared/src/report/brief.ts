import { NO_PROJECT, NO_TEAM, type ReportQuery } from "../api/taskQuery";
import { addDays, type Day } from "../days";
import type { Task } from "../records/task";
import { inListOrder, type Moment } from "../work/placement";
import { isEvent, isOpen, isOverdue } from "../work/rules";
import { dayIn } from "../work/when";
import { type Range, rangeAround } from "./periods";

/** The work that a report names beside its figures. Only the first part looks back. */
export const BRIEF_PARTS = ["finished", "waiting", "late", "blocked", "next"] as const;
export type BriefPart = (typeof BRIEF_PARTS)[number];

export type BriefRanges = Record<"finished" | "next", Range>;

/** A report on all time names this week's finished work. "Next" runs to the end of next week. */
export function briefRanges(period: Range | null, today: Day): BriefRanges {
  const week = rangeAround(today, "week");
  return {
    finished: { from: (period ?? week).from, to: (period ?? week).to },
    next: { from: today, to: addDays(week.to, 7) },
  };
}

export interface BriefSetting {
  query: Pick<ReportQuery, "companyId" | "projectId" | "teamId">;
  ranges: BriefRanges;
  momentOf(task: Task): Moment;
  isManaged(task: Task): boolean;
  teamOf(task: Task): string | null;
}

/** Each part in list order. A blocked task is also late or next, where its date says so. */
export function briefOf(tasks: readonly Task[], setting: BriefSetting): Record<BriefPart, Task[]> {
  const { query, ranges, momentOf, isManaged, teamOf } = setting;
  const inScope = tasks.filter(
    (task) =>
      query.companyId.includes(task.companyId) &&
      !isEvent(task) &&
      (!query.projectId || query.projectId === (task.projectId ?? NO_PROJECT)) &&
      (!query.teamId || query.teamId === (teamOf(task) ?? NO_TEAM)) &&
      isManaged(task),
  );
  function fallsIn({ from, to }: Range, task: Task, when: string | null): boolean {
    const day = when && dayIn(when, momentOf(task).timeZone);
    return day !== null && from <= day && day <= to;
  }
  const isLate = (task: Task): boolean =>
    isOverdue(task, momentOf(task).now, momentOf(task).timeZone);
  const where = (test: (task: Task) => boolean): Task[] =>
    inListOrder(inScope.filter(test), momentOf);
  return {
    finished: where((task) => fallsIn(ranges.finished, task, task.completedAt)),
    waiting: where((task) => task.review === "waiting"),
    late: where(isLate),
    blocked: where((task) => task.blockedReason !== null),
    next: where(
      (task) =>
        isOpen(task) &&
        task.review !== "waiting" &&
        !isLate(task) &&
        fallsIn(ranges.next, task, task.due),
    ),
  };
}
