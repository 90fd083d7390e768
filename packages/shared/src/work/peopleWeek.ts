import type { Day } from "../days";
import type { Task } from "../records/task";
import { type Busy, overlap, spanOfDay } from "./busy";
import { isEvent, isOpen } from "./rules";
import { dayIn } from "./when";

export interface PersonDay {
  day: Day;
  /** Soonest first. */
  busy: Busy[];
  /** Open work that falls due on the day. */
  due: Task[];
}

/** Each of these people's days. */
export function peopleByDays(
  userIds: readonly string[],
  days: readonly Day[],
  { busy, tasks }: { busy: readonly Busy[]; tasks: readonly Task[] },
  timeZone: string,
): Map<string, PersonDay[]> {
  const people = new Map<string, PersonDay[]>(
    userIds.map((userId) => [userId, days.map((day) => ({ day, busy: [], due: [] }))]),
  );
  const soonestFirst = [...busy].sort((a, b) => a.from - b.from);
  days.forEach((day, index) => {
    const span = spanOfDay(day, timeZone);
    for (const one of soonestFirst.filter((time) => overlap(time, span))) {
      for (const userId of one.userIds) people.get(userId)?.[index]?.busy.push(one);
    }
  });
  for (const task of tasks) {
    if (!task.due || !isOpen(task) || isEvent(task) || task.review === "waiting") continue;
    people.get(task.assigneeId)?.[days.indexOf(dayIn(task.due, timeZone))]?.due.push(task);
  }
  return people;
}
