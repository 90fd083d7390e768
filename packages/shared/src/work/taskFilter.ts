import { NO_PROJECT } from "../api/taskQuery";
import type { CalendarKind, Task } from "../records/task";

/** What a Work page is about. It is also a query for the server. */
export interface TaskFilter {
  companyId: string[];
  projectId?: string;
  teamId?: string;
  /** That team's members, which the server knows for itself. */
  teamUserIds?: readonly string[];
  assigneeId?: string;
  kinds?: readonly CalendarKind[];
}

export function filterTasks(tasks: readonly Task[], scope: TaskFilter): Task[] {
  const { companyId, projectId, teamUserIds, assigneeId, kinds } = scope;
  return tasks.filter(
    (task) =>
      companyId.includes(task.companyId) &&
      (!projectId || (task.projectId ?? NO_PROJECT) === projectId) &&
      (!teamUserIds || teamUserIds.includes(task.assigneeId)) &&
      (!assigneeId || task.assigneeId === assigneeId) &&
      (!kinds || kinds.includes(task.calendarKind)),
  );
}
