import { useValue } from "@legendapp/state/react";
import { NO_PROJECT } from "@nhip/shared/api/taskQuery";
import type { CalendarKind, Task } from "@nhip/shared/records/task";
import { workFilter$ } from "./filter";

/** What a Work page is about. It is also a query for the server. */
export interface Scope {
  companyId: string[];
  projectId?: string;
  assigneeId?: string;
  kinds?: readonly CalendarKind[];
}

export function useScope(companyId: string, kinds?: readonly CalendarKind[]): Scope {
  const projectId = useValue(workFilter$.projectId) ?? undefined;
  const assigneeId = useValue(workFilter$.assigneeId) ?? undefined;
  return { companyId: [companyId], projectId, assigneeId, kinds };
}

export function inScope(tasks: readonly Task[], scope: Scope): Task[] {
  const { companyId, projectId, assigneeId, kinds } = scope;
  return tasks.filter(
    (task) =>
      companyId.includes(task.companyId) &&
      (!projectId || (task.projectId ?? NO_PROJECT) === projectId) &&
      (!assigneeId || task.assigneeId === assigneeId) &&
      (!kinds || kinds.includes(task.calendarKind)),
  );
}
