import type { Task } from "../records/task";
import { isInView, TASK_VIEWS, type TaskView } from "./groups";
import { groupOf, inListOrder, type Moment, TASK_GROUPS, type TaskGroup } from "./placement";
import { isOpen } from "./rules";
import { filterTasks, type TaskFilter } from "./taskFilter";

export interface Board {
  /** Each in list order, but for `done`, which is most of the tasks and seldom shown. */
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
  const open: Task[] = [];
  for (const task of filterTasks(tasks, scope)) (isOpen(task) ? open : groups.done)?.push(task);
  for (const task of inListOrder(open, momentOf)) {
    const moment = momentOf(task);
    const group = groupOf(task, moment);
    groups[group]?.push(task);
    if (group === "done") continue;
    for (const view of TASK_VIEWS) if (isInView(task, view, userId, moment)) counts[view]++;
  }
  return { groups: groups as Record<TaskGroup, Task[]>, counts };
}

/** Tasks of one of a board's groups, as they are shown. */
export function inShownOrder(
  group: TaskGroup,
  tasks: readonly Task[],
  { moment, momentOf }: Setting,
): readonly Task[] {
  return group === "done" ? inListOrder(tasks, momentOf ?? (() => moment)) : tasks;
}
