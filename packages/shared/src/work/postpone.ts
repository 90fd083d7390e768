import { addDays, type Day, daysBetween, startOfWeek } from "../days";
import type { Task, TaskChanges } from "../records/task";
import { firstOccurrence, scheduledDay } from "./repeats";
import { dayIn, endOf, shiftDays, type When } from "./when";

/** Taking the due date away postpones it too. */
export function isPostponed(from: When | null, to: When | null, timeZone: string): boolean {
  return from !== null && (to === null || endOf(to, timeZone) > endOf(from, timeZone));
}

/** Days to offer, all after both today and the task's own dates. */
export function postponeDays(
  { start, due }: Pick<Task, "start" | "due">,
  today: Day,
  timeZone: string,
): Day[] {
  const own = dayIn(due ?? start ?? today, timeZone);
  const from = own > today ? own : today;
  const days = [
    addDays(from, 1),
    addDays(from, 2),
    addDays(startOfWeek(from), 7),
    addDays(from, 7),
  ];
  return [...new Set(days)].sort();
}

/** The deadline on another day, at the same time of day. */
function movedDue(due: When | null, day: Day, timeZone: string): When {
  return due ? shiftDays(due, daysBetween(dayIn(due, timeZone), day), timeZone) : day;
}

/** The changes that move a task's deadline, and leave its later repeats on their usual days. */
export function postponedTo(
  task: Pick<Task, "start" | "due" | "repeat">,
  day: Day,
  timeZone: string,
): TaskChanges {
  const due = movedDue(task.due, day, timeZone);
  const own = firstOccurrence(task, timeZone)?.lastDay;
  if (!task.repeat || !own) return { due };
  return { due, postponed: { from: scheduledDay(task.repeat, own), to: day } };
}

/** The changes that take back a postponement of the task as it stands now. */
export function unpostponed(
  task: Pick<Task, "start" | "due" | "repeat">,
  timeZone: string,
): TaskChanges {
  const own = firstOccurrence(task, timeZone)?.lastDay;
  return { ...(own && postponedTo(task, own, timeZone)), due: task.due };
}
