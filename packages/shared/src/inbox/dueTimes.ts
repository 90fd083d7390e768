import { addDays } from "../days";
import type { Task } from "../records/task";
import { occurrences } from "../work/repeats";
import { isEvent, isOpen } from "../work/rules";
import { dayIn, isPlainDay, startOf, type When } from "../work/when";

const MINUTE_MS = 60_000;
const MORNING_MS = 8 * 60 * MINUTE_MS;
const REPEATS_AHEAD_DAYS = 31;
const MINUTES_BEFORE = { task: 60, work: 60, meeting: 15, trip: 120 };

export interface DueTime {
  task: Task;
  /** When the task is due, or the meeting or trip begins. */
  when: When;
  /** When to remind: at 08:00 for a plain date, else a while before. */
  at: number;
}

function momentsOf(task: Task, now: number, timeZone: string): (When | null)[] {
  if (!isEvent(task)) return [task.due];
  if (!task.repeat) return [task.start ?? task.due];
  const today = dayIn(now, timeZone);
  return occurrences(task, today, addDays(today, REPEATS_AHEAD_DAYS), timeZone).map(
    ({ start, due }) => start ?? due,
  );
}

export function dueTimes(task: Task, now: number, timeZone: string): DueTime[] {
  if (!isOpen(task) || task.review === "waiting") return [];
  return momentsOf(task, now, timeZone).flatMap((when) => {
    if (when === null) return [];
    const lead = isPlainDay(when) ? -MORNING_MS : MINUTES_BEFORE[task.calendarKind] * MINUTE_MS;
    const at = startOf(when, timeZone) - lead;
    return at > now ? [{ task, when, at }] : [];
  });
}
