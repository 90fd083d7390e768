import { addDays, type Day, daysBetween, startOfWeek } from "../days";
import type { Task } from "../records/task";
import { dayIn, endOf, shiftDays, startOf } from "../tasks/when";

type Dates = Pick<Task, "start" | "due">;

/** Days to offer, all after both today and the deadline. */
export function postponeDays({ due }: Dates, today: Day, timeZone: string): Day[] {
  const dueDay = due ? dayIn(due, timeZone) : today;
  const from = dueDay > today ? dueDay : today;
  const days = [
    addDays(from, 1),
    addDays(from, 2),
    addDays(startOfWeek(from), 7),
    addDays(from, 7),
  ];
  return [...new Set(days)].sort();
}

/** The deadline keeps its time of day. A start that it would precede is dropped. */
export function postponed({ start, due }: Dates, day: Day, timeZone: string): Dates {
  const moved = due ? shiftDays(due, daysBetween(dayIn(due, timeZone), day), timeZone) : day;
  const startsAfter = start !== null && startOf(start, timeZone) >= endOf(moved, timeZone);
  return { start: startsAfter ? null : start, due: moved };
}
