import { addDays, type Day, eachDay } from "../days";
import { minutesOf, overlaps } from "./clock";
import { isHeld, type Lesson, plannedOn, type Timetable } from "./lessons";
import { isSameName } from "./names";
import type { ClassSession } from "./records";
import { pickupsOf, type Run, toRun } from "./runs";

export interface Conflict {
  /** One member in two classes, or one adult due at two places. */
  kind: "overlap" | "pickup";
  date: Day;
  runs: [Run, Run];
}

/** Two finishing times closer than this leave no time to travel. */
export const TRAVEL_MINUTES = 15;

export function pairsOf<T>(items: readonly T[], isPair: (a: T, b: T) => boolean): [T, T][] {
  return items.flatMap((a, index) =>
    items.slice(index + 1).flatMap((b): [T, T][] => (isPair(a, b) ? [[a, b]] : [])),
  );
}

export function isOverlap(a: Lesson, b: Lesson): boolean {
  return a.session.memberId === b.session.memberId && isHeld(a) && isHeld(b) && overlaps(a, b);
}

/** Only a place that is named twice is known to be one place. */
export function isPickupClash(a: Run, b: Run): boolean {
  return (
    a.memberId !== b.memberId &&
    Math.abs(minutesOf(a.endTime) - minutesOf(b.endTime)) < TRAVEL_MINUTES &&
    isSameName(a.collector, b.collector) &&
    !(a.place && isSameName(a.place, b.place))
  );
}

/** Takes what `plannedOn` gives for one day. */
export function conflictsIn(lessons: readonly Lesson[]): Conflict[] {
  const pickups = pickupsOf(lessons).filter(({ collector }) => collector);
  return [
    ...pairsOf(lessons, isOverlap).map(([a, b]): Conflict => ({
      kind: "overlap",
      date: a.date,
      runs: [toRun([a]), toRun([b])],
    })),
    ...pairsOf(pickups, isPickupClash).map((runs): Conflict => ({
      kind: "pickup",
      date: runs[0].lessons[0].date,
      runs,
    })),
  ];
}

export function involves(runs: readonly Run[], sessions: readonly { id: string }[]): boolean {
  return runs.some(({ lessons }) =>
    lessons.some(({ session }) => sessions.some(({ id }) => id === session.id)),
  );
}

/** The first four weeks from today in which these classes are held. */
export function firstWeeks(sessions: readonly ClassSession[], today: Day): [from: Day, to: Day] {
  const starts = sessions.map(({ onlyOn, termStart }) => onlyOn ?? termStart ?? today);
  const from = starts.filter((start) => start >= today).sort()[0] ?? today;
  return [from, addDays(from, 27)];
}

/** What these classes of the timetable run into in those days, each conflict once. */
export function comingConflicts(
  timetable: Timetable,
  sessions: readonly ClassSession[],
  days: [from: Day, to: Day],
): Conflict[] {
  const found = new Map<string, Conflict>();
  for (const date of eachDay(...days)) {
    for (const conflict of conflictsIn(plannedOn(timetable, date))) {
      const key = conflict.runs.map(({ lessons }) => lessons[0].session.id).join();
      if (!found.has(key) && involves(conflict.runs, sessions)) found.set(key, conflict);
    }
  }
  return [...found.values()];
}
