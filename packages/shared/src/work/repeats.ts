import { v5 } from "uuid";
import {
  addDays,
  addMonths,
  type Day,
  daysBetween,
  endOfMonth,
  monthsBetween,
  startOfWeek,
  weekdayOf,
} from "../days";
import type { Repeat } from "../records/repeat";
import type { Task } from "../records/task";
import { isEvent, isOpen } from "./rules";
import { dayIn, endOf, shiftDays, startOf, type When } from "./when";

type Dated = Pick<Task, "start" | "due" | "repeat" | "status" | "calendarKind">;

const LAST_DAY = "2999-12-31";
const MOST_DAYS = { day: 1, week: 7, month: 31, year: 366 };

export function followsMonths({ every }: Repeat): boolean {
  return every === "month" || every === "year";
}

/** No two occurrences are further apart than this, unless some are skipped. */
export function longestGap({ every, interval = 1 }: Repeat): number {
  return MOST_DAYS[every] * interval;
}

export interface Occurrence {
  firstDay: Day;
  lastDay: Day;
  start: When | null;
  due: When | null;
}

export function dayOfMonth(repeat: Repeat, anchor: Day): number {
  const own = Number(anchor.slice(8));
  return anchor === endOfMonth(anchor) ? Math.max(own, repeat.monthDay ?? own) : own;
}

/** Whether a day is skipped, or is none of a weekly series' weekdays, as its start may be. */
export function isLeftOut(repeat: Repeat | null, day: Day): boolean {
  if (!repeat) return false;
  const { every, weekdays, skipped } = repeat;
  const isOtherWeekday =
    every === "week" && weekdays.length > 0 && !weekdays.includes(weekdayOf(day));
  return isOtherWeekday || (skipped?.includes(day) ?? false);
}

function roundUp(count: number, step: number): number {
  return Math.ceil(count / step) * step;
}

/** The first day from `from` on that the rule gives, were there no last day and no skips. */
function plannedDay(repeat: Repeat, anchor: Day, from: Day): Day {
  const { every, interval = 1 } = repeat;
  if (every === "day") return addDays(anchor, roundUp(daysBetween(anchor, from), interval));
  if (every === "week") {
    const weekdays = repeat.weekdays.length > 0 ? repeat.weekdays : [weekdayOf(anchor)];
    const monday = startOfWeek(anchor);
    const passed = daysBetween(monday, from);
    const week = roundUp(passed - (weekdayOf(from) - 1), 7 * interval);
    const offsets = weekdays.map((weekday) => week + weekday - 1);
    return addDays(
      monday,
      Math.min(...offsets.map((at) => (at < passed ? at + 7 * interval : at))),
    );
  }
  const step = every === "year" ? 12 * interval : interval;
  const inMonth = (count: number): Day => {
    const last = endOfMonth(addMonths(anchor, count));
    return addDays(last, Math.min(0, dayOfMonth(repeat, anchor) - Number(last.slice(8))));
  };
  const count = roundUp(monthsBetween(anchor, from), step);
  return inMonth(count) >= from ? inMonth(count) : inMonth(count + step);
}

/** The first day after `after` in the series that begins on `anchor`, if the series lasts so long. */
export function nextRepeatDay(repeat: Repeat, anchor: Day, after: Day): Day | undefined {
  const day = plannedDay(repeat, anchor, addDays(after, 1));
  if (day > (repeat.until ?? LAST_DAY)) return undefined;
  return isLeftOut(repeat, day) ? nextRepeatDay(repeat, anchor, day) : day;
}

/** The task's own dates, before any repeat. */
export function firstOccurrence(
  { start, due }: Pick<Task, "start" | "due">,
  timeZone: string,
): Occurrence | undefined {
  const first = start ?? due;
  if (!first) return undefined;
  return { firstDay: dayIn(first, timeZone), lastDay: dayIn(due ?? first, timeZone), start, due };
}

