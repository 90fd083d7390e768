import type { Task } from "../records/task";
import { isInView, TASK_VIEWS, type TaskView } from "./groups";
import { groupOf, inListOrder, type Moment, TASK_GROUPS, type TaskGroup } from "./placement";
import { filterTasks, type TaskFilter } from "./taskFilter";

export interface Board {
  /** Each in list order. */
  groups: Record<TaskGroup, readonly Task[]>;
  /** How much unfinished work each view holds. */
  counts: Record<TaskView, number>;
}

export interface Setting {
  scope: TaskFilter;
  userId: string;
  moment: Moment;
  /** Where the companies in scope may keep other time than `moment`. */
  momentOf?: (task: Task) => Moment;
}

/** The tasks in scope, grouped, sorted and counted. */
export function boardOf(tasks: readonly Task[], setting: Setting): Board {
  const { scope, userId, momentOf = () => setting.moment } = setting;
  const groups = Object.fromEntries(TASK_GROUPS.map((group) => [group, [] as Task[]]));
  const counts = Object.fromEntries(TASK_VIEWS.map((view) => [view, 0])) as Board["counts"];
  for (const task of inListOrder(filterTasks(tasks, scope), momentOf)) {
    const moment = momentOf(task);
    const group = groupOf(task, moment);
    groups[group]?.push(task);
    if (group === "done") continue;
    for (const view of TASK_VIEWS) if (isInView(task, view, userId, moment)) counts[view]++;
  }
  return { groups: groups as Record<TaskGroup, Task[]>, counts };
}
