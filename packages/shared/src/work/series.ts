/*
 * A series of tasks is a chain: closing one makes the next. A series of meetings or trips is one
 * record that recurs. An edit to a part of either is a `split`, sent to the record that the user
 * opened. The server then makes the other record, from what it holds and in the same transaction,
 * under an id that follows from the series. So a phone can show that record before it is online,
 * and two people who do the same get the same one.
 */
import { v5 } from "uuid";
import { addDays, type Day, daysBetween } from "../days";
import type { Edit } from "../records/define";
import { applyChanges } from "../records/edits";
import type { Cut } from "../records/repeat";
import type { Split, Task } from "../records/task";
import {
  dayOfMonth,
  firstOccurrence,
  followsMonths,
  nextDates,
  type Occurrence,
  occurrences,
  recurrenceOf,
  successorId,
} from "./repeats";
import { isEvent, isOpen } from "./rules";

const UNTOUCHED = {
  status: "todo",
  completedAt: null,
  review: null,
  handedInAt: null,
  reviewNote: null,
  blockedReason: null,
  requestedDue: null,
  requestNote: null,
  changeNote: null,
  revision: 0,
} as const;

/** The task that follows this one: the same work for the same people, with nothing yet done. */
export function successorOf(task: Task, stamp: string, timeZone: string): Task | undefined {
  const dates = nextDates(task, task.completedAt ?? stamp, timeZone);
  const fresh = { id: successorId(task.id), createdAt: stamp, updatedAt: stamp, meetingId: null };
  return dates && { ...task, ...UNTOUCHED, ...dates, ...fresh };
}

/** Whether an edit has closed a task whose series goes on. Cancelling a recurring meeting ends it. */
export function passesOn(task: Task, before?: Task): boolean {
  if (!task.repeat || isOpen(task) || task.status === before?.status) return false;
  return task.status === "done" || (before !== undefined && !isEvent(task));
}

export function partId(seriesId: string, { day, scope }: Cut): string {
  return v5(`${seriesId}/${day}/${scope}`, v5.URL);
}

/** The occurrence that begins on a day. */
export function occurrenceOn(task: Task, day: Day, timeZone: string): Occurrence | undefined {
  return occurrences(task, day, day, timeZone).find(({ firstDay }) => firstDay === day);
}

/** Whether a series of meetings or trips has an occurrence that begins before a day. */
export function beginsBefore(task: Task, day: Day, timeZone: string): boolean {
  const first = firstOccurrence(task, timeZone)?.firstDay;
  if (!first || first >= day) return false;
  // No series skips so many days in a row that a longer look would find its first.
  const isLongAgo = daysBetween(first, day) > 7 * 366;
  return isLongAgo || occurrences(task, first, addDays(day, -1), timeZone).length > 0;
}

/** One day of a series of meetings or trips, or the rest from that day, as a record of its own. */
export function partOf(series: Task, { day, scope }: Cut, timeZone: string): Task | undefined {
  const repeat = recurrenceOf(series);
  if (!repeat || !day) return undefined;
  // The rest may begin on a day that someone else has taken out meanwhile.
  const skipped = repeat.skipped?.filter((one) => (scope === "one" ? one === day : one > day));
  const dates = occurrenceOn({ ...series, repeat: { ...repeat, skipped } }, day, timeZone);
  if (!dates) return undefined;
  const rest = {
    ...repeat,
    ...(skipped && { skipped: repeat.skipped?.filter((one) => one >= day) }),
    ...(followsMonths(repeat) && {
      monthDay: dayOfMonth(repeat, firstOccurrence(series, timeZone)?.firstDay ?? day),
    }),
  };
  return {
    ...series,
    id: partId(series.id, { day, scope }),
    start: dates.start,
    due: dates.due,
    repeat: scope === "one" ? null : rest,
    revision: 0,
  };
}

/** The record that the server will make of an edit, if any. */
export function expectedOf(
  before: Task,
  after: Task,
  split: Split | undefined,
  edit: Edit,
  timeZone: string,
): Task | undefined {
  if (split && isEvent(before)) {
    const part = partOf(before, split, timeZone);
    return part && applyChanges("tasks", part, split.changes, edit);
  }
  if (split?.scope === "one") return successorOf(before, edit.stamp, timeZone);
  return passesOn(after, before) ? successorOf(after, edit.stamp, timeZone) : undefined;
}
