import { addDays, type Day, daysBetween, weekdayOf } from "../days";
import type { Task } from "../records/task";
import {
  firstOccurrence,
  isLeftOut,
  nextRepeatDay,
  type Occurrence,
  occurrences,
  recurrenceOf,
} from "./repeats";
import { isEvent, isOpen, lateFrom } from "./rules";
import { dayIn, endOf, startOf } from "./when";

export const TASK_GROUPS = [
  "review",
  "overdue",
  "today",
  "week",
  "later",
  "undated",
  "done",
] as const;
export type TaskGroup = (typeof TASK_GROUPS)[number];

/** The present, as a company's clocks show it. */
export interface Moment {
  now: number;
  today: Day;
  timeZone: string;
}

export function momentIn(now: number, timeZone: string): Moment {
  return { now, today: dayIn(now, timeZone), timeZone };
}

/** The present for each task, by its own company's clocks. It must be in one of these. */
export function momentsIn(
  now: number,
  companies: readonly { id: string; timeZone: string }[],
): (task: Pick<Task, "companyId">) => Moment {
  const moments = new Map(companies.map(({ id, timeZone }) => [id, momentIn(now, timeZone)]));
  return ({ companyId }) => moments.get(companyId) as Moment;
}

/** A task's own dates; for a repeating meeting or trip, the ones under way or next. */
export function currentOccurrence(
  task: Task,
  today: Day,
  timeZone: string,
): Occurrence | undefined {
  const first = firstOccurrence(task, timeZone);
  const repeat = recurrenceOf(task);
  if (!first || !repeat) return first;
  if (first.lastDay >= today && !isLeftOut(repeat, first.firstDay)) return first;
  const tooEarly = addDays(today, -daysBetween(first.firstDay, first.lastDay) - 1);
  const after = tooEarly > first.firstDay ? tooEarly : first.firstDay;
  const next = nextRepeatDay(repeat, first.firstDay, after);
  const day = next && next > today ? next : today;
  return occurrences(task, day, day, timeZone)[0] ?? first;
}

/** What one day decides about a task. Only being overdue can change within the day. */
interface Placement {
  today: Day;
  timeZone: string;
  group: TaskGroup;
  order: number;
  lateFrom: number;
}

const placements = new WeakMap<Task, Placement>();

function placementOf(task: Task, { today, timeZone }: Moment): Placement {
  const known = placements.get(task);
  if (known?.today === today && known.timeZone === timeZone) return known;
  const late = isOpen(task) ? lateFrom(task, timeZone) : null;
  const { group, order } = place(task, today, timeZone);
  const placement = { today, timeZone, group, order, lateFrom: late ?? Infinity };
  placements.set(task, placement);
  return placement;
}

function place(task: Task, today: Day, timeZone: string): Pick<Placement, "group" | "order"> {
  if (!isOpen(task))
    return { group: "done", order: -Date.parse(task.completedAt ?? task.updatedAt) };
  if (task.handedInAt) return { group: "review", order: Date.parse(task.handedInAt) };
  const dates = currentOccurrence(task, today, timeZone);
  if (!dates) return undated(task);
  const { firstDay, lastDay, start, due } = dates;
  if (isEvent(task)) {
    const begins = startOf(start ?? due ?? firstDay, timeZone);
    if (lastDay < today) return { group: "done", order: -begins };
    return { group: groupOfDay(firstDay, today), order: begins };
  }
  if (!due && firstDay < today) return undated(task);
  const group = firstDay === today ? "today" : groupOfDay(lastDay, today);
  return { group, order: endOf(due ?? start ?? lastDay, timeZone) };
}

function undated({ createdAt }: Task): Pick<Placement, "group" | "order"> {
  // By the second, so that the lines of one pasted list keep their order.
  return { group: "undated", order: -Math.floor(Date.parse(createdAt) / 1000) };
}

function groupOfDay(day: Day, today: Day): TaskGroup {
  if (day <= today) return "today";
  return weekdayOf(today) + daysBetween(today, day) <= 7 ? "week" : "later";
}

export function groupOf(task: Task, moment: Moment): TaskGroup {
  const placement = placementOf(task, moment);
  return moment.now >= placement.lateFrom ? "overdue" : placement.group;
}

interface Ordered {
  task: Task;
  order: number;
}

function ordered(task: Task, moment: Moment): Ordered {
  return { task, order: placementOf(task, moment).order };
}

function compare(a: Ordered, b: Ordered): number {
  if (a.order !== b.order) return a.order - b.order;
  const one = a.task;
  const other = b.task;
  if (one.important !== other.important) return one.important ? -1 : 1;
  const isOlder =
    one.createdAt === other.createdAt ? one.id < other.id : one.createdAt < other.createdAt;
  return isOlder ? -1 : 1;
}

/** Soonest first; finished and undated work newest first. Among equals, important work leads. */
export function inListOrder(tasks: readonly Task[], momentOf: (task: Task) => Moment): Task[] {
  return tasks
    .map((task) => ordered(task, momentOf(task)))
    .sort(compare)
    .map(({ task }) => task);
}
