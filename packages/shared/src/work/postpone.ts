import { addDays, type Day, daysBetween, startOfWeek } from "../days";
import type { Task } from "../records/task";
import { dayIn, shiftDays, type When } from "../tasks/when";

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
export function movedDue(due: When | null, day: Day, timeZone: string): When {
  return due ? shiftDays(due, daysBetween(dayIn(due, timeZone), day), timeZone) : day;
}
