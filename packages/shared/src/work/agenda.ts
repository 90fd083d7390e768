import { addDays, type Day, eachDay, endOfMonth, startOfMonth, startOfWeek } from "../days";
import { CALENDAR_KINDS, type CalendarKind, type Task } from "../records/task";
import { currentOccurrence } from "./placement";
import { type Occurrence, occurrences } from "./repeats";
import { isEvent, isOpen } from "./rules";
import { isPlainDay, startOf } from "./when";

/** The kinds that each calendar shows. */
export const CALENDARS = {
  work: CALENDAR_KINDS,
  meeting: ["meeting"],
  trip: ["trip"],
} as const satisfies Record<string, readonly CalendarKind[]>;
export type Calendar = keyof typeof CALENDARS;

export interface AgendaEntry {
  id: string;
  task: Task;
  occurrence: Occurrence;
}

function entryOf(task: Task, occurrence: Occurrence): AgendaEntry {
  return { id: `${task.id}/${occurrence.firstDay}`, task, occurrence };
}

export function weekAround(day: Day): Day[] {
  return eachDay(startOfWeek(day), addDays(startOfWeek(day), 6));
}

/** Whole weeks, from Monday. */
export function monthAround(day: Day): Day[] {
  return eachDay(startOfWeek(startOfMonth(day)), addDays(startOfWeek(endOfMonth(day)), 6));
}

/** What touches each day of a range. Days with nothing are left out. */
export function agendaOf(
  tasks: readonly Task[],
  from: Day,
  to: Day,
  zoneOf: (task: Task) => string,
): Map<Day, AgendaEntry[]> {
  const days = eachDay(from, to);
  const agenda = new Map<Day, AgendaEntry[]>();
  for (const task of tasks) {
    for (const occurrence of occurrences(task, from, to, zoneOf(task))) {
      const entry = entryOf(task, occurrence);
      for (const day of days) {
        if (day < occurrence.firstDay || day > occurrence.lastDay) continue;
        if (!agenda.get(day)?.push(entry)) agenda.set(day, [entry]);
      }
    }
  }
  return agenda;
}

/** A day's entries: open ones first, those with a time before those without. */
export function inDayOrder(entries: readonly AgendaEntry[], timeZone: string): AgendaEntry[] {
  return entries
    .map((entry) => {
      const { start, due, firstDay } = entry.occurrence;
      const when = (isEvent(entry.task) ? (start ?? due) : (due ?? start)) ?? firstDay;
      const rank = (isOpen(entry.task) ? 0 : 2) + Number(isPlainDay(when));
      return { entry, rank, time: startOf(when, timeZone) };
    })
    .sort((a, b) => a.rank - b.rank || a.time - b.time || (a.entry.id < b.entry.id ? -1 : 1))
    .map(({ entry }) => entry);
}

/** The next occurrence of each open entry that begins after a day, soonest first. */
export function nextAfter(tasks: readonly Task[], day: Day, timeZone: string): AgendaEntry[] {
  const begins = ({ occurrence }: AgendaEntry): number =>
    startOf(occurrence.start ?? occurrence.due ?? occurrence.firstDay, timeZone);
  return tasks
    .filter(isOpen)
    .flatMap((task) => {
      const next = currentOccurrence(task, addDays(day, 1), timeZone);
      return next && next.firstDay > day ? [entryOf(task, next)] : [];
    })
    .sort((a, b) => begins(a) - begins(b));
}
