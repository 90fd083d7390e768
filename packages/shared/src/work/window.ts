import { DAY_MS } from "../days";
import type { Task } from "../records/task";
import { finalDay } from "./repeats";
import { isEvent, isOpen } from "./rules";
import { endOf } from "./when";

export const WINDOW_DAYS = 90;

/** When the task stopped, or will stop, being current; null while that is unknown. */
export function closedAt(task: Task, timeZone: string): number | null {
  const ended = isOpen(task) ? null : Date.parse(task.completedAt ?? task.updatedAt);
  const lastDay = isEvent(task) ? finalDay(task, timeZone) : undefined;
  return lastDay ? Math.max(endOf(lastDay, timeZone), ended ?? -Infinity) : ended;
}

export function windowStart(now: number): number {
  return now - WINDOW_DAYS * DAY_MS;
}

/** Whether a phone keeps the task. Older ones are read from the server. */
export function isInWindow(task: Task, now: number, timeZone: string): boolean {
  return (closedAt(task, timeZone) ?? Infinity) >= windowStart(now);
}
