import type { Day } from "../days";
import type { CalendarKind, Task } from "../records/task";
import { dayIn, endOf } from "./when";

type Deadline = Pick<Task, "calendarKind" | "due"> & Partial<Pick<Task, "review">>;

export function isOpen(task: Pick<Task, "status">): boolean {
  return task.status === "todo" || task.status === "doing";
}

/** Meetings and trips take place; the other kinds fall due. */
export function isEvent(task: { calendarKind: CalendarKind }): boolean {
  return task.calendarKind === "meeting" || task.calendarKind === "trip";
}

/** The first millisecond at which the task is late, if it can be. It cannot while it waits for review. */
export function lateFrom(task: Deadline, timeZone: string): number | null {
  return task.due && !isEvent(task) && task.review !== "waiting" ? endOf(task.due, timeZone) : null;
}

export function isOverdue(
  task: Deadline & Pick<Task, "status">,
  now: number,
  timeZone: string,
): boolean {
  return isOpen(task) && now >= (lateFrom(task, timeZone) ?? Infinity);
}

export function isDoneLate(task: Deadline & Pick<Task, "completedAt">, timeZone: string): boolean {
  if (task.completedAt === null) return false;
  return Date.parse(task.completedAt) >= (lateFrom(task, timeZone) ?? Infinity);
}

/** The day by which a report's range selects the task. */
export function reportDay(task: Pick<Task, "due" | "start" | "createdAt">, timeZone: string): Day {
  return dayIn(task.due ?? task.start ?? task.createdAt, timeZone);
}

/** Done out of all that is not cancelled, with halves rounded up. Null is "No data". */
export function percentDone(counts: { todo: number; doing: number; done: number }): number | null {
  const counted = counts.todo + counts.doing + counts.done;
  return counted === 0 ? null : Math.floor((200 * counts.done + counted) / (2 * counted));
}
