import type { Task } from "../records/task";
import { groupOf, inListOrder, type Moment, momentsIn, type TaskGroup } from "./placement";
import { isEvent, isOpen } from "./rules";

export const TASK_VIEWS = ["mine", "assigned", "overdue", "important"] as const;
export type TaskView = (typeof TASK_VIEWS)[number];

/** The user does it or, for a meeting or trip, called it or takes part. */
export function isMine(task: Task, userId: string): boolean {
  if (task.assigneeId === userId) return true;
  return isEvent(task) && (task.creatorId === userId || task.participantIds.includes(userId));
}

export function isInView(task: Task, view: TaskView, userId: string, moment: Moment): boolean {
  switch (view) {
    case "mine":
      return isMine(task, userId);
    case "assigned":
      return task.assignedById === userId && task.assigneeId !== userId;
    case "overdue":
      return groupOf(task, moment) === "overdue";
    case "important":
      return task.important;
  }
}

/** The user's own work for today, each task by its company's clocks. */
export function todaysTasks(
  tasks: readonly Task[],
  userId: string,
  now: number,
  companies: readonly { id: string; timeZone: string }[],
): Record<"overdue" | "today", Task[]> {
  const momentOf = momentsIn(now, companies);
  const mine = tasks.filter((task) => isOpen(task) && momentOf(task) && isMine(task, userId));
  const inGroup = (group: TaskGroup): Task[] =>
    inListOrder(
      mine.filter((task) => groupOf(task, momentOf(task)) === group),
      momentOf,
    );
  return { overdue: inGroup("overdue"), today: inGroup("today") };
}
