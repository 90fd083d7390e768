import type { Day } from "../days";
import type { Task } from "../records/task";
import { finalDay } from "./repeats";
import { isEvent, isOpen } from "./rules";

/** Nobody completes a meeting or trip. Lists and counts take it as done once its last day is past. */
export function countedStatus(
  task: Parameters<typeof finalDay>[0],
  today: Day,
  timeZone: string,
): Task["status"] {
  const lastDay = isEvent(task) && isOpen(task) && finalDay(task, timeZone);
  return lastDay && lastDay < today ? "done" : task.status;
}
