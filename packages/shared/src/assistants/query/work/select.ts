import { addDays, addMonths, type Day, daysBetween } from "../../../days";
import type { Period } from "../../../reading/periods";
import { timeIn } from "../../../work/clock";
import { countedStatus } from "../../../work/held";
import {
  firstOccurrence,
  longestGap,
  type Occurrence,
  occurrences,
  recurrenceOf,
} from "../../../work/repeats";
import { isEvent, isOpen, isOverdue } from "../../../work/rules";
import { dayIn, endOf, startOf } from "../../../work/when";
import { matching } from "../matching";
import { sortedBy } from "../measure";
import type { Only, Query } from "../query";
import { isInPart, isWithin } from "../when";
import type { Task, WorkIndex } from "./workIndex";

/** A task, or a meeting or trip with its first occurrence in the period asked about. */
export interface Entry {
  task: Task;
  occurrence?: Occurrence;
  /** How often it takes place in that period. Undefined where the period is too long to count. */
  times?: number;
}

/** How far ahead "soon" looks. */
const SOON_DAYS = 7;
/** Counting a series day by day takes time, so all the series together get this many days. */
const COUNTED_DAYS = 4000;

/** A series asked for by name may next take place this far ahead. */
const FAR_MONTHS = 120;
/** How far back "lately" looks. */
const LATELY_DAYS = 35;

function isInState(task: Task, only: Only, { today, now, timeZone }: WorkIndex): boolean {
  const status = countedStatus(task, today, timeZone);
  if (only === "todo" || only === "doing" || only === "done" || only === "cancelled")
    return status === only;
  if (!isOpen({ status })) return false;
  if (only === "overdue" || only === "onTime")
    return isOverdue(task, now, timeZone) === (only === "overdue");
  if (only === "unassigned") return !task.assignee && !task.mine;
  if (only === "undated") return !task.due;
  if (only === "waiting") return task.review === "waiting";
  if (only === "blocked")
    return !!task.blockedReason || /chờ|vướng|kẹt|waiting|blocked/i.test(task.description ?? "");
  if (only === "important") return !!task.important;
  return only !== "repeating" || task.repeat !== null;
}

/** Whose, in which project, and named by which words. */
export function tasksInScope({ who, projects, about }: Query, index: WorkIndex): Task[] {
  const documents = index.tasks.filter(
    ({ item }) =>
      (!who || (who === "me" ? item.mine : who.includes(item.assignee ?? ""))) &&
      (!projects || projects.includes(item.project ?? "")),
  );
  return matching(about, documents, true);
}

/** The first occurrence from a day on. It looks a little ahead first, since most series are dense. */
function firstFrom(task: Task, from: Day, to: Day, timeZone: string): Occurrence | undefined {
  for (const until of [from, addDays(from, 7), addMonths(from, 1), addMonths(from, 13), to]) {
    const [found] = occurrences(task, from, until < to ? until : to, timeZone);
    if (found || until >= to) return found;
  }
  return undefined;
}

function eventEntries(
  events: Task[],
  { period, part, about, tense, measure }: Query,
  { today, now, timeZone }: WorkIndex,
): Entry[] {
  const isPast = !period && (tense === "past" || measure === "last");
  const { from, to }: Omit<Period, "unit"> =
    period ??
    (isPast
      ? { from: addDays(today, -LATELY_DAYS), to: today }
      : { from: today, to: addMonths(today, 24) });
  const series = events.filter(recurrenceOf).length;
  const isCounted = (period || isPast) && series * (daysBetween(from, to) + 1) <= COUNTED_DAYS;
  const isOver = ({ start, due, lastDay }: Occurrence): boolean =>
    endOf(due ?? start ?? lastDay, timeZone) <= now;
  return events.flatMap((task): Entry[] => {
    const all = isCounted ? occurrences(task, from, to, timeZone) : undefined;
    let occurrence = isPast
      ? all?.filter(isOver).at(-1)
      : all
        ? all[0]
        : firstFrom(task, from, to, timeZone);
    const repeat = isPast && about && !occurrence && recurrenceOf(task);
    // "When was the last one?" of a yearly series lies further back than lately.
    if (repeat)
      occurrence = occurrences(task, addDays(from, -longestGap(repeat)), to, timeZone)
        .filter(isOver)
        .at(-1);
    if (!period && !isPast && occurrence && isOver(occurrence))
      occurrence = firstFrom(task, addDays(occurrence.lastDay, 1), to, timeZone);
    // One that is asked for by name is shown even when it is over.
    if (!occurrence && about && !period) {
      const later = firstFrom(task, to, addMonths(to, FAR_MONTHS), timeZone);
      return [{ task, occurrence: later ?? firstOccurrence(task, timeZone), times: 1 }];
    }
    const start = occurrence?.start && timeIn(occurrence.start, timeZone);
    if (
      !occurrence ||
      (start && occurrence.firstDay === occurrence.lastDay && !isInPart(part, start))
    )
      return [];
    return [{ task, occurrence, times: period && recurrenceOf(task) ? all?.length : 1 }];
  });
}

