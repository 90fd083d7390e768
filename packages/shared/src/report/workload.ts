import { NO_PROJECT } from "../api/taskQuery";
import type { Task } from "../records/task";
import { isEvent, isOpen, isOverdue } from "../work/rules";

export interface Workload {
  open: number;
  overdue: number;
}

interface WorkloadFilter {
  companies: readonly { id: string; timeZone: string }[];
  projectId: string | null;
}

/** Each assignee's open work. Like the report, it leaves out meetings and trips. */
export function workloads(
  tasks: readonly Task[],
  filter: WorkloadFilter,
  now: number,
): Map<string, Workload> {
  const loads = new Map<string, Workload>();
  const zones = new Map(filter.companies.map(({ id, timeZone }) => [id, timeZone]));
  for (const task of tasks) {
    const timeZone = zones.get(task.companyId);
    if (!timeZone || !isOpen(task) || isEvent(task)) continue;
    if (filter.projectId && filter.projectId !== (task.projectId ?? NO_PROJECT)) continue;
    const load = loads.get(task.assigneeId) ?? { open: 0, overdue: 0 };
    load.open += 1;
    if (isOverdue(task, now, timeZone)) load.overdue += 1;
    loads.set(task.assigneeId, load);
  }
  return loads;
}

export function mostBehindFirst(a: Workload, b: Workload): number {
  return b.overdue - a.overdue || b.open - a.open;
}

export function heaviestFirst(a: Workload, b: Workload): number {
  return b.open - a.open || b.overdue - a.overdue;
}