export function shifted(occurrence: Occurrence, count: number, timeZone: string): Occurrence {
  return {
    firstDay: addDays(occurrence.firstDay, count),
    lastDay: addDays(occurrence.lastDay, count),
    start: occurrence.start && shiftDays(occurrence.start, count, timeZone),
    due: occurrence.due && shiftDays(occurrence.due, count, timeZone),
  };
}

/** An open meeting or trip recurs by itself. Anything else repeats by being completed. */
export function recurrenceOf(task: Dated): Repeat | null {
  return isEvent(task) && isOpen(task) ? task.repeat : null;
}

/** The occurrences that touch a range of days, both ends included, in order. */
export function occurrences(task: Dated, from: Day, to: Day, timeZone: string): Occurrence[] {
  const first = firstOccurrence(task, timeZone);
  if (!first || first.firstDay > to) return [];
  const repeat = recurrenceOf(task);
  const found = first.lastDay >= from && !isLeftOut(repeat, first.firstDay) ? [first] : [];
  if (!repeat) return found;
  const tooEarly = addDays(from, -daysBetween(first.firstDay, first.lastDay) - 1);
  let day: Day | undefined = tooEarly > first.firstDay ? tooEarly : first.firstDay;
  while ((day = nextRepeatDay(repeat, first.firstDay, day)) && day <= to) {
    found.push(shifted(first, daysBetween(first.firstDay, day), timeZone));
  }
  return found;
}

/** The last day that any occurrence touches: null for an endless series, undefined if undated. */
export function finalDay(task: Dated, timeZone: string): Day | null | undefined {
  const first = firstOccurrence(task, timeZone);
  const repeat = recurrenceOf(task);
  if (!first || !repeat) return first?.lastDay;
  if (repeat.until === null) return null;
  const planned = { ...task, repeat: { ...repeat, skipped: [] } };
  const lastOnes = occurrences(
    planned,
    addDays(repeat.until, -longestGap(repeat)),
    repeat.until,
    timeZone,
  );
  return (lastOnes.at(-1) ?? first).lastDay;
}

/** The id of the record that follows this one, the same whoever closes the task. */
export function successorId(id: string): string {
  return v5(id, "6e686970-7265-4065-a174-000000000000");
}

/** The day that its repeat gave a task which is now due on `lastDay`. */
export function scheduledDay({ postponed }: Repeat, lastDay: Day): Day {
  return postponed?.to === lastDay ? postponed.from : lastDay;
}

/**
 * The dates of the task that follows this one. It counts from the task's own date, so that
 * finishing late skips no period; an undated task counts from `closedAt`. After a
 * postponed task, the series resumes on its next usual day.
 */
export function nextDates(
  task: Dated,
  closedAt: When,
  timeZone: string,
): Pick<Task, "start" | "due" | "repeat"> | undefined {
  const { repeat } = task;
  if (!repeat) return undefined;
  const current =
    firstOccurrence(task, timeZone) ??
    firstOccurrence({ start: null, due: dayIn(closedAt, timeZone) }, timeZone)!;
  const own = isEvent(task) ? current.firstDay : current.lastDay;
  const anchor = scheduledDay(repeat, own);
  const day = nextRepeatDay(repeat, anchor, own > anchor ? own : anchor);
  if (!day) return undefined;
  const { start, due } = shifted(current, daysBetween(own, day), timeZone);
  // Postponing leaves the start where it was, but an edit may have moved it along since.
  const usualStart = start && shiftDays(start, daysBetween(anchor, own), timeZone);
  const fits = usualStart && due && startOf(usualStart, timeZone) < endOf(due, timeZone);
  const { postponed: _, ...usual } = repeat;
  return {
    start: fits ? usualStart : start,
    due,
    repeat: followsMonths(repeat) ? { ...usual, monthDay: dayOfMonth(repeat, anchor) } : usual,
  };
}