function isDueThen(
  task: Task,
  { period, part, only, tense, about, measure, who, subject }: Query,
  index: WorkIndex,
): boolean {
  const { today, now, timeZone } = index;
  const time = task.due && timeIn(task.due, timeZone);
  if (part && (time ? !isInPart(part, time) : subject === "agenda")) return false;
  if (!period) {
    if (about || !(tense === "coming" || measure === "next")) return true;
    const day = task.due && dayIn(task.due, timeZone);
    return !!day && day >= today && (measure === "next" || day <= addDays(today, SOON_DAYS));
  }
  // Late work is late this week too, whenever it fell due; and it is part of my day, as on Home.
  const isMyDay = who === "me" && !only && period.unit === "day" && measure !== "count";
  if ((only === "overdue" || isMyDay) && isWithin(period, today) && isOverdue(task, now, timeZone))
    return true;
  const days =
    only === "done"
      ? [task.completedAt ?? task.due]
      : only === "due"
        ? [task.due]
        : [task.due, task.start];
  return days.some((when) => when && isWithin(period, dayIn(when, timeZone)));
}

/** What a query selects, soonest first. */
export function selectEntries(query: Query, index: WorkIndex): Entry[] {
  const { subject, only, period, about, measure, tense, projects } = query;
  const scope = tasksInScope(query, index);
  const isLookingBack = period ? period.to < index.today : tense === "past" && measure === "last";
  const anyState = !!about && (!only || only === "due" || scope.length === 1);
  const kept = scope.filter(
    (task) =>
      anyState ||
      (only && only !== "due"
        ? isInState(task, only, index)
        : isOpen(task) ||
          ((isLookingBack || (isEvent(task) && !!period)) && task.status === "done")),
  );
  const kind = subject === "meetings" ? "meeting" : subject === "trips" ? "trip" : undefined;
  const ofKind = kept.filter((task) => task.calendarKind === kind);
  const hasEvents =
    !!kind ||
    !!about ||
    only === "repeating" ||
    (subject === "agenda" && (!only || only === "cancelled" || only === "important")) ||
    (!only &&
      !projects &&
      (!!period || !!query.part || (!subject && !!tense)) &&
      !(subject === "tasks" && (measure === "count" || measure === "most" || measure === "least")));
  const hasTasks = kind
    ? !!about && ofKind.length === 0
    : subject !== "agenda" || !!period || !!about || !!only;
  const events = hasEvents ? (kind && !hasTasks ? ofKind : kept.filter(isEvent)) : [];
  const tasks = hasTasks
    ? kept.filter((task) => !isEvent(task) && isDueThen(task, query, index))
    : [];
  const entries = [
    ...eventEntries(events, query, index),
    ...tasks.map((task) => ({ task, times: 1 })),
  ];
  return sortedBy(entries, ({ task, occurrence }: Entry) => {
    const when = occurrence ? (occurrence.start ?? occurrence.due) : (task.due ?? task.start);
    const time = when ? (occurrence ? startOf : endOf)(when, index.timeZone) : 8e15;
    const status = countedStatus(task, index.today, index.timeZone);
    return about && !isOpen({ status }) ? time + 1e14 : time;
  });
}
